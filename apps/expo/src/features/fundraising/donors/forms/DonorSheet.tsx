// Adds a donor, or edits one.
import type { ReactElement } from "react";

import {
  BAND_WORDS,
  PREFERENCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatPhone } from "@field/rules/platform/format-phone";
import type {
  CapacityBand,
  ContactPreference,
} from "@field/validators/fundraising/donor-options";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type { Donor } from "@field/validators/fundraising/donors";

import { FormSheet } from "~/components/FormSheet";
import { api } from "~/lib/api";
import { optionsOf } from "../options-of";
import { refreshDonors } from "../refresh-donors";

interface DonorSheetProps {
  donor?: Donor;
  onAdded?: (id: string) => unknown;
  onClose: () => void;
}

export function DonorSheet({
  donor,
  onAdded,
  onClose,
}: DonorSheetProps): ReactElement {
  return (
    <FormSheet
      onSaved={refreshDonors}
      title={donor ? "Edit donor" : "Add a donor"}
      saveLabel="Save donor"
      onClose={onClose}
      fields={{
        name: {
          label: "Name",
          initial: donor?.name,
          autoCapitalize: "words",
          maxLength: DONOR_LIMITS.nameLength,
        },
        email: {
          label: "Email (optional)",
          initial: donor?.email,
          inputMode: "email",
          autoCapitalize: "none",
        },
        phone: {
          label: "Phone (optional)",
          initial: donor?.phone && formatPhone(donor.phone),
          inputMode: "tel",
        },
        preference: {
          label: "Contact preference",
          initial: donor?.contactPreference ?? "phone",
          options: optionsOf(PREFERENCE_WORDS),
        },
        band: {
          label: "Capacity band",
          initial: donor?.bandSetByHand ? donor.capacityBand : "",
          options: optionsOf({ "": "Follow their giving", ...BAND_WORDS }),
        },
      }}
      save={async ({ name, email, phone, preference, band }) => {
        const details = {
          name,
          phone,
          email: email.trim() || null,
          contactPreference: preference as ContactPreference,
          capacityBand: band ? (band as CapacityBand) : null,
        };
        if (donor)
          return api.donors.update.mutate({ ...details, id: donor.id });
        const { id } = await api.donors.create.mutate(details);
        onAdded?.(id);
      }}
    />
  );
}
