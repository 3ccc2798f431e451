import {
  newCampaign,
  newCanvass,
  startModelStandIn,
  startTestServer,
} from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { accessibilityFaults, expect, scrollsSideways, test } from "../support";

test("an admin analyzes a turf, and a draft becomes a script only on Save", async ({
  campaign,
  open,
}) => {
  await (await newCanvass(campaign, 4)).knock(0, "talked");
  const scripts = async () =>
    (await campaign.admin.ok<{ scripts: unknown[] }>("GET", "/scripts"))
      .scripts;
  const page = await open(campaign.admin, "/assistant", {
    viewport: { width: 360, height: 640 },
  });
  await expect(page.getByText("No model is connected")).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByRole("button", { name: "Analyze a turf" }).click();
  await page.getByRole("button", { name: "Riverside" }).click();
  await expect(
    page.getByText("Riverside has 1 of 4 doors knocked"),
  ).toBeInViewport();
  await page.getByRole("button", { name: "Write a phone script" }).click();
  await expect(page.getByText("Here is a script")).toBeInViewport();
  expect(await scripts()).toEqual([]);
  await page.reload();
  await expect(page.getByText("Here is a script")).toBeInViewport();
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await scrollsSideways(page)).toBe(false);
  await page.getByRole("button", { name: "Save as script" }).click();
  await expect(page.getByRole("button", { name: "Open script" })).toBeVisible();
  expect(await scripts()).toMatchObject([{ title: "Voter ID" }]);
});

test("a link to a turf runs its analysis once", async ({ campaign, open }) => {
  const { id, volunteer } = await newCanvass(campaign, 4);
  const page = await open(volunteer, `/assistant?turfId=${id}`);
  const analysis = page.getByText("Riverside has 0 of 4 doors knocked");
  await expect(analysis).toHaveCount(1);
  await expect(page).not.toHaveURL(new RegExp(id));
  await page.reload();
  await expect(analysis).toHaveCount(1);
  expect((await volunteer.ok("GET", "/assistant")).messages).toHaveLength(2);
});

test("when the model fails, the screen says so and keeps the question", async ({
  open,
}) => {
  const model = await startModelStandIn();
  const server = await startTestServer({
    host: createSite,
    environment: { ASSISTANT_URL: model.url },
  });
  try {
    model.plan({ status: 500 }, { say: "No calls yet." });
    const page = await open(
      (await newCampaign(server)).admin,
      `${server.url}/app/assistant`,
    );
    const question = page.getByLabel("Your question");
    await question.fill("How are we doing?");
    await question.press("Enter");
    await expect(
      page.getByText("Assistant unavailable, try later"),
    ).toBeVisible();
    await expect(question).toHaveValue("How are we doing?");
    await page.getByRole("button", { name: "Try again" }).click();
    await expect(page.getByText("No calls yet.")).toBeVisible();
    await expect(question).toHaveValue("");
  } finally {
    await server.stop();
    await model.stop();
  }
});
