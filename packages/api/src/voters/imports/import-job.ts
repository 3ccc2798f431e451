import { TRPCError } from "@trpc/server";
import { eq, gte } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { streetCounty } from "@field/db/schema/voters/streets";
import { voter } from "@field/db/schema/voters/voters";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";

import { deleteUnownedFiles } from "../../platform/files/delete-unowned-files";
import type { Chore, Job } from "../../platform/jobs/job";
import type { Transact } from "../../platform/services";
import { followCurrentElection } from "../elections/already-voted";
import { votersPlaced } from "../events";
import { placeZipVoters } from "../streets/place-zip-voters";
import { importBallots } from "./ballots/import-ballots";
import { importFile } from "./import-file";
import type { ImportRecord } from "./import-record";
import { endImport, getImport, updateImport } from "./import-record";
import { keepByZip } from "./keep-by-zip";
import { planRows } from "./rows/row-plan";

export const importJob: Job<{ id: string }> = {
  name: "voter-import",

  async run(run) {
    const record = await run.transact((scope) => getImport(scope, run.data.id));
    if (record.status !== "running") return;
    const { kind } = planRows(record, record.createdAt);
    const importRows = kind === "ballots" ? importBallots : importFile;
    // Once the file has been read, only its rejected rows are left to run on.
    const finished = await (record.fileId ? importRows : keepByZip)(
      run,
      record,
    );
    await placeOnNewStreets(run.transact, record);
    await followCurrentElection(run.transact);
    if (kind === "voters" || kind === "update")
      await votersPlaced.announce(run.transact);
    if (finished) await run.transact((scope) => endImport(scope, record.id));
  },

  async giveUp({ transact, data }, error) {
    const reason =
      error instanceof TRPCError
        ? error.message
        : "Something went wrong on the server.";
    await transact((scope) => endImport(scope, data.id, reason));
  },
};

/** A run keeps the streets that it started with, and a county added meanwhile placed only the voters saved by then. */
async function placeOnNewStreets(
  transact: Transact,
  { id, createdAt }: ImportRecord,
): Promise<void> {
  const isBehind = await transact(
    async (scope) =>
      (await getImport(scope, id)).tally.placedByZip > 0 &&
      (await scope.db.$count(
        streetCounty,
        ofCampaign(scope, streetCounty, gte(streetCounty.loadedAt, createdAt)),
      )) > 0,
  );
  if (!isBehind) return;
  await placeZipVoters(transact);
  await transact(async (scope) => {
    const { tally } = await getImport(scope, id, { lock: true });
    const left = await scope.db.$count(
      voter,
      ofCampaign(scope, voter, eq(voter.placement, "zip")),
    );
    await updateImport(scope, id, {
      tally: { ...tally, placedByZip: Math.min(left, tally.placedByZip) },
    });
  });
}

/** A voter file that was uploaded and never imported is not kept past a day. */
export const abandonedUploadsChore: Chore = {
  name: "abandoned-uploads",
  everyMs: HOUR_MS,
  async run(services) {
    const dayAgo = new Date(services.now().getTime() - DAY_MS);
    await services.database.sql(
      "delete from voter_import where status = 'mapping' and created_at < $1",
      [dayAgo],
    );
    await deleteUnownedFiles(services, dayAgo);
  },
};
