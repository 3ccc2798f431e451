import type {
  CallTimeOutcome,
  CapacityBand,
  ContactPreference,
  GiftSource,
} from "@field/validators/fundraising/donor-options";
import type { DonorFilters } from "@field/validators/fundraising/donors";

import { formatMoney } from "./money";

export const BAND_WORDS: Record<CapacityBand, string> = {
  under_250: "Under $250",
  "250_1k": "$250 to $1,000",
  "1k_5k": "$1,000 to $5,000",
  over_5k: "Over $5,000",
};

export const PREFERENCE_WORDS: Record<ContactPreference, string> = {
  phone: "Prefers phone",
  email: "Prefers email",
  text: "Prefers text",
  none: "No contact",
};

export const GIFT_SOURCE_WORDS: Record<GiftSource, string> = {
  actblue: "ActBlue",
  plaid: "Bank deposit",
  manual: "Entered or imported",
};

export const CALL_TIME_WORDS: Record<CallTimeOutcome, string> = {
  no_answer: "No answer",
  pledged: "Pledged",
  declined: "Declined",
  callback: "Call back",
};

/** "Donors: $250 to $1,000 · Prefers phone", or "All donors". */
export function describeSearch({
  name,
  capacityBand,
  contactPreference,
}: DonorFilters): string {
  const parts = [
    name?.trim() && `Named like “${name.trim()}”`,
    capacityBand && BAND_WORDS[capacityBand],
    contactPreference && PREFERENCE_WORDS[contactPreference],
  ];
  return parts.some(Boolean)
    ? `Donors: ${parts.filter(Boolean).join(" · ")}`
    : "All donors";
}

/** "Pledged $250", "Pledged $250 · No answer" or "Call back Mar 14". */
export function describeCall(
  outcome: CallTimeOutcome | null,
  pledge: string | null,
  callbackDay: string | null,
): string {
  const latest = callbackDay
    ? `${CALL_TIME_WORDS.callback} ${callbackDay}`
    : outcome && outcome !== "pledged" && CALL_TIME_WORDS[outcome];
  return [pledge && `${CALL_TIME_WORDS.pledged} ${formatMoney(pledge)}`, latest]
    .filter(Boolean)
    .join(" · ");
}
