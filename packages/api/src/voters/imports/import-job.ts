import { TRPCError } from "@trpc/server";

import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";

import { deleteUnownedFiles } from "../../platform/files/delete-unowned-files";
import type { Chore, Job } from "../../platform/jobs/job";
import { importFile } from "./import-file";
import { endImport, getImport } from "./import-record";
import { keepByZip } from "./keep-by-zip";

export const importJob: Job<{ id: string }> = {
  name: "voter-import",

  async run(run) {
    const record = await run.transact((scope) => getImport(scope, run.data.id));
    if (record.status !== "running") return;
    // Once the file has been read, only its rejected rows are left to run on.
    const finished = await (record.fileId ? importFile : keepByZip)(
      run,
      record,
    );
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
