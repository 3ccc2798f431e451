import type { ReactElement } from "react";
import { useState } from "react";

import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type { Donor } from "@field/validators/fundraising/donors";

import { SearchField } from "~/components/ui";
import { DonorResults } from "./DonorResults";

interface DonorPickerProps {
  /** Starts from this donor's name, and leaves them out. */
  like?: Donor;
  onPick: (donor: Donor) => unknown;
}

export function DonorPicker({ like, onPick }: DonorPickerProps): ReactElement {
  const [name, setName] = useState(like?.name.split(" ").at(-1) ?? "");
  return (
    <>
      <SearchField
        label="Search by name"
        maxLength={DONOR_LIMITS.nameLength}
        value={name}
        onChangeText={setName}
      />
      <DonorResults filters={{ name }} exceptId={like?.id} onPick={onPick} />
    </>
  );
}
