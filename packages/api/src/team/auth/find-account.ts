import { eq, isNotNull, ne, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { user, userCampaign } from "@field/db/schema/team/accounts";
import { campaign, member } from "@field/db/schema/team/campaigns";

import { refuse } from "../../platform/errors";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { firstAccountId } from "./first-account";

interface StaffMember {
  id: string;
  userId: string;
  campaignName: string;
  joinedAt: Date;
}

/** The account that the operator means by an email, or a staff member's name or id. With none, the first account. */
export async function findAccount(
  services: Services,
  who?: string,
): Promise<string> {
  const { database } = services;
  const [account] = await database.db
    .select({ id: user.id })
    .from(user)
    .where(
      who
        ? eq(user.email, sql`lower(${who})`)
        : eq(user.id, (await firstAccountId(database)) ?? ""),
    );
  if (account) return account.id;
  const staff = who ? await staffKnownAs(services, who) : [];
  const [first] = staff;
  if (!first)
    throw refuse(
      "NOT_FOUND",
      `${who ? `Nobody on this server is known as ${who}` : "This server has no first account"}. Make the link again with an email, or with an admin's name as Team shows it.`,
    );
  if (staff.some(({ userId }) => userId !== first.userId))
    throw refuse(
      "CONFLICT",
      `Several people are named ${who}. Make the link again with one of these in place of the name: ${staff.map(tellApart).join("; ")}.`,
    );
  return first.userId;
}

const tellApart = ({ id, campaignName, joinedAt }: StaffMember): string =>
  `${id} (joined ${campaignName} on ${joinedAt.toISOString().slice(0, 10)})`;

/** Not volunteers, since anyone with a flyer can join under any name. */
async function staffKnownAs(
  services: Services,
  who: string,
): Promise<StaffMember[]> {
  const campaigns = await services.database.db
    .selectDistinct({ id: userCampaign.campaignId })
    .from(userCampaign);
  const staff: StaffMember[] = [];
  for (const { id } of campaigns)
    staff.push(
      ...(await transactIn(
        services,
        id,
      )((scope) =>
        scope.db
          .select({
            id: member.id,
            userId: sql<string>`${member.userId}`,
            campaignName: campaign.name,
            joinedAt: member.createdAt,
          })
          .from(member)
          .innerJoin(campaign, ofCampaign(scope, campaign))
          .where(
            ofCampaign(
              scope,
              member,
              ne(member.role, "volunteer"),
              isNotNull(member.userId),
              sql`lower(${who}) in (lower(${member.displayName}), ${member.id}::text)`,
            ),
          ),
      )),
    );
  return staff;
}
