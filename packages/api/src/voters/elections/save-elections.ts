import { and, eq, ne } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import {
  ballotBlock,
  ballotChange,
  BALLOTS_PER_BLOCK,
  election,
} from "@field/db/schema/voters/elections";
import type { ElectionForm } from "@field/validators/voters/elections";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../../team";
import { lockBlocks } from "./blocks";
import { readElections } from "./read-elections";
import type { ElectionRow } from "./read-elections";

/** An election as a file names it. */
export type NamedElection = Pick<ElectionRow, "name" | "date" | "isDateExact">;

const isElection = (
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined =>
  and(eq(election.campaignId, campaignId), eq(election.id, id));

const isOf = (
  table: typeof ballotBlock | typeof ballotChange,
  { campaignId, id }: ElectionRow,
): SQL | undefined =>
  and(eq(table.campaignId, campaignId), eq(table.electionId, id));

/** There is one election to a day. Those with no exact day go by name. */
export const isSameElection = (a: NamedElection, b: NamedElection): boolean =>
  a.isDateExact && b.isDateExact ? a.date === b.date : a.name === b.name;

/** Reads the elections, and keeps them and their ballots from changing. */
async function lockElections(scope: CampaignScope): Promise<ElectionRow[]> {
  await lockBlocks(scope);
  return readElections(scope);
}

/** The id of each of these elections, adding those that the campaign lacks. */
export async function ensureElections(
  scope: CampaignScope,
  named: NamedElection[],
  origin: ElectionRow["origin"],
): Promise<string[]> {
  let known = await readElections(scope);
  const find = (wanted: NamedElection): ElectionRow | undefined =>
    known.find((one) => isSameElection(one, wanted));
  if (!named.every(find)) known = await lockElections(scope);
  for (const wanted of named) {
    if (find(wanted)) continue;
    const added = await scope.db
      .insert(election)
      .values({ ...wanted, origin, campaignId: scope.campaignId })
      .returning();
    known.push(...added);
  }
  return named.map((wanted) => find(wanted)!.id);
}

/** An election that the campaign has on that day takes the new name. */
export async function addElection(
  scope: CampaignScope,
  { name, date }: ElectionForm,
): Promise<{ id: string }> {
  const [id] = await ensureElections(
    scope,
    [{ name, date, isDateExact: true }],
    "admin",
  );
  await updateElection(scope, id!, { name, date });
  return { id: id! };
}

export async function updateElection(
  scope: CampaignScope,
  id: string,
  { name, date }: ElectionForm,
): Promise<void> {
  const elections = await lockElections(scope);
  found(
    elections.find((one) => one.id === id),
    "election",
  );
  const rival = elections.find(
    (one) => one.id !== id && one.isDateExact && one.date === date,
  );
  if (rival) throw refuse("CONFLICT", `${rival.name} is already on that day.`);
  await scope.db
    .update(election)
    .set({ name, date, isDateExact: true, origin: "admin" })
    .where(isElection(scope, id));
}

/** An election that an admin has worked on outlasts the undoing of the file that named it. */
export async function keepElection(
  scope: CampaignScope,
  id: string,
): Promise<void> {
  await scope.db
    .update(election)
    .set({ origin: "admin" })
    .where(isElection(scope, id));
}

export async function chooseElection(
  scope: CampaignScope,
  id: string | null,
): Promise<void> {
  const elections = await lockElections(scope);
  if (id)
    found(
      elections.find((one) => one.id === id),
      "election",
    );
  await scope.db
    .update(election)
    .set({ isChosen: id ? eq(election.id, id) : false })
    .where(eq(election.campaignId, scope.campaignId));
}

export async function deleteElection(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const elections = await lockElections(scope);
  const one = found(
    elections.find((one) => one.id === id),
    "election",
  );
  if (!(await deleteIfEmpty(scope, one)))
    throw refuse(
      "CONFLICT",
      `${one.name} has ballots. Undo the imports that brought them first.`,
    );
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Deleted the election ${one.name}`,
  );
}

/** Drops those of these elections that only a file named, once nothing is left of it. */
export async function forgetEmptyElections(
  scope: CampaignScope,
  ids: string[],
): Promise<void> {
  for (const one of await lockElections(scope))
    if (ids.includes(one.id) && one.origin !== "admin" && !one.isChosen)
      await deleteIfEmpty(scope, one);
}

async function deleteIfEmpty(
  scope: CampaignScope,
  one: ElectionRow,
): Promise<boolean> {
  const { db } = scope;
  const holdsBallots = and(
    isOf(ballotBlock, one),
    ne(ballotBlock.statuses, Buffer.alloc(BALLOTS_PER_BLOCK)),
  );
  if (
    (await db.$count(ballotChange, isOf(ballotChange, one))) ||
    (await db.$count(ballotBlock, holdsBallots))
  )
    return false;
  await db.delete(ballotBlock).where(isOf(ballotBlock, one));
  await db.delete(election).where(isElection(scope, one.id));
  return true;
}
