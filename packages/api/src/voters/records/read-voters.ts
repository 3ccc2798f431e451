import type { SQL } from "drizzle-orm";
import { and, eq } from "drizzle-orm";

import { VOTER_COLUMNS } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import type { Voter } from "@field/validators/voters/voters";

import { found } from "../../platform/errors";
import type { VoterRow } from "./to-voter";
import { toVoter } from "./to-voter";

/** In the order given. Deleted voters are left out; inactive ones are not. */
export async function readVoters(
  scope: CampaignScope,
  ordinals: readonly number[],
): Promise<Voter[]> {
  const byOrdinal = await readVotersByOrdinal(scope, ordinals);
  return ordinals.flatMap((ordinal) => byOrdinal.get(ordinal) ?? []);
}

export async function readVotersByOrdinal(
  { sql, campaignId, now }: CampaignScope,
  ordinals: readonly number[],
): Promise<Map<number, Voter>> {
  const rows = await sql<VoterRow>(
    `select ${VOTER_COLUMNS} from voter where campaign_id = $1 and ordinal = any ($2)`,
    [campaignId, ordinals],
  );
  return new Map(rows.map((row) => [row.ordinal, toVoter(row, now)]));
}

export function isVoter(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(eq(voter.campaignId, campaignId), eq(voter.id, id));
}

/** The voter's row, held against other writers until the transaction ends. */
export async function lockVoter(
  scope: CampaignScope,
  id: string,
): Promise<VoterRow> {
  const [row] = await scope.db
    .select()
    .from(voter)
    .where(isVoter(scope, id))
    .for("update");
  return found(row, "voter");
}
