import { not } from "drizzle-orm";

import { insertRows, isAnyOf, ofCampaign } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";

import type { DonorScope } from "./lock-donors";
import { matchDonors } from "./match-donors";
import { noteChanges } from "./note-changes";
import type { Person } from "./person";
import { recomputeTotals } from "./recompute-totals";

export interface IncomingGift extends Omit<
  typeof donation.$inferInsert,
  "campaignId" | "donorId"
> {
  person: Person;
  /** References under which it may have been stored when less was known of its donor. */
  earlierRefs?: string[];
}

/** Adds the gifts whose `sourceRef` is new, and returns how many. A repeat can only bring news of a refund or a payout. */
export async function recordGifts(
  scope: DonorScope,
  gifts: IncomingGift[],
  keepsOthers: boolean,
): Promise<number> {
  const { campaignId } = scope;
  const stored = await scope.db
    .select({ ref: donation.sourceRef, donorId: donation.donorId })
    .from(donation)
    .where(
      ofCampaign(
        scope,
        donation,
        isAnyOf(
          donation.sourceRef,
          gifts.flatMap(({ sourceRef, earlierRefs = [] }) => [
            sourceRef,
            ...earlierRefs,
          ]),
        ),
      ),
    );
  const donorOf = new Map(stored.map(({ ref, donorId }) => [ref, donorId]));
  const seen = new Set(donorOf.keys());
  const [fresh, repeats]: [IncomingGift[], IncomingGift[]] = [[], []];
  const betterKnown: Person[] = [];
  for (const gift of gifts) {
    const known = [gift.sourceRef, ...(gift.earlierRefs ?? [])].find((ref) =>
      seen.has(ref),
    );
    if (known) repeats.push({ ...gift, sourceRef: known });
    else if (keepsOthers || !gift.otherCommittee) fresh.push(gift);
    if (known && known !== gift.sourceRef)
      betterKnown.push({ ...gift.person, formerId: donorOf.get(known) });
    seen.add(gift.sourceRef);
  }

  await matchDonors(scope, betterKnown);
  const matches = await matchDonors(
    scope,
    fresh.map(({ person }) => person),
  );
  await insertRows(
    scope,
    donation,
    fresh.map((gift, at) => ({
      ...gift,
      campaignId,
      ...matches[at]!,
      refunded: gift.refunded ?? false,
    })),
  );
  await notePayouts(
    scope,
    repeats.filter(({ payoutId }) => payoutId),
  );
  const refunded = await scope.db
    .update(donation)
    .set({ refunded: true })
    .where(
      ofCampaign(
        scope,
        donation,
        isAnyOf(
          donation.sourceRef,
          repeats
            .filter((gift) => gift.refunded)
            .map(({ sourceRef }) => sourceRef),
        ),
        not(donation.refunded),
      ),
    )
    .returning({ id: donation.id, donorId: donation.donorId });
  await noteChanges(
    scope,
    refunded.map(({ id }) => ({
      importId: gifts[0]?.importId,
      of: "donation",
      rowId: id,
      before: { refunded: false },
      after: { refunded: true },
    })),
  );
  await recomputeTotals(
    scope,
    [...matches, ...refunded].map(({ donorId }) => donorId),
  );
  return fresh.length;
}

async function notePayouts(
  { sql, campaignId }: DonorScope,
  gifts: IncomingGift[],
): Promise<void> {
  if (!gifts.length) return;
  await sql(
    `update donation set payout_id = given.id, payout_cents = given.cents
     from unnest($2::text[], $3::text[], $4::bigint[]) as given (ref, id, cents)
     where campaign_id = $1 and source_ref = given.ref and payout_id is null`,
    [
      campaignId,
      gifts.map(({ sourceRef }) => sourceRef),
      gifts.map(({ payoutId }) => payoutId),
      gifts.map(({ payoutCents }) => payoutCents),
    ],
  );
}
