// Who is signing. Autofill is off, or the phone would offer the collector's own details and learn each signer's.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import { withDateSlashes } from "@field/rules/platform/typed-date";
import { PETITION_LIMITS } from "@field/validators/petitions/petition-options";

import { Field } from "~/components/ui";
import type { SignerDraft, SignerErrors } from "./signer-draft";

const UNASSISTED = {
  autoComplete: "off",
  autoCorrect: false,
  autoCapitalize: "words",
} as const;

interface SignerFieldsProps {
  draft: SignerDraft;
  errors: SignerErrors;
  onChange: (change: Partial<SignerDraft>) => void;
}

export function SignerFields({
  draft,
  errors,
  onChange,
}: SignerFieldsProps): ReactElement {
  return (
    <>
      <Field
        {...UNASSISTED}
        label={t("Full name")}
        placeholder={t("As registered to vote")}
        maxLength={PETITION_LIMITS.nameLength}
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
      />
      <Field
        {...UNASSISTED}
        label={t("Home address")}
        placeholder={t("Number and street")}
        maxLength={PETITION_LIMITS.addressLength}
        value={draft.address}
        error={errors.address}
        onChangeText={(address) => onChange({ address })}
      />
      <Field
        {...UNASSISTED}
        label={t("Date of birth")}
        placeholder={t("MM/DD/YYYY")}
        inputMode="numeric"
        value={draft.dob}
        error={errors.dob}
        onChangeText={(typed) => onChange({ dob: withDateSlashes(typed) })}
      />
    </>
  );
}
