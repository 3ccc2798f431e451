// Earlier uploads, each of which opens its mapping, progress or report.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { Card, ListRow, QueryView, Section, Text } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { following } from "~/lib/use-live";

type Summary = RouterOutputs["imports"]["list"]["imports"][number];

const ICONS = {
  mapping: "columns",
  running: "loader",
  done: "check-circle",
  failed: "alert-circle",
  undoing: "loader",
  undone: "rotate-ccw",
} as const;

function standing({ status, progress, tally }: Summary): string {
  if (status === "mapping") return "Waiting for you to check its columns";
  if (status === "running") return `Importing · ${Math.round(progress * 100)}%`;
  if (status === "undoing") return "Being undone";
  if (status === "undone") return "Undone";
  const counts = `${formatCount(tally.created)} added · ${formatCount(tally.updated)} updated · ${formatCount(tally.rejected)} rejected`;
  return status === "failed" ? `Stopped · ${counts}` : counts;
}

export function RecentImports(): ReactElement {
  const list = useQuery(
    trpc.imports.list.queryOptions(undefined, following("imports", "jobs")),
  );
  return (
    <Section label="Recent imports">
      <QueryView query={list}>
        {({ imports }) => (
          <Card>
            {imports.length === 0 && (
              <Text tone="muted">None yet. Choose a voter file to start.</Text>
            )}
            {imports.map((one, at) => (
              <ListRow
                key={one.id}
                icon={ICONS[one.status]}
                title={one.name}
                subtitle={standing(one)}
                divider={at < imports.length - 1}
                onPress={() => router.push(`/import/${one.id}`)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
