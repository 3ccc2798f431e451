import { gt, not, sql } from "drizzle-orm";
import { xor } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import type { InactiveSearch, Voter } from "@field/validators/voters/voters";

import { recordAction } from "../../team";
import { voterCorrected, votersChanged } from "../events";
import { isVoter, lockVoter } from "./read-voters";
import { toVoter } from "./to-voter";

const SEARCHED = sql`lower(concat_ws(' ', first_name, last_name, address, city, phone, external_id, state_id, county_id, van_id, vendor_id))`;

/** The voter index holds only active voters, so these are searched in the database. */
export async function findInactive(
  scope: CampaignScope,
  { text, limit, cursor }: InactiveSearch,
): Promise<{ voters: Voter[]; nextCursor: string | null }> {
  const words = text.split(/[\s(),-]+/, 8);
  const rows = await scope.db
    .select()
    .from(voter)
    .where(
      ofCampaign(
        scope,
        voter,
        not(voter.active),
        cursor ? gt(voter.ordinal, Number(cursor)) : undefined,
        ...words.map((word) => sql`strpos(${SEARCHED}, lower(${word})) > 0`),
      ),
    )
    .orderBy(voter.ordinal)
    .limit(limit + 1);
  return {
    voters: rows.slice(0, limit).map((row) => toVoter(row, scope.now)),
    nextCursor: rows.length > limit ? String(rows[limit - 1]!.ordinal) : null,
  };
}

export async function restoreVoter(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const { ordinal, active, missingFrom, correctedFields } = await lockVoter(
    scope,
    id,
  );
  if (active) return;
  await scope.db
    .update(voter)
    .set({
      active: true,
      missingFrom: null,
      // Restoring either takes back an admin's own removal, or corrects a file, which then may not undo it.
      correctedFields: missingFrom
        ? correctedFields
        : xor(correctedFields, ["active"]),
    })
    .where(isVoter(scope, id));
  scope.touchVoters([ordinal]);
  await recordAction(scope, memberId, "change", "Restored a voter");
  await votersChanged.announce(scope, [ordinal]);
  await voterCorrected.announce(scope, id);
}
