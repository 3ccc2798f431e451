import type { LeftOut } from "@field/validators/voters/import-fields";

import { readFlag } from "../cells/read-values";
import type { RowPlan } from "./row-plan";

const REMOVED =
  /^(removed|denied|purged|cancell?ed|rejected|unregistered|not registered|not eligible|ineligible|deleted)/i;
const DECEASED = /^(deceased|dead)/i;

/** Why a row's person must not be contacted, if so. An "inactive" voter is still registered. */
export function readLeftOut(plan: RowPlan, row: string[]): LeftOut | null {
  const status = plan.cellOf(row, "status");
  if (readFlag(plan.cellOf(row, "protected"))) return "protected";
  if (readFlag(plan.cellOf(row, "deceased")) || DECEASED.test(status))
    return "deceased";
  return REMOVED.test(status) ||
    plan.layout?.removedStatuses?.includes(status.toUpperCase())
    ? "removed"
    : null;
}
