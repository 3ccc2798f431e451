import { expect, test } from "vitest";

import {
  importVoterFile,
  newCampaign,
  uploadVoterFile,
  votersOf,
} from "../../../testing";

// So many columns leave a sample of a hundred rows.
const PADDING = Array.from({ length: 600 }, (_, at) => `extra${at}x`);
const row = (id: number, dob = "", score = "") =>
  `${id},Ada,Mockwell,12 Oak St,32570,${dob},${score}${",".repeat(PADDING.length)}`;
const FILE = [
  `externalId,firstName,lastName,address,zip,dob,supportScore,${PADDING.join()}`,
  ...Array.from({ length: 100 }, (_, at) => row(at + 1)),
  row(101, "1980-03-04", "80"),
  row(102, "03/04/1980"),
  row(103, "", "2"),
].join("\n");

test("a date or score that turns out ambiguous after the sample is rejected, and asked about when imported again", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const { id, created, rejected } = await importVoterFile(admin, FILE);
  expect(created).toBe(101);
  expect(rejected.map(({ reason }) => reason)).toEqual([
    expect.stringContaining("day or month comes first in 03/04/1980"),
    expect.stringContaining("support score of 2"),
  ]);
  expect((await votersOf(campaign)).at(-1)).toMatchObject({
    dob: "1980-03-04",
    supportScore: 80,
  });

  const download = await admin.ok("GET", `/imports/${id}/rejected`);
  const { questions } = await uploadVoterFile(admin, download);
  expect(questions.map(({ key }) => key)).toEqual([
    "dateOrder",
    "supportScale",
  ]);
});

test("answers given beforehand cover the rows after the sample", async () => {
  const campaign = await newCampaign();
  await importVoterFile(campaign.admin, FILE, {
    choices: { dateOrder: "day_first", supportScale: "one_is_strong" },
  });
  expect((await votersOf(campaign)).slice(-2)).toMatchObject([
    { dob: "1980-04-03" },
    { supportScore: 75 },
  ]);
});
