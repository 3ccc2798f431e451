// Mends who is who: two records of one person, one record of two people, or a record of nobody.
import { randomUUID } from "node:crypto";
import { arrayContains, eq, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  callBlock,
  callLog,
  donation,
  donor,
  donorAlias,
} from "@field/db/schema/fundraising/donors";
import { counted } from "@field/rules/platform/wording";
import type { DonorPair } from "@field/validators/fundraising/donors";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../../team";
import { lockDonors } from "./ledger/lock-donors";
import { lentTo, withKnownFacts } from "./ledger/match-donors";
import { likelyPreference } from "./ledger/person";
import { recomputeTotals } from "./ledger/recompute-totals";
import { removeDonors, removeGifts } from "./ledger/remove-donors";
import { isDonor, readDonorRow } from "./read-donor";

/** The other record becomes an alias of the kept one, so later gifts to either arrive there. */
export async function mergeDonors(
  unlocked: CampaignScope,
  memberId: string,
  { id, otherId }: DonorPair,
): Promise<void> {
  const scope = await lockDonors(unlocked);
  const { db } = scope;
  const kept = await readDonorRow(scope, id);
  const gone = await readDonorRow(scope, otherId);
  if (kept.id === gone.id)
    throw refuse("BAD_REQUEST", "Choose two different donors.");

  for (const table of [callLog, donorAlias])
    await db
      .update(table)
      .set({ donorId: kept.id })
      .where(ofCampaign(scope, table, eq(table.donorId, gone.id)));
  await db.insert(donorAlias).values({
    ...gone,
    donorId: kept.id,
    importId: null,
    lent: lentTo(kept, gone),
  });
  await db
    .update(donation)
    .set({
      donorId: kept.id,
      aliasId: sql`coalesce(${donation.aliasId}, ${gone.id})`,
    })
    .where(ofCampaign(scope, donation, eq(donation.donorId, gone.id)));
  const blocks = await db
    .select()
    .from(callBlock)
    .where(
      ofCampaign(
        scope,
        callBlock,
        arrayContains(callBlock.prospectIds, [gone.id]),
      ),
    );
  for (const block of blocks)
    await db
      .update(callBlock)
      .set({
        prospectIds: uniq(
          block.prospectIds.map((each) => (each === gone.id ? kept.id : each)),
        ),
      })
      .where(ofCampaign(scope, callBlock, eq(callBlock.id, block.id)));
  await removeDonors(scope, [gone.id]);

  const merged = withKnownFacts(kept, {
    ...gone,
    bandByHand: kept.bandByHand ?? gone.bandByHand,
    contactPreference: gone.contactPreference === "none" ? "none" : undefined,
  });
  await db
    .update(donor)
    .set({ ...merged, campaignId: undefined, importId: null })
    .where(isDonor(scope, kept.id));
  await recomputeTotals(scope, [kept.id]);
  await recordAction(scope, memberId, "change", "Merged two donors");
}

/** Makes an alias a donor of its own, with the gifts given under it. */
export async function splitDonor(
  unlocked: CampaignScope,
  memberId: string,
  { id, otherId }: DonorPair,
): Promise<{ id: string }> {
  const scope = await lockDonors(unlocked);
  const { db, version } = scope;
  const from = await readDonorRow(scope, id);
  const [deleted] = await db
    .delete(donorAlias)
    .where(
      ofCampaign(
        scope,
        donorAlias,
        eq(donorAlias.id, otherId),
        eq(donorAlias.donorId, id),
      ),
    )
    .returning();
  const alias = found(deleted, "name");
  const donorId = randomUUID();
  await db.insert(donor).values({
    ...alias,
    id: donorId,
    version,
    importId: null,
    // Either of the two may have asked for it.
    contactPreference:
      from.contactPreference === "none" ? "none" : likelyPreference(alias),
  });
  for (const detail of alias.lent)
    if (from[detail] === alias[detail])
      await db
        .update(donor)
        .set({ [detail]: null })
        .where(isDonor(scope, id));
  await db
    .update(donation)
    .set({ donorId, aliasId: null })
    .where(
      ofCampaign(
        scope,
        donation,
        eq(donation.donorId, id),
        eq(donation.aliasId, otherId),
      ),
    );
  await recomputeTotals(scope, [id, donorId]);
  await recordAction(scope, memberId, "change", "Split a donor in two");
  return { id: donorId };
}

export async function deleteDonor(
  unlocked: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const scope = await lockDonors(unlocked);
  await readDonorRow(scope, id);
  const gifts = await removeGifts(scope, eq(donation.donorId, id));
  await removeDonors(scope, [id]);
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Deleted a donor with ${counted(gifts.length, "gift")}`,
  );
}
