import { expect, test } from "vitest";

import { readPeriod } from "./read-period";

// A Tuesday evening in Chicago, two days after its clocks went forward.
const NOW = new Date("2026-03-11T02:00:00Z");

test.each([
  ["calls yesterday", "2026-03-09T05", "2026-03-10T05"],
  ["calls last night", "2026-03-09T05", "2026-03-10T05"],
  ["calls today", "2026-03-10T05", "2026-03-11T05"],
  ["on Sunday", "2026-03-08T06", "2026-03-09T05"],
  ["on Wednesday", "2026-03-04T06", "2026-03-05T06"],
  ["this week", "2026-03-08T06", "2026-03-11T05"],
  ["last week", "2026-03-01T06", "2026-03-08T06"],
  ["in the last 3 days", "2026-03-08T06", "2026-03-11T05"],
  ["in February", "2026-02-01T06", "2026-03-01T06"],
  ["since 3/2", "2026-03-02T06", "2026-03-11T05"],
  ["from March 2 to March 4", "2026-03-02T06", "2026-03-05T06"],
  ["before March 2", undefined, "2026-03-02T06"],
  ["right now", undefined, undefined],
  ["after 6pm", undefined, undefined],
])("%s", (question, ...hours) => {
  const { from, until } = readPeriod(question, NOW, "America/Chicago") ?? {};
  expect(
    [from, until].map((at) => at && new Date(+at).toISOString().slice(0, 13)),
  ).toEqual(hours);
});
