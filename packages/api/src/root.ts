import { assignmentsRouter } from "./assignments/router";
import { auditRouter } from "./audit/router";
import { healthProcedure } from "./http/health";
import { noticesRouter } from "./notices/router";
import { scriptsRouter } from "./scripts/router";
import { streetsRouter } from "./streets/router";
import { router } from "./trpc";

export const fieldRouter = router({
  assignments: assignmentsRouter,
  audit: auditRouter,
  health: healthProcedure,
  notices: noticesRouter,
  streets: streetsRouter,
  scripts: scriptsRouter,
});

export type FieldRouter = typeof fieldRouter;
