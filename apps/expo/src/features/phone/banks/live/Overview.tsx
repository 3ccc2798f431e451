// A phone bank at this moment: its status, its queue, its progress and its callers.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { QUEUE_ORDER_WORDS } from "@field/rules/phone/queue-wording";
import type { PhoneAssignmentDetail } from "@field/validators/phone/banks";

import { Banner, Card, QueryView, Row, Text, TwoPane } from "~/components/ui";
import { ContactProgress } from "~/features/contacts/attempts";
import { trpc } from "~/lib/api";
import { formatTime } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { space } from "~/styles";
import { BankStatus } from "../BankStatus";
import { clockTime } from "../clock-time";
import { FollowUpsLink } from "../FollowUpsLink";
import { setStatus } from "./bank-actions";
import { CallersCard } from "./CallersCard";
import { StandingsCard } from "./StandingsCard";

function describe({
  listName,
  scriptTitle,
  order,
  orderByLabel,
  firstListName,
  followList,
  callingHours: hours,
}: PhoneAssignmentDetail): string {
  const facts = [
    listName && `${followList ? "Follows" : "List"}: ${listName}`,
    `Script: ${scriptTitle}`,
    firstListName && `${firstListName} first`,
    `${orderByLabel ?? QUEUE_ORDER_WORDS[order].name} order`,
    hours
      ? `${clockTime(hours.from)} to ${clockTime(hours.until)}`
      : "Any hour",
  ];
  return facts.filter(Boolean).join(" · ");
}

export function Overview({
  bank,
  onAssign,
}: {
  bank: PhoneAssignmentDetail;
  onAssign: () => void;
}): ReactElement {
  const query = useQuery(
    trpc.phone.standings.queryOptions(
      { id: bank.id },
      useLive("phone", "attempts", "voters", "doNotCall"),
    ),
  );
  return (
    <QueryView query={query}>
      {(standings) => (
        <>
          <Row wrap>
            <BankStatus
              status={standings.status}
              callersNow={standings.callers.length}
            />
            <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
              {describe(bank)}
            </Text>
          </Row>
          {query.isRefetchError && (
            <Banner
              tone="caution"
              message={`The server cannot be reached. These figures are from ${formatTime(query.dataUpdatedAt)}.`}
            />
          )}
          {standings.status === "paused" && (
            <Banner
              tone="caution"
              message="Callers get no voters while this is paused."
              action={{
                label: "Resume",
                onPress: () => setStatus(bank.id, "open"),
              }}
            />
          )}
          <TwoPane
            rightWidth={310}
            left={<StandingsCard standings={standings} />}
            right={
              <>
                <Card
                  aria-label="Progress"
                  style={{ gap: space.xs, paddingBottom: space.xs }}
                >
                  <ContactProgress {...standings} />
                  <FollowUpsLink assignmentId={bank.id} />
                </Card>
                <CallersCard
                  id={bank.id}
                  callers={standings.callers}
                  onAssign={
                    standings.status === "closed" ? undefined : onAssign
                  }
                />
              </>
            }
          />
          {!standings.hasScores && !bank.orderBy && (
            <Text variant="small" tone="muted">
              {QUEUE_ORDER_WORDS[bank.order].withoutScores}
            </Text>
          )}
        </>
      )}
    </QueryView>
  );
}
