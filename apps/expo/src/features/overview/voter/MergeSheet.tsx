import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { nameCase } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

import { Sheet } from "~/components/ui";
import { VoterPair, VoterSearch } from "~/features/voters/records";

/** Finds this voter's other record, and merges the two. */
export function MergeSheet({
  voter,
  onClose,
}: {
  voter: Voter;
  onClose: () => void;
}): ReactElement {
  const [other, setOther] = useState<Voter>();
  const showKept = ({ id }: Voter) => {
    onClose();
    router.setParams({ id });
  };
  return (
    <Sheet
      open
      title={other ? "Which record stays?" : "Find the other record"}
      onClose={onClose}
    >
      {other ? (
        <VoterPair voters={[voter, other]} onMerged={showKept} />
      ) : (
        <VoterSearch
          initial={nameCase(voter.lastName)}
          exceptId={voter.id}
          onPick={setOther}
        />
      )}
    </Sheet>
  );
}
