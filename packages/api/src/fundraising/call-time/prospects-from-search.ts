import { chunk } from "es-toolkit";

import type { Donor } from "@field/validators/fundraising/donors";

import type { Transact } from "../../platform/services";
import { IS_CALLABLE, WAS_CALLED } from "./callable";

const SLICE = 2_000;

/** The first `size` of these donors who may be called, those never called before the rest. */
export async function prospectsFromSearch(
  transact: Transact,
  donors: Donor[],
  size: number,
): Promise<string[]> {
  const [fresh, called]: [string[], string[]] = [[], []];
  // Many donors give only an email, and need no look-up.
  const ids = donors.filter(({ phone }) => phone).map(({ id }) => id);
  for (const slice of chunk(ids, SLICE)) {
    if (fresh.length >= size) break;
    const rows = await transact(
      ({ sql, campaignId }) =>
        sql<{ id: string; wasCalled: boolean }>(
          `select d.id, ${WAS_CALLED} as "wasCalled" from donor d
           where d.campaign_id = $1 and d.id = any($2) and ${IS_CALLABLE} order by array_position($2, d.id)`,
          [campaignId, slice],
        ),
      { keyed: true },
    );
    for (const { id, wasCalled } of rows) (wasCalled ? called : fresh).push(id);
  }
  return [...fresh, ...called].slice(0, size);
}
