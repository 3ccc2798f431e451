import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { campaign } from "@field/db/schema/team/campaigns";
import type { AppLanguage } from "@field/rules/platform/app-languages";
import { closestLanguage } from "@field/rules/platform/app-languages";

import type { RequestContext } from "../platform/context";
import type { Membership } from "../platform/identify";
import type { Services, Transact } from "../platform/services";

/** Who is asking, and the assistant's way into the database, which refuses every write. */
export interface Reader {
  services: Services;
  member: Membership;
  language: AppLanguage;
  /** Where "yesterday" is meant. */
  timeZone?: string;
  read: <Result>(
    work: (scope: CampaignScope) => Promise<Result>,
  ) => Promise<Result>;
}

export function readerFor({
  services,
  member,
  transact,
  request,
}: RequestContext & { member: Membership; transact: Transact }): Reader {
  return {
    services,
    member,
    language: closestLanguage(request.headers["accept-language"]),
    read: (work) => transact(work, { readOnly: true }),
  };
}

/** The member whose work a report is limited to; null for an admin, who sees everyone's. */
export function limitedTo({ member }: Reader): string | null {
  return member.role === "admin" ? null : member.id;
}

export async function readCampaignName({ read }: Reader): Promise<string> {
  const [row] = await read((scope) =>
    scope.db
      .select({ name: campaign.name })
      .from(campaign)
      .where(ofCampaign(scope, campaign)),
  );
  return row!.name;
}
