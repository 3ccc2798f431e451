import { and, eq, inArray, isNull } from "drizzle-orm";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { importChange } from "@field/db/schema/voters/imports";
import { keptRow, voterTag } from "@field/db/schema/voters/kept";
import { formerVoter, voter } from "@field/db/schema/voters/voters";
import { ID_SOURCES } from "@field/validators/voters/import-fields";

import { votersChanged, votersDeleted } from "../events";
import { formerIdKeys, formerNameKeys } from "./former-voters";
import type { VoterRow } from "./to-voter";

/** Deletes voters whom no attempt or signature names, with all that is held on them. */
export async function deleteVoters(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  if (ordinals.length === 0) return;
  for (const table of [keptRow, voterTag, importChange, voter])
    await scope.db
      .delete(table)
      .where(
        and(
          eq(table.campaignId, scope.campaignId),
          inArray(table.ordinal, ordinals),
        ),
      );
  scope.touchVoters(ordinals);
  await votersDeleted.announce(scope, ordinals);
  await votersChanged.announce(scope, ordinals);
}

/** Deletes a voter so that later files leave them out, or find the voter that they were merged into. */
export async function retireVoter(
  scope: CampaignScope,
  row: VoterRow,
  mergedInto: number | null = null,
): Promise<void> {
  const { db, campaignId } = scope;
  const keys = [
    ...formerIdKeys({ ...row, otherId: row.otherId ?? row.externalId }),
    ...formerNameKeys(row),
  ];
  await db
    .update(formerVoter)
    .set({ mergedInto })
    .where(
      and(
        eq(formerVoter.campaignId, campaignId),
        eq(formerVoter.mergedInto, row.ordinal),
      ),
    );
  await insertRows(
    scope,
    formerVoter,
    keys.map((key) => ({
      campaignId,
      key,
      ordinal: row.ordinal,
      mergedInto,
      birthYear: row.birthYear,
      idSources: ID_SOURCES.filter((source) => row[source]),
    })),
  );
  await deleteVoters(scope, [row.ordinal]);
}

export async function hasDeletedVoters({
  db,
  campaignId,
}: CampaignScope): Promise<boolean> {
  return (
    (await db.$count(
      formerVoter,
      and(
        eq(formerVoter.campaignId, campaignId),
        isNull(formerVoter.mergedInto),
      ),
    )) > 0
  );
}
