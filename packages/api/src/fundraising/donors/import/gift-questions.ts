import { eq, isNull } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  giftQuestion,
  removedGift,
} from "@field/db/schema/fundraising/donor-imports";
import { donation, donor } from "@field/db/schema/fundraising/donors";
import { toDollars } from "@field/rules/fundraising/money";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type {
  GiftAnswers,
  GiftQuestions,
} from "@field/validators/fundraising/donors";

import { lockDonors } from "../ledger/lock-donors";
import { recordGifts } from "../ledger/record-gifts";
import type { IncomingGift } from "../ledger/record-gifts";
import { correctGifts } from "./correct-gifts";
import type { Correction } from "./correct-gifts";
import { nextReference } from "./file-references";

export async function readGiftQuestions(
  scope: CampaignScope,
): Promise<GiftQuestions> {
  const isOpen = ofCampaign(scope, giftQuestion, isNull(giftQuestion.answer));
  const rows = await scope.db
    .select({
      id: giftQuestion.id,
      gift: giftQuestion.gift,
      like: { cents: donation.cents, date: donation.date },
      likeName: donor.name,
    })
    .from(giftQuestion)
    .leftJoin(
      donation,
      ofCampaign(scope, donation, eq(donation.id, giftQuestion.likeId)),
    )
    .leftJoin(donor, ofCampaign(scope, donor, eq(donor.id, donation.donorId)))
    .where(isOpen)
    .orderBy(donor.name, donation.date, giftQuestion.sourceRef)
    .limit(DONOR_LIMITS.questionsAtOnce);
  return {
    total: await scope.db.$count(giftQuestion, isOpen),
    questions: rows.map(({ id, gift, like, likeName }) => {
      const { person, cents, date } = gift as IncomingGift;
      return {
        id,
        row: { name: person.name, amount: toDollars(cents), date },
        onFile: like && {
          name: likeName!,
          amount: toDollars(like.cents),
          date: like.date,
        },
      };
    }),
  };
}

export async function answerGiftQuestions(
  unlocked: CampaignScope,
  { ids, answer }: GiftAnswers,
): Promise<void> {
  const scope = await lockDonors(unlocked);
  const answered = await scope.db
    .update(giftQuestion)
    .set({ answer })
    .where(
      ofCampaign(
        scope,
        giftQuestion,
        isAnyOf(giftQuestion.id, ids),
        isNull(giftQuestion.answer),
      ),
    )
    .returning();
  const rows = answered.map((row) => ({
    ...row,
    gift: row.gift as IncomingGift,
  }));
  if (answer === "same") return correctGifts(scope, rows);
  const gifts: IncomingGift[] = [];
  for (const row of rows)
    gifts.push({
      ...row.gift,
      sourceRef: await referenceOfAnother(scope, row, gifts),
      earlierRefs: [],
    });
  await recordGifts(scope, gifts, false);
}

/** What a file with both gifts calls the second, so that such a file does not add it again. */
async function referenceOfAnother(
  scope: CampaignScope,
  { gift, likeId }: Correction,
  added: IncomingGift[],
): Promise<string> {
  const { db } = scope;
  const isEqualRow = await db.$count(
    donation,
    ofCampaign(
      scope,
      donation,
      eq(donation.id, likeId),
      isAnyOf(donation.sourceRef, [
        gift.sourceRef,
        ...(gift.earlierRefs ?? []),
      ]),
    ),
  );
  if (!isEqualRow) return gift.sourceRef;
  const isIn = (table: typeof donation | typeof removedGift, ref: string) =>
    db.$count(table, ofCampaign(scope, table, eq(table.sourceRef, ref)));
  const isTaken = async (ref: string) =>
    added.some(({ sourceRef }) => sourceRef === ref) ||
    (await isIn(donation, ref)) + (await isIn(removedGift, ref)) > 0;
  let ref = nextReference(gift.sourceRef);
  while (await isTaken(ref)) ref = nextReference(ref);
  return ref;
}
