import { randomUUID } from "node:crypto";
import { desc, eq } from "drizzle-orm";
import { isEqual, mapValues, sum, sumBy, xor } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { advanceCounter, ofCampaign } from "@field/db";
import type { AreaResult } from "@field/db/schema/map/plan";
import { contest } from "@field/db/schema/map/plan";
import type {
  Candidacy,
  Contest,
  ContestDetail,
} from "@field/validators/map/contests";

import { found } from "../../platform/errors";
import { recordAction } from "../../team";

export type ContestRow = typeof contest.$inferSelect;

interface NewContest extends Pick<ContestRow, "office" | "byArea"> {
  /** By candidate, in the order of the votes. */
  parties: Map<string, string>;
}

/** One candidate's votes in each area, beside all candidates'. */
export type PastVotes = Record<string, { votes: number; total: number }>;

export function contestName({
  office,
  source,
}: Pick<ContestRow, "office" | "source">): string {
  return office === source ? office : `${office}, ${source}`;
}

const namesIn = ({ candidates }: ContestRow): string[] =>
  candidates.map(({ name }) => name);

/** A stored contest's results, with the votes in the order of these candidates. */
function reordered(row: ContestRow, names: string[]): ContestRow["byArea"] {
  const places = names.map((name) => namesIn(row).indexOf(name));
  return mapValues(row.byArea, (result) => ({
    ...result,
    votes: places.map((at) => result.votes[at]!),
  }));
}

/**
 * A later file for the same contest corrects it, or adds another county. Without a year in
 * the source, different figures may be another election's, so they are kept apart.
 */
function continues(row: ContestRow, given: NewContest): boolean {
  const names = [...given.parties.keys()];
  if (row.office !== given.office || xor(namesIn(row), names).length > 0)
    return false;
  return (
    /\d{4}/.test(row.source) ||
    Object.entries(reordered(row, names)).every(([id, result]) =>
      isEqual(given.byArea[id] ?? result, result),
    )
  );
}

export async function saveContests(
  scope: CampaignScope,
  from: Pick<ContestRow, "layerId" | "source">,
  contests: NewContest[],
): Promise<Pick<Contest, "id" | "name">[]> {
  const { db, campaignId, now } = scope;
  // The counter's row lock makes two uploads take turns.
  await advanceCounter(scope, "layer", 0);
  const stored = await db
    .select()
    .from(contest)
    .where(
      ofCampaign(
        scope,
        contest,
        eq(contest.layerId, from.layerId),
        eq(contest.source, from.source),
      ),
    );
  const saved: Pick<Contest, "id" | "name">[] = [];
  for (const [position, given] of contests.entries()) {
    const { office, parties } = given;
    const earlier = stored.find((row) => continues(row, given));
    const byArea = {
      ...(earlier && reordered(earlier, [...parties.keys()])),
      ...given.byArea,
    };
    const results = Object.values<AreaResult>(byArea);
    const candidates = [...parties].map(([name, party], at) => ({
      name,
      party: party || null,
      votes: sumBy(results, ({ votes }) => votes[at]!),
    }));
    const id = earlier?.id ?? randomUUID();
    const set = { position, candidates, byArea, createdAt: now };
    await db
      .insert(contest)
      .values({ ...from, ...set, campaignId, id, office })
      .onConflictDoUpdate({ target: [contest.campaignId, contest.id], set });
    saved.push({ id, name: contestName({ ...from, office }) });
  }
  return saved;
}

/** The latest election first, and each in its file's order. */
export async function listContests(scope: CampaignScope): Promise<Contest[]> {
  const { id, layerId, office, source, candidates } = contest;
  const rows = await scope.db
    .select({ id, layerId, office, source, candidates })
    .from(contest)
    .where(ofCampaign(scope, contest))
    .orderBy(desc(source), contest.position, contest.createdAt);
  return rows.map((row) => ({ ...row, name: contestName(row) }));
}

export async function findContest(
  scope: CampaignScope,
  id: string,
): Promise<ContestRow | undefined> {
  const [row] = await scope.db
    .select()
    .from(contest)
    .where(ofCampaign(scope, contest, eq(contest.id, id)));
  return row;
}

export async function readContest(
  scope: CampaignScope,
  id: string,
): Promise<ContestDetail> {
  const row = found(await findContest(scope, id), "contest");
  const names = namesIn(row);
  return {
    ...row,
    name: contestName(row),
    byArea: mapValues(row.byArea, ({ votes }) =>
      Object.fromEntries(names.map((name, at) => [name, votes[at]!])),
    ),
  };
}

export async function readPastVotes(
  scope: CampaignScope,
  { contestId, candidate }: Candidacy,
): Promise<PastVotes> {
  const row = found(await findContest(scope, contestId), "contest");
  const at = namesIn(row).indexOf(candidate);
  found(row.candidates[at], "candidate");
  return mapValues(row.byArea, ({ votes }) => ({
    votes: votes[at]!,
    total: sum(votes),
  }));
}

/** Deletes a layer's results from one source. */
export async function removeResults(
  scope: CampaignScope,
  memberId: string,
  { layerId, source }: Pick<ContestRow, "layerId" | "source">,
): Promise<void> {
  const [row] = await scope.db
    .delete(contest)
    .where(
      ofCampaign(
        scope,
        contest,
        eq(contest.layerId, layerId),
        eq(contest.source, source),
      ),
    )
    .returning({ id: contest.id });
  found(row, "set of results");
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Deleted the past results "${source}"`,
  );
}
