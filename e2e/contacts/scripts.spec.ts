import { accessibilityFaults, DESKTOP, expect, test } from "../support";
import { press } from "../support/caller";

test("an organizer adapts a starter, tries its branch in the preview, and edits it later", async ({
  campaign,
  open,
}) => {
  const page = await open(campaign.admin, "/scripts", { viewport: DESKTOP });
  const preview = page.getByRole("group", { name: "Preview" });
  await press(page, "New script");
  await press(page, /^Voter ID/);
  await page.getByRole("textbox", { name: "Opening" }).fill("Good evening, ");
  await press(page, "Insert a name or place in Opening");
  await press(page, "Voter's first name");
  await expect(preview).toContainText("Good evening, Alex");

  await press(page, "Add a question");
  await press(page, "Save script");
  await expect(page.getByText("Question 5: Enter the question.")).toBeVisible();
  const added = page.getByRole("group", { name: "Question 5" });
  await added.getByLabel("What to ask").fill("May we ask again?");
  await added.getByRole("button", { name: /^When to ask/ }).click();
  await page.getByRole("radio", { name: /^After question 1/ }).click();
  await expect(preview).not.toContainText("May we ask again?");
  await preview.getByRole("radio", { name: "Yes" }).click();
  await expect(preview).toContainText("May we ask again?");
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.reload();
  await expect(
    page.getByText("These are your unsaved changes from earlier."),
  ).toBeVisible();
  await press(page, "Save script");
  await press(page, /5 questions · Version 1/);
  await page.getByLabel("Title").fill("Evening ID");
  await press(page, "Save script");
  await expect(
    page.getByRole("button", { name: /Evening ID.*Version 2/ }),
  ).toBeVisible();
});
