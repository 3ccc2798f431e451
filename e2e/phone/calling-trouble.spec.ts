import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";

import { expect, test } from "../support";
import {
  CALL,
  choose,
  logMiss,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const VOTERS = ["Ana", "Ben", "Cy", "Di"].map((firstName) => ({ firstName }));
const DAYTIME = { from: "09:00", until: "21:00" };
const MINUTE_MS = 60_000;

test("a kill during a call keeps the voter, the draft and that call's script; the next call has the edit", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  await watchDialer(page);
  await press(page, CALL);
  await choose(page, "Not sure");
  await page.getByLabel("What would help you decide?").fill("A debate");
  await campaign.admin.trpc.scripts.update.mutate({
    ...STARTER_SCRIPTS[1]!.content,
    id: bank.scriptId,
  });

  const renewed = page.waitForResponse(/scripts\.version/);
  // A killed app starts again at Home.
  await page.goto(page.url().replace(bank.route, "/"));
  await renewed;
  await expect(voterOnScreen(page)).toHaveText("Ana Example");
  await expect(page.getByLabel("What would help you decide?")).toHaveValue(
    "A debate",
  );
  expect(await bank.results()).toEqual([]);

  await press(page, "Next");
  await expect(page.getByText("I'm not calling for money.")).toBeVisible();
  await expect
    .poll(bank.results)
    .toMatchObject([{ answers: { vote: "Not sure", decide: "A debate" } }]);
});

test("held calls are finished offline, and running out says to retry, never all done", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  const dialled = await watchDialer(page);
  await expect(page.getByText("You: 0 dials")).toBeVisible();
  await expect(page.getByText("0 of 4 contacted")).toBeVisible();
  await page.context().setOffline(true);
  for (const name of ["Ana", "Ben", "Cy"]) {
    await expect(voterOnScreen(page)).toContainText(name);
    await logMiss(page);
  }
  await expect(page.getByText("Can't get your next call")).toBeVisible();
  await expect(page.getByText("3 unsynced")).toBeVisible();
  await expect(page.getByText("You: 3 dials")).toBeVisible();
  expect(dialled).toHaveLength(3);

  await page.context().setOffline(false);
  await expect(voterOnScreen(page)).toHaveText("Di Example");
  await expect.poll(bank.results).toHaveLength(3);
});

test("once a hold has lapsed, Call needs the server's word and saving does not", async ({
  campaign,
  open,
  server,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  const dialled = await watchDialer(page);
  await expect(voterOnScreen(page)).toHaveText("Ana Example");
  await page.route(/phone\.next/, (route) => route.abort());
  await page.route("**/phone.dial", (route) => route.abort());
  const later = new Date(Date.now() + 70 * MINUTE_MS);
  server.setClock(later);
  await page.clock.setFixedTime(later);
  await campaign.admin.trpc.phone.claim.mutate({ id: bank.id });

  await press(page, CALL);
  await expect(
    page.getByText("Can't check that this call is still yours"),
  ).toBeVisible();
  await press(page, "Log a result");
  await choose(page, "Talked");
  await press(page, "Next");
  await expect
    .poll(bank.results)
    .toMatchObject([{ name: "Ana", outcome: "talked" }]);

  // Claims stay blocked throughout, or one could replace Ben.
  await page.unroute("**/phone.dial");
  await expect(voterOnScreen(page)).toHaveText("Ben Example");
  await press(page, CALL);
  await expect(
    page.getByText("Another caller has this number now."),
  ).toBeVisible();
  expect(dialled).toEqual([]);
});

test("leaving frees the held calls, except one that was dialled and not yet logged", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  await watchDialer(page);
  await press(page, CALL);
  await expect(page.getByRole("radio", { name: "Talked" })).toBeVisible();
  expect(await bank.heldNumbers()).toBe(3);
  await press(page, "Back");
  await expect.poll(bank.heldNumbers).toBe(1);
  await page.reload();
  await expect(page.getByText("Start calling")).toBeVisible();
});

test("a call made on one device is found by name and corrected on another", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const first = await open(bank.volunteer, bank.route);
  await choose(first, "Yes");
  await first.getByLabel("Notes").fill("Keen");
  await press(first, "Next");
  await expect.poll(bank.results).toHaveLength(1);

  const second = await open(bank.volunteer, bank.route);
  await expect(voterOnScreen(second)).toHaveText("Ben Example");
  await press(second, "Recent calls");
  const correct = second.getByRole("button", { name: "Correct", exact: true });
  await expect(correct).toBeVisible();
  await second.getByRole("searchbox").fill("cy");
  await expect(correct).toBeHidden();
  await second.getByRole("searchbox").fill("ana");
  await correct.click();
  await expect(second.getByRole("radio", { name: "Yes" })).toBeChecked();
  await choose(second, "No");
  await press(second, "Save");
  await expect
    .poll(bank.results)
    .toMatchObject([{ name: "Ana", answers: { vote: "No" }, notes: "Keen" }]);
});

test("a call-back is set on the voter's clock, and the screen says when calls resume", async ({
  campaign,
  open,
  server,
}) => {
  server.setClock("2026-10-07T01:35:00Z");
  const bank = await phoneBank(campaign, [{ firstName: "Pensacola" }], DAYTIME);
  const page = await open(bank.volunteer, bank.route, {
    timezoneId: "America/Los_Angeles",
  });
  await expect(page.getByText(/8:3\d\sPM their time/)).toBeVisible();
  await press(page, "Log a result");
  await press(page, "More outcomes");
  await choose(page, /^Call back/);
  await press(page, "Next");
  await expect(
    page.getByText("Choose a time for the call-back."),
  ).toBeVisible();
  await press(page, /^At their time/);
  await choose(page, /^6:00\sPM/);
  await press(page, "Next");

  await expect(page.getByText("Everyone left is resting")).toBeVisible();
  await expect(
    page.getByText(/Calls resume Oct 7.* at 4:00\sPM, your time/),
  ).toBeVisible();
  expect(await bank.results()).toMatchObject([
    { callBackAt: new Date("2026-10-07T23:00:00Z") },
  ]);
});

test("at night the screen says so, and an earlier quality conversation greets the next caller", async ({
  campaign,
  open,
  server,
}) => {
  server.setClock("2026-10-07T03:00:00Z");
  const bank = await phoneBank(campaign, [{ firstName: "Ana" }], DAYTIME);
  const page = await open(bank.volunteer, bank.route, {
    timezoneId: "America/Chicago",
  });
  await expect(page.getByText("It's outside calling hours")).toBeVisible();
  await expect(
    page.getByText(/Calls resume Oct 7.* at 9:00\sAM/),
  ).toBeVisible();

  server.setClock("2026-10-07T14:00:00Z");
  await press(page, "Check again");
  await press(page, "Log a result");
  await choose(page, "Talked");
  await page.getByRole("switch", { name: /Quality conversation/ }).click();
  await page.getByLabel("Notes").fill("Wants a yard sign");
  await press(page, "Next");
  await expect(page.getByText("All done")).toBeVisible();

  const { listId } = await campaign.admin.trpc.phone.get.query({ id: bank.id });
  const next = await campaign.admin.trpc.phone.create.mutate({
    name: "Again",
    listId,
    scriptId: bank.scriptId,
    restHours: 0,
  });
  server.setClock("2026-10-07T15:00:00Z");
  const history = (await open(campaign.admin, `/call/${next.id}`)).getByRole(
    "group",
    { name: "Earlier contacts" },
  );
  await expect(history).toContainText(
    /Quality conversation.*Mary Jo.*Wants a yard sign/,
  );
});
