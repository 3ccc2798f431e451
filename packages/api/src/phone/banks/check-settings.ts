import type { CampaignScope } from "@field/db";
import type { OrderBy } from "@field/validators/phone/banks";
import { ORDER_FIELDS } from "@field/validators/phone/phone-options";

import { loadScript } from "../../contacts";
import { readList } from "../../map";
import { refuse } from "../../platform/errors";
import { listKeptFields } from "../../voters";
import type { AssignmentRow } from "./load-assignment";

/** Refuses settings that name something missing or unfit. */
export async function checkSettings(
  scope: CampaignScope,
  listId: string,
  { scriptId, firstListId, followList }: Partial<AssignmentRow>,
): Promise<void> {
  if (scriptId) await loadScript(scope, scriptId);
  if (firstListId) await readList(scope, firstListId);
  if (followList && !(await readList(scope, listId)).filters)
    throw refuse(
      "BAD_REQUEST",
      "This list was made from chosen voters, so it has no filters to follow.",
    );
}

/** Null unless the order is by a kept column. */
export async function orderSlotOf(
  scope: CampaignScope,
  orderBy: OrderBy | null,
): Promise<number | null> {
  if (!orderBy) return null;
  const field = (await listKeptFields(scope)).find(
    ({ key }) => key === orderBy.field,
  );
  if (field?.kind === "number") return field.slot;
  if (ORDER_FIELDS.some((key) => key === orderBy.field)) return null;
  throw refuse(
    "BAD_REQUEST",
    `There is no number column "${orderBy.field}" to order by.`,
  );
}
