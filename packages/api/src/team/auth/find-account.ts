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
  const [account] = await database.sql<{ id: string }>(
    `select id from auth_user where ${who ? "email = lower($1)" : "id = $1"}`,
    [who ?? (await firstAccountId(database))],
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
  const campaigns = await services.database.sql<{ id: string }>(
    "select distinct campaign_id as id from user_campaign",
  );
  const staff: StaffMember[] = [];
  for (const { id } of campaigns)
    staff.push(
      ...(await transactIn(
        services,
        id,
      )((scope) =>
        scope.sql<StaffMember>(
          `select m.id, m.user_id as "userId", c.name as "campaignName", m.created_at as "joinedAt"
           from member m join campaign c on c.campaign_id = m.campaign_id
           where m.campaign_id = $1 and m.role <> 'volunteer' and m.user_id is not null
             and lower($2) in (lower(m.display_name), m.id::text)`,
          [id, who],
        ),
      )),
    );
  return staff;
}
