import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";
import type { SeededRandom } from "@field/rules/platform/seeded-random";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { PhoneOutcome } from "@field/validators/platform/outcomes";

import { saveAttempts } from "../../contacts";
import { createAssignment, finishQueue, takeSeat } from "../../phone";
import type { Transact } from "../../platform/services";
import type { SampleBuild, SampleStep } from "../sample-step";
import { PLAIN_TALKS, QUALITY_TALKS } from "./talks";

const SHIFT_MS = 2 * HOUR_MS;
const DAYS = 5;

/** Out of 100 dials. Four in five reach nobody. */
const OUTCOME_SHARES: [PhoneOutcome, number][] = [
  ["no_answer", 47],
  ["left_message", 22],
  ["talked", 16],
  ["refused", 4],
  ["disconnected", 3],
  ["busy", 2],
  ["wrong_number", 2],
  ["moved", 2],
  ["do_not_call", 1],
  ["other_language", 1],
];
const OUTCOMES = OUTCOME_SHARES.flatMap(([outcome, share]) =>
  Array<PhoneOutcome>(share).fill(outcome),
);

/** An assignment that is open at any hour, with a few days of calls behind it. */
export const samplePhoneBank: SampleStep = async (build) => {
  const { made, random, volunteers } = build;
  const now = build.services.now().getTime();
  const at =
    (time: number): Transact =>
    (work, options) =>
      build.transact(
        (scope) => work({ ...scope, now: new Date(time) }),
        options,
      );

  const assignmentId = await createAssignment(at(now - DAYS * DAY_MS), {
    name: "Voter ID calls",
    listId: made.listId!,
    scriptId: made.scriptId!,
    assigneeIds: volunteers.map(({ id }) => id),
    callingHours: null,
  });
  await finishQueue(at(now - DAYS * DAY_MS), assignmentId);
  made.phoneAssignmentId = assignmentId;

  const voterIds = await someCallable(build, assignmentId);
  const storiesByDay = chunk(QUALITY_TALKS, QUALITY_TALKS.length / DAYS);
  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo--) {
    const shiftEnd = now - daysAgo * DAY_MS - HOUR_MS;
    const invent = resultInventor(random, storiesByDay[daysAgo]!);
    for (const volunteer of volunteers.filter(() => random.chance(0.7))) {
      const captures = voterIds
        .splice(0, random.between(12, 30))
        .map((voterId): AttemptCapture => ({
          ...invent(),
          id: randomUUID(),
          voterId,
          assignmentId,
          channel: "phone",
          capturedAt: new Date(
            shiftEnd - random.between(0, SHIFT_MS),
          ).toISOString(),
        }));
      // Nobody was handed these voters, so the results go in with an admin's leave.
      await at(shiftEnd)(
        (scope) =>
          saveAttempts(scope, { ...volunteer, role: "admin" }, captures),
        { keyed: true },
      );
      // The floor lists those who have had a seat.
      await at(shiftEnd)((scope) => takeSeat(scope, volunteer, assignmentId));
    }
  }
};

/** One voter on every third number, which leaves a newcomer plenty of first calls at the top of the queue. */
async function someCallable(
  { transact }: SampleBuild,
  assignmentId: string,
): Promise<string[]> {
  const rows = await transact((scope) =>
    scope.sql<{ id: string }>(
      `select (select id from voter where campaign_id = $1 and ordinal = min(entry.voter_ordinal)) as id
       from queue_entry entry where campaign_id = $1 and assignment_id = $2 and finished is null
       group by phone order by min(priority), phone`,
      [scope.campaignId, assignmentId],
    ),
  );
  return rows.filter((_, position) => position % 3 === 2).map(({ id }) => id);
}

function resultInventor(
  random: SeededRandom,
  stories: typeof QUALITY_TALKS,
): () => Partial<AttemptCapture> & { outcome: PhoneOutcome } {
  const untold = [...stories];
  return () => {
    const outcome = random.pick(OUTCOMES);
    if (outcome !== "talked") return { outcome };
    const story = random.chance(0.25) ? untold.pop() : undefined;
    return {
      outcome,
      quality: !!story,
      ...(story ?? random.pick(PLAIN_TALKS)),
    };
  };
}
