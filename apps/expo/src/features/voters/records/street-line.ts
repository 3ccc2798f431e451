import { addressCase } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

/** "12 Oak St, Apt 4". */
export function streetLine({
  address,
  unit,
}: Pick<Voter, "address" | "unit">): string {
  return [address, unit]
    .flatMap((part) => (part ? addressCase(part) : []))
    .join(", ");
}
