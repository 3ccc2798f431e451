import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { TestMember } from "@field/api/testing";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  scrollsSideways,
  test,
} from "../support";

const NOTE = "Wants to host a coffee morning";
const LIVE = { timeout: 15_000 };

/** A caller, elsewhere, has a quality conversation with the first voter they are given. */
async function talk(caller: TestMember, assignmentId: string): Promise<void> {
  const { calls } = await caller.trpc.phone.claim.mutate({ id: assignmentId });
  const result = {
    id: randomUUID(),
    voterId: calls[0]!.voters[0]!.id,
    assignmentId,
    channel: "phone",
    outcome: "talked",
    answers: { sign: "Yes" },
    quality: true,
    notes: NOTE,
    capturedAt: new Date().toISOString(),
  };
  await caller.ok("POST", "/attempts/batch", { attempts: [result] });
}

test("an organizer opens a phone bank, watches it live, exports it and follows up", async ({
  campaign,
  open,
}) => {
  const listId = await campaign.addList(await campaign.addVoters(10), "Ward 4");
  const dana = await campaign.addMember("volunteer", "Dana Example");
  const questions = [
    { key: "sign", text: "Take a yard sign?", options: ["Yes", "No"] },
  ];
  await campaign.admin.ok("POST", "/scripts", {
    title: "Signs",
    body: "Hello",
    questions,
  });
  const page = await open(campaign.admin, `/calls/new?listId=${listId}`, {
    viewport: DESKTOP,
  });
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  const group = (name: string) =>
    page.getByRole("group", { name, exact: true });

  await expect(page.getByText("This list has no support scores")).toBeVisible();
  await page.getByRole("switch", { name: "Keep to calling hours" }).click();
  await page.getByRole("checkbox", { name: "Dana Example" }).click();
  await page.getByLabel("Tries").fill("0");
  await button("Create phone bank").click();
  await expect(page.getByText("Enter 1 to 10.")).toBeVisible();
  await page.getByLabel("Tries").fill("2");
  await button("Create phone bank").click();
  await expect(group("Ready")).toContainText("Not tried yet10");

  await talk(dana, page.url().split("/").at(-1)!);
  await expect(group("Done")).toContainText("Talked1", LIVE);
  await expect(group("Calling now")).toContainText("Dana Example");
  await expect(group("Quality share")).toContainText(
    "1 of 1 conversation",
    LIVE,
  );
  await expect(group("Take a yard sign?")).toContainText("Yes1 · 100%");
  expect(await accessibilityFaults(page)).toEqual([]);

  await button("Manage").click();
  await button(/^Pause/).click();
  await expect(
    page.getByText("Callers get no voters while this is paused."),
  ).toBeVisible();

  await button("Export").click();
  const [file] = await Promise.all([
    page.waitForEvent("download"),
    button("Download CSV").click(),
  ]);
  expect(await readFile(await file.path(), "utf8")).toContain(NOTE);
  await button("Close").click();

  await page.setViewportSize({ width: 360, height: 640 });
  await expect(button("Follow-ups")).toBeVisible();
  expect(await scrollsSideways(page)).toBe(false);
  await button("Follow-ups").click();
  await expect(page.getByText(NOTE)).toBeVisible();
  await button("Save as a list").click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Saved a list of 1 voter")).toBeVisible();
  await page.getByRole("button", { name: "Assign", exact: true }).click();
  await page.getByRole("radio", { name: "Dana Example" }).click();
  await expect(button("Owner: Dana Example")).toBeVisible();
  await button("Mark done").click();
  await expect(page.getByRole("radio", { name: "Done · 1" })).toBeVisible();
});

test("an organizer loads a do-not-call file and unblocks a number, with a record", async ({
  campaign,
  open,
}) => {
  const page = await open(campaign.admin, "/do-not-call");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Load a file" }).click(),
  ]);
  await chooser.setFiles({
    name: "blocked.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("Phone\n850-555-0101\nn/a\n850-555-0102\n"),
  });
  await expect(
    page.getByText(
      "Blocked 2 numbers. Read from Phone. No usable number in row 3.",
    ),
  ).toBeVisible();

  await expect(page.getByText("(850) 555-0101")).toBeVisible();
  await page.getByRole("searchbox").fill("0102");
  await expect(page.getByText("(850) 555-0101")).toBeHidden();
  await page.getByRole("button", { name: "Unblock (850) 555-0102" }).click();
  await page.getByRole("button", { name: "Unblock", exact: true }).click();
  await expect(page.getByText("No blocked number matches")).toBeVisible();
  const { entries } = await campaign.admin.trpc.audit.list.query({});
  expect(entries[0]?.summary).toContain("0102");
});
