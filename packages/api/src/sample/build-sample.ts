import { randomUUID } from "node:crypto";

import { insertRows, insertVoters } from "@field/db";
import type { CampaignScope, InsertedVoter } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { TOWN } from "@field/geo/sample-town/town-grid";
import { DAY_MS } from "@field/rules/platform/durations";
import { seededRandom } from "@field/rules/platform/seeded-random";
import type { SeededRandom } from "@field/rules/platform/seeded-random";

import type { Membership } from "../platform/identify";
import { transactIn } from "../platform/services";
import type { Services } from "../platform/services";
import { createCampaign, eraseCampaign, letIn } from "../team";
import { inventFirstName, inventLastName } from "./invented-people";
import { sampleSteps } from "./sample-steps";
import { townVoters } from "./town-voters";

const VOLUNTEERS = 6;
const VOTERS_AT_ONCE = 2_000;
const WEEK_MS = 7 * DAY_MS;

/** Makes a sample campaign with this user as its admin, and returns its id. They see it only once it is whole. */
export async function buildSample(
  services: Services,
  userId: string,
): Promise<string> {
  const admin = await createCampaign(services, userId, {
    name: `Fable for ${TOWN.name} Mayor`,
    level: "local",
    state: TOWN.state,
    isSample: true,
  });
  const transact = transactIn(services, admin.campaignId);
  const random = seededRandom(1);
  try {
    const volunteers = await transact((scope) => addVolunteers(scope, random));
    const voters: InsertedVoter[] = [];
    for (const town = townVoters(); town.length;)
      voters.push(
        ...(await transact((scope) =>
          insertVoters(scope, town.splice(0, VOTERS_AT_ONCE)),
        )),
      );
    const build = {
      services,
      transact,
      random,
      admin,
      volunteers,
      voters,
      made: {},
    };
    for (const step of sampleSteps) await step(build);
    await transact((scope) =>
      letIn(scope, { userId, memberId: admin.id, role: admin.role }),
    );
  } catch (error) {
    await eraseCampaign(services, admin.campaignId);
    throw error;
  }
  return admin.campaignId;
}

async function addVolunteers(
  scope: CampaignScope,
  random: SeededRandom,
): Promise<Membership[]> {
  const volunteers = Array.from({ length: VOLUNTEERS }, (_, at) => ({
    id: randomUUID(),
    campaignId: scope.campaignId,
    role: "volunteer" as const,
    displayName: `${inventFirstName(random)} ${inventLastName(random)}`,
    languages: at < 2 ? ["en", "es"] : null,
    joinsEveryPhoneBank: true,
    createdAt: new Date(scope.now.getTime() - WEEK_MS),
  }));
  await insertRows(scope, member, volunteers);
  return volunteers;
}
