import { ORDER_FIELDS } from "@field/validators/phone/phone-options";
import type {
  LeaveOutGroup,
  QueueOrder,
  StandingGroup,
  StandingReason,
} from "@field/validators/phone/phone-options";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { counted } from "../platform/wording";
import { VOTER_FIELDS } from "../voters/voter-fields";

export const BUILT_IN_ORDER_COLUMNS: { key: string; label: string }[] =
  ORDER_FIELDS.map((key) => ({ key, label: VOTER_FIELDS[key].label }));

export const QUEUE_ORDER_WORDS: Record<
  QueueOrder,
  { name: string; rule: string; withoutScores: string }
> = {
  support: {
    name: "Support",
    rule: "Highest support score first, then those not yet contacted.",
    withoutScores:
      "This list has no support scores, so those not yet contacted come first, then stated support, then vote history.",
  },
  persuasion: {
    name: "Persuasion",
    rule: "Support scores nearest 50 first, then those not yet contacted.",
    withoutScores:
      "This list has no support scores, so those not yet contacted come first, then the undecided, then vote history.",
  },
  turnout: {
    name: "Turnout",
    rule: "Supporters who vote least come first.",
    withoutScores:
      "This list has no support scores, so those who told us they support come first, then those who vote least.",
  },
};

export const LEAVE_OUT_WORDS: Record<LeaveOutGroup, string> = {
  reached: "already reached",
  refused: "who refused",
  in_open_bank: "in another open phone bank",
};

export const STANDING_GROUP_WORDS: Record<StandingGroup, string> = {
  ready: "Ready",
  held: "Held",
  resting: "Resting",
  outsideHours: "Outside hours",
  done: "Done",
  excluded: "Excluded",
};

export const STANDING_REASON_WORDS: Record<StandingReason, string> = {
  being_added: "Still being added",
  first_try: "Not tried yet",
  retry: "Due another try",
  call_back_due: "Call-back due",
  held_here: "With a caller",
  held_elsewhere: "With a caller in another assignment",
  recently_dialled: "Dialed recently",
  call_back_later: "Call-back set for later",
  needs_speaker: "Waiting for a caller who speaks their language",
  outside_hours: "Too early or late where they live",
  talked: OUTCOME_WORDS.talked,
  refused: OUTCOME_WORDS.refused,
  wrong_number: OUTCOME_WORDS.wrong_number,
  other_language: OUTCOME_WORDS.other_language,
  out_of_tries: "Out of tries",
  no_phone: "No phone",
  bad_number: "Number is wrong or disconnected",
  do_not_call: OUTCOME_WORDS.do_not_call,
  moved: OUTCOME_WORDS.moved,
  deceased: OUTCOME_WORDS.deceased,
  already_voted: "Already voted",
  inactive: "Marked inactive",
  deleted: "Deleted",
};

/** What updating a phone bank from its list did. */
export function listSyncWords({
  added,
  removed,
  keptForCallBack,
}: Record<"added" | "removed" | "keptForCallBack", number>): string {
  const kept = keptForCallBack
    ? `, ${counted(keptForCallBack, "voter")} kept for a call-back`
    : "";
  return `${counted(added, "voter")} added, ${counted(removed, "voter")} removed${kept}`;
}
