import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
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
    title: /* i18n */ "Everyone left is resting",
    message:
      /* i18n */ "They were dialed recently or asked for a later call, so we leave them in peace for now.",
  },
  outside_hours: {
    icon: "moon",
    title: /* i18n */ "It's outside calling hours",
    message:
      /* i18n */ "It is too early or too late where the remaining voters live.",
  },
  held_by_others: {
    icon: "users",
    title: /* i18n */ "Other callers have the rest",
    message: /* i18n */ "Any call that they don't make comes back here.",
  },
  being_added: {
    icon: "clock",
    title: /* i18n */ "More calls are on their way",
    message:
      /* i18n */ "This phone bank's voters are still being put in order.",
  },
  skipped: {
    icon: "skip-forward",
    title: /* i18n */ "Only calls you skipped are left",
    message: /* i18n */ "They are waiting for another caller.",
  },
  hourly_cap: {
    icon: "coffee",
    title: /* i18n */ "You've reached this hour's limit",
    message: /* i18n */ "Take a break, or ask your organizer to raise it.",
  },
  needs_speaker: {
    icon: "globe",
    title: /* i18n */ "The rest speak another language",
    message:
      /* i18n */ "If you speak one besides English, add it in your profile.",
  },
  paused: {
    icon: "pause",
    title: /* i18n */ "Calling is paused",
    message:
      /* i18n */ "Your organizer paused this phone bank. Calls appear here when it resumes.",
  },
  closed: {
    icon: "check",
    title: /* i18n */ "This phone bank is closed",
    message:
      /* i18n */ "Thank you for calling. Home shows what else needs doing.",
  },
  finished: {
    icon: "award",
    title: /* i18n */ "All done",
    message:
      /* i18n */ "The team has worked through the whole list. Thank you for calling.",
  },
};

export const REFUSAL_WORDS: Record<DialRefusal, string> = {
  taken: /* i18n */ "Another caller has this number now.",
  outside_hours: /* i18n */ "Calling hours have ended where this voter lives.",
  resting: /* i18n */ "This number was dialed a short while ago.",
  do_not_call: /* i18n */ "This number is now on the do-not-call list.",
  left_queue: /* i18n */ "This voter no longer needs a call.",
  paused: /* i18n */ "Your organizer has paused this phone bank.",
  closed: /* i18n */ "Your organizer has closed this phone bank.",
};

/** "Ana Ruiz: Talked, Ben Ruiz: Refused". */
export function callSummary({ voters, draft }: LoggedCall): string {
  return draft.results
    .map(
      ({ voterId, outcome }) =>
        `${fullName(voters.find(({ id }) => id === voterId)!)}: ${t(OUTCOME_WORDS[outcome!])}`,
    )
    .join(", ");
}
