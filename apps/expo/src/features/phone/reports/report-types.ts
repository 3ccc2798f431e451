import type { RouterOutputs } from "~/lib/api";

export type Report = RouterOutputs["phoneReports"]["detail"];
