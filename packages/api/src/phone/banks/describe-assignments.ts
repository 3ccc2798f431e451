import { and, eq, ne } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import { BUILT_IN_ORDER_COLUMNS } from "@field/rules/phone/queue-wording";
import type {
  PhoneAssignmentDetail,
  PhoneAssignmentSummary,
  PriorityOrder,
  PriorityOrderRequest,
} from "@field/validators/phone/banks";

import { assigneesOf } from "../../team";
import { queueProgress } from "../queue/queue-progress";
import { activeCallers } from "./active-callers";
import { findAssignments, loadAssignment } from "./load-assignment";
import type { AssignmentRow } from "./load-assignment";
import { pagePriorityOrder } from "./page-priority-order";

async function summarize(
  scope: CampaignScope,
  row: AssignmentRow,
): Promise<PhoneAssignmentSummary> {
  const { id, name, status, listId } = row;
  return {
    id,
    name,
    status,
    listId,
    ...(await queueProgress(scope, row)),
    callersNow: (await activeCallers(scope, row)).length,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listAssignments(
  scope: CampaignScope,
  listId?: string,
): Promise<PhoneAssignmentSummary[]> {
  const liveFromList = listId
    ? and(
        eq(phoneAssignment.listId, listId),
        ne(phoneAssignment.status, "closed"),
      )
    : undefined;
  const summaries = [];
  for (const row of await findAssignments(scope, liveFromList))
    summaries.push(await summarize(scope, row));
  return summaries;
}

export async function describeAssignment(
  scope: CampaignScope,
  request: PriorityOrderRequest,
): Promise<PhoneAssignmentDetail & PriorityOrder> {
  const { id } = request;
  const row = await loadAssignment(scope, id);
  const [related] = await scope.sql<
    Pick<
      PhoneAssignmentDetail,
      | "listName"
      | "firstListName"
      | "orderByLabel"
      | "scriptTitle"
      | "hasScores"
    >
  >(
    `select (select name from saved_list where campaign_id = $1 and id = $3) as "listName",
            (select name from saved_list where campaign_id = $1 and id = $5) as "firstListName",
            coalesce((select label from kept_field where campaign_id = $1 and slot = $6), $7) as "orderByLabel",
            (select title from script_version where campaign_id = $1 and id = (
               select current_version_id from script where campaign_id = $1 and id = $4)) as "scriptTitle",
            exists (select from queue_entry where campaign_id = $1 and assignment_id = $2 and scored) as "hasScores"`,
    [
      scope.campaignId,
      id,
      row.listId,
      row.scriptId,
      row.firstListId,
      row.orderSlot,
      BUILT_IN_ORDER_COLUMNS.find(({ key }) => key === row.orderBy?.field)
        ?.label,
    ],
  );
  return {
    ...row,
    ...(await summarize(scope, row)),
    ...related!,
    order: row.queueOrder,
    assigneeIds: await assigneesOf(scope, id),
    ...(await pagePriorityOrder(scope, row, request)),
  };
}
