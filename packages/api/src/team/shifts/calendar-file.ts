import ical from "ical-generator";

import type { CampaignScope } from "@field/db";

import type { RawReply } from "../../platform/context";
import { fileDownload } from "../../platform/files/downloads";
import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";
import { workOfInvite } from "../assignments/member-assignments";
import { readCampaign } from "../campaigns/read-campaign";
import { linkTo } from "../invites/invite-link";
import { loadShift } from "./shift-rows";
import type { ShiftRow } from "./shift-rows";
import { isBarred, workAsSeenBy } from "./sign-ups";

type Reader = Pick<Membership, "id" | "role">;

/** The shift's link, or only the app's where the link would let this member into a phone bank for chosen callers. */
export async function linkFor(
  services: Services,
  scope: CampaignScope,
  row: ShiftRow,
  { id, role }: Reader,
): Promise<string> {
  const work = workOfInvite(row.invite, await workAsSeenBy(scope, id));
  return role !== "admin" && work.some(isBarred)
    ? `${services.settings.PUBLIC_URL}/app`
    : linkTo(services, row.invite.code);
}

/** One date, in UTC. Added again after a move, it replaces the earlier event. */
export async function calendarFile(
  services: Services,
  scope: CampaignScope,
  id: string,
  reader: Reader,
): Promise<RawReply> {
  const row = await loadShift(scope, id);
  const campaign = await readCampaign(scope);
  const url = await linkFor(services, scope, row, reader);
  const calendar = ical({
    prodId: { company: "Campaign Field", product: "Shifts" },
    events: [
      {
        id,
        sequence: row.revision,
        stamp: scope.now,
        start: row.startsAt,
        end: row.endsAt,
        summary: row.name,
        location: row.place,
        description: `${campaign.name}\n${url}`,
        url,
        alarms: [{ trigger: 3_600 }],
      },
    ],
  });
  return fileDownload(`${row.name}.ics`, "text/calendar; charset=utf-8", [
    `${calendar.toString()}\r\n`,
  ]);
}
