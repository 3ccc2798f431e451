// Names the current election, and leads to the others.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { Card, ListRow, Section } from "~/components/ui";
import { trpc } from "~/lib/api";

export function CurrentElectionSection(): ReactElement {
  const { data } = useQuery(trpc.elections.list.queryOptions());
  const current = data?.elections.find(({ current }) => current);
  return (
    <Section label="Ballots">
      <Card>
        <ListRow
          icon="calendar"
          title="Elections"
          subtitle={
            data &&
            (current
              ? `Current: ${current.name}`
              : "Add the one that you are running in")
          }
          onPress={() => router.push("/elections")}
        />
      </Card>
    </Section>
  );
}
