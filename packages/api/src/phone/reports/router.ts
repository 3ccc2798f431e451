import { z } from "zod";

import {
  readReportDetailSchema,
  reportDetailSchema,
  reportIdSchema,
  reportTotalsSchema,
  vanExportSchema,
  vanStatusSchema,
} from "@field/validators/phone/reports";
import { createdSchema, fileReply } from "@field/validators/platform/replies";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { loadAssignment } from "../banks/load-assignment";
import { leftOutDownload, plainDownload, vanDownload } from "./downloads";
import { openReport } from "./open-report";
import { reportDetail } from "./report-detail";
import { totalCounts } from "./running-tally";
import { makeVanFile } from "./van/make-van-file";
import { vanStatus } from "./van/van-status";

const admin = memberProcedure("admin");

export const phoneReportsRouter = router({
  totals: admin
    .meta(rest("GET", "/phone-assignments/{id}/report"))
    .input(reportIdSchema)
    .output(reportTotalsSchema)
    .query(async ({ ctx, input }) => {
      const { tally } = await openReport(ctx, input.id);
      const { dials, conversations, quality } = totalCounts(tally);
      return { attempts: dials, conversations, qualityConversations: quality };
    }),

  detail: admin
    .meta(rest("GET", "/phone-assignments/{id}/report/detail"))
    .input(readReportDetailSchema)
    .output(reportDetailSchema)
    .query(async ({ ctx, input }) => {
      const { tally } = await openReport(ctx, input.id);
      return ctx.transact((scope) => reportDetail(scope, tally, input));
    }),

  export: admin
    .meta(rest("GET", "/phone-assignments/{id}/export"))
    .input(reportIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(await plainDownload(ctx, input.id)),
    ),

  vanStatus: admin
    .meta(rest("GET", "/phone-assignments/{id}/van-files"))
    .input(reportIdSchema)
    .output(vanStatusSchema)
    .query(({ ctx, input }) => vanStatus(ctx, input.id)),

  makeVanFile: admin
    .meta(rest("POST", "/phone-assignments/{id}/van-files"))
    .concat(creating(vanExportSchema))
    .output(createdSchema.extend({ count: z.number() }))
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once(async (scope) => {
          await loadAssignment(scope, input.id);
          return makeVanFile(scope, input.id, input.resultNames);
        }),
      ),
    ),

  vanFile: admin
    .meta(rest("GET", "/van-files/{id}"))
    .input(reportIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(await vanDownload(ctx, input.id)),
    ),

  vanLeftOut: admin
    .meta(rest("GET", "/phone-assignments/{id}/van-left-out"))
    .input(reportIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(await leftOutDownload(ctx, input.id)),
    ),
});
