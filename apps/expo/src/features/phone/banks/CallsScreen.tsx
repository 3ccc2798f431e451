// The Calls tab: every phone bank with its progress, and the tools around them.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import type { PhoneAssignmentSummary } from "@field/validators/phone/banks";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import {
  Card,
  Column,
  EmptyState,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  TwoPane,
} from "~/components/ui";
import { ContactProgress } from "~/features/contacts/attempts";
import { trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { palette } from "~/styles";
import { BankStatus } from "./BankStatus";
import { FollowUpsLink } from "./FollowUpsLink";

export function CallsScreen(): ReactElement {
  const query = useQuery(
    trpc.phone.list.queryOptions({}, useLive("phone", "attempts", "voters")),
  );
  return (
    <Screen
      width="wide"
      title="Phone banks"
      emphasis="banks"
      mainAction={{
        icon: "plus",
        label: "New phone bank",
        onPress: () => router.push("/calls/new"),
      }}
    >
      <TwoPane
        rightWidth={300}
        left={
          <QueryView query={query}>
            {({ assignments }) => <Banks banks={assignments} />}
          </QueryView>
        }
        right={
          <Card rows>
            <FollowUpsLink divider />
            <ListRow
              divider
              icon="file-text"
              title="Scripts"
              subtitle="What callers say and ask"
              onPress={() => router.navigate("/scripts")}
            />
            <ListRow
              icon="phone-off"
              title="Do not call"
              subtitle="Numbers that are never offered"
              onPress={() => router.push("/do-not-call")}
            />
          </Card>
        }
      />
    </Screen>
  );
}

function Banks({ banks }: { banks: PhoneAssignmentSummary[] }): ReactElement {
  if (banks.length === 0)
    return (
      <EmptyState
        icon="phone"
        title="No phone banks yet"
        message="Make one from a saved list and a script. Callers then get the best voter to call next."
      />
    );
  const having = (wanted: PhoneStatus) =>
    banks.filter(({ status }) => status === wanted);
  const closed = having("closed");
  return (
    <>
      {[...having("open"), ...having("paused")].map((bank) => (
        <BankCard key={bank.id} bank={bank} />
      ))}
      {closed.length > 0 && (
        <Section label="Closed">
          {closed.map((bank) => (
            <BankCard key={bank.id} bank={bank} />
          ))}
        </Section>
      )}
    </>
  );
}

function BankCard({ bank }: { bank: PhoneAssignmentSummary }): ReactElement {
  return (
    <Card
      accent={bank.status === "closed" ? undefined : palette.phone}
      onPress={() => router.push(`/calls/${bank.id}`)}
    >
      <Column gap="xs">
        <Text variant="heading">{bank.name}</Text>
        <Row wrap>
          <BankStatus {...bank} />
          <Text variant="small" tone="muted">
            Started {formatDate(bank.createdAt)}
          </Text>
        </Row>
      </Column>
      <ContactProgress {...bank} />
    </Card>
  );
}
