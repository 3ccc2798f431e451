import type { QueueOrder } from "@field/validators/phone/phone-options";

import { counted, SUPPORT_WORDS } from "../platform/wording";

export interface PriorityFacts {
  supportScore: number | null;
  statedSupport: number | null;
  voteHistoryCount: number | null;
  /** Anywhere in the campaign, by phone or at the door. */
  contactedBefore: boolean;
  /** Misses in this assignment. */
  tries: number;
  isCallBack: boolean;
  onFirstList: boolean;
}

/** The facts that put a voter next, in the order that the queue weighs them. */
export function whyNext(order: QueueOrder, facts: PriorityFacts): string {
  if (facts.isCallBack) return "Asked to be called back";
  const { supportScore, statedSupport, voteHistoryCount, tries } = facts;
  const score = supportScore !== null && `Support score ${supportScore}`;
  const contact = facts.contactedBefore
    ? "Contacted before"
    : "Not yet contacted";
  const stated =
    statedSupport === null ? undefined : SUPPORT_WORDS[statedSupport];
  const votes =
    voteHistoryCount !== null &&
    `Voted in ${counted(voteHistoryCount, "election")}`;
  const reasons = {
    support: [score, contact, stated, !score && votes],
    persuasion: [score && `${score}, closest to undecided`, contact, stated],
    turnout: [stated ?? score, votes, contact],
  }[order];
  return [
    facts.onFirstList && "On the priority list",
    ...reasons,
    tries > 0 && `Try ${tries + 1}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
