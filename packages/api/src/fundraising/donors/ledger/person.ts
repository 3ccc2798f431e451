import { foldText } from "@field/rules/platform/fold-text";
import type {
  CapacityBand,
  ContactPreference,
} from "@field/validators/fundraising/donor-options";

/** Someone as a provider, a file or a saved list describes them. */
export interface Person {
  name: string;
  email: string | null;
  phone: string | null;
  contactPreference?: ContactPreference;
  bandByHand?: CapacityBand;
  voterId?: string;
  /** The donor that they were recorded as before, taken if nothing else matches. */
  formerId?: string;
  /** The import that names them, whose Undo takes back what they add or change. */
  importId?: string | null;
}

/** Equal for two spellings of one name, in whichever order, as in "RUIZ, ANA" and "Ana Ruíz". */
export function nameKeyOf(name: string): string {
  return foldText(name).split(" ").filter(Boolean).sort().join(" ") || name;
}

export function likelyPreference({
  email,
  phone,
}: Pick<Person, "email" | "phone">): ContactPreference {
  return email && !phone ? "email" : "phone";
}
