import type { Donor } from "@field/validators/donors";

import type { Transact } from "../services";
import { IS_CALLABLE, WAS_CALLED } from "./callable";

const SLICE = 2_000;

/** The first `size` of these donors who may be called, those never called before the rest. */
export async function prospectsFromSearch(
  transact: Transact,
  donors: Donor[],
  size: number,
): Promise<string[]> {
  const [fresh, called]: [string[], string[]] = [[], []];
  for (
    let start = 0;
    start < donors.length && fresh.length < size;
    start += SLICE
  ) {
    const rows = await transact(
      ({ sql, campaignId }) =>
        sql<{ id: string; wasCalled: boolean }>(
          `select d.id, ${WAS_CALLED} as "wasCalled" from donor d
           where d.campaign_id = $1 and d.id = any($2) and ${IS_CALLABLE} order by array_position($2, d.id)`,
          [campaignId, donors.slice(start, start + SLICE).map(({ id }) => id)],
        ),
      { keyed: true },
    );
    for (const { id, wasCalled } of rows) (wasCalled ? called : fresh).push(id);
  }
  return [...fresh, ...called].slice(0, size);
}
