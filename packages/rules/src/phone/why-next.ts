import type { QueueOrder } from "@field/validators/phone/phone-options";

import { SUPPORT_WORDS } from "../platform/wording";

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
  if (facts.isCallBack) return /* i18n */ "Asked to be called back";
  const { supportScore, statedSupport, voteHistoryCount, tries } = facts;
  const score =
    supportScore !== null && /* i18n */ `Support score ${supportScore}`;
  const contact = facts.contactedBefore
    ? /* i18n */ "Contacted before"
    : /* i18n */ "Not yet contacted";
  const stated =
    statedSupport === null ? undefined : SUPPORT_WORDS[statedSupport];
  const votes =
    voteHistoryCount !== null &&
    (voteHistoryCount === 1
      ? /* i18n */ "Voted in 1 election"
      : /* i18n */ `Voted in ${voteHistoryCount} elections`);
  const reasons = {
    support: [score, contact, stated, !score && votes],
    persuasion: [
      score && /* i18n */ `Support score ${supportScore}, closest to undecided`,
      contact,
      stated,
    ],
    turnout: [stated ?? score, votes, contact],
  }[order];
  return [
    facts.onFirstList && /* i18n */ "On the priority list",
    ...reasons,
    tries > 0 && /* i18n */ `Try ${tries + 1}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
