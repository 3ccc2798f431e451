// The campaign's scripts, most recently edited first.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { ScriptSummary } from "@field/validators/contacts/scripts";

import { Card, EmptyState, QueryView, Screen, Text } from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatAgo } from "~/lib/format";
import { palette } from "~/styles";

const NEW_SCRIPT = {
  label: "New script",
  onPress: () => router.push("/scripts/new"),
};

function ScriptCard({ script }: { script: ScriptSummary }): ReactElement {
  return (
    <Card
      accent={palette.phone}
      onPress={() => router.push(`/scripts/${script.id}`)}
    >
      <Text variant="heading">{script.title}</Text>
      <Text variant="small" tone="muted">
        {counted(script.questionCount, "question")} · Version {script.version} ·
        Saved {formatAgo(script.updatedAt)}
      </Text>
    </Card>
  );
}

export function ScriptsScreen(): ReactElement {
  const list = useQuery(trpc.scripts.list.queryOptions());
  return (
    <Screen
      title="Your scripts"
      emphasis="scripts"
      subtitle="What volunteers say and ask, on the phone and at the door."
      mainAction={
        Boolean(list.data?.scripts.length) && { ...NEW_SCRIPT, icon: "plus" }
      }
    >
      <QueryView query={list}>
        {({ scripts }) =>
          scripts.length > 0 ? (
            scripts.map((script) => (
              <ScriptCard key={script.id} script={script} />
            ))
          ) : (
            <EmptyState
              icon="file-text"
              title="No scripts yet"
              message="Start from a ready one for voter ID, persuasion or turnout, or write your own."
              action={NEW_SCRIPT}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
