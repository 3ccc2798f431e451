import type { CampaignScope } from "@field/db";

import { found } from "../errors";
import type { Membership } from "../identify";
import type { Services, Transact } from "../services";
import { readTallies } from "./read-tallies";
import type { Tally } from "./tally-hours";

export interface Reader {
  services: Services;
  member: Membership;
  transact: Transact;
}

export async function phoneBankName(
  { sql, campaignId }: CampaignScope,
  id: string,
): Promise<string> {
  const [row] = await sql<{ name: string }>(
    "select name from phone_assignment where campaign_id = $1 and id = $2",
    [campaignId, id],
  );
  return found(row, "phone bank").name;
}

/** A phone bank's name and its counts as of now, or a 404. */
export async function openReport(
  { services, member, transact }: Reader,
  id: string,
): Promise<{ name: string; tallies: Tally[] }> {
  const name = await transact((scope) => phoneBankName(scope, id));
  return { name, tallies: await readTallies(services, member.campaignId, id) };
}
