import type { SignatureGroup } from "@field/validators/petitions/petition-options";

import { formatCount } from "../platform/wording";

/** The same on every screen and in the export. */
export const SIGNATURE_WORDS: Record<SignatureGroup | "pending", string> = {
  valid: /* i18n */ "Valid",
  duplicate: /* i18n */ "Duplicate",
  invalid: /* i18n */ "Invalid",
  outside: /* i18n */ "Outside jurisdiction",
  doubtful: /* i18n */ "To review",
  pending: /* i18n */ "Pending",
};

/** "2/2 (100%)". The share stops at 100% and is rounded down, so that it shows 100% only once the threshold is met. */
export function petitionProgress(
  validCount: number,
  threshold: number,
): string {
  const percent = Math.min(100, Math.floor((100 * validCount) / threshold));
  return `${formatCount(validCount)}/${formatCount(threshold)} (${percent}%)`;
}
