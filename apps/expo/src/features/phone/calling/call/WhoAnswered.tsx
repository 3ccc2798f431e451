// The people on a shared number. The result on screen belongs to the chosen one.
import type { ReactElement } from "react";

import { fullName } from "@field/rules/platform/name-case";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Chip, ChipRow, Column, Text } from "~/components/ui";
import type { CallView } from "../call-view";
import { editDraft } from "../session/edit-draft";
import { chooseVoter } from "../sitting/draft";

export function WhoAnswered({
  view: { call, draft, store },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">
        {call.voters.length} people share this number. Who answered?
      </Text>
      <ChipRow label="Who answered">
        {call.voters.map((voter) => {
          const outcome = draft.results.find(
            ({ voterId }) => voterId === voter.id,
          )?.outcome;
          return (
            <Chip
              key={voter.id}
              role="radio"
              label={fullName(voter)}
              detail={
                outcome && draft.results.length > 1
                  ? OUTCOME_WORDS[outcome]
                  : undefined
              }
              selected={voter.id === draft.voterId}
              onPress={() =>
                editDraft(store, (latest) => chooseVoter(latest, voter.id))
              }
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}
