import { router } from "../platform/trpc";
import { assignmentProcedures } from "./banks/procedures";
import { callingProcedures } from "./calling/procedures";

export const phoneRouter = router({
  ...assignmentProcedures,
  ...callingProcedures,
});
