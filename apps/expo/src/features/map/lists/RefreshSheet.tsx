import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { Banner, Button, QueryView, Sheet, Text } from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { errorMessage, trpc } from "~/lib/api";
import { AppliedChange } from "./AppliedChange";
import { ListChange } from "./ListChange";

/** Shows who would come and go, and refreshes the list only when asked. */
export function RefreshSheet({
  listId: id,
  onClose,
}: {
  listId: string;
  onClose: () => void;
}): ReactElement {
  const refresh = useMutation(
    trpc.lists.refresh.mutationOptions({ onSuccess: refetchVoters }),
  );
  const preview = useQuery(
    trpc.lists.previewRefresh.queryOptions(
      { id },
      { gcTime: 0, enabled: refresh.isIdle },
    ),
  );
  const hasChanges =
    !!preview.data && preview.data.came.count + preview.data.went.count > 0;
  return (
    <Sheet
      title={refresh.data ? "List refreshed" : "Refresh this list?"}
      onClose={onClose}
      footer={
        hasChanges && !refresh.data ? (
          <Button
            label="Apply changes"
            busy={refresh.isPending}
            onPress={() => refresh.mutate({ id })}
          />
        ) : (
          preview.data && <Button key="done" label="Done" onPress={onClose} />
        )
      }
    >
      {refresh.error && (
        <Banner tone="error" message={errorMessage(refresh.error)} />
      )}
      {refresh.data ? (
        <AppliedChange
          listId={id}
          change={refresh.data}
          onOpenVoter={onClose}
        />
      ) : (
        <QueryView query={preview}>
          {(change) =>
            hasChanges ? (
              <ListChange change={change} isPreview onOpenVoter={onClose}>
                {change.count === 0 && (
                  <Banner
                    tone="caution"
                    message="Nobody matches its filters today, so this would empty the list."
                  />
                )}
              </ListChange>
            ) : (
              <Text>It is up to date. Nobody would come or go.</Text>
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
