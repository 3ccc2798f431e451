import { chunk, intersection } from "es-toolkit";

import type { Donor } from "@field/validators/fundraising/donors";

import type { Transact } from "../../platform/services";
import { callingTurn, IS_CALLABLE } from "./callable";
import { readDueCallbacks } from "./read-blocks";

const SLICE = 500;

/** The first `size` of these donors who may be called: call-backs that are due, those never called, and then the rest. */
export async function prospectsFromSearch(
  transact: Transact,
  donors: Donor[],
  size: number,
): Promise<string[]> {
  const [fresh, called]: [string[], string[]] = [[], []];
  // Many donors give only an email, and need no look-up.
  const ids = donors.filter(({ phone }) => phone).map(({ id }) => id);
  const callbacks = await transact(readDueCallbacks);
  const due = callbacks.length
    ? intersection(
        callbacks.map(({ donorId }) => donorId),
        ids,
      )
    : [];
  for (const slice of chunk(ids, SLICE)) {
    if (fresh.length >= size) break;
    const rows = await transact(
      ({ sql, campaignId, now }) =>
        sql<{ id: string; turn: number }>(
          `select d.id, ${callingTurn("$3")} as turn from donor d
           where d.campaign_id = $1 and d.id = any($2) and ${IS_CALLABLE} order by array_position($2, d.id)`,
          [campaignId, slice, now],
        ),
      { keyed: true },
    );
    for (const { id, turn } of rows)
      if (turn > 0) (turn > 1 ? called : fresh).push(id);
  }
  return [...due, ...fresh, ...called].slice(0, size);
}
