import fc from "fast-check";
import { expect, test } from "vitest";

import { newPhoneBank, passMinutes } from "../../testing";

const step = fc.record({
  outcome: fc.constantFrom("talked", "no_answer", "busy", null),
  quality: fc.boolean(),
  replaces: fc.option(fc.nat()),
  sentIn: fc.integer({ min: 0, max: 3 }),
});

test("a member's totals equal their standing results, however corrections, undos and repeats arrive", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
      const bank = await newPhoneBank(1);
      const caller = await bank.addCaller();
      await caller.claim();
      const captures = [];
      for (const { outcome, quality, replaces } of steps) {
        passMinutes(bank, 1);
        const replaced = replaces && captures[replaces % captures.length];
        captures.push(
          caller.capture(bank.voters[0]!, outcome, {
            quality,
            supersedes: replaced ? replaced.id : undefined,
          }),
        );
      }
      for (const batch of [3, 2, 1, 0, 2])
        await caller.send(
          captures[0],
          ...captures.filter((_, at) => steps[at]!.sentIn === batch),
        );

      const rowsOf = (query) =>
        bank.campaign.transact(({ sql }) => sql(query, []));
      const counted = await rowsOf(
        `select outcome, count(*) as results, count(*) filter (where quality) as quality
         from attempt where stands group by 1 order by 1`,
      );
      expect(counted).not.toEqual([]);
      expect(
        await rowsOf(
          "select outcome, results, quality from member_total where results <> 0 or quality <> 0 order by 1",
        ),
      ).toEqual(counted);
    }),
    { seed: 11, numRuns: 12 },
  );
});
