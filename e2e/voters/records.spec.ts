import { addKeptFields, writeKeptRows } from "@field/api/testing";

import { accessibilityFaults, expect, scrollsSideways, test } from "../support";
import { countIs, press } from "../support/list-builder";
import { addSmallTown } from "../support/small-town";

const UNUSED = ["House", "Senate", "School board", "Polling place"];

test("an admin filters by a kept column, tags the list, merges a duplicate and restores a voter", async ({
  campaign,
  open,
  server,
}) => {
  await addSmallTown(campaign);
  const twin = {
    firstName: "Ida",
    lastName: "Testa",
    dob: "1970-02-03",
    birthYear: 1970,
    party: null,
  };
  await campaign.addVoters([
    twin,
    twin,
    { firstName: "Rip", lastName: "Mockwell", active: false },
  ]);
  await campaign.transact(async (scope) => {
    await addKeptFields(scope, [
      ...UNUSED.map((column) => ({ column, kind: "choice" as const })),
      { column: "Turnout score", kind: "number" },
    ]);
    await writeKeptRows(
      scope,
      Array.from({ length: 100 }, (_, n) => [
        n,
        ["12", "3", "North", "Town Hall", `${n}`],
      ]),
    );
  });
  const page = await open(campaign.admin, "/map");
  const tick = (name: string | RegExp) =>
    page.getByRole("checkbox", { name }).click();
  const expectSound = async () => {
    expect(await accessibilityFaults(page)).toEqual([]);
    expect(await scrollsSideways(page)).toBe(false);
  };

  await press(page, "All filters");
  await page.getByLabel("Search filters").fill("turnout");
  await press(page, "Turnout score");
  await tick("0 to 19 20");
  await tick("80 to 99 20");
  await countIs(page, 40);
  await tick("Unknown 142");
  await countIs(page, 182);
  await tick("Unknown 142");
  await page.getByLabel("From", { exact: true }).pressSequentially("89.5");
  await countIs(page, 10);
  await press(page, "Save list");
  await page.getByLabel("List name").fill("Sure voters");
  await press(page, "Save");

  await press(page, "Tag everyone");
  await page.getByLabel("Tag", { exact: true }).fill("Always votes");
  await press(page, "Add tag");
  await expect(page.getByText("10 voters gained the tag")).toBeVisible();
  const { voters } = await campaign.admin.trpc.voters.search.query({
    filters: { tags: ["Always votes"] },
  });
  await page.goto(`${server.url}/app/voters/${voters[0]!.id}`);
  await expect(page.getByText("Town Hall")).toBeVisible();
  await press(page, "Remove the tag Always votes");
  await expect(page.getByText("Removed the tag")).toBeVisible();

  await page.goto(`${server.url}/app/lists`);
  await press(page, "Likely duplicates");
  await expect(page.getByText("Same name and birth date")).toBeVisible();
  await expectSound();
  await page.getByRole("button", { name: "Keep this one" }).first().click();
  await press(page, "Merge");
  await expect(page.getByText("No likely duplicates")).toBeVisible();
  await press(page, "Back");
  await press(page, "Inactive voters");
  await press(page, "Restore Rip Mockwell");
  await expect(page.getByText("Every voter is active.")).toBeVisible();
  await press(page, "Back");
  await press(page, "Kept columns");
  await page.getByRole("switch", { name: "Polling place" }).click();
  await expect(
    page.getByRole("switch", { name: "Polling place" }),
  ).toBeChecked();
});
