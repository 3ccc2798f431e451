import type { CampaignScope } from "@field/db";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import type { Membership } from "../../platform/identify";
import { withdrawHolds } from "../live/tell-callers";
import { releaseHolds } from "../queue/release-holds";
import type { Holds } from "../queue/release-holds";
import { minutesAfter, takeSeat } from "./take-seat";

/** Frees the number for the other callers, and records no attempt. */
export async function skipCall(
  scope: CampaignScope,
  member: Membership,
  { id, phone }: { id: string; phone: string },
): Promise<void> {
  await takeSeat(scope, member, id);
  await scope.prepared(
    `update handout set skipped_until = $5
     where campaign_id = $1 and assignment_id = $2 and member_id = $3 and phone = $4`,
    [
      scope.campaignId,
      id,
      member.id,
      phone,
      minutesAfter(scope.now, PHONE_LIMITS.skipHours * 60),
    ],
  );
  await releaseHolds(scope, {
    assignmentId: id,
    memberId: member.id,
    phones: [phone],
  });
}

/** The holds whose calls cannot have begun. One on a screen lasts longer than these. */
export function notBegun({ now }: CampaignScope): Holds {
  return {
    keepDialled: true,
    endingBy: minutesAfter(now, PHONE_LIMITS.holdMinutes),
  };
}

/** Ends a member's calling, in one assignment or in all, and frees what they hold. */
export async function stopCalling(
  scope: CampaignScope,
  holds: Holds & { memberId: string },
): Promise<void> {
  await scope.prepared(
    `update phone_caller set active_until = least(active_until, $4)
     where campaign_id = $1 and member_id = $2 and coalesce(assignment_id = $3, true)`,
    [scope.campaignId, holds.memberId, holds.assignmentId, scope.now],
  );
  withdrawHolds(scope, await releaseHolds(scope, holds));
}
