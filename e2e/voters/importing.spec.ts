import { readFile } from "node:fs/promises";

import { importVoterFile, inventVoterFile, votersOf } from "@field/api/testing";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { readStreetFile } from "@field/geo/streets/read-street-file";

import {
  accessibilityFaults,
  chooseFile,
  DESKTOP,
  expect,
  scrollsSideways,
  test,
} from "../support";

test("an admin maps an unknown file by hand, answers its question and keeps one ward", async ({
  campaign,
  open,
}) => {
  const page = await open(campaign.admin, "/import", {
    viewport: { width: 360, height: 640 },
  });
  const content =
    "Name;Nr;Weg;Zip;Born;Ward\nAda Mockwell;12;Oak St;32570;03/04/1980;1\nBen Fauxdale;14;Oak St;32570;05/06/1970;2";
  await chooseFile(page, "Choose a voter file", { name: "list.csv", content });
  const run = page.getByRole("button", { name: "Import", exact: true });
  await expect(run).toBeDisabled();

  await page.getByRole("button", { name: /^Home address/ }).click();
  const columns = page.getByRole("group", { name: "Home address" });
  await columns.getByRole("checkbox", { name: /^Nr/ }).click();
  await columns.getByRole("checkbox", { name: /^Weg/ }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("radio", { name: /day first/ }).click();
  await page.getByRole("button", { name: /^Column: / }).click();
  await page.getByRole("radio", { name: /^Ward/ }).click();
  await page.getByLabel("Values to keep").fill("1");
  await expect(page.getByRole("table").getByText("1980-04-03")).toBeVisible();
  await expect(run).toBeEnabled();
  expect(await scrollsSideways(page)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);

  await run.click();
  await expect(
    page.getByText("1 row outside the area that you kept"),
  ).toBeVisible();
  expect(await votersOf(campaign)).toMatchObject([
    { firstName: "Ada", address: "12 Oak St", dob: "1980-04-03" },
  ]);
});

test("an admin downloads the rejected rows, and uploads streets that place the rest", async ({
  campaign,
  open,
}) => {
  const streets = townStreetFile();
  const page = await open(campaign.admin, "/import", { viewport: DESKTOP });
  await chooseFile(page, "Choose a voter file", {
    name: "voters.csv",
    content: [
      ...inventVoterFile((await readStreetFile(streets)).edges, {
        rows: 100,
        rejectEvery: 50,
      }),
    ].join(""),
  });
  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(
    page.getByText("98 voters placed only by ZIP area at import"),
  ).toBeVisible();

  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download rejected rows" }).click();
  expect(await readFile(await (await downloading).path(), "utf8")).toMatch(
    /\n51,.*INV00000050.*\s+101,.*INV00000100/,
  );

  await chooseFile(page, "Upload a streets file", {
    name: "streets.zip",
    content: streets,
  });
  await expect(page.getByText(/and placed 98 voters/)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("an admin sees what next week's file will do, settles its conflict and missing voter, and undoes it all", async ({
  campaign,
  open,
}) => {
  const header = "stateId,firstName,lastName,dob,address,zip";
  await importVoterFile(
    campaign.admin,
    [
      header,
      "1,Ada,Testa,1958-03-24,12 Oak St,32570",
      "2,Boris,Sample,1984-11-17,9 Elm St,32570",
      "3,Cora,Example,1991-07-29,4 Ash St,32570",
    ].join("\n"),
  );
  const before = await votersOf(campaign);
  const page = await open(campaign.admin, "/import");
  const tap = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  await chooseFile(page, "Choose a voter file", {
    name: "next week.csv",
    content: [
      header,
      "1,Ada,Testa,1958-03-24,1 New St,32570",
      "2,Boris,Sample,1984-11-17,9 Elm St,32570",
      "2,Elena,Specimen,2001-09-21,7 Fir St,32570",
      "4,Dev,Placeholder,1972-01-15,63 Yew St,32570",
    ].join("\n"),
  });
  await expect(page.getByTestId("forecast-new")).toHaveText("1New");
  await expect(page.getByTestId("forecast-changed")).toHaveText("1Changed");
  await tap("Import");
  await expect(page.getByTestId("unchanged")).toHaveText("1Unchanged");
  await expect(page.getByTestId("voter-row")).toContainText("Cora Example");
  expect(await scrollsSideways(page)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);

  await tap("Keep as two people");
  await expect(page.getByTestId("created")).toHaveText("2Added");
  await tap("Make 1 voter inactive");
  await expect(page.getByText(/^They are all inactive now/)).toBeVisible();
  await tap("Undo");
  await tap("Undo import");
  await expect(page.getByText(/^Removed 2 voters/)).toBeVisible();
  expect(await votersOf(campaign)).toEqual(before);
});
