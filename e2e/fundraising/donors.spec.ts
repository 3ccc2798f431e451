import type { Page } from "@playwright/test";

import {
  newCampaign,
  startPlaidStandIn,
  startTestServer,
} from "@field/api/testing";
import { createSite } from "@field/server/testing";

import {
  accessibilityFaults,
  chooseFile,
  expect,
  scrollsSideways,
  test,
} from "../support";

const DONORS = `Name,Phone,Contact preference,Amount,Date
Ada Fablewood,850-555-0101,phone,300,1/5/2026
Ben Mockridge,850-555-0102,email,900,1/6/2026
Dee Riddle,850-555-0104,none,400,1/7/2026
Eli Yarnell,,,lots,1/7/2026`;

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

async function expectUsable(page: Page): Promise<void> {
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await scrollsSideways(page)).toBe(false);
}

test("finance imports donors, enters a gift, names a deposit and runs a call block", async ({
  open,
}) => {
  const plaid = await startPlaidStandIn();
  const server = await startTestServer({
    host: createSite,
    environment: plaid.environment,
  });
  try {
    const finance = await (await newCampaign(server)).addMember("finance");
    const page = await open(finance, `${server.url}/app/donors`, {
      viewport: { width: 360, height: 740 },
    });
    await expect(page.getByText("No donors yet")).toBeVisible();

    await press(page, "Import");
    await chooseFile(page, "Choose a file", {
      name: "donors.csv",
      content: DONORS,
    });
    await expect(page.getByText("Added 3 donors and 3 gifts.")).toBeVisible();
    await expect(page.getByText("Row 5")).toBeVisible();
    await press(page, "Close");
    const ben = page.getByRole("button", { name: /^Ben/ });
    await expect(ben).toBeVisible();
    await page.getByRole("searchbox").fill("fabelwood");
    await expect(ben).toBeHidden();
    await expectUsable(page);

    await press(page, /^Ada Fablewood/);
    await press(page, "Enter a gift");
    await page.getByLabel("Amount in dollars").fill("12,5");
    await press(page, "Save gift");
    await expect(page.getByText("Enter dollars and cents")).toBeVisible();
    await page.getByLabel("Amount in dollars").fill("27.50");
    await press(page, "Save gift");
    await expect(page.getByTestId("total-given")).toContainText("$327.50");
    await expectUsable(page);
    await press(page, "Back");
    await expect(page.getByTestId("raised")).toContainText("$1,627.50");
    await press(page, "Clear search");

    await press(page, "Connections");
    await press(page, "Link a bank");
    const popup = page
      .context()
      .waitForEvent("request", (request) =>
        request.url().startsWith(plaid.url),
      );
    await press(page, "Open Plaid");
    plaid.signIn((await popup).url(), [
      ["added", { transaction_id: "check", amount: -1_000 }],
    ]);
    await press(page, "I've finished");
    await expect(page.getByText("Last synced just now.")).toBeVisible();
    await expectUsable(page);
    await press(page, /^Deposits/);
    await expect(page.getByText("BRANCH DEPOSIT")).toBeVisible();
    await expectUsable(page);
    await press(page, "Name donor");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Ada/ })
      .click();
    await expect(page.getByText("Nothing to review")).toBeVisible();
    await press(page, "Back");
    await press(page, "Back");

    await press(page, "Start call time");
    await expect(page.getByLabel("How many, at most")).toBeVisible();
    await expectUsable(page);
    await press(page, "Create block");
    await expect(
      page.getByRole("button", { name: "Call (850) 555-0101" }),
    ).toBeVisible();
    await page.getByRole("radio", { name: "Pledged" }).click();
    await page.getByLabel("Pledge in dollars").fill("500");
    await expectUsable(page);
    await press(page, "Save and next");
    await expect(page.getByTestId("prospect")).toHaveText("Ben Mockridge");
    await page.getByRole("radio", { name: "No answer" }).click();
    const block = `/call-blocks/${page.url().split("/").at(-1)}`;
    const { prospects } = await finance.ok("GET", block);
    await finance.ok("PUT", `${block}/calls/${prospects[1].id}`, {
      outcome: "pledged",
      pledge: "75",
    });
    await press(page, "Save");
    await expect(page.getByText("Everyone is called")).toBeVisible();
    await expect(page.getByText("2 of 2 called")).toBeVisible();
    await expect(page.getByText("$575 pledged")).toBeVisible();
    await press(page, /^Ada Fablewood/);
    await page.getByRole("radio", { name: "Call back" }).click();
    await page.getByLabel("Call back on").fill("01/05/2026");
    await press(page, "Save");
    await expect(
      page.getByText("Pledged $500 · Call back Jan 5"),
    ).toBeVisible();
  } finally {
    await Promise.all([server.stop(), plaid.stop()]);
  }
});

test("finance checks a second gift, undoes an import, and splits, merges and deletes donors", async ({
  campaign,
  open,
}) => {
  const file = (name, ...rows) => ({
    name,
    content: ["Name,Email,Amount,Date", ...rows].join("\n"),
  });
  const ada = "Ada Fable,home@example.org,100,3/14/2026";
  await campaign.admin.upload(
    "/donors/import",
    file("gala.csv", ada, "Ben Fable,home@example.org,50,3/15/2026"),
  );
  const page = await open(campaign.admin, "/donors");
  const raised = page.getByTestId("raised");
  await press(page, "Import");
  await chooseFile(page, "Choose a file", file("picnic.csv", ada));
  await press(page, "Add as another");
  await expect(raised).toContainText("$250");
  await page.getByRole("button", { name: "Undo" }).first().click();
  await press(page, "Undo import");
  await expect(raised).toContainText("$150");
  await press(page, "Close");

  await press(page, /^Ada Fable \/ Ben Fable/);
  await press(page, "Split off");
  await expect(page.getByTestId("total-given")).toContainText("$100");
  await press(page, "Merge with another");
  await press(page, /^Ben Fable/);
  await press(page, "Merge");
  await expect(page.getByTestId("total-given")).toContainText("$150");
  await expectUsable(page);
  await press(page, "Delete donor");
  await press(page, "Delete");
  await expect(page.getByText("No donors yet")).toBeVisible();
});
