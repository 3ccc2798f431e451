import { expect, test } from "vitest";

import type { Filters } from "@field/validators/map/filters";
import type { FilterOptions } from "@field/validators/map/search";

import { filterCharts } from "./filter-charts";
import { filterChips } from "./filter-chips";

const counts = <Value>(...values: Value[]) =>
  values.map((value, at) => ({ value, count: 10 * (at + 1) }));
const yesNo = { yes: 7, no: 3 };
const options: FilterOptions = {
  parties: counts("Green", "Unaffiliated", null),
  age: counts({ max: 24 }, { min: 65 }, null),
  answers: [{ key: "sign", text: "Yard sign?", options: counts("Yes", "No") }],
  lists: [{ id: "one", name: "Week 1", in: 4, notIn: 6 }],
  ...{
    districts: [],
    fields: [
      {
        key: "turnout",
        label: "Turnout",
        kind: "number",
        bands: counts({ min: 0.8, max: 1 }),
      },
      {
        key: "constructor",
        label: "Constructor",
        kind: "choice",
        values: counts("Acme"),
      },
    ],
    ballots: [
      { electionId: "fall", name: "Fall", statuses: counts("none", "sent") },
    ],
    genders: [],
    voteHistoryCount: [],
    supportScore: [],
    statedSupport: [],
    lastOutcomes: [],
  },
  ...{ hasPhone: yesNo, contact: yesNo, quality: yesNo, alreadyVoted: yesNo },
};

const chip = (filters: Filters, id: keyof Filters) =>
  filterChips(filters, options).find((each) => each.id === id)!;
const option = (filters: Filters, id: keyof Filters, label: string) =>
  chip(filters, id)
    .groups.flatMap((group) => group.options)
    .find((each) => each.label === label)!;

test.each<[keyof Filters, string, number, Filters]>([
  ["parties", "Unaffiliated", 20, { parties: ["Unaffiliated"] }],
  ["age", "65 or older", 20, { age: { min: 65 } }],
  ["parties", "Unknown", 30, { parties: [null] }],
  ["age", "Unknown", 30, { age: [null] }],
  [
    "fields:turnout",
    "0.8 to 1",
    10,
    { fields: { turnout: { min: 0.8, max: 1 } } },
  ],
  [
    "fields:constructor",
    "Acme",
    10,
    { fields: { constructor: { values: ["Acme"] } } },
  ],
  [
    "ballots:fall",
    "Sent",
    20,
    { ballots: [{ electionId: "fall", statuses: ["sent"] }] },
  ],
  ["hasPhone", "No phone", 3, { hasPhone: false }],
  ["contact", "Not contacted", 3, { contact: { contacted: false } }],
  ["answers", "Yes", 10, { answers: { sign: ["Yes"] } }],
  ["notInLists", "Week 1", 6, { notInLists: ["one"] }],
])(
  "%s: “%s” shows its count, filters on a tap and is cleared by a second",
  (id, label, count, filters) => {
    expect(option({}, id, label)).toEqual({
      label,
      count,
      chosen: false,
      change: filters,
    });
    expect(chip(filters, id).value).toBe(label);
    expect(option(filters, id, label).change).toStrictEqual({
      [id.split(":")[0]]: undefined,
    });
  },
);

test("a chip reads back several values, or a range of one's own", () => {
  expect(chip({ parties: ["Green", "Unaffiliated"] }, "parties").value).toBe(
    "Green +1",
  );
  expect(chip({ age: { min: 30, max: 41 } }, "age").value).toBe("30 to 41");
});

test("a second band adds to the first, and a typed range replaces both but keeps Unknown", () => {
  const age = [{ max: 24 }, { min: 65 }];
  expect(option({ age: age[0] }, "age", "65 or older").change).toEqual({ age });
  expect(option({ age }, "age", "24 or younger").change).toEqual({
    age: age[1],
  });
  expect(
    chip({ age: [...age, null] }, "age").range.change({ min: "0" }),
  ).toEqual({ age: [{ min: 0 }, null] });
});

test("switching between contacted and not keeps the date", () => {
  const since = "2026-10-01";
  expect(
    option({ contact: { contacted: true, since } }, "contact", "Not contacted")
      .change,
  ).toEqual({
    contact: { contacted: false, since },
  });
});

test("a chosen list that has been deleted can still be unticked", () => {
  expect(
    option({ inLists: ["gone"] }, "inLists", "A deleted list"),
  ).toMatchObject({ chosen: true, count: 0 });
});

test("a chart's bars and the rest add up to the count, and a chart with no data is left out", () => {
  const parties = counts(null, "A", "B", "C", "D", "E", "F");
  const [chart, ...others] = filterCharts(
    {},
    {
      count: 280,
      options,
      charts: {
        parties,
        age: counts(null),
        supportScore: [],
        statedSupport: [],
      },
    },
  );
  expect(chart.bars.map(({ label }) => label)).toEqual([
    "F",
    "E",
    "D",
    "C",
    "B",
  ]);
  expect(chart.rest).toBe(30);
  expect(others).toEqual([]);
});
