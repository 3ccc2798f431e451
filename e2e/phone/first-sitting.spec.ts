import { accessibilityFaults, DESKTOP, expect, test } from "../support";
import {
  CALL,
  choose,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const BRIEFING =
  "We are finding supporters before early voting. Ask Sam for help.";

test("a newcomer practices, reads the briefing once, and finishes with what they did", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, [
    { firstName: "Ana" },
    { firstName: "Ben" },
  ]);
  await campaign.admin.trpc.phone.update.mutate({
    id: bank.id,
    briefing: BRIEFING,
  });
  const page = await open(bank.volunteer, "/");
  const dialled = await watchDialer(page);
  const talk = async () => {
    await press(page, CALL);
    await choose(page, "Yes");
    await page.getByRole("switch", { name: /Quality conversation/ }).click();
    await press(page, "Next");
  };

  await press(page, /^Try a practice call/);
  await expect(voterOnScreen(page)).toHaveText("Alex Example");
  expect(await accessibilityFaults(page)).toEqual([]);
  await talk();
  await expect(page.getByText("Nothing was recorded.")).toBeVisible();
  expect([dialled, await bank.results(), await bank.heldNumbers()]).toEqual([
    [],
    [],
    0,
  ]);

  await press(page, "Start calling");
  await expect(voterOnScreen(page)).toHaveText("Ana Example");
  await expect(page.getByText(BRIEFING)).toBeVisible();
  await press(page, "Log a result");
  await press(page, "Finish");
  await press(page, "Back to the call");
  await talk();
  await expect(voterOnScreen(page)).toHaveText("Ben Example");
  await expect(page.getByText(BRIEFING)).toBeHidden();
  await press(page, "Briefing");
  await expect(page.getByText(BRIEFING)).toBeVisible();
  await press(page, "Close");

  await press(page, "Finish");
  const card = (name: string) => page.getByRole("group", { name });
  await expect(card("You, today")).toContainText(
    "1Dials1Conversations1QualityYou found 1 supporter.",
  );
  await expect(card("What came of your calls")).toContainText("1Follow-ups");
  await expect(card("The team, today")).toContainText("1 of 2 contacted");
  expect(await accessibilityFaults(page)).toEqual([]);
  await expect.poll(bank.heldNumbers).toBe(0);
});

test("an organizer practices a script before saving it", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, [{ firstName: "Ana" }]);
  const page = await open(campaign.admin, `/scripts/${bank.scriptId}`, {
    viewport: DESKTOP,
  });
  const opening = page.getByRole("textbox", { name: "Opening" });
  await opening.fill("Howdy, {firstName}!");
  await press(page, "Try a practice call");
  await expect(page.getByRole("group", { name: "Script" })).toContainText(
    "Howdy, Alex!",
  );
  await press(page, "Skip");
  await press(page, "Back to the script");
  await expect(opening).toHaveValue("Howdy, {firstName}!");
});
