import fc from "fast-check";
import { expect, test } from "vitest";

import { countBoth } from "./bitset";

test("counting two sets' common members agrees with counting bit by bit, at any length", () => {
  const word = fc.oneof(fc.integer(), fc.constant(-1));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(word, word), { maxLength: 40, size: "max" }),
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
