import { votersOf } from "@field/api/testing";

import { chooseFile, expect, test } from "../support";

test("Check 3: of ten rows, nine become voters and the one without an address is reported", async ({
  campaign,
  open,
}) => {
  const rows = Array.from(
    { length: 10 },
    (_, n) =>
      `V${n},Test${n},Voter,${n === 6 ? "," : `${n + 1} Example St,32570`}`,
  );
  const page = await open(campaign.admin, "/import");

  await chooseFile(page, "Choose a voter file", {
    name: "voters.csv",
    content: ["externalId,firstName,lastName,address,zip", ...rows].join("\n"),
  });
  await expect(
    page
      .getByRole("table", { name: "The first rows" })
      .getByText(/^Test\d Voter$/),
  ).toHaveCount(5);
  await page.getByRole("button", { name: "Import", exact: true }).click();

  await expect(
    page.getByRole("heading", { name: "Import finished" }),
  ).toBeVisible();
  await expect(page.getByTestId("created")).toHaveText("9Added");
  await expect(page.getByTestId("rejected")).toHaveText("1Rejected");
  await expect(page.getByText("Row 8")).toBeVisible();
  await expect(page.getByText("No address and no coordinates")).toBeVisible();
  expect(await votersOf(campaign)).toHaveLength(9);
});
