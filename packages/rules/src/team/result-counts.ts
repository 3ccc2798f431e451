import type { ResultCounts } from "@field/validators/contacts/voids";

import { counted } from "../platform/wording";

export function totalResults({
  calls,
  doors,
  signatures,
}: ResultCounts): number {
  return calls + doors + signatures;
}

/** "12 calls, 3 doors and 1 signature", without the kinds that there are none of. */
export function describeResults({
  calls,
  doors,
  signatures,
}: ResultCounts): string {
  const parts = Object.entries({
    call: calls,
    door: doors,
    signature: signatures,
  })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => counted(count, kind));
  const last = parts.pop() ?? "no results";
  return parts.length ? `${parts.join(", ")} and ${last}` : last;
}
