import { randomUUID } from "node:crypto";

import { advanceCounter } from "./advance-counter";
import type { CampaignScope } from "./in-campaign";
import { insertRows } from "./insert-rows";
import { voter } from "./schema/voters/voters";

export type NewVoter = Omit<
  typeof voter.$inferInsert,
  "campaignId" | "id" | "ordinal"
>;
export type InsertedVoter = NewVoter & { id: string; ordinal: number };

/** Returns the first of `count` unused ordinals. They start at 0. */
export async function reserveOrdinals(
  scope: CampaignScope,
  count: number,
): Promise<number> {
  return (await advanceCounter(scope, "voter_ordinal", count)) - count;
}

/** Adds voters that are known to be new. */
export async function insertVoters(
  scope: CampaignScope,
  voters: NewVoter[],
): Promise<InsertedVoter[]> {
  const first = await reserveOrdinals(scope, voters.length);
  const rows = voters.map((given, index) => ({
    alreadyVoted: false,
    active: true,
    sparePhones: [],
    correctedFields: [],
    [given.idKind ? "vanId" : "otherId"]: given.externalId,
    ...given,
    campaignId: scope.campaignId,
    id: randomUUID(),
    ordinal: first + index,
  }));
  await insertRows(scope, voter, rows);
  scope.touchVoters(rows.map(({ ordinal }) => ordinal));
  return rows;
}
