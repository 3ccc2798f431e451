import fc from "fast-check";
import { expect, test } from "vitest";

import { both, countBoth, either, onlyCounting, without } from "./bitset";

test("counting two sets' common members agrees with counting bit by bit, at any length", () => {
  const word = fc.oneof(fc.integer(), fc.constant(-1));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(word, word), { maxLength: 80, size: "max" }),
      (pairs) => {
        const expected = pairs
          .map(([a, b]) => ((a & b) >>> 0).toString(2))
          .join("")
          .replaceAll("0", "").length;
        expect(
          countBoth(
            Int32Array.from(pairs, ([a]) => a),
            Int32Array.from(pairs, ([, b]) => b),
          ),
        ).toBe(expected);
      },
    ),
    { seed: 3 },
  );
});

test("sets combine word by word, at any lengths, in fresh memory or used", () => {
  const set = fc.int32Array({ maxLength: 9 });
  fc.assert(
    fc.property(set, set, (a, b) => {
      const combine = () =>
        [both, either, without].map((how) => [...how(a, b)]);
      const expected = [(x, y) => x & y, (x, y) => x | y, (x, y) => x & ~y].map(
        (how) => Array.from(a, (word, at) => how(word, b[at] ?? 0)),
      );
      expect([combine(), onlyCounting(combine)]).toEqual([expected, expected]);
    }),
    { seed: 3 },
  );
});
