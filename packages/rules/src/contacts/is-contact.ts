import { outcomesWith } from "@field/validators/platform/outcomes";

const contacts = new Set<unknown>(outcomesWith("contact"));

/** Whether a result reached the voter. */
export function isContact({ outcome }: { outcome?: string | null }): boolean {
  return contacts.has(outcome);
}
