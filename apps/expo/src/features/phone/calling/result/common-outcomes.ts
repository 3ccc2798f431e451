import { PHONE_CHOICES } from "@field/validators/platform/outcomes";

/** Most dials reach nobody, so the misses come first. */
export const COMMON_OUTCOMES = PHONE_CHOICES.filter(
  (choice) => "icon" in choice,
);
