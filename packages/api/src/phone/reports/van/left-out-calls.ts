import type { CsvCell } from "../../../platform/files/downloads";
import type { Transact } from "../../../platform/services";
import { exportedCalls } from "../exported-calls";
import { CALL_COLUMNS } from "../plain-columns";
import { CORRECTED, WITHDRAWN, WITHOUT_VAN_ID } from "./van-conditions";

const REASONS = [
  {
    where: `${WITHDRAWN} and a.void_ids <> '{}'`,
    reason: "Voided after export: remove it in VAN",
  },
  {
    where: `${WITHDRAWN} and a.void_ids = '{}'`,
    reason: "Undone or corrected after export: remove it in VAN",
  },
  { where: CORRECTED, reason: "Corrects an exported call: enter it in VAN" },
  { where: WITHOUT_VAN_ID, reason: "No VANID" },
];

export const LEFT_OUT_HEADER = [
  "Reason",
  ...CALL_COLUMNS.map(({ title }) => title),
];

/** The calls that an upload cannot carry, each with its reason. */
export async function* leftOutCalls(
  transact: Transact,
  assignmentId: string,
): AsyncGenerator<CsvCell[][]> {
  for (const { where, reason } of REASONS)
    for await (const rows of exportedCalls(
      transact,
      { assignmentId, where },
      CALL_COLUMNS,
    ))
      yield rows.map((row) => [reason, ...row]);
}
