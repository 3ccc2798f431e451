import { desc, eq, gt, isNull, or } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { floorMessage } from "@field/db/schema/phone/floor";
import { member } from "@field/db/schema/team/campaigns";
import { HOUR_MS } from "@field/rules/platform/durations";
import type { NewFloorMessage } from "@field/validators/phone/floor";
import { FLOOR_LIMITS } from "@field/validators/phone/floor-options";
import type { FloorMessage } from "@field/validators/platform/live";

import { found, refuse } from "../../platform/errors";
import { publish, rooms } from "../../platform/live";
import { currentMember } from "../../team";
import { mayCall } from "../calling/take-seat";
import type { Caller } from "./presence";

function inPastHour(scope: CampaignScope, id: string, also?: SQL): SQL {
  return ofCampaign(
    scope,
    floorMessage,
    eq(floorMessage.assignmentId, id),
    gt(floorMessage.createdAt, new Date(scope.now.getTime() - HOUR_MS)),
    also,
  );
}

async function requireRecipient(
  scope: CampaignScope,
  id: string,
  memberId: string,
): Promise<void> {
  const [caller] = await scope.sql<object>(
    `select from phone_assignment a where campaign_id = $1 and id = $2 and ${mayCall("$3")}`,
    [scope.campaignId, id, memberId],
  );
  found(caller, "caller");
}

export async function sendMessage(
  scope: CampaignScope,
  senderId: string,
  { id: assignmentId, memberId: recipientId, text }: NewFloorMessage,
): Promise<{ id: string }> {
  const { db, campaignId, now } = scope;
  if (recipientId) await requireRecipient(scope, assignmentId, recipientId);
  const sent = await db.$count(
    floorMessage,
    inPastHour(scope, assignmentId, eq(floorMessage.senderId, senderId)),
  );
  if (sent >= FLOOR_LIMITS.messagesPerHour)
    throw refuse(
      "TOO_MANY_REQUESTS",
      /* i18n */ `You can send ${FLOOR_LIMITS.messagesPerHour} messages an hour. Try again later.`,
    );
  const sender = found(await currentMember(scope, { id: senderId }), "member");
  const [saved] = await db
    .insert(floorMessage)
    .values({
      campaignId,
      assignmentId,
      senderId,
      recipientId,
      text,
      createdAt: now,
    })
    .returning({ id: floorMessage.id });
  publish(
    scope,
    recipientId ? rooms.member(recipientId) : rooms.assignment(assignmentId),
    {
      type: "message",
      assignmentId,
      message: {
        ...saved!,
        senderName: sender.displayName,
        isForEveryone: !recipientId,
        text,
      },
    },
  );
  return saved!;
}

export async function messagesFor(
  scope: CampaignScope,
  { assignmentId, memberId }: Caller,
): Promise<FloorMessage[]> {
  const { id, text, recipientId, senderId, createdAt } = floorMessage;
  const rows = await scope.db
    .select({
      id,
      text,
      senderName: member.displayName,
      isForEveryone: isNull(recipientId).mapWith(Boolean),
    })
    .from(floorMessage)
    .innerJoin(member, ofCampaign(scope, member, eq(member.id, senderId)))
    .where(
      inPastHour(
        scope,
        assignmentId,
        or(isNull(recipientId), eq(recipientId, memberId)),
      ),
    )
    .orderBy(desc(createdAt))
    .limit(FLOOR_LIMITS.messagesShown);
  return rows.reverse();
}
