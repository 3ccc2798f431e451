import type { SignatureGroup } from "@field/validators/petitions/petition-options";

import { formatCount } from "../platform/wording";

/** The same on every screen and in the export. */
export const SIGNATURE_WORDS: Record<SignatureGroup | "pending", string> = {
  valid: "Valid",
  duplicate: "Duplicate",
  invalid: "Invalid",
  outside: "Outside jurisdiction",
  doubtful: "To review",
  pending: "Pending",
};

/** "2/2 (100%)". The share stops at 100% and is rounded down, so that it shows 100% only once the threshold is met. */
export function petitionProgress(
  validCount: number,
  threshold: number,
): string {
  const percent = Math.min(100, Math.floor((100 * validCount) / threshold));
  return `${formatCount(validCount)}/${formatCount(threshold)} (${percent}%)`;
}
