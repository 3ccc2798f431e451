// Picks or adds the donor whose gift a deposit was.
import type { ReactElement } from "react";
import { useState } from "react";

import { formatMoney } from "@field/rules/fundraising/money";
import type { Deposit } from "@field/validators/fundraising/integrations";

import { Button, Sheet } from "~/components/ui";
import { DonorSheet } from "../../donors/forms/DonorSheet";
import { DonorPicker } from "../../donors/search/DonorPicker";

interface NameDonorSheetProps {
  deposit: Deposit;
  onPick: (donorId: string) => unknown;
  onClose: () => void;
}

export function NameDonorSheet({
  deposit,
  onPick,
  onClose,
}: NameDonorSheetProps): ReactElement {
  const [isAdding, setAdding] = useState(false);
  if (isAdding)
    return <DonorSheet onAdded={onPick} onClose={() => setAdding(false)} />;
  return (
    <Sheet
      title={`Who gave ${formatMoney(deposit.amount)}?`}
      subtitle="If it holds several checks, enter each gift by hand and set the deposit aside."
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label="Add a new donor"
          onPress={() => setAdding(true)}
        />
      }
    >
      <DonorPicker onPick={({ id }) => onPick(id)} />
    </Sheet>
  );
}
