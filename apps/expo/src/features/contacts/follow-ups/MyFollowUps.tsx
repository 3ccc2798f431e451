// On Home: the member's most pressing follow-ups.
import type { ReactElement } from "react";
import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";

import { Card, ListRow, Section } from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { dueWords } from "./due-dates";
import type { FollowUp } from "./use-follow-up";

const SHOWN = 3;

/** The member's open follow-ups, the soonest due first. */
export function useMyFollowUps(): UseQueryResult<FollowUp[], unknown> {
  return useQuery(
    trpc.followUps.list.queryOptions(
      { mine: true },
      {
        ...useLive("followUps"),
        select: ({ followUps }) =>
          followUps
            .filter(({ done }) => !done)
            .sort((a, b) => a.dueOn.localeCompare(b.dueOn)),
      },
    ),
  );
}

export function MyFollowUps(): ReactElement | null {
  const { data: open = [] } = useMyFollowUps();
  if (open.length === 0) return null;
  const shown = open.slice(0, SHOWN);
  return (
    <Section label={t("Your follow-ups · {total}", { total: open.length })}>
      <Card rows>
        {shown.map((followUp, place) => (
          <ListRow
            key={followUp.id}
            icon="flag"
            title={`${fullName(followUp)}: ${followUp.title}`}
            subtitle={dueWords(followUp)}
            divider={place < shown.length - 1}
            onPress={() => router.push("/my-follow-ups")}
          />
        ))}
      </Card>
    </Section>
  );
}
