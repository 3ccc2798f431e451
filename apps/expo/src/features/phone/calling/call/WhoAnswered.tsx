// The people on a shared number. The result on screen belongs to the chosen one.
import { useState } from "react";
import type { ReactElement } from "react";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { CallVoter } from "@field/validators/phone/calling";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Button, Chip, ChipRow, Column, Sheet, Text } from "~/components/ui";
import type { CallView } from "../call-view";
import { editDraft } from "../session/sitting-store";
import { addVoter, chooseVoter, wouldMoveEntries } from "../sitting/draft";

export function WhoAnswered({
  view: { call, draft, store, voter: shown },
}: {
  view: CallView;
}): ReactElement {
  const [askedAbout, askAbout] = useState<CallVoter>();
  const turnTo = ({ id }: CallVoter, how: typeof chooseVoter) => {
    askAbout(undefined);
    editDraft(store, (latest) => how(latest, id));
  };
  return (
    <Column gap="sm">
      <Text variant="smallStrong">
        {t("{total} people share this number. Who answered?", {
          total: call.voters.length,
        })}
      </Text>
      <ChipRow label={t("Who answered")}>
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
                  ? t(OUTCOME_WORDS[outcome])
                  : undefined
              }
              selected={voter.id === draft.voterId}
              onPress={() =>
                wouldMoveEntries(draft, voter.id)
                  ? askAbout(voter)
                  : turnTo(voter, chooseVoter)
              }
            />
          );
        })}
      </ChipRow>
      {askedAbout && (
        <Sheet
          title={t("Did you talk to both?")}
          onClose={() => askAbout(undefined)}
        >
          <Text>
            {t(
              "Keep what you entered for {shown} and add a second result, or move it if you had the wrong person.",
              { shown: fullName(shown) },
            )}
          </Text>
          <Button
            label={t("Also log {askedAbout}", {
              askedAbout: fullName(askedAbout),
            })}
            onPress={() => turnTo(askedAbout, addVoter)}
          />
          <Button
            variant="secondary"
            label={t("Move it to {askedAbout}", {
              askedAbout: fullName(askedAbout),
            })}
            onPress={() => turnTo(askedAbout, chooseVoter)}
          />
        </Sheet>
      )}
    </Column>
  );
}
