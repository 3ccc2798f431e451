import { and, eq, ne } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone";
import type {
  ListPreview,
  PhoneAssignmentDetail,
  PhoneAssignmentSummary,
} from "@field/validators/phone";

import { found } from "../../errors";
import { assigneesOf } from "../../work";
import { queueProgress } from "../queue/queue-progress";
import { activeCallers } from "./active-callers";
import { findAssignments, loadAssignment } from "./load-assignment";
import type { AssignmentRow } from "./load-assignment";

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
  id: string,
): Promise<PhoneAssignmentDetail> {
  const row = await loadAssignment(scope, id);
  const { scriptId, restHours, maxTries, hourlyCap, callingHours } = row;
  const [related] = await scope.sql<
    Pick<PhoneAssignmentDetail, "listName" | "scriptTitle" | "hasScores">
  >(
    `select (select name from saved_list where campaign_id = $1 and id = $3) as "listName",
            (select title from script_version where campaign_id = $1 and id = (
               select current_version_id from script where campaign_id = $1 and id = $4)) as "scriptTitle",
            exists (select from queue_entry where campaign_id = $1 and assignment_id = $2 and scored) as "hasScores"`,
    [scope.campaignId, id, row.listId, scriptId],
  );
  return {
    ...(await summarize(scope, row)),
    ...related!,
    scriptId,
    order: row.queueOrder,
    restHours,
    maxTries,
    hourlyCap,
    callingHours,
    assigneeIds: await assigneesOf(scope, id),
  };
}

export async function previewList(
  scope: CampaignScope,
  listId: string,
): Promise<ListPreview> {
  const [preview] = await scope.sql<ListPreview>(
    `select list.count as total, voters.* from saved_list list, lateral (
       select count(*) filter (where phone is not null or cardinality(spare_phones) > 0) as "withPhone",
              count(support_score) > 0 as "hasScores"
       from unnest(list.voter_ordinals) as listed, lateral (
         select phone, spare_phones, support_score from voter where campaign_id = $1 and ordinal = listed offset 0) v) voters
     where list.campaign_id = $1 and list.id = $2`,
    [scope.campaignId, listId],
  );
  return found(preview, "list");
}
