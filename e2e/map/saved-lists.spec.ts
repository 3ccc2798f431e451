import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { accessibilityFaults, DESKTOP, expect, tapMap, test } from "../support";
import { press } from "../support/list-builder";
import { addSmallTown, townPoint } from "../support/small-town";

test("a list is refreshed into its phone bank, exported, reopened, put back, renamed and deleted", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  await addSmallTown(campaign);
  const { id: listId } = await admin.trpc.lists.create.mutate({
    name: "Democrats",
    filters: { parties: ["Democratic"] },
  });
  const script = await admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Hello",
    body: "Hello",
    questions: [],
  });
  await admin.ok("POST", "/phone-assignments", {
    name: "Tuesday calls",
    listId,
    scriptId: script.id,
  });
  await campaign.addVoters([
    { firstName: "Nova", lastName: "Newcomer", party: "Democratic" },
  ]);

  const page = await open(admin, `/lists/${listId}`, { viewport: DESKTOP });
  await expect(
    page.getByText("Voters who are registered Democratic."),
  ).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, /^Refresh/);
  await expect(page.getByRole("dialog").getByTestId("voter-row")).toHaveText([
    /Nova Newcomer/,
  ]);
  await press(page, "Apply changes");
  await press(page, "Update Tuesday calls");
  await expect(
    page.getByText("Updated: 1 voter added, 0 voters removed"),
  ).toBeVisible();
  await press(page, "Done");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "Export CSV"),
  ]);
  expect(
    readFileSync(await download.path(), "utf8")
      .trim()
      .split("\n"),
  ).toHaveLength(122);

  await press(page, "Open on the map");
  await expect(page.getByTestId("live-count")).toHaveText("121");
  await page.goBack();
  await press(page, /^1 came, 0 went/);
  await press(page, "Undo this refresh");
  await press(page, "Done");
  await expect(page.getByText(/^120 voters · saved/)).toBeVisible();
  await press(page, "Rename");
  await page.getByLabel("List name").fill("Our base");
  await press(page, "Save");
  await expect(page.getByRole("heading", { name: "Our base" })).toBeVisible();
  await press(page, "Delete");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(page.getByText("No lists yet")).toBeVisible();
  expect((await admin.trpc.phone.list.query({})).assignments).toHaveLength(1);
});

test("a voter is found, corrected, moved and, having a history, marked inactive", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  await addSmallTown(campaign);
  const [lng, lat] = townPoint(0.95, 0.5);
  const [voter] = await campaign.addVoters([
    { firstName: "Rosa", lastName: "Zephyr", lng, lat },
  ]);
  const script = await admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Hello",
    body: "Hello",
    questions: [],
  });
  const bank = await admin.ok<{ id: string }>("POST", "/phone-assignments", {
    name: "Calls",
    listId: await campaign.addList([voter]),
    scriptId: script.id,
    assigneeIds: [admin.memberId],
  });
  const call = {
    id: randomUUID(),
    voterId: voter.id,
    assignmentId: bank.id,
    channel: "phone",
    capturedAt: new Date(),
  };
  await admin.ok("POST", "/attempts/batch", {
    attempts: [
      {
        ...call,
        outcome: "talked",
        quality: true,
        notes: "Will host a meeting",
      },
    ],
  });

  const page = await open(admin, "/map", { viewport: DESKTOP });
  await page.getByRole("radio", { name: "Voters" }).click();
  await page.getByLabel("Name, address or phone").fill("zeph");
  await press(page, /^Rosa Zephyr/);
  await expect(page.getByText("Will host a meeting")).toBeVisible();

  await press(page, "Correct");
  await page.getByLabel("Party", { exact: true }).fill("Green");
  await page.getByLabel("ZIP code").fill("12");
  await press(page, "Save corrections");
  await expect(page.getByText("Enter a five-digit ZIP code.")).toBeVisible();
  await page.getByLabel("ZIP code").fill("");
  await press(page, "Save corrections");
  await expect(page.getByText("Corrections saved.")).toBeVisible();

  await press(page, "Move pin");
  await tapMap(page, townPoint(1.1, 0.5));
  await press(page, "Save pin");
  await expect(page.getByText("Placed by an admin.")).toBeVisible();
  const { voter: saved } = await admin.trpc.voters.get.query({ id: voter.id });
  expect(saved).toMatchObject({
    party: "Green",
    lng: expect.closeTo(townPoint(1.1, 0.5)[0], 4),
  });

  await press(page, "Delete voter");
  await press(page, "Delete");
  await expect(page.getByText("Inactive: left out of counts")).toBeVisible();
  await press(page, "Back");
  await expect(page.getByTestId("live-count")).toHaveText("240");
});
