import { randomUUID } from "node:crypto";

import { walkingRoute } from "@field/rules/doors/walking-route";
import { boundsOfPoints, centreOf } from "@field/rules/platform/bounds";
import { DAY_MS } from "@field/rules/platform/durations";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

import { saveAttempts } from "../../contacts";
import {
  changeTurf,
  dispatchDrafts,
  listResidents,
  lockTurf,
  packTurf,
  splitList,
} from "../../doors";
import { saveList } from "../../map";
import type { Membership } from "../../platform/identify";
import type { SampleBuild, SampleStep } from "../sample-step";

const DOOR_MS = 4 * 60_000;
const NEIGHBOURHOOD_VOTERS = 420;

type Knock = Partial<AttemptCapture> & { outcome: DoorOutcome };

/** Answers fit the Voter ID starter script. */
const KNOCKS: Knock[] = [
  ...Array<Knock>(5).fill({ outcome: "not_home" }),
  {
    outcome: "talked",
    support: 5,
    answers: { vote: "Yes", help: ["Yard sign"] },
  },
  { outcome: "talked", support: 5, answers: { vote: "Yes" } },
  { outcome: "talked", support: 4, answers: { vote: "Yes" } },
  {
    outcome: "talked",
    support: 3,
    answers: { vote: "Not sure" },
    notes: "Wants to hear more about the drainage plan.",
  },
  { outcome: "refused" },
  { outcome: "inaccessible", notes: "Locked gate." },
];

/** A few turfs around the middle of town: two under way, one of them the admin's, one unopened, and the rest drafts. */
export const sampleTurfs: SampleStep = async (build) => {
  const { transact, admin, volunteers, made } = build;
  const { ids } = await splitList(transact, {
    name: "Midtown",
    listId: await saveNeighbourhood(build),
    doorsPerTurf: 60,
    scriptId: made.scriptId,
  });
  const crews = [[volunteers[0]!, admin], [volunteers[1]!], [volunteers[2]!]];
  for (const [position, crew] of crews.entries()) {
    const id = ids[position]!;
    await transact(async (scope) => {
      const earlier = {
        ...scope,
        now: new Date(scope.now.getTime() - 2 * DAY_MS),
      };
      await changeTurf(earlier, {
        id,
        assigneeIds: crew.map((each) => each.id),
      });
      await dispatchDrafts(earlier, "id", id);
    });
  }
  await knockSome(build, ids[0]!, volunteers[0]!, 24);
  await knockSome(build, ids[1]!, volunteers[1]!, 35);
};

async function saveNeighbourhood({
  transact,
  admin,
  made,
}: SampleBuild): Promise<string> {
  const residents = await listResidents(transact, made.listId!);
  const [lng, lat] = centreOf(
    boundsOfPoints(residents.map((each) => [each.lng, each.lat])),
  );
  const gap = (each: { lng: number; lat: number }) =>
    Math.max(Math.abs(each.lng - lng), Math.abs(each.lat - lat));
  const ordinals = residents
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, NEIGHBOURHOOD_VOTERS)
    .map(({ ordinal }) => ordinal)
    .sort((a, b) => a - b);
  const list = await transact((scope) =>
    saveList(scope, {
      name: "Midtown supporters",
      createdBy: admin.id,
      ordinals,
    }),
  );
  return list.id;
}

function knockSome(
  { transact, services, random }: SampleBuild,
  turfId: string,
  volunteer: Membership,
  doors: number,
): Promise<unknown> {
  return transact(async (scope) => {
    const { stops } = await packTurf(
      scope,
      await lockTurf(scope, turfId),
      volunteer.id,
      services.settings,
    );
    const start = scope.now.getTime() - DAY_MS;
    const captures = walkingRoute(stops)
      .flatMap((stop) => stop.doors)
      .slice(0, doors)
      .map(({ voters }, position): AttemptCapture => ({
        ...random.pick(KNOCKS),
        id: randomUUID(),
        voterId: voters[0]!.id,
        assignmentId: turfId,
        channel: "door",
        capturedAt: new Date(start + position * DOOR_MS).toISOString(),
      }));
    return saveAttempts(scope, volunteer, captures);
  });
}
