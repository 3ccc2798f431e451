import { groupBy } from "es-toolkit/array/groupBy";
import { orderBy } from "es-toolkit/array/orderBy";

import type { RosterMember, Twins } from "@field/validators/team/accounts";

import { foldText } from "../platform/fold-text";
import { withoutTitles } from "./given-name";
import { emailOf } from "./roster-groups";

/** Strongest first. */
const CLUES: [Twins["shared"], (member: RosterMember) => string | null][] = [
  ["mobile", ({ mobile }) => mobile],
  ["email", emailOf],
  ["name", ({ displayName }) => foldText(withoutTitles(displayName)).trim()],
];

/** Anyone else has a sign-in or a role that a merge would hand to another. */
export function mayBeMergedAway({
  role,
  codeOnly,
}: Pick<RosterMember, "role" | "codeOnly">): boolean {
  return codeOnly && role === "volunteer";
}

/** Volunteers who seem to have joined twice. The one to keep is the one that can sign in, or else the newer. */
export function likelyTwins(
  members: (RosterMember & { notTwinOf: string[] })[],
): Twins[] {
  const ranked = orderBy(
    members.filter(({ userId }) => userId),
    [({ codeOnly }) => Number(codeOnly), "joinedAt"],
    ["asc", "desc"],
  );
  const found = new Map<string, Twins>();
  for (const [shared, clueOf] of CLUES) {
    const groups = groupBy(ranked.filter(clueOf), (one) => `=${clueOf(one)}`);
    for (const group of Object.values(groups))
      for (const twin of group.filter(mayBeMergedAway)) {
        const kept = group.find(({ id }) => !twin.notTwinOf.includes(id));
        if (kept && kept !== twin && !found.has(twin.id))
          found.set(twin.id, { id: kept.id, twinId: twin.id, shared });
      }
  }
  return [...found.values()];
}
