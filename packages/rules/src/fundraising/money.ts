import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";

// Three decimals are refused, since 1.250 is over a thousand in much of the world.
const DOLLARS =
  /^(?:\$|USD)? ?(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{1,2}|\d\d0{2,}))?(?: ?USD)?$/i;

/** "$1,250.5" as 125050; null for anything that is not a positive amount in dollars and cents. */
export function readCents(text: string): number | null {
  const [, whole = "", fraction = ""] = DOLLARS.exec(text.trim()) ?? [];
  const cents = Number(
    whole.replaceAll(",", "") + fraction.padEnd(2, "0").slice(0, 2),
  );
  return cents > 0 && cents <= DONOR_LIMITS.giftCents ? cents : null;
}

/** 125050 as "1250.50", the API's form. */
export function toDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** "1250.50" as "$1,250.50", and "25.00" as "$25". */
export function formatMoney(dollars: string): string {
  return Number(dollars)
    .toLocaleString("en-US", { style: "currency", currency: "USD" })
    .replace(/\.00$/, "");
}
