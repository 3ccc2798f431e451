import { parsePhoneNumberFromString } from "libphonenumber-js";

const TEN_DIGITS =
  /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;
/** Area code and exchange decide whether ten digits are valid, and a voter file repeats them endlessly. */
const validExchanges = new Map<string, boolean>();

/** A phone number as people type it, in E.164; null where it cannot be dialled. */
export function toE164(text: string | null | undefined): string | null {
  if (!text) return null;
  const parts = TEN_DIGITS.exec(text);
  if (!parts) return parseFully(text);
  const exchange = `+1${parts[1]}${parts[2]}`;
  const number = exchange + parts[3];
  if (!validExchanges.has(exchange))
    validExchanges.set(exchange, parseFully(number) !== null);
  return validExchanges.get(exchange) ? number : null;
}

function parseFully(text: string): string | null {
  const number = parsePhoneNumberFromString(text, "US");
  return number?.isValid() ? number.number : null;
}
