import { t } from "@field/rules/platform/translate";
import { readTypedDate } from "@field/rules/platform/typed-date";
import {
  PETITION_LIMITS,
  PETITION_MESSAGES,
} from "@field/validators/petitions/petition-options";

export interface SignerDraft {
  name: string;
  address: string;
  /** As typed: MM/DD/YYYY. */
  dob: string;
  /** SVG path data. */
  ink: string;
}

export type SignerErrors = Partial<Record<keyof SignerDraft, string>>;

export const BLANK_SIGNER: SignerDraft = {
  name: "",
  address: "",
  dob: "",
  ink: "",
};

export function signerErrors({
  name,
  address,
  dob,
  ink,
}: SignerDraft): SignerErrors {
  const born = readTypedDate(dob);
  const isPossible =
    born &&
    born >= PETITION_LIMITS.earliestBirth &&
    Date.parse(born) < Date.now();
  return {
    ...(!name.trim() && { name: t(PETITION_MESSAGES.name) }),
    ...(!address.trim() && { address: t(PETITION_MESSAGES.address) }),
    ...(!isPossible && { dob: t("Enter a date of birth as MM/DD/YYYY.") }),
    ...(!ink && { ink: t("Ask them to sign in the box.") }),
  };
}
