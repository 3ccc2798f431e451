import { eq, inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import { phoneFloor } from "@field/db/schema/phone/floor";

import { found } from "../../platform/errors";
import { changedIn, endWindows, rooms } from "../../platform/live";
import { currentMember, notify, recordAction } from "../../team";
import { saveFloor } from "./open-floor";
import type { OpenFloor } from "./open-floor";

export async function setCaptain(
  scope: CampaignScope,
  actorId: string,
  { id, name, captainId: before }: OpenFloor,
  captainId: string | null,
): Promise<void> {
  if (captainId === before) return;
  const captain =
    captainId && found(await currentMember(scope, { id: captainId }), "member");
  await saveFloor(scope, id, { captainId });
  if (before) endWindows(scope, rooms.member(before));
  await recordAction(
    scope,
    actorId,
    "role_change",
    captain
      ? `Made ${captain.displayName} the captain of ${name}`
      : `Removed the captain of ${name}`,
  );
  if (!captain) return;
  changedIn(scope, rooms.member(captain.id), "assignments");
  await notify(scope, [captain.id], {
    text: /* i18n */ `You are the captain of ${name}`,
    path: `/floor/${id}`,
  });
}

/** The phone banks, short of closed ones, that have this captain. */
export function floorsOf(
  scope: CampaignScope,
  memberId: string,
): Promise<{ id: string; name: string }[]> {
  return scope.db
    .select({ id: phoneAssignment.id, name: phoneAssignment.name })
    .from(phoneFloor)
    .innerJoin(
      phoneAssignment,
      ofCampaign(
        scope,
        phoneAssignment,
        eq(phoneAssignment.id, phoneFloor.assignmentId),
      ),
    )
    .where(
      ofCampaign(
        scope,
        phoneFloor,
        eq(phoneFloor.captainId, memberId),
        inArray(phoneAssignment.status, ["open", "paused"]),
      ),
    )
    .orderBy(phoneAssignment.createdAt);
}

export async function moveCaptaincies(
  scope: CampaignScope,
  twinId: string,
  keptId: string,
): Promise<void> {
  await scope.db
    .update(phoneFloor)
    .set({ captainId: keptId })
    .where(ofCampaign(scope, phoneFloor, eq(phoneFloor.captainId, twinId)));
}
