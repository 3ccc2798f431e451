import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { joinedTurfsWords } from "@field/rules/doors/turf-wording";
import { listSyncWords } from "@field/rules/phone/queue-wording";
import { counted } from "@field/rules/platform/wording";
import type { ListRefresh } from "@field/validators/map/lists";
import type { PhoneAssignmentSummary } from "@field/validators/phone/banks";

import {
  Button,
  Column,
  ListRow,
  QueryView,
  Row,
  Section,
  Sheet,
  Stat,
  Text,
} from "~/components/ui";
import { VoterRow } from "~/features/voters/records";
import { errorMessage, queryClient, trpc } from "~/lib/api";

interface RefreshSheetProps {
  listId: string;
  refresh: ListRefresh;
  onClose: () => void;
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

/** Who came and went in a refresh, with an offer to update the phone banks that call from the list. */
export function RefreshSheet({
  listId,
  refresh,
  onClose,
}: RefreshSheetProps): ReactElement {
  const phoneBanks = useQuery(trpc.phone.list.queryOptions({ listId }));
  const changes = { Came: refresh.came, Went: refresh.went };
  return (
    <Sheet
      title="List refreshed"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Row wrap gap="md">
        <Stat label="In the list" value={refresh.count} />
        <Stat label="Came" value={refresh.came.count} />
        <Stat label="Went" value={refresh.went.count} />
      </Row>
      {refresh.joinedTurfs > 0 && (
        <Text>
          {joinedTurfsWords(refresh.joinedTurfs)}. A door that is finished stays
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
      {Object.entries(changes).map(
        ([label, { count, voters }]) =>
          count > 0 && (
            <Section key={label} label={label}>
              <Column gap="none">
                {voters.map((voter) => (
                  <VoterRow key={voter.id} voter={voter} onOpen={onClose} />
                ))}
              </Column>
              {count > voters.length && (
                <Text tone="muted">
                  And {counted(count - voters.length, "other")}.
                </Text>
              )}
            </Section>
          ),
      )}
    </Sheet>
  );
}
