import { router } from "../trpc";
import { assignmentProcedures } from "./assignments/procedures";
import { callingProcedures } from "./calling/procedures";

export const phoneRouter = router({
  ...assignmentProcedures,
  ...callingProcedures,
});
