import { CONTACT_OUTCOMES } from "@field/validators/platform/enums";

const contacts = new Set<unknown>(CONTACT_OUTCOMES);

/** Whether a result reached the voter. */
export function isContact({ outcome }: { outcome?: string | null }): boolean {
  return contacts.has(outcome);
}
