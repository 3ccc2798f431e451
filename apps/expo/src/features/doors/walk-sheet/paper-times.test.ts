import { findRush } from "@field/rules/contacts/suspect-work";

import { withPaperTimes } from "./paper-times";

const now = new Date(2026, 9, 4, 9);
const doors = Array.from({ length: 80 }, (_, n) => ({
  stop: `${n}`,
  household: `${n}`,
  outcome: null,
}));

test.each([
  ["2026-10-04", now],
  ["2026-10-03", new Date(2026, 9, 3, 12)],
])(
  "a sheet walked on %s keeps its day, and is not taken for a rush",
  (day, end) => {
    const newestFirst = withPaperTimes(doors, day, now)
      .map((door) => ({ ...door, capturedAt: new Date(door.capturedAt) }))
      .reverse();
    expect(newestFirst[0]!.capturedAt).toEqual(end);
    expect(findRush(newestFirst)).toBeUndefined();
  },
);
