import type { CampaignScope } from "@field/db";
import type { Arrivals } from "@field/validators/team/invites";

import { found } from "../../platform/errors";

const NEWEST = 60;

/** Who came in on an invite. The room view asks every two seconds, so it reads no history. */
export async function readArrivals(
  scope: CampaignScope,
  inviteId: string,
): Promise<Arrivals> {
  const ids = [scope.campaignId, inviteId];
  const [invite] = await scope.prepared<{ uses: number }>(
    "select uses from invite where campaign_id = $1 and id = $2",
    ids,
  );
  return {
    joined: found(invite, "invite").uses,
    newest: await scope.prepared(
      `select m.id, m.display_name as "displayName"
       from invite_use u join member m on m.campaign_id = u.campaign_id and m.id = u.member_id
       where u.campaign_id = $1 and u.invite_id = $2 and m.removed_at is null
       order by u.created_at desc, m.id limit ${NEWEST}`,
      ids,
    ),
  };
}
