import type { CampaignScope } from "@field/db";

import { endWindows, rooms } from "../../platform/live";
import { notify, setAssignees } from "../../team";
import { notBegun, stopCalling } from "../calling/give-back";
import { mayCall } from "../calling/take-seat";

/** Sets the assignees, and tells the newcomers. */
export async function staffAssignment(
  scope: CampaignScope,
  { id, name }: { id: string; name: string },
  memberIds: string[],
  seen?: string[],
): Promise<void> {
  const added = await setAssignees(
    scope,
    { id, kind: "phone" },
    memberIds,
    seen,
  );
  await notify(scope, added, {
    text: /* i18n */ `You have calls to make: ${name}`,
    path: `/call/${id}`,
  });
}

/** Anyone who has lost access hears no more of the phone bank, and keeps only a call that may have begun. */
export async function dropBarredCallers(
  scope: CampaignScope,
  id: string,
): Promise<void> {
  const dropped = await scope.sql<{ memberId: string }>(
    `select seat.member_id as "memberId" from phone_caller seat, phone_assignment a
     where seat.campaign_id = $1 and seat.assignment_id = $2 and a.campaign_id = $1 and a.id = $2
       and not ${mayCall("seat.member_id")}`,
    [scope.campaignId, id],
  );
  for (const { memberId } of dropped) {
    await stopCalling(scope, {
      memberId,
      assignmentId: id,
      ...notBegun(scope),
    });
    endWindows(scope, rooms.member(memberId));
  }
}
