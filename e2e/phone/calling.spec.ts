import {
  accessibilityFaults,
  DESKTOP,
  expect,
  PHONE,
  scrollsSideways,
  test,
} from "../support";
import {
  CALL,
  choose,
  logMiss,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const SHARED = "+18505550150";
const named = (...names: string[]) => names.map((firstName) => ({ firstName }));

for (const [size, viewport] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
}))
  test(`a whole sitting at ${size} size`, async ({ campaign, open }) => {
    const bank = await phoneBank(campaign, [
      { firstName: "Ida", phone: "+18505550177" },
      { firstName: "JO ELLEN", city: null },
      { firstName: "Ana", lastName: "Ruiz", phone: SHARED },
      { firstName: "Ben", lastName: "Ruiz", phone: SHARED },
      ...named("Cy", "Di", "Ed"),
    ]);
    const page = await open(bank.volunteer, "/", { viewport });
    const dialled = await watchDialer(page);
    const voter = voterOnScreen(page);
    const tally = page.getByRole("group", { name: "Tally" });
    await page.getByText("Start calling").click();

    await test.step("a miss takes two taps after Call", async () => {
      await expect(voter).toHaveText("Ida Example");
      await expect(page.getByText("Why next: Support score 99")).toBeVisible();
      await expect(
        page.getByText("Voters will see your number."),
      ).toBeVisible();
      expect(await accessibilityFaults(page)).toEqual([]);
      await logMiss(page);
      await expect(voter).toHaveText("Jo Ellen Example");
      expect(dialled).toEqual(["tel:+18505550177"]);
    });

    await test.step("a quality conversation, with a changed answer", async () => {
      const script = page.getByRole("group", { name: "Script" });
      await expect(script).toContainText(
        "is this Jo Ellen? My name is Mary Jo,",
      );
      await expect(script).not.toContainText("{");
      await press(page, CALL);
      await choose(page, "Yes");
      await page.getByRole("checkbox", { name: "Yard sign" }).click();
      await choose(page, "No");
      await expect(page.getByText("Leans against")).toBeHidden();
      await voter.scrollIntoViewIfNeeded();
      const quality = page.getByRole("switch", {
        name: /Quality conversation/,
      });
      await expect(quality).toBeInViewport({ ratio: 1 });
      await quality.click();
      await page.getByRole("checkbox", { name: "Shared a story" }).click();
      await page.getByLabel("Notes").fill("Worried about the bridge");
      expect(await accessibilityFaults(page)).toEqual([]);
      await press(page, "Next");
      await expect(tally).toContainText("1 quality");
    });

    await test.step("two people share a number", async () => {
      await expect(voter).toHaveText("Ana Ruiz");
      await press(page, CALL);
      await choose(page, "Ben Ruiz");
      await choose(page, "Talked");
      await choose(page, "Ana Ruiz");
      await page
        .getByRole("dialog")
        .getByRole("button", { name: "Also log Ana Ruiz" })
        .click();
      await choose(page, "Refused");
      await press(page, "Next");
    });

    await test.step("a mis-tap on do-not-call is undone after it has synced", async () => {
      await expect(voter).toHaveText("Cy Example");
      await press(page, CALL);
      await press(page, "More outcomes");
      await choose(page, /^Do not call/);
      await press(page, "Next");
      const blocked = async () =>
        JSON.stringify(await campaign.admin.trpc.doNotCall.list.query({}));
      await expect.poll(blocked).toContain("+18505550104");
      await press(page, "Undo");
      await expect(voter).toHaveText("Cy Example");
      await expect.poll(blocked).not.toContain("+18505550104");
      await choose(page, "Left message");
      await expect(page.getByText("Sorry I missed you")).toBeVisible();
      await press(page, "Next");
    });

    await test.step("the last result is corrected, a second correction is undone, and a call is skipped", async () => {
      await expect(voter).toHaveText("Di Example");
      await press(page, "Correct");
      await choose(page, "Refused");
      await press(page, "Save");
      await expect(voter).toHaveText("Di Example");
      await press(page, "Correct");
      await choose(page, "No answer");
      await press(page, "Save");
      await press(page, "Undo");
      await expect(
        page.getByRole("status", { name: "Last result" }),
      ).toContainText("Cy Example: Refused");
      await press(page, "Skip");
    });

    await test.step("a voter rings back some calls later", async () => {
      await expect(voter).toHaveText("Ed Example");
      await press(page, "Recent calls");
      await page.getByRole("searchbox").fill("0177");
      await expect(
        page.getByRole("button", { name: "They called back" }),
      ).toHaveCount(1);
      await press(page, "They called back");
      await expect(voter).toHaveText("Ida Example");
      await choose(page, "Talked");
      await press(page, "Save");
    });

    await test.step("the sitting ends by saying why", async () => {
      await expect(voter).toHaveText("Ed Example");
      await logMiss(page);
      await expect(
        page.getByText("Only calls you skipped are left"),
      ).toBeVisible();
      await expect(tally).toContainText("7 dials · 3 conversations");
      await expect(tally).toContainText("5 of 7 contacted · 6 attempted");
    });

    const results = await bank.results();
    expect(results.map(({ name, outcome }) => [name, outcome])).toEqual([
      ["Ida", "no_answer"],
      ["Ida", "talked"],
      ["JO ELLEN", "talked"],
      ["Ana", "refused"],
      ["Ben", "talked"],
      ["Cy", "refused"],
      ["Ed", "no_answer"],
    ]);
    expect(results[2]).toMatchObject({
      support: 1,
      quality: true,
      notes: "Worried about the bridge",
    });
    expect(results[2]?.answers).toEqual({ vote: "No" });
  });

test("a computer offers a QR code, and the whole loop from the keyboard", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, named("Ana", "Ben", "Cy"));
  const page = await open(bank.volunteer, bank.route, { viewport: DESKTOP });
  const dialled = await watchDialer(page);
  const afterKeys = async (keys: string[], name: string) => {
    for (const key of keys) await page.keyboard.press(key);
    await expect(voterOnScreen(page)).toHaveText(`${name} Example`);
  };
  await expect(
    page.getByRole("img", { name: "QR code that dials (850) 555-0100" }),
  ).toBeVisible();
  await afterKeys(["c", "1", "n"], "Ben");
  await afterKeys(["u"], "Ana");
  await page.keyboard.press("c");
  await expect.poll(() => dialled).toHaveLength(2);
  await afterKeys(["3", "q", "t"], "Ana");
  await expect(page.getByLabel("Notes")).toBeFocused();
  await page.keyboard.type("Sunny 1s");
  await page.getByRole("radio", { name: "Yes" }).focus();
  await afterKeys(["Space", "t", "Control+Enter"], "Ben");
  await afterKeys(["s"], "Cy");

  await expect.poll(bank.results).toMatchObject([
    {
      name: "Ana",
      quality: true,
      notes: "Sunny 1s",
      answers: { vote: "Yes" },
    },
  ]);
});

test("a whole call fits 360 × 640 with text at twice the size", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, [
    { firstName: "Maria Guadalupe", lastName: "Featherstonehaugh-Example" },
  ]);
  const page = await open(bank.volunteer, bank.route, {
    viewport: { width: 360, height: 640 },
  });
  await watchDialer(page);
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
  const overhanging = () =>
    page.evaluate(() =>
      [...document.querySelectorAll("[role=main] *")]
        .filter(
          (element) => element.getBoundingClientRect().right > innerWidth + 1,
        )
        .map((element) => element.textContent),
    );
  await expect(voterOnScreen(page)).toBeVisible();
  expect(await overhanging()).toEqual([]);
  await press(page, CALL);
  await choose(page, "Yes");
  await page.getByRole("switch", { name: /Quality conversation/ }).click();
  await page.getByLabel("Notes").fill("Large print, please");
  expect([await overhanging(), await scrollsSideways(page)]).toEqual([
    [],
    false,
  ]);
  await press(page, "Next");
  await expect(page.getByText("All done")).toBeVisible();
});
