import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { vanExport } from "@field/db/schema/phone/van-exports";
import type { ResultNames } from "@field/validators/phone/reports";

import { CALL_ID } from "../../../contacts";
import { refuse } from "../../../platform/errors";
import { currentResultNames } from "./result-names";
import { READY } from "./van-conditions";

/** Keeps the transaction short. The rest go in the next file. */
const CALLS_PER_FILE = 20_000;

// The calls are all chosen first, or the search for each would wade through the rows just written.
const TAKE_CALLS = `
  with taken as (
    insert into van_export_row (campaign_id, call_id, attempt_id, export_id)
    select $1, ${CALL_ID}, a.id, $3 from attempt a
    where a.campaign_id = $1 and a.id = any (array(
      select a.id from attempt a where a.campaign_id = $1 and a.assignment_id = $2 and ${READY}
      order by a.captured_at limit ${CALLS_PER_FILE}))
    on conflict do nothing returning 1)
  select count(*) from taken`;

/** Sets aside the calls that no earlier file holds. The file can then be downloaded any number of times. */
export async function makeVanFile(
  scope: CampaignScope,
  assignmentId: string,
  renamed: Partial<ResultNames>,
): Promise<{ id: string; count: number }> {
  const { db, sql, campaignId, now } = scope;
  const id = randomUUID();
  const resultNames = { ...(await currentResultNames(scope)), ...renamed };
  await db.insert(vanExport).values({
    campaignId,
    id,
    assignmentId,
    resultNames,
    count: 0,
    createdAt: now,
  });
  const [taken] = await sql<{ count: number }>(TAKE_CALLS, [
    campaignId,
    assignmentId,
    id,
  ]);
  const count = taken!.count;
  if (count === 0)
    throw refuse("CONFLICT", "There are no new calls to voters with a VANID.");
  await db
    .update(vanExport)
    .set({ count })
    .where(and(eq(vanExport.campaignId, campaignId), eq(vanExport.id, id)));
  return { id, count };
}
