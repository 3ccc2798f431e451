import type { CampaignScope } from "@field/db";

import type { Transact } from "./services";
import { transactRacing } from "./transact-racing";

const SLICE = 2_000;

/** Bulk work as many short transactions, so that calls go on between them on the embedded database. */
export async function inSlices<Item>(
  transact: Transact,
  items: Item[],
  work: (scope: CampaignScope, slice: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE)
    await transactRacing(transact, (scope) =>
      work(scope, items.slice(start, start + SLICE)),
    );
}
