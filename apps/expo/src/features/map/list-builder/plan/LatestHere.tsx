import type { ReactElement } from "react";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import {
  counted,
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";
import type { Filters } from "@field/validators/map/filters";

import {
  Button,
  Column,
  QueryView,
  Section,
  Text,
  Touchable,
} from "~/components/ui";
import { VoterRow } from "~/features/voters/records";
import type { RouterOutputs } from "~/lib/api";
import { trpc } from "~/lib/api";
import { formatAgo } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { palette, space } from "~/styles";
import { PLAN_TOPICS } from "../../goal";
import { changeView } from "../builder-store";

const VOTERS_SHOWN = 5;

function Conversation({
  talk,
}: {
  talk: RouterOutputs["plan"]["conversations"]["conversations"][number];
}) {
  const facts = [
    talk.support && SUPPORT_WORDS[talk.support],
    ...talk.reasons.map((reason) => QUALITY_REASON_WORDS[reason]),
    talk.memberName,
    formatAgo(talk.capturedAt),
  ];
  return (
    <Touchable
      style={styles.talk}
      onPress={() => router.push(`/voters/${talk.voterId}`)}
    >
      <Text variant="strong">{fullName(talk)}</Text>
      {talk.notes ? (
        <Text variant="small" numberOfLines={3}>
          {talk.notes}
        </Text>
      ) : null}
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </Touchable>
  );
}

/** The latest quality conversations with the voters who match, and the first of those voters. */
export const LatestHere = memo(function LatestHere({
  filters,
}: {
  filters: Filters;
}): ReactElement {
  const talks = useQuery(
    trpc.plan.conversations.queryOptions({ filters }, useLive(...PLAN_TOPICS)),
  );
  const page = useQuery(
    trpc.voters.search.queryOptions({ filters, limit: VOTERS_SHOWN }),
  );
  return (
    <>
      <Section label="Latest quality conversations">
        <QueryView query={talks}>
          {({ conversations }) => (
            <Column gap="none">
              {conversations.map((talk) => (
                <Conversation key={talk.id} talk={talk} />
              ))}
              {conversations.length === 0 && (
                <Text variant="small" tone="muted">
                  None here yet.
                </Text>
              )}
            </Column>
          )}
        </QueryView>
      </Section>
      {page.data?.total ? (
        <Section label="Voters here">
          <Column gap="none">
            {page.data.voters.map((voter) => (
              <VoterRow key={voter.id} voter={voter} />
            ))}
          </Column>
          {page.data.total > VOTERS_SHOWN && (
            <Button
              label={`See all ${counted(page.data.total, "voter")}`}
              variant="link"
              compact
              onPress={() => changeView({ tab: "voters" })}
            />
          )}
        </Section>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  talk: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.lineFaint,
  },
});
