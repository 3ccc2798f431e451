import { fullName } from "@field/rules/platform/name-case";
import type {
  DialRefusal,
  WaitReason,
} from "@field/validators/phone/phone-options";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import type { IconName } from "~/components/ui";
import type { LoggedCall } from "./sitting";

export const WAIT_WORDS: Record<
  WaitReason,
  { icon: IconName; title: string; message: string }
> = {
  resting: {
    icon: "clock",
    title: "Everyone left is resting",
    message:
      "They were dialed recently or asked for a later call, so we leave them in peace for now.",
  },
  outside_hours: {
    icon: "moon",
    title: "It's outside calling hours",
    message: "It is too early or too late where the remaining voters live.",
  },
  held_by_others: {
    icon: "users",
    title: "Other callers have the rest",
    message: "Any call that they don't make comes back here.",
  },
  being_added: {
    icon: "clock",
    title: "More calls are on their way",
    message: "This phone bank's voters are still being put in order.",
  },
  skipped: {
    icon: "skip-forward",
    title: "Only calls you skipped are left",
    message: "They are waiting for another caller.",
  },
  hourly_cap: {
    icon: "coffee",
    title: "You've reached this hour's limit",
    message: "Take a break, or ask your organizer to raise it.",
  },
  needs_speaker: {
    icon: "globe",
    title: "The rest speak another language",
    message: "If you speak one besides English, add it in your profile.",
  },
  paused: {
    icon: "pause",
    title: "Calling is paused",
    message:
      "Your organizer paused this phone bank. Calls appear here when it resumes.",
  },
  closed: {
    icon: "check",
    title: "This phone bank is closed",
    message: "Thank you for calling. Home shows what else needs doing.",
  },
  finished: {
    icon: "award",
    title: "All done",
    message:
      "The team has worked through the whole list. Thank you for calling.",
  },
};

export const REFUSAL_WORDS: Record<DialRefusal, string> = {
  taken: "Another caller has this number now.",
  outside_hours: "Calling hours have ended where this voter lives.",
  resting: "This number was dialed a short while ago.",
  do_not_call: "This number is now on the do-not-call list.",
  left_queue: "This voter no longer needs a call.",
  paused: "Your organizer has paused this phone bank.",
  closed: "Your organizer has closed this phone bank.",
};

/** "Ana Ruiz: Talked, Ben Ruiz: Refused". */
export function callSummary({ voters, draft }: LoggedCall): string {
  return draft.results
    .map(
      ({ voterId, outcome }) =>
        `${fullName(voters.find(({ id }) => id === voterId)!)}: ${OUTCOME_WORDS[outcome!]}`,
    )
    .join(", ");
}
