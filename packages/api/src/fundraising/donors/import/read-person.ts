import { nameCase } from "@field/rules/platform/name-case";
import { cutText } from "@field/rules/platform/wording";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import { emailSchema } from "@field/validators/fundraising/donors";

import { toE164 } from "../../../voters";
import type { Person } from "../ledger/person";

/** A person from a provider's or a file's text. An address or number that cannot be used is left out. */
export function readPerson(
  name: string,
  email?: string | null,
  phone?: string | null,
): Person {
  return {
    name:
      nameCase(
        cutText(
          name.replace(/[\s\p{Cc}]+/gu, " ").trim(),
          DONOR_LIMITS.nameLength,
        ),
      ) || "Unnamed donor",
    email: emailSchema.safeParse(email?.trim()).data ?? null,
    phone: toE164(phone),
  };
}
