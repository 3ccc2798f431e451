import type { TestCampaign } from "@field/api/testing";
import { addTestAttempts } from "@field/api/testing";

import {
  accessibilityFaults,
  areasDrawn,
  chooseFile,
  DESKTOP,
  expect,
  isHighlighted,
  PHONE,
  scrollsSideways,
  tapMap,
  test,
} from "../support";
import { countIs, press } from "../support/list-builder";
import { boundaryFile, townPoint } from "../support/small-town";

const NUMBERS = Array.from({ length: 12 }, (_, at) => at + 1);
const middleOf = (precinct: number) => townPoint(precinct - 0.5, 0.5);

/** Precinct n cast 100 × n votes, of which Ada Fable had 40. */
const RESULTS = {
  name: "Mayor 2023.csv",
  content: [
    "Precinct,Ada Fable,Ben Mock,Total",
    ...NUMBERS.map((n) => `${n} Town Hall,40,${100 * n - 40},${100 * n}`),
    "Overseas,3,4,7",
  ].join("\n"),
};

/** Twelve precincts in a row. Precinct n has n + 3 voters, and the last has two supporters. */
async function addRace(campaign: TestCampaign): Promise<string> {
  const { admin, server } = campaign;
  server.setClock("2030-10-26T18:00Z");
  await admin.ok("POST", "/elections", { name: "General", date: "2030-11-05" });
  await admin.ok("POST", "/scripts", {
    title: "Hi",
    body: "Hi",
    questions: [],
  });
  const voters = await campaign.addVoters(
    NUMBERS.flatMap((n) =>
      Array.from({ length: n + 3 }, (_, at) => {
        const [lng, lat] = townPoint(n - 0.9 + at / 18, 0.1 + (at % 5) / 5);
        return { lng, lat };
      }),
    ),
  );
  await addTestAttempts(campaign, [
    { voter: voters.at(-1)!, support: 4 },
    { voter: voters.at(-2)!, support: 5, quality: true, notes: "Bus route" },
  ]);
  const content = boundaryFile(
    Object.fromEntries(NUMBERS.map((n) => [n, [n - 1, 1]])),
  );
  const { body } = await admin.upload<{ id: string }>(
    "/layers",
    { name: "areas.geojson", content },
    { name: "Precincts", kind: "precinct" },
  );
  return body.id;
}

for (const [device, viewport] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
}))
  test(`on a ${device}, a goal leads through the table to a phone bank for the ten precincts furthest behind`, async ({
    campaign,
    open,
  }) => {
    const layerId = await addRace(campaign);
    const page = await open(campaign.admin, `/layers/${layerId}`, { viewport });
    const details = async (verb: string) =>
      device === "phone" && press(page, `${verb} details`);

    await chooseFile(page, "Add past results", RESULTS);
    await expect(page.getByText("left out: Overseas.")).toBeVisible();
    await press(page, "Open on the map");
    await areasDrawn(page);
    await details("Show");
    await press(page, "Set a vote goal");
    await press(page, /^A similar past election/);
    await page.getByRole("radio", { name: "Mayor 2023" }).click();
    await page.getByLabel("Share wanted").fill("55");
    await press(page, "Save goal");
    await expect(page.getByTestId("goal")).toContainText(
      /10 days left.*4,288 to go.*429needed a day7,800 expected to vote × 55% = 4,290 votes/,
    );

    await details("Hide");
    await tapMap(page, middleOf(12));
    await details("Show");
    await expect(page.getByTestId("area-figures")).toContainText(
      "Precinct 12660Goal2Supporters658Gap15Voters",
    );
    await expect(page.getByText("Bus route")).toBeVisible();
    await expect(page.getByTestId("voter-row")).toHaveCount(5);

    await page.getByRole("radio", { name: "Areas" }).click();
    await press(page, "Sort by Gap");
    const worst = page.getByRole("row", { name: "Precinct 12" });
    await expect(worst.getByRole("checkbox")).toBeChecked();
    await expect(worst.getByRole("cell")).toHaveText(
      "660 2 658 15 15 2 2 1 0 96.7%".split(" "),
    );
    const download = page.waitForEvent("download");
    await press(page, "Export the table");
    expect((await download).suggestedFilename()).toBe("Areas.csv");
    await press(page, "Select top 10");
    await countIs(page, 105);
    if (device === "desktop")
      await expect.poll(() => isHighlighted(page, middleOf(7))).toBe(true);
    expect(await scrollsSideways(page)).toBe(false);
    expect(await accessibilityFaults(page)).toEqual([]);

    await press(page, "Start a phone bank");
    await expect(page.getByText("of 105 voters with a phone")).toBeVisible();
    await expect(
      page.getByRole("button", { name: "Script: Hi" }),
    ).toBeVisible();
    await press(page, "Create phone bank");
    await expect(
      page.getByRole("heading", {
        name: "Precinct 12, Precinct 11, and 8 more",
      }),
    ).toBeVisible();
  });
