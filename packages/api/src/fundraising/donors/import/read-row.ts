import { BAND_WORDS } from "@field/rules/fundraising/donor-wording";
import { readCents } from "@field/rules/fundraising/money";
import type { ContactPreference } from "@field/validators/fundraising/donor-options";
import { CAPACITY_BANDS } from "@field/validators/fundraising/donor-options";

import { readDate } from "../../../voters";
import { giftDateProblem } from "../gift-date-problem";
import type { Person } from "../ledger/person";
import type { IncomingGift } from "../ledger/record-gifts";
import type { DonorCells } from "./donor-columns";
import { readPerson } from "./read-person";

const BLANK = /^(n\/?a|#n\/a|null|nan|-+)?$/i;
const ZERO = /^\$?0+(\.0+)?$/;
const PREFERENCES: [ContactPreference, RegExp][] = [
  ["none", /^(none|no contact|do not contact)$/i],
  ["phone", /^(prefers )?(phone|call)$/i],
  ["email", /^(prefers )?e-?mail$/i],
  ["text", /^(prefers )?(text|sms)$/i],
];

/** A row with no amount is a donor alone. `sourceRef` is set only where the row names its ActBlue line item. */
export interface DonorFileRow {
  person: Person;
  gift?: Omit<IncomingGift, "person" | "sourceRef"> & { sourceRef?: string };
}

const quoted = (cell: string): string => `“${cell.slice(0, 40)}”`;

export function actBlueRef(lineItemId: string): string {
  return `actblue:${lineItemId}`;
}

/** The row, or the reason why it cannot be used. */
export function readRow(cells: DonorCells, now: Date): DonorFileRow | string {
  const name = cells.name || `${cells.firstName} ${cells.lastName}`.trim();
  // ActBlue's money counts whatever its donor typed.
  if (!/[\p{L}\d]/u.test(name) && !cells.lineItemId) return "There is no name.";
  const person = readPerson(name, cells.email, cells.phone);
  if (!cells.lineItemId) {
    if (!person.email && !BLANK.test(cells.email))
      return `${quoted(cells.email)} is not an email address.`;
    if (!person.phone && !BLANK.test(cells.phone))
      return `${quoted(cells.phone)} is not a phone number with its area code.`;
  }
  person.contactPreference = PREFERENCES.find(([, words]) =>
    words.test(cells.preference),
  )?.[0];
  if (!person.contactPreference && !BLANK.test(cells.preference))
    return `The contact preference ${quoted(cells.preference)} is not phone, email, text or none.`;
  person.bandByHand = CAPACITY_BANDS.find((band) =>
    [band, BAND_WORDS[band].toLowerCase()].includes(cells.band.toLowerCase()),
  );
  if (!person.bandByHand && !BLANK.test(cells.band))
    return `The band ${quoted(cells.band)} is not one of ${CAPACITY_BANDS.join(", ")}.`;

  // Beside a date, "n/a" or 0 stands for a gift whose amount was lost.
  if (
    !cells.amount ||
    (BLANK.test(cells.date) &&
      (BLANK.test(cells.amount) || ZERO.test(cells.amount)))
  )
    return { person };
  const gift = readGift(cells, now);
  return typeof gift === "string" ? gift : { person, gift };
}

function readGift(
  cells: DonorCells,
  now: Date,
): NonNullable<DonorFileRow["gift"]> | string {
  const refunded = !BLANK.test(cells.refundId) || !BLANK.test(cells.refundDate);
  const cents = readCents(
    refunded ? cells.amount.replace(/^-/, "") : cells.amount,
  );
  if (cents === null)
    return `${quoted(cells.amount)} is not an amount above zero, such as 1,250.00.`;
  if (!cells.date) return "There is an amount but no date.";
  const date = readDate(cells.date, "month_first", now.getUTCFullYear());
  if (!date) return `${quoted(cells.date)} is not a date, such as 3/14/2026.`;
  const problem = giftDateProblem(date, now);
  if (problem) return problem;
  if (!cells.lineItemId) return { source: "manual", cents, date, refunded };
  if (!/^\d{1,18}$/.test(cells.lineItemId))
    return `${quoted(cells.lineItemId)} is not a line item ID. A spreadsheet may have rounded it.`;
  return {
    source: "actblue",
    sourceRef: actBlueRef(cells.lineItemId),
    cents,
    date,
    refunded,
    recipientId: cells.recipientId || null,
    payoutId: cells.payoutId || null,
    payoutCents: cents - (readCents(cells.fee) ?? 0),
  };
}
