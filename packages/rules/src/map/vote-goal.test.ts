import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { dailyPace, goalArithmetic, shareOut, votesFor } from "./vote-goal";

test("a share of the turnout rounds up, and exactly half needs one more", () => {
  expect(goalArithmetic(12_000, 55)).toBe(
    "12,000 expected to vote × 55% = 6,600 votes",
  );
  expect(votesFor(1_001, 52)).toBe(521);
  expect([votesFor(1_000, 50), votesFor(1_001, 50)]).toEqual([501, 501]);
});

test("the pace covers the gap by election day, and is nothing once the goal is met", () => {
  expect([dailyPace(100, 30), dailyPace(100, 0), dailyPace(-5, 30)]).toEqual([
    4, 100, 0,
  ]);
});

test("the parts of a goal add up to it, and each is within one vote of its exact share", () => {
  fc.assert(
    fc.property(
      fc.nat(1e7),
      fc.array(fc.oneof(fc.nat(3), fc.nat(1e5)), { maxLength: 60 }),
      (total, counts) => {
        const weights = [...counts, 1].map((count) => count / 7);
        const parts = shareOut(total, weights);
        expect(sum(parts)).toBe(total);
        for (const [at, part] of parts.entries())
          expect(
            Math.abs(part - (total * weights[at]) / sum(weights)),
          ).toBeLessThan(1);
      },
    ),
    { seed: 17, numRuns: 300 },
  );
});
