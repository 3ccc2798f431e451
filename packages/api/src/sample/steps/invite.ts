import { inviteUse } from "@field/db/schema/team/invites";
import { DEFAULT_INVITE_USES } from "@field/validators/team/account-options";

import { storeInvite } from "../../team";
import type { SampleStep } from "../sample-step";

/** An open volunteer invite, which the invented volunteers came in on. */
export const sampleInvite: SampleStep = ({
  services,
  transact,
  admin,
  volunteers,
}) =>
  transact(async (scope) => {
    const { db, campaignId, now } = scope;
    const { id } = await storeInvite(scope, services.secretKey, {
      role: "volunteer",
      maxUses: DEFAULT_INVITE_USES,
      uses: volunteers.length,
      createdBy: admin.id,
    });
    await db.insert(inviteUse).values(
      volunteers.map((volunteer) => ({
        campaignId,
        inviteId: id,
        memberId: volunteer.id,
        createdAt: now,
      })),
    );
  });
