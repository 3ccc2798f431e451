import { readCampaign } from "../campaigns";
import type { SignedInUser } from "../identify";
import { perServer, transactIn } from "../services";
import type { Services } from "../services";
import { buildSample } from "./build-sample";

/** Builds under way, by user, so that a double tap waits for the first. */
const building = perServer(() => new Map<string, Promise<string>>());

/** The id of the user's sample campaign, which is made the first time that they ask. */
export function openSample(
  services: Services,
  user: SignedInUser,
): Promise<string> {
  const underWay = building(services);
  if (!underWay.has(user.id))
    underWay.set(
      user.id,
      findOrBuild(services, user).finally(() => underWay.delete(user.id)),
    );
  return underWay.get(user.id)!;
}

async function findOrBuild(
  services: Services,
  { id, memberships }: SignedInUser,
): Promise<string> {
  for (const { campaignId, role } of memberships)
    if (
      role === "admin" &&
      (await transactIn(services, campaignId)(readCampaign)).isSample
    )
      return campaignId;
  return buildSample(services, id);
}
