import { expect, test } from "vitest";

import type { Filters } from "@field/validators/map/filters";

import { filterSentence } from "./filter-sentence";

const names = {
  areas: new Map([
    ["a", { name: "Oak Hill" }],
    ["b", { name: "Riverside" }],
  ]),
  fields: [{ key: "since", label: "Registered", kind: "date" }],
  ballots: [{ electionId: "a", name: "2024 General" }],
  lists: [{ id: "one", name: "Week 1" }],
  answers: [{ key: "sign", text: "Yard sign?" }],
};
const shape = { type: "Polygon" as const, coordinates: [] };

test.each<[Filters, string]>([
  [{}, "All voters."],
  [{ parties: [], age: {}, answers: { sign: [] } }, "All voters."],
  [
    { age: [{ max: 24 }, { min: 35, max: 49 }, null], tags: [null] },
    "Voters who are aged 24 or younger or 35 to 49 (or have no age on file) and have no tag.",
  ],
  [
    {
      ballots: [{ electionId: "a", statuses: ["accepted"] }],
      fields: { since: { min: "2024-03-01" } },
    },
    "Voters who voted in “2024 General” and have “Registered” of Mar 1, 2024 or later.",
  ],
  [
    { ballots: [{ electionId: "a", statuses: ["requested", "sent"] }] },
    "Voters who either requested a ballot or were sent a ballot in “2024 General”.",
  ],
  [{ areaIds: ["a", "b"] }, "All voters in Oak Hill and Riverside."],
  [
    { areaIds: ["a", "b", "c", "d"], shapes: [shape] },
    "All voters in 4 selected areas and a drawn shape.",
  ],
  [
    {
      areaIds: ["a"],
      parties: ["DEM", "NPA"],
      genders: ["Female"],
      age: { min: 65 },
    },
    "Voters in Oak Hill who are registered DEM or NPA, are female, and are aged 65 or older.",
  ],
  [
    { voteHistoryCount: { min: 0, max: 0 }, hasPhone: false },
    "Voters who voted in 0 of the elections on file and have no phone.",
  ],
  [
    { contact: { contacted: false, since: "2026-10-01" } },
    "Voters who have not been contacted since Oct 1, 2026.",
  ],
  [
    { statedSupport: [5], answers: { sign: ["Yes"] } },
    "Voters who told us “Strong support” and answered “Yes” to “Yard sign?”.",
  ],
  [
    { inLists: ["one"], notInLists: ["gone"] },
    "Voters who are in “Week 1” and are not in a deleted list.",
  ],
])("%j reads as %s", (filters, sentence) => {
  expect(filterSentence(filters, names)).toBe(sentence);
});
