import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { joinedTurfsWords } from "@field/rules/doors/turf-wording";
import { listSyncWords } from "@field/rules/phone/queue-wording";
import type { ListRefresh } from "@field/validators/map/lists";
import type { PhoneAssignmentSummary } from "@field/validators/phone/banks";

import { Button, ListRow, QueryView, Text } from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { ListChange } from "./ListChange";

interface AppliedChangeProps {
  listId: string;
  change: ListRefresh;
  onOpenVoter: () => void;
}

function PhoneBankRow({
  assignment: { id, name },
}: {
  assignment: PhoneAssignmentSummary;
}) {
  const sync = useMutation(
    trpc.phone.syncList.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.phone.pathFilter()),
    }),
  );
  const result = sync.data && `Updated: ${listSyncWords(sync.data)}`;
  return (
    <ListRow
      icon="phone"
      title={name}
      subtitle={
        sync.error
          ? errorMessage(sync.error)
          : (result ?? "Its queue does not change until you update it")
      }
      trailing={
        !result && (
          <Button
            label="Update"
            aria-label={`Update ${name}`}
            variant="secondary"
            compact
            busy={sync.isPending}
            onPress={() => sync.mutate({ id })}
          />
        )
      }
    />
  );
}

/** Who came and went in a refresh or its undo, with an offer to update the phone banks that call from the list. */
export function AppliedChange({
  listId,
  change,
  onOpenVoter,
}: AppliedChangeProps): ReactElement {
  const phoneBanks = useQuery(trpc.phone.list.queryOptions({ listId }));
  return (
    <ListChange change={change} onOpenVoter={onOpenVoter}>
      {change.joinedTurfs > 0 && (
        <Text>
          {joinedTurfsWords(change.joinedTurfs)}. A door that is finished stays
          finished.
        </Text>
      )}
      <QueryView query={phoneBanks}>
        {({ assignments }) =>
          assignments
            .filter(({ status }) => status !== "closed")
            .map((assignment) => (
              <PhoneBankRow key={assignment.id} assignment={assignment} />
            ))
        }
      </QueryView>
    </ListChange>
  );
}
