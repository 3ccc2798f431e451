import { z } from "zod";

import { fileReply } from "@field/validators/platform/replies";
import {
  conflictAnswerSchema,
  conflictSchema,
  forecastSchema,
  missingVotersSchema,
} from "@field/validators/voters/import-results";
import {
  importIdSchema,
  importReportSchema,
  importSettingsSchema,
  importSummarySchema,
  readImportReportSchema,
  reviewSchema,
} from "@field/validators/voters/imports";

import { creating, creatingFromUpload } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { recordAction } from "../../team";
import { answerConflict, listConflicts } from "./conflicts";
import { listMissing, makeMissingInactive } from "./gone-voters";
import { cancelImport, startImport, startKeepingByZip } from "./import-actions";
import { getImport } from "./import-record";
import { importReport, recentImports } from "./import-report";
import { receiveImport } from "./receive-import";
import { rejectedRowsDownload } from "./rejected-rows";
import { forecastImport } from "./review/forecast-import";
import { reviewImport } from "./review/review-import";
import { startUndo } from "./undoing/undo-import";

const admin = memberProcedure("admin");

export const importsRouter = router({
  list: admin
    .meta(rest("GET", "/imports"))
    .output(z.object({ imports: z.array(importSummarySchema) }))
    .query(async ({ ctx }) => ({ imports: await ctx.transact(recentImports) })),

  upload: admin
    .meta(rest("POST", "/imports"))
    .concat(creatingFromUpload)
    .output(reviewSchema)
    .mutation(async ({ ctx }) => {
      const id = await receiveImport(ctx, ctx.services.now());
      return reviewImport(ctx.transact, { id });
    }),

  review: admin
    .meta(rest("POST", "/imports/{id}/review"))
    .input(importSettingsSchema)
    .output(reviewSchema)
    .query(({ ctx, input }) => reviewImport(ctx.transact, input)),

  forecast: admin
    .meta(rest("POST", "/imports/{id}/forecast"))
    .input(importSettingsSchema)
    .output(forecastSchema)
    .query(({ ctx, input }) => forecastImport(ctx.transact, input)),

  run: admin
    .meta(rest("POST", "/imports/{id}/run"))
    .concat(creating(importSettingsSchema))
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      const review = await reviewImport(ctx.transact, input);
      await ctx.transact(
        ctx.once((scope) =>
          startImport(scope, ctx.services.jobs, ctx.member.id, review),
        ),
      );
    }),

  get: admin
    .meta(rest("GET", "/imports/{id}"))
    .input(readImportReportSchema)
    .output(importReportSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) =>
        importReport(scope, input.id, input.rejectedLimit),
      ),
    ),

  cancel: admin
    .meta(rest("POST", "/imports/{id}/cancel"))
    .input(importIdSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) => cancelImport(scope, input.id));
    }),

  keepByZip: admin
    .meta(rest("POST", "/imports/{id}/keep-by-zip"))
    .input(importIdSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) =>
        startKeepingByZip(scope, ctx.services.jobs, ctx.member.id, input.id),
      );
    }),

  undo: admin
    .meta(rest("POST", "/imports/{id}/undo"))
    .input(importIdSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) =>
        startUndo(scope, ctx.services.jobs, ctx.member.id, input.id),
      );
    }),

  conflicts: admin
    .meta(rest("GET", "/imports/{id}/conflicts"))
    .input(importIdSchema)
    .output(z.object({ conflicts: z.array(conflictSchema) }))
    .query(async ({ ctx, input }) => ({
      conflicts: await ctx.transact((scope) => listConflicts(scope, input.id)),
    })),

  answerConflict: admin
    .meta(rest("POST", "/imports/{id}/conflicts"))
    .input(conflictAnswerSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      answerConflict(ctx.transact, ctx.member.id, input),
    ),

  missing: admin
    .meta(rest("GET", "/imports/{id}/missing"))
    .input(importIdSchema)
    .output(missingVotersSchema)
    .query(({ ctx, input }) => listMissing(ctx.transact, input.id)),

  makeMissingInactive: admin
    .meta(rest("POST", "/imports/{id}/missing/inactive"))
    .input(importIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      makeMissingInactive(ctx.transact, ctx.member.id, input.id),
    ),

  rejectedRows: admin
    .meta(rest("GET", "/imports/{id}/rejected"))
    .input(importIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) => {
      const record = await ctx.transact(async (scope) => {
        const record = await getImport(scope, input.id);
        await recordAction(
          scope,
          ctx.member.id,
          "export",
          `Downloaded the rejected rows of ${record.name}`,
        );
        return record;
      });
      ctx.replyRaw(rejectedRowsDownload(ctx.transact, record));
    }),
});
