// Who exported, imported, changed a role or deleted something, newest first.
import type { ReactElement } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";

import {
  Card,
  EmptyState,
  ListRow,
  QueryView,
  ShowMore,
} from "~/components/ui";
import type { IconName } from "~/components/ui";
import { trpc } from "~/lib/api";
import type { RouterOutputs } from "~/lib/api";
import { formatDateTime } from "~/lib/format";

type Entry = RouterOutputs["audit"]["list"]["entries"][number];

const ICONS: Record<Entry["kind"], IconName> = {
  export: "download",
  import: "upload",
  role_change: "users",
  deletion: "trash-2",
  change: "edit-2",
};

export function ActivityLog(): ReactElement {
  const log = useInfiniteQuery(
    trpc.audit.list.infiniteQueryOptions(
      {},
      { getNextPageParam: ({ nextCursor }) => nextCursor },
    ),
  );
  return (
    <QueryView query={log}>
      {({ pages }) => {
        const entries = pages.flatMap((page) => page.entries);
        if (!entries.length)
          return (
            <EmptyState
              icon="clock"
              title="Nothing yet"
              message="Exports, imports, role changes and deletions are listed here as they happen."
            />
          );
        return (
          <Card>
            {entries.map((entry, at) => (
              <ListRow
                key={entry.id}
                icon={ICONS[entry.kind]}
                title={entry.summary}
                subtitle={`${entry.memberName} · ${formatDateTime(entry.createdAt)}`}
                divider={at < entries.length - 1}
              />
            ))}
            <ShowMore query={log} label="Show earlier" />
          </Card>
        );
      }}
    </QueryView>
  );
}
