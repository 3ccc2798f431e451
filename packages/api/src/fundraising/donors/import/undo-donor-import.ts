import { arrayContains, desc, eq, notExists } from "drizzle-orm";
import { pickBy } from "es-toolkit";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  donorImport,
  donorImportChange,
  giftQuestion,
  removedGift,
} from "@field/db/schema/fundraising/donor-imports";
import {
  callLog,
  donation,
  donor,
  donorAlias,
} from "@field/db/schema/fundraising/donors";
import type { PastDonorImport } from "@field/validators/fundraising/donors";

import { found, refuse } from "../../../platform/errors";
import { inSlices } from "../../../platform/in-slices";
import type { Transact } from "../../../platform/services";
import { recordAction } from "../../../team";
import { lockDonors } from "../ledger/lock-donors";
import type { DonorScope } from "../ledger/lock-donors";
import { recomputeTotals } from "../ledger/recompute-totals";
import { removeDonors } from "../ledger/remove-donors";
import { isDonor } from "../read-donor";

const LISTED = 20;

/** Newest first. */
export async function listDonorImports(
  scope: CampaignScope,
): Promise<PastDonorImport[]> {
  const rows = await scope.db
    .select()
    .from(donorImport)
    .where(ofCampaign(scope, donorImport))
    .orderBy(desc(donorImport.createdAt))
    .limit(LISTED);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}

async function nameIfUndoable(
  scope: CampaignScope,
  id: string,
): Promise<string> {
  const [[record], [later]] = [
    await scope.db
      .select()
      .from(donorImport)
      .where(ofCampaign(scope, donorImport, eq(donorImport.id, id))),
    await scope.db
      .select()
      .from(donorImport)
      .where(
        ofCampaign(
          scope,
          donorImport,
          arrayContains(donorImport.buildsOn, [id]),
        ),
      ),
  ];
  if (later)
    throw refuse(
      "CONFLICT",
      `A later import of ${later.name} has some of the same gifts. Undo that first.`,
    );
  return found(record, "import").name;
}

/** A field that has been changed again since keeps its later value. */
async function restoreFields(scope: DonorScope, ids: string[]): Promise<void> {
  const changes = await scope.db
    .delete(donorImportChange)
    .where(
      ofCampaign(scope, donorImportChange, isAnyOf(donorImportChange.id, ids)),
    )
    .returning();
  const donorIds: unknown[] = [];
  for (const { of, rowId, before, after } of changes) {
    const table = { donor, donation }[of];
    const isIt = ofCampaign(scope, table, eq(table.id, rowId));
    const [now]: Record<string, unknown>[] = await scope.db
      .select()
      .from(table)
      .where(isIt);
    const restored = pickBy(
      before,
      (_, field) => now?.[field] === after[field],
    );
    // The gift's former donor may since have been merged away or deleted.
    if (
      restored.donorId &&
      !(await scope.db.$count(
        donor,
        isDonor(scope, restored.donorId as string),
      ))
    ) {
      delete restored.donorId;
      delete restored.aliasId;
    }
    if (!now || Object.keys(restored).length === 0) continue;
    await scope.db.update(table).set(restored).where(isIt);
    donorIds.push(now.donorId ?? rowId, before.donorId ?? now.donorId ?? rowId);
  }
  await recomputeTotals(scope, donorIds as string[]);
}

async function deleteGifts(scope: DonorScope, ids: string[]): Promise<void> {
  const deleted = await scope.db
    .delete(donation)
    .where(ofCampaign(scope, donation, isAnyOf(donation.id, ids)))
    .returning({ donorId: donation.donorId });
  await recomputeTotals(
    scope,
    deleted.map(({ donorId }) => donorId),
  );
}

async function deleteUnusedAliases(
  scope: DonorScope,
  ids: string[],
): Promise<void> {
  const gifts = scope.db
    .select()
    .from(donation)
    .where(
      ofCampaign(
        scope,
        donation,
        eq(donation.donorId, donorAlias.donorId),
        eq(donation.aliasId, donorAlias.id),
      ),
    );
  await scope.db
    .delete(donorAlias)
    .where(
      ofCampaign(
        scope,
        donorAlias,
        isAnyOf(donorAlias.id, ids),
        notExists(gifts),
      ),
    );
}

/** Anyone who has since given or been called stays. */
async function deleteUntouched(
  scope: DonorScope,
  ids: string[],
): Promise<void> {
  const hasNo = (table: typeof donation | typeof callLog) =>
    notExists(
      scope.db
        .select()
        .from(table)
        .where(ofCampaign(scope, table, eq(table.donorId, donor.id))),
    );
  const untouched = await scope.db
    .select({ id: donor.id })
    .from(donor)
    .where(
      ofCampaign(
        scope,
        donor,
        isAnyOf(donor.id, ids),
        hasNo(donation),
        hasNo(callLog),
      ),
    );
  await removeDonors(
    scope,
    untouched.map(({ id }) => id),
  );
}

/** If it is cut short, the import is still listed, and undoing it again does the rest. */
export async function undoDonorImport(
  transact: Transact,
  memberId: string,
  id: string,
): Promise<void> {
  const name = await transact((scope) => nameIfUndoable(scope, id));
  for (const [table, undo] of [
    [donorImportChange, restoreFields],
    [donation, deleteGifts],
    [donorAlias, deleteUnusedAliases],
    [donor, deleteUntouched],
  ] as const) {
    const rows = await transact((scope) =>
      scope.db
        .select({ id: table.id })
        .from(table)
        .where(ofCampaign(scope, table, eq(table.importId, id))),
    );
    await inSlices(transact, rows, async (scope, slice) =>
      undo(
        await lockDonors(scope),
        slice.map((row) => row.id),
      ),
    );
  }
  await transact(async (scope) => {
    for (const table of [giftQuestion, removedGift])
      await scope.db
        .delete(table)
        .where(ofCampaign(scope, table, eq(table.importId, id)));
    await scope.db
      .delete(donorImport)
      .where(ofCampaign(scope, donorImport, eq(donorImport.id, id)));
    await recordAction(
      scope,
      memberId,
      "deletion",
      `Undid the import of ${name}`,
    );
  });
}
