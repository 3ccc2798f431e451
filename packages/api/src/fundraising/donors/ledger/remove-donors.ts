import { like } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import { insertRows, isAnyOf, ofCampaign } from "@field/db";
import { removedGift } from "@field/db/schema/fundraising/donor-imports";
import {
  callLog,
  donation,
  donor,
  donorAlias,
  removedDonor,
} from "@field/db/schema/fundraising/donors";

import { refuse } from "../../../platform/errors";
import type { DonorScope } from "./lock-donors";

export const IS_FROM_FILE = like(donation.sourceRef, "file:%");

/** Deletes gifts at someone's word. One made from a deposit returns that deposit to review. */
export async function removeGifts(
  scope: DonorScope,
  which: SQL,
): Promise<(typeof donation.$inferSelect)[]> {
  const removed = await scope.db
    .delete(donation)
    .where(ofCampaign(scope, donation, which))
    .returning();
  if (removed.some(({ source }) => source === "actblue"))
    throw refuse(
      "CONFLICT",
      "An ActBlue gift is ActBlue's record. Refund it there, and it stops counting here.",
    );
  await insertRows(
    scope,
    removedGift,
    removed.filter(({ sourceRef }) => sourceRef.startsWith("file:")),
  );
  return removed;
}

/** Deletes donors who have no gifts left, with their calls. */
export async function removeDonors(
  scope: DonorScope,
  ids: string[],
): Promise<void> {
  const { db, campaignId, version } = scope;
  for (const table of [callLog, donorAlias])
    await db
      .delete(table)
      .where(ofCampaign(scope, table, isAnyOf(table.donorId, ids)));
  await db
    .delete(donor)
    .where(ofCampaign(scope, donor, isAnyOf(donor.id, ids)));
  await insertRows(
    scope,
    removedDonor,
    ids.map((id) => ({ campaignId, id, version })),
  );
}
