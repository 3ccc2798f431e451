import { isNull } from "drizzle-orm";
import { escapeRegExp } from "es-toolkit";

import { ofCampaign } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import { member } from "@field/db/schema/team/campaigns";
import {
  isAboutSelf,
  unreadWords,
} from "@field/rules/assistant/assistant-request";
import { withoutTitles } from "@field/rules/team/given-name";

import { visibleTurfs } from "../doors";
import { campaignTimeZone } from "../team";
import { readPeriod } from "./read-period";
import type { Period } from "./read-period";
import { limitedTo } from "./reader";
import type { Reader } from "./reader";

export interface Named {
  id: string;
  name: string;
}

/** Whom, which work and which days a question is about. */
export interface Limits {
  members: Named[];
  turfs: Named[];
  banks: Named[];
  period?: Period;
  timeZone: string;
  /** How the question put each, for a report that cannot honor it to say so. */
  words: Record<LimitKind, string[]>;
  /** The question without them. */
  rest: string;
}

export type LimitKind = "members" | "turfs" | "banks" | "period";

type Spelling = [
  kind: Exclude<LimitKind, "period">,
  named: Named,
  words: string,
];

const unaccented = (text: string): string =>
  text.normalize("NFD").replace(/\p{M}/gu, "");

/** The words that stand where a person would: "has April made", but not "by April 3". */
const doersIn = (question: string): string[] =>
  Array.from(
    question
      .toLowerCase()
      .matchAll(/\b(?:has|did|does|is|by) (\w+)\b(?! \d)|\b(\w+)['’]s\b/g),
    ([, doer, owner]) => doer ?? owner!,
  );

export async function readLimits(
  reader: Reader,
  question: string,
): Promise<Limits> {
  const own = limitedTo(reader);
  const known = await reader.read(async (scope) => ({
    members: await scope.db
      .select({ id: member.id, name: member.displayName })
      .from(member)
      .where(ofCampaign(scope, member, isNull(member.mergedInto))),
    turfs: await visibleTurfs(scope, reader.member),
    banks: own
      ? []
      : await scope.db
          .select({ id: phoneAssignment.id, name: phoneAssignment.name })
          .from(phoneAssignment)
          .where(ofCampaign(scope, phoneAssignment)),
    timeZone: reader.timeZone ?? (await campaignTimeZone(scope)),
  }));
  const members = known.members.filter(({ id }) => !own || id === own);
  const limits: Limits = {
    members: [],
    turfs: [],
    banks: [],
    timeZone: known.timeZone,
    words: { members: [], turfs: [], banks: [], period: [] },
    rest: unaccented(question),
  };
  const take = (kind: LimitKind, words: string): void => {
    limits.words[kind].push(words);
    limits.rest = limits.rest.replace(words, ",");
  };
  const find = (spellings: Spelling[]): void => {
    // The longest first, so that "Ward 1 East" is not also "Ward 1".
    for (const [kind, , words] of spellings.sort(
      (a, b) => b[2].length - a[2].length,
    )) {
      if (!limits.rest.toLowerCase().includes(unaccented(words).toLowerCase()))
        continue;
      const pattern = `(?<![\\p{L}\\d])${escapeRegExp(unaccented(words))}(?![\\p{L}\\d])`;
      const [written] = new RegExp(pattern, "iu").exec(limits.rest) ?? [];
      // A phone bank named "Calls" is not meant by every question about calls.
      if (!written || unreadWords(written).length === 0) continue;
      take(kind, written);
      for (const [ofKind, named, same] of spellings)
        if (ofKind === kind && same === words) limits[kind].push(named);
    }
  };

  const wholeNames = { members, turfs: known.turfs, banks: known.banks };
  find(
    (["members", "turfs", "banks"] as const).flatMap((kind) =>
      wholeNames[kind].map((named): Spelling => [kind, named, named.name]),
    ),
  );
  find(
    members.flatMap((named): Spelling[] => {
      const name = withoutTitles(named.name);
      return name.includes(" ") ? [["members", named, name]] : [];
    }),
  );
  const nameParts = members.flatMap((named) =>
    named.name.split(" ").map((word): Spelling => ["members", named, word]),
  );
  // Before the days, since "April" may be either.
  const doers = doersIn(limits.rest);
  find(nameParts.filter(([, , word]) => doers.includes(word.toLowerCase())));
  limits.period = readPeriod(
    limits.rest,
    reader.services.now(),
    limits.timeZone,
  );
  if (limits.period) take("period", limits.period.words);
  find(nameParts);
  if (isAboutSelf(limits.rest))
    limits.members.push(...members.filter(({ id }) => id === reader.member.id));
  return limits;
}
