import { randomUUID } from "node:crypto";

import { campaign } from "@field/db/schema/team/campaigns";
import { nameCase } from "@field/rules/platform/name-case";
import { displayNameSchema } from "@field/validators/team/accounts";

import type { Membership } from "../../platform/identify";
import { everyTime } from "../../platform/repeats/once";
import type { Once } from "../../platform/repeats/once";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { describeAccount } from "../auth/describe-account";
import { addMember, admitMember } from "../members/admit-member";

type NewCampaign = Omit<
  typeof campaign.$inferInsert,
  "campaignId" | "createdAt"
> & { displayName?: string };

/** Makes a campaign with this user as its admin. The caller decides whether they may. */
export async function createCampaign(
  services: Services,
  userId: string,
  { displayName, ...fields }: NewCampaign,
  once: Once = everyTime,
): Promise<Membership> {
  const campaignId = randomUUID();
  const account = await describeAccount(services.database, userId);
  displayName ??= displayNameSchema
    .catch("Organizer")
    .parse(account.name || nameCase(account.email?.split("@")[0] ?? ""));
  return transactIn(
    services,
    campaignId,
  )(
    once(async (scope): Promise<Membership> => {
      await scope.db
        .insert(campaign)
        .values({ ...fields, campaignId, createdAt: scope.now });
      // A sample lets its admin in once it is built.
      const admit = fields.isSample ? addMember : admitMember;
      const id = await admit(scope, { userId, role: "admin", displayName });
      return { id, campaignId, role: "admin" };
    }),
  );
}
