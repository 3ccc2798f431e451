import { hash, randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { campaign } from "@field/db/schema/team/campaigns";
import { voterImport } from "@field/db/schema/voters/imports";
import type { FileOutline } from "@field/db/schema/voters/imports";
import { TABLE_LIMITS } from "@field/validators/platform/table-limits";
import { EMPTY_TALLY } from "@field/validators/voters/import-fields";
import type { Mapping } from "@field/validators/voters/import-fields";

import { receiveUpload } from "../../platform/files/receive-upload";
import { deleteFile } from "../../platform/files/stored-files";
import { withTemporaryFile } from "../../platform/files/temporary-file";
import type { UnlessRepeated } from "../../platform/repeats/creating";
import type { Once } from "../../platform/repeats/once";
import type { Transact } from "../../platform/services";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { withBallotColumns } from "./ballots/recognize-ballots";
import { rowsToAskAbout } from "./ballots/review-ballots";
import { lastImportLike } from "./import-record";
import { proposeMapping } from "./layouts/propose-mapping";
import { layoutById } from "./layouts/recognize-layout";
import { REJECTION_COLUMNS } from "./rejected-rows";
import { planRows } from "./rows/row-plan";
import { holdUpload, storeUpload } from "./stored-upload";

interface Uploader {
  transact: Transact;
  request: IncomingMessage;
  once: Once;
  unlessRepeated: UnlessRepeated;
}

/** Stores an uploaded voter file and proposes its mapping. Returns the import's id. */
export async function receiveImport(
  { transact, request, once, unlessRepeated }: Uploader,
  now: Date,
): Promise<string> {
  const { name, fileId, size, outline, sample } = await withTemporaryFile(
    async (file) => {
      const { name, file: size } = await unlessRepeated(
        receiveUpload(request, TABLE_LIMITS.fileBytes, (chunks) =>
          holdUpload(file, chunks),
        ),
      );
      const year = now.getUTCFullYear();
      return { name, ...(await storeUpload(transact, file, size, year)) };
    },
  );
  const id = randomUUID();
  // A download of rejected rows is the same layout, with two columns more.
  const fingerprint = hash(
    "sha256",
    JSON.stringify(
      outline.columns.filter((column) => !REJECTION_COLUMNS.includes(column)),
    ),
  );
  const mapping = await whileCampaignLasts(transact)(
    async (scope) =>
      (await lastImportLike(scope, fingerprint))?.mapping ??
      withBallotColumns(
        await proposedMapping(scope, outline, sample),
        outline.columns,
        sample,
      ),
  );
  const rareRows = await rowsToAskAbout(
    transact,
    fileId,
    planRows({ outline, mapping, choices: {} }, now),
  );
  const kept = await whileCampaignLasts(transact)(
    once(async (scope) => {
      await scope.db.insert(voterImport).values({
        campaignId: scope.campaignId,
        id,
        name: name || "Voter file",
        fileId,
        fileBytes: size,
        outline,
        fingerprint,
        sample: [...sample, ...rareRows],
        mapping,
        choices: {},
        status: "mapping",
        tally: EMPTY_TALLY,
        createdAt: now,
      });
      return id;
    }),
  );
  if (kept !== id) await transact((scope) => deleteFile(scope, fileId));
  return kept;
}

async function proposedMapping(
  { db, campaignId }: CampaignScope,
  { columns, layoutId }: FileOutline,
  sample: string[][],
): Promise<Mapping> {
  const [office] = await db
    .select({ level: campaign.level })
    .from(campaign)
    .where(eq(campaign.campaignId, campaignId));
  return proposeMapping(columns, layoutById(layoutId), office!.level, sample);
}
