import { randomUUID } from "node:crypto";

import { accessibilityFaults, DESKTOP, expect, test } from "../support";
import { choose, phoneBank, press } from "../support/caller";

test("an answer that the organizer made act opens a follow-up, which a volunteer owns and ends in an invite", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  const bank = await phoneBank(campaign, [
    { firstName: "Ana", phone: "+18505550101" },
  ]);
  const page = await open(admin, `/scripts/${bank.scriptId}`, {
    viewport: DESKTOP,
  });
  const issues = page.getByRole("group", { name: "Question 4" });
  await issues.getByRole("button", { name: "What answer 2 does" }).click();
  await page.getByLabel("Open a follow-up").fill("Schools plan");
  await press(page, "Done");
  await expect(issues).toContainText("Opens the follow-up “Schools plan”");
  await press(page, "Talking points");
  await page.getByRole("searchbox").fill("my NUMBER");
  const points = page.getByRole("group", { name: "Talking points" });
  await expect(points).toContainText("registered voters");
  await expect(points).not.toContainText("good question");
  await press(page, "Save script");
  await expect(page.getByText("Script saved")).toBeVisible();

  const { calls } = await admin.trpc.phone.claim.mutate({ id: bank.id });
  await admin.trpc.attempts.batch.mutate({
    attempts: [
      {
        id: randomUUID(),
        voterId: calls[0]!.voters[0]!.id,
        assignmentId: bank.id,
        channel: "phone",
        outcome: "talked",
        answers: { vote: "Yes", help: ["Volunteer"], issues: ["Schools"] },
        notes: "Free on Saturdays.",
        capturedAt: new Date().toISOString(),
      },
    ],
  });
  const owner = await open(bank.volunteer, "/");
  const inbox = await open(admin, "/follow-ups", { viewport: DESKTOP });
  await expect(inbox.getByText("Schools plan")).toBeVisible();
  await press(inbox, /^Reason/);
  await choose(inbox, "Wants to volunteer");
  await expect(inbox.getByText("Schools plan")).toHaveCount(0);
  await press(inbox, /^Due/);
  await choose(inbox, "Today");
  await press(inbox, "Assign");
  await choose(inbox, /^Mary Jo/);

  await expect(owner.getByText("Due today")).toBeVisible();
  await press(owner, /^Ana Example: Wants to volunteer/);
  await press(owner, "Text an invite");
  await expect(
    owner.getByText(/^Hi Ana, this is Mary Jo.* http/),
  ).toBeVisible();
  expect(await accessibilityFaults(owner)).toEqual([]);
  await press(owner, "Close");
  await press(owner, "Mark done");
  await expect(owner.getByText("All followed up")).toBeVisible();
  await expect(inbox.getByRole("radio", { name: "Done · 1" })).toBeVisible();
});
