import { randomUUID } from "node:crypto";

import type { InsertedVoter, NewVoter } from "@field/db";
import type {
  AttemptCapture,
  BatchReceipt,
} from "@field/validators/contacts/attempts";
import type { TurfPolygon } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

import type { TestCampaign, TestMember } from "./test-campaign";

/** Holds every invented voter. */
export const LOWER_48: TurfPolygon = {
  type: "Polygon",
  coordinates: [
    [
      [-125, 24],
      [-66, 24],
      [-66, 50],
      [-125, 50],
      [-125, 24],
    ],
  ],
};

export interface Canvass {
  id: string;
  listId: string;
  voters: InsertedVoter[];
  volunteer: TestMember;
  /** Uploads one door result about the nth voter, as the volunteer unless another member is given. */
  knock: (
    n: number,
    outcome: DoorOutcome | null,
    more?: Partial<AttemptCapture>,
    member?: TestMember,
  ) => Promise<BatchReceipt>;
}

/** A turf of these voters, named Riverside, dispatched to a new volunteer. */
export async function newCanvass(
  campaign: TestCampaign,
  given: number | Partial<NewVoter>[],
  scriptId?: string,
): Promise<Canvass> {
  const voters = await campaign.addVoters(given);
  const listId = await campaign.addList(voters);
  const volunteer = await campaign.addMember("volunteer", "Wren Walker");
  const { id } = await campaign.admin.ok<{ id: string }>("POST", "/turfs", {
    name: "Riverside",
    listId,
    polygon: LOWER_48,
    assigneeIds: [volunteer.memberId],
    scriptId,
  });
  await campaign.admin.ok("POST", `/turfs/${id}/dispatch`);
  const knock: Canvass["knock"] = (n, outcome, more, member = volunteer) =>
    member.ok("POST", "/attempts/batch", {
      attempts: [
        {
          id: randomUUID(),
          voterId: voters[n]!.id,
          assignmentId: id,
          channel: "door",
          outcome,
          capturedAt: new Date().toISOString(),
          ...more,
        },
      ],
    });
  return { id, listId, voters, volunteer, knock };
}
