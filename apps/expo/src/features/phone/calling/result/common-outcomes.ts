import type { PhoneOutcome } from "@field/validators/platform/enums";

import type { IconName } from "~/components/ui";

/** Most dials reach nobody, so the misses come first. */
export const COMMON_OUTCOMES: { outcome: PhoneOutcome; icon: IconName }[] = [
  { outcome: "no_answer", icon: "phone-missed" },
  { outcome: "left_message", icon: "voicemail" },
  { outcome: "talked", icon: "message-circle" },
  { outcome: "refused", icon: "slash" },
];
