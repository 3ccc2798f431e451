import { readCents } from "@field/rules/fundraising/money";

import { refuse } from "../../platform/errors";

/** A typed amount in cents, or a refusal that names the field. */
export function readAmount(field: string, typed = ""): number {
  const cents = readCents(typed);
  if (cents === null)
    throw refuse(
      "BAD_REQUEST",
      `${field}: Enter dollars and cents, such as 250 or 27.50.`,
    );
  return cents;
}
