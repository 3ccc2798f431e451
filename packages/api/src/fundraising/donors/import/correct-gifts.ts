import { eq, not } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import { removedGift } from "@field/db/schema/fundraising/donor-imports";
import { donation, donor } from "@field/db/schema/fundraising/donors";

import type { DonorScope } from "../ledger/lock-donors";
import { matchDonors } from "../ledger/match-donors";
import { noteChanges } from "../ledger/note-changes";
import { nameKeyOf } from "../ledger/person";
import { recomputeTotals } from "../ledger/recompute-totals";
import type { IncomingGift } from "../ledger/record-gifts";
import { isDonor, readDonorRow } from "../read-donor";

export interface Correction {
  gift: IncomingGift;
  likeId: string;
}

/** Makes gifts on file what their rows now say. A donor with no other gifts is corrected with them. */
export async function correctGifts(
  scope: DonorScope,
  corrections: Correction[],
): Promise<void> {
  const { db, campaignId } = scope;
  const isCorrected = isAnyOf(
    donation.id,
    corrections.map(({ likeId }) => likeId),
  );
  for (const { gift, likeId } of corrections) {
    const { person, importId, cents, date, sourceRef } = gift;
    const isIt = ofCampaign(scope, donation, eq(donation.id, likeId));
    const [before] = await db.select().from(donation).where(isIt);
    const isOnFile = eq(donation.sourceRef, sourceRef);
    if (
      !before ||
      (await db.$count(donation, ofCampaign(scope, donation, isOnFile)))
    )
      continue;
    const otherGifts = await db.$count(
      donation,
      ofCampaign(
        scope,
        donation,
        eq(donation.donorId, before.donorId),
        not(isCorrected),
      ),
    );
    const formerId = otherGifts ? undefined : before.donorId;
    const isSameGiver = cents !== before.cents || date !== before.date;
    const [match] = isSameGiver
      ? []
      : await matchDonors(scope, [{ ...person, formerId }]);
    if (formerId && match?.donorId === formerId && !match.aliasId) {
      const known = await readDonorRow(scope, formerId);
      const after = {
        name: person.name,
        nameKey: nameKeyOf(person.name),
        email: person.email ?? known.email,
        phone: person.phone ?? known.phone,
      };
      await db.update(donor).set(after).where(isDonor(scope, formerId));
      await noteChanges(scope, [
        { importId, of: "donor", rowId: formerId, before: known, after },
      ]);
    }
    const after = { ...match, cents, date, sourceRef };
    await db.update(donation).set(after).where(isIt);
    await noteChanges(scope, [
      { importId, of: "donation", rowId: likeId, before, after },
    ]);
    await db
      .insert(removedGift)
      .values({ campaignId, sourceRef: before.sourceRef, importId })
      .onConflictDoNothing();
    await recomputeTotals(scope, [
      before.donorId,
      after.donorId ?? before.donorId,
    ]);
  }
}
