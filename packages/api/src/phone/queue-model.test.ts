import fc from "fast-check";
import { expect, test } from "vitest";

import { PHONE_OUTCOMES } from "@field/validators/platform/outcomes";

import { newPhoneBank, testServer } from "../testing";
import type { PhoneBank, TestCaller } from "../testing";
import { HOUR, MINUTE, QueueModel } from "../testing/queue-model";
import type {
  ModelCaller,
  ModelCapture,
  ModelResult,
  ModelVoter,
} from "../testing/queue-model";
import { currentElection, setBallots } from "../voters";

const START = Date.parse("2027-01-11T17:00:00Z");
const SETTINGS = [
  { restHours: 24, maxTries: 3 },
  { restHours: 1, maxTries: 2 },
];
const ZONES = [
  { timeZone: "America/New_York", offset: -5 },
  { timeZone: "America/Los_Angeles", offset: -8 },
];

const EFFECTS = {
  Yes: { support: 5 },
  No: { support: 1 },
  Voted: { saysVoted: true },
};

const voters = fc.array(
  fc.record({
    number: fc.option(fc.integer({ min: 10, max: 25 }), { freq: 12 }),
    score: fc.constantFrom(null, 10, 50, 50, 99),
    zone: fc.constantFrom(...ZONES),
  }),
  { minLength: 14, maxLength: 20 },
);

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      "claim",
      "claim",
      "claim",
      "log",
      "log",
      "log",
      "dial",
      "skip",
      "undo",
      "leave",
      "void",
      "ballot",
    ),
    who: fc.nat(3),
    pick: fc.nat(5),
    outcome: fc.constantFrom(
      ...PHONE_OUTCOMES,
      "no_answer",
      "no_answer",
      "no_answer",
      "call_back",
      "call_back",
      "talked",
      "talked",
    ),
    minutesBefore: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 7, 14, 16, 61, 500),
  }),
  { minLength: 70, maxLength: 70 },
);
type Step = (typeof steps extends fc.Arbitrary<infer Steps>
  ? Steps
  : never)[number];

interface Player extends ModelCaller {
  real: TestCaller;
  id: string;
  /** The call under which each voter was last shown. */
  shown: Map<ModelVoter, string>;
  logged: { id: string; result: ModelResult }[];
  /** The void of their results that is in force. */
  voided?: { id: string; captures: ModelCapture[] };
}

async function toggleVoid(
  model: QueueModel,
  { campaign: { admin } }: PhoneBank,
  player: Player,
): Promise<void> {
  if (player.voided) {
    await admin.ok("DELETE", `/voids/${player.voided.id}`);
    for (const capture of player.voided.captures) capture.voids--;
    player.voided = undefined;
    return;
  }
  const { id } = await admin.ok(
    "POST",
    `/members/${player.real.memberId}/void`,
    {},
  );
  const captures = model.captures.filter(
    ({ result }) => result.caller === player,
  );
  for (const capture of captures) capture.voids++;
  player.voided = { id, captures };
}

async function play(
  model: QueueModel,
  bank: PhoneBank,
  player: Player,
  { action, pick, outcome }: Step,
): Promise<void> {
  const { real, id, shown, logged } = player;
  const { now, holds } = model;
  const stored = (voter: ModelVoter) =>
    bank.voters[model.voters.indexOf(voter)]!;
  const stayActive = (minutes: number) =>
    (player.activeUntil = Math.max(player.activeUntil, now + minutes * MINUTE));
  const free = (phone: string) =>
    holds.get(phone)?.caller === player && holds.delete(phone);
  const voter = [...shown.keys()].at(-1 - (pick % Math.max(shown.size, 1)));

  if (action === "claim" || !voter) {
    stayActive(15);
    const { calls } = await real.claim();
    expect(calls.map(({ phone }) => phone)).toEqual(model.claim(player));
    for (const call of calls) {
      const people = model
        .callable(player.bank)
        .filter(({ phone }) => phone === call.phone);
      expect(call.voters.map(({ id }) => id).sort()).toEqual(
        people.map((person) => stored(person).id).sort(),
      );
      for (const person of people) {
        if (shown.get(person) !== call.id) player.skips.delete(person);
        shown.delete(person);
        shown.set(person, call.id);
      }
    }
    return;
  }
  const phone = voter.phone!;
  if (action === "log") {
    const callBackAt = now + (1 + pick * 10) * MINUTE;
    const isAnswered = outcome === "talked" || outcome === "call_back";
    const [answer, effect = {}] = isAnswered
      ? (Object.entries(EFFECTS)[pick % 4] ?? [])
      : [];
    const result = {
      caller: player,
      voter,
      outcome,
      time: now,
      callBackAt,
      effect,
    };
    logged.push({
      result,
      id: await real.log(stored(voter), outcome, {
        callBackAt: new Date(callBackAt).toISOString(),
        answers: answer ? { vote: answer } : {},
      }),
    });
    model.captures.push({ result, isUndo: false, voids: 0 });
    free(phone);
  } else if (action === "undo") {
    const last = logged.pop();
    if (!last) return;
    await real.log(stored(last.result.voter), null, { supersedes: last.id });
    model.captures.push({ result: last.result, isUndo: true, voids: 0 });
  } else if (action === "void") {
    await toggleVoid(model, bank, player);
  } else if (action === "ballot") {
    voter.ballotAccepted = !voter.ballotAccepted;
    await bank.campaign.transact(async (scope) =>
      setBallots(scope, (await currentElection(scope))!.id, [
        [stored(voter).ordinal, voter.ballotAccepted ? "accepted" : "rejected"],
      ]),
    );
  } else if (action === "dial") {
    stayActive(60);
    const allowed =
      (model.holder(phone) ?? player) === player &&
      model
        .callable(player.bank)
        .some(
          (person) =>
            person.phone === phone &&
            shown.has(person) &&
            model.isDue(player.bank, person),
        );
    expect(await real.trpc.phone.dial.mutate({ id, phone })).toMatchObject({
      allowed,
    });
    if (allowed)
      holds.set(phone, { caller: player, until: now + HOUR, dialled: true });
  } else if (action === "skip") {
    stayActive(15);
    await real.trpc.phone.skip.mutate({ id, phone });
    for (const person of shown.keys())
      if (person.phone === phone) player.skips.set(person, now + 12 * HOUR);
    free(phone);
  } else {
    await real.trpc.phone.leave.mutate({ id });
    player.activeUntil = 0;
    for (const [number, { dialled }] of holds) if (!dialled) free(number);
  }
}

test(
  "random callers, clocks, outcomes, answers, voids and ballots over two assignments match a plain model of the rules",
  { timeout: 300_000 },
  async () => {
    const server = await testServer();
    await fc.assert(
      fc.asyncProperty(voters, steps, async (people, script) => {
        server.setClock(new Date(START));
        const model = new QueueModel(
          people.map(({ number, score, zone }) => ({
            phone: number === null ? null : `+185055501${number}`,
            score,
            offset: zone.offset,
          })),
          START,
        );
        const first = await newPhoneBank(
          model.voters.map(({ phone, score }, n) => ({
            phone,
            supportScore: score,
            timeZone: people[n]!.zone.timeZone,
          })),
          { ...SETTINGS[0], callingHours: undefined },
        );
        const banks = [
          first,
          await first.another({ ...SETTINGS[1], callingHours: undefined }),
        ];
        const { admin } = first.campaign;
        await admin.ok("POST", "/elections", {
          name: "Spring",
          date: "2027-04-06",
        });
        const chase = await admin.ok("POST", "/scripts", {
          title: "Chase",
          body: "Hello.",
          questions: [
            {
              key: "vote",
              text: "With us?",
              options: Object.keys(EFFECTS),
              effects: EFFECTS,
            },
          ],
        });
        for (const { id } of banks)
          await admin.trpc.phone.update.mutate({ id, scriptId: chase.id });
        const players: Player[] = [];
        for (const n of [0, 0, 1, 1])
          players.push({
            real: await banks[n]!.addCaller(),
            id: banks[n]!.id,
            bank: SETTINGS[n]!,
            activeUntil: 0,
            skips: new Map(),
            shown: new Map(),
            logged: [],
          });

        for (const step of script) {
          model.now += step.minutesBefore * MINUTE;
          server.setClock(new Date(model.now));
          await play(model, first, players[step.who]!, step);

          const watched = step.pick % 2;
          const { groups } =
            await first.campaign.admin.trpc.phone.standings.query({
              id: banks[watched]!.id,
            });
          expect(
            Object.entries(groups)
              .flatMap(([group, { count }]) => Array<string>(count).fill(group))
              .sort(),
          ).toEqual(
            model.voters
              .map((voter) => model.standing(SETTINGS[watched]!, voter))
              .sort(),
          );
        }
      }),
      { seed: 20_261_103, numRuns: 8, endOnFailure: true },
    );
  },
);
