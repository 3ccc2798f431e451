import { assignmentsRouter } from "./assignments/router";
import { auditRouter } from "./audit/router";
import { healthProcedure } from "./http/health";
import { importsRouter } from "./imports/router";
import { layersRouter } from "./layers/router";
import { listsRouter } from "./lists/router";
import { noticesRouter } from "./notices/router";
import { scriptsRouter } from "./scripts/router";
import { streetsRouter } from "./streets/router";
import { router } from "./trpc";
import { votersRouter } from "./voters/router";

export const fieldRouter = router({
  assignments: assignmentsRouter,
  audit: auditRouter,
  health: healthProcedure,
  layers: layersRouter,
  lists: listsRouter,
  imports: importsRouter,
  notices: noticesRouter,
  streets: streetsRouter,
  scripts: scriptsRouter,
  voters: votersRouter,
});

export type FieldRouter = typeof fieldRouter;
