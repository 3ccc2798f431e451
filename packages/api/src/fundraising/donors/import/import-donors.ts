import { randomUUID } from "node:crypto";
import { eq, gt, sql } from "drizzle-orm";
import { compact, partition, uniq } from "es-toolkit";

import { insertRows, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  donorImport,
  donorImportChange,
  giftQuestion,
  removedGift,
} from "@field/db/schema/fundraising/donor-imports";
import {
  donation,
  donor,
  donorAlias,
} from "@field/db/schema/fundraising/donors";
import { counted } from "@field/rules/platform/wording";
import type { DonorImport } from "@field/validators/fundraising/donors";

import { inSlices } from "../../../platform/in-slices";
import type { Transact } from "../../../platform/services";
import { whileCampaignLasts } from "../../../platform/while-campaign-lasts";
import { recordAction } from "../../../team";
import { lockDonors } from "../ledger/lock-donors";
import { matchDonors } from "../ledger/match-donors";
import type { IncomingGift } from "../ledger/record-gifts";
import { recordInSlices } from "../ledger/record-in-slices";
import { IS_FROM_FILE } from "../ledger/remove-donors";
import { correctGifts } from "./correct-gifts";
import { likenessOf } from "./file-references";
import type { DonorFile } from "./read-donor-file";
import { sortGifts } from "./sort-gifts";
import type { FiledGift } from "./sort-gifts";

const LISTED_ROWS = 100;
const READ_AT_ONCE = 5_000;

function filedGiftsAfter(
  scope: CampaignScope,
  sourceRef = "",
): Promise<FiledGift[]> {
  return scope.db
    .select({
      id: donation.id,
      sourceRef: donation.sourceRef,
      importId: donation.importId,
      fileName: donorImport.name,
      nameKey: sql<string>`coalesce(${donorAlias.nameKey}, ${donor.nameKey})`,
      email: donor.email,
      phone: donor.phone,
      cents: donation.cents,
      date: donation.date,
    })
    .from(donation)
    .innerJoin(donor, ofCampaign(scope, donor, eq(donor.id, donation.donorId)))
    .leftJoin(
      donorAlias,
      ofCampaign(scope, donorAlias, eq(donorAlias.id, donation.aliasId)),
    )
    .leftJoin(
      donorImport,
      ofCampaign(scope, donorImport, eq(donorImport.id, donation.importId)),
    )
    .where(
      ofCampaign(
        scope,
        donation,
        IS_FROM_FILE,
        gt(donation.sourceRef, sourceRef),
      ),
    )
    .orderBy(donation.sourceRef)
    .limit(READ_AT_ONCE);
}

async function readFiledGifts(transact: Transact): Promise<FiledGift[]> {
  const filed: FiledGift[] = [];
  for (;;) {
    const page = await transact(
      (scope) => filedGiftsAfter(scope, filed.at(-1)?.sourceRef),
      { readOnly: true, keyed: true },
    );
    filed.push(...page);
    if (page.length < READ_AT_ONCE) return filed;
  }
}

/** Rows that someone has removed, or has been asked about for this file. */
async function settledRefs(
  scope: CampaignScope,
  fileName: string,
): Promise<Set<string>> {
  const removed = await scope.db
    .select({ ref: removedGift.sourceRef })
    .from(removedGift)
    .where(ofCampaign(scope, removedGift));
  const asked = await scope.db
    .select({ ref: giftQuestion.sourceRef })
    .from(giftQuestion)
    .innerJoin(
      donorImport,
      ofCampaign(scope, donorImport, eq(donorImport.id, giftQuestion.importId)),
    )
    .where(ofCampaign(scope, giftQuestion, eq(donorImport.name, fileName)));
  return new Set([...removed, ...asked].map(({ ref }) => ref));
}

/** A settled row also stands for the gift that it became, if it was added as another. */
function withoutSettled(
  settled: Set<string>,
  gifts: IncomingGift[],
  filed: FiledGift[],
): [IncomingGift[], FiledGift[]] {
  const [closed, open] = partition(gifts, ({ sourceRef }) =>
    settled.has(sourceRef),
  );
  const openRefs = new Set(open.map(({ sourceRef }) => sourceRef));
  const likenesses = new Set(
    closed.map(({ sourceRef }) => likenessOf(sourceRef)),
  );
  return [
    open,
    filed.filter(
      ({ sourceRef }) =>
        openRefs.has(sourceRef) ||
        !(settled.has(sourceRef) || likenesses.has(likenessOf(sourceRef))),
    ),
  ];
}

/** Returns how many donors it added. An import that changed nothing leaves nothing to undo. */
async function closeImport(scope: CampaignScope, id: string): Promise<number> {
  const counts: number[] = [];
  for (const table of [
    donor,
    donation,
    donorAlias,
    donorImportChange,
    giftQuestion,
  ])
    counts.push(
      await scope.db.$count(
        table,
        ofCampaign(scope, table, eq(table.importId, id)),
      ),
    );
  if (!counts.some(Boolean))
    await scope.db
      .delete(donorImport)
      .where(ofCampaign(scope, donorImport, eq(donorImport.id, id)));
  return counts[0]!;
}

/** Saves a file's donors and gifts. One that is cut short can be imported again, and adds only what is missing. */
export async function importDonors(
  transact: Transact,
  memberId: string,
  name: string,
  file: DonorFile,
): Promise<DonorImport> {
  const importId = randomUUID();
  for (const gift of file.gifts)
    gift.importId = gift.person.importId = importId;
  for (const person of file.people) person.importId = importId;
  const [unnumbered, lineItems] = partition(
    file.gifts,
    ({ source }) => source === "manual",
  );
  const settled = await transact((scope) => settledRefs(scope, name));
  const { fresh, repeats, corrections, questions } = sortGifts(
    name,
    ...withoutSettled(
      settled,
      unnumbered,
      unnumbered.length ? await readFiledGifts(transact) : [],
    ),
  );

  const write = whileCampaignLasts(transact);
  await write(({ db, campaignId, now }) =>
    db.insert(donorImport).values({
      campaignId,
      id: importId,
      name,
      buildsOn: uniq(
        compact(
          [...repeats, ...corrections, ...questions].map(
            ({ like }) => like.importId,
          ),
        ),
      ),
      createdAt: now,
    }),
  );
  await inSlices(write, corrections, async (scope, slice) =>
    correctGifts(
      await lockDonors(scope),
      slice.map(({ gift, like }) => ({ gift, likeId: like.id })),
    ),
  );
  const giftsAdded = await recordInSlices(transact, [
    ...lineItems,
    ...repeats.map(({ gift }) => gift),
    ...fresh,
  ]);
  await inSlices(write, questions, (scope, slice) =>
    insertRows(
      scope,
      giftQuestion,
      slice.map(({ gift, like }) => ({
        campaignId: scope.campaignId,
        importId,
        sourceRef: gift.sourceRef,
        gift,
        likeId: like.id,
      })),
    ),
  );
  await inSlices(write, file.people, async (scope, slice) =>
    matchDonors(await lockDonors(scope), slice),
  );

  const donorsAdded = await write(async (scope) => {
    const added = await closeImport(scope, importId);
    const summary = `Imported ${counted(added, "donor")} and ${counted(giftsAdded, "gift")} from ${name}`;
    await recordAction(scope, memberId, "import", summary);
    return added;
  });
  return {
    donorsAdded,
    giftsAdded,
    giftsCorrected: corrections.length,
    giftsToCheck: questions.length,
    giftsSkipped:
      file.gifts.length - giftsAdded - corrections.length - questions.length,
    ignoredColumns: file.ignoredColumns,
    rejected: {
      count: file.rejected.length,
      rows: file.rejected.slice(0, LISTED_ROWS),
    },
  };
}
