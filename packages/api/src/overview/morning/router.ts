import {
  morningReportSchema,
  morningRequestSchema,
  morningVotersRequestSchema,
  morningVotersSchema,
} from "@field/validators/overview/morning";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { morningReport, morningVoters } from "./morning-report";

export const morningRouter = router({
  report: memberProcedure("admin")
    .meta(rest("GET", "/morning-report"))
    .input(morningRequestSchema.optional())
    .output(morningReportSchema)
    .query(({ ctx, input }) => morningReport(ctx, input?.timeZone)),

  voters: memberProcedure("admin")
    .meta(rest("POST", "/morning-report/voters"))
    .input(morningVotersRequestSchema)
    .output(morningVotersSchema)
    .query(({ ctx, input }) => morningVoters(ctx, input)),
});
