import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import type { PastRefresh } from "@field/validators/map/lists";

import {
  Banner,
  Button,
  Card,
  ListRow,
  QueryView,
  Section,
  Sheet,
  Text,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { errorMessage, trpc } from "~/lib/api";
import { formatCount, formatDateTime } from "~/lib/format";
import { AppliedChange } from "./AppliedChange";
import { ListChange } from "./ListChange";

interface PastRefreshSheetProps {
  listId: string;
  refresh: PastRefresh;
  onClose: () => void;
}

function PastRefreshSheet({
  listId,
  refresh: { id, refreshedAt, canUndo },
  onClose,
}: PastRefreshSheetProps) {
  const record = useQuery(trpc.lists.pastRefresh.queryOptions({ id }));
  const undo = useMutation(
    trpc.lists.undoRefresh.mutationOptions({ onSuccess: refetchVoters }),
  );
  return (
    <Sheet
      title={
        undo.data
          ? "Refresh undone"
          : `Refreshed ${formatDateTime(refreshedAt)}`
      }
      onClose={onClose}
      footer={
        canUndo && !undo.data ? (
          <Button
            label="Undo this refresh"
            variant="secondary"
            busy={undo.isPending}
            onPress={() => undo.mutate({ id })}
          />
        ) : (
          <Button key="done" label="Done" onPress={onClose} />
        )
      }
    >
      {undo.error && <Banner tone="error" message={errorMessage(undo.error)} />}
      {undo.data ? (
        <AppliedChange
          listId={listId}
          change={undo.data}
          onOpenVoter={onClose}
        />
      ) : (
        <QueryView query={record}>
          {(change) => (
            <ListChange change={change} onOpenVoter={onClose}>
              {canUndo && change.came.count > 0 && (
                <Text variant="small" tone="muted">
                  Undo puts the list back as it was. Anyone who joined a turf
                  stays in it.
                </Text>
              )}
            </ListChange>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

/** Every refresh that changed a list. The latest can be undone. */
export function PastRefreshes({
  listId,
}: {
  listId: string;
}): ReactElement | null {
  const [opened, setOpened] = useState<PastRefresh>();
  const refreshes = useQuery(trpc.lists.refreshes.queryOptions({ id: listId }))
    .data?.refreshes;
  if (!refreshes?.length) return null;
  return (
    <Section label="Past refreshes">
      <Card rows>
        {refreshes.map((refresh, at) => (
          <ListRow
            key={refresh.id}
            title={`${formatCount(refresh.came)} came, ${formatCount(refresh.went)} went`}
            subtitle={[
              formatDateTime(refresh.refreshedAt),
              refresh.isUndone && "Undone",
              refresh.canUndo && "Can be undone",
            ]
              .filter(Boolean)
              .join(" · ")}
            divider={at < refreshes.length - 1}
            onPress={() => setOpened(refresh)}
          />
        ))}
      </Card>
      {opened && (
        <PastRefreshSheet
          listId={listId}
          refresh={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Section>
  );
}
