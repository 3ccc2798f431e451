import { and, eq, getTableColumns, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";
import { shift } from "@field/db/schema/team/shifts";
import type { Shift } from "@field/validators/team/invites";

import { found, refuse } from "../../platform/errors";
import type { Invite } from "../invites/create-invite";

export type ShiftRow = typeof shift.$inferSelect & { invite: Invite };

/** Shifts that are not canceled, soonest first. */
export async function findShifts(
  scope: CampaignScope,
  ...conditions: SQL[]
): Promise<ShiftRow[]> {
  const rows = await scope.db
    .select({ ...getTableColumns(shift), invite })
    .from(shift)
    .innerJoin(
      invite,
      and(
        eq(invite.campaignId, shift.campaignId),
        ofCampaign(scope, invite, eq(invite.id, shift.inviteId)),
      ),
    )
    .where(ofCampaign(scope, shift, isNull(shift.canceledAt), ...conditions))
    .orderBy(shift.startsAt, shift.name);
  // A volunteer invite always stores its code.
  return rows as ShiftRow[];
}

export async function loadShift(
  scope: CampaignScope,
  id: string,
): Promise<ShiftRow> {
  return found((await findShifts(scope, eq(shift.id, id)))[0], "shift");
}

/** A shift that is over is history, and takes no changes. */
export async function loadComingShift(
  scope: CampaignScope,
  id: string,
): Promise<ShiftRow> {
  const row = await loadShift(scope, id);
  if (row.endsAt <= scope.now)
    throw refuse("CONFLICT", /* i18n */ "That shift is over.");
  return row;
}

export function toShift({
  id,
  name,
  place,
  startsAt,
  endsAt,
}: ShiftRow): Shift {
  return {
    id,
    name,
    place,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
  };
}
