// Enters a gift by hand.
import type { ReactElement } from "react";
import { useState } from "react";

import {
  readTypedDate,
  withDateSlashes,
} from "@field/rules/platform/typed-date";

import { FormSheet } from "~/components/FormSheet";
import { api } from "~/lib/api";
import { refreshDonors } from "../refresh-donors";

export function GiftSheet({
  donorId,
  onClose,
}: {
  donorId: string;
  onClose: () => void;
}): ReactElement {
  const [today] = useState(() => new Date().toLocaleDateString("en-US"));
  return (
    <FormSheet
      onSaved={refreshDonors}
      title="Enter a gift"
      subtitle="For cash and checks. ActBlue gifts arrive by themselves."
      saveLabel="Save gift"
      onClose={onClose}
      fields={{
        amount: { label: "Amount in dollars", inputMode: "decimal" },
        date: {
          label: "Date received",
          initial: today,
          placeholder: "MM/DD/YYYY",
          inputMode: "numeric",
          format: withDateSlashes,
        },
      }}
      save={({ amount, date }) =>
        api.donors.addGift.mutate({
          donorId,
          amount,
          date: readTypedDate(date) ?? "",
        })
      }
    />
  );
}
