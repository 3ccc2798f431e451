import { parsePhoneNumberFromString } from "libphonenumber-js";

/** A phone number as people type it, in E.164; null where it cannot be dialled. */
export function toE164(text: string | null | undefined): string | null {
  const number = text ? parsePhoneNumberFromString(text, "US") : undefined;
  return number?.isValid() ? number.number : null;
}
