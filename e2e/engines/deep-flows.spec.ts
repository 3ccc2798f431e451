import { DESKTOP, expect, PHONE } from "../support";
import { CALL, phoneBank } from "../support/caller";
import { test } from "../support/engines/fixtures";
import { addSmallTown, PRECINCTS } from "../support/small-town";

const VOTERS = ["Ana", "Ben", "Cy", "Di"].map((firstName, place) => ({
  firstName,
  phone: `+1850555011${place}`,
}));

test("a volunteer joins, calls and saves a result", async ({
  campaign,
  dialer,
  tab,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  await tab.open(null, `/join?code=${code}`, PHONE);
  await tab.shows("Example for Council");
  await tab.type("Your name", "Dana Lee");
  for (const name of ["Join", "Not now", /^Start calling/, CALL, "Yes"])
    await tab.press(name);
  await tab.type("Notes", "Wants a sign");
  await tab.press("Next");

  await tab.shows("Ben Example");
  expect(dialer.dialled).toEqual([`tel:${VOTERS[0]!.phone}`]);
  await expect
    .poll(bank.results)
    .toMatchObject([
      { name: "Ana", answers: { vote: "Yes" }, notes: "Wants a sign" },
    ]);
});

test("a result saved offline outlasts the page, and uploads on the next visit", async ({
  campaign,
  network,
  tab,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  await tab.open(bank.volunteer, bank.route, PHONE);
  await tab.shows("0 of 4 contacted");
  await tab.press(CALL);
  await tab.press("No answer");
  network.setOffline(true);
  await tab.press("Next");
  await tab.shows("1 unsynced");
  await tab.driver.get("about:blank");
  expect(await bank.results()).toEqual([]);

  network.setOffline(false);
  await tab.open(null, "/", PHONE);
  await expect.poll(bank.results).toMatchObject([{ name: "Ana" }]);
});

test("an organizer's changes reach an open screen after a dial, and after the connection drops", async ({
  campaign,
  network,
  tab,
}) => {
  const { trpc } = campaign.admin;
  const bank = await phoneBank(campaign, VOTERS);
  await tab.open(bank.volunteer, bank.route, PHONE);
  for (const name of [CALL, "No answer", "Next"]) await tab.press(name);
  await tab.shows("1 attempted");
  await trpc.doNotCall.add.mutate({ phone: VOTERS[1]!.phone });
  await tab.shows("Don't call Ben Example");
  await tab.press("Skip");
  await tab.shows("Cy Example");

  network.setOffline(true);
  await trpc.doNotCall.add.mutate({ phone: VOTERS[2]!.phone });
  network.setOffline(false);
  await tab.shows("Don't call Cy Example");
});

test("taps on the map add and remove areas, and a chart filters them", async ({
  campaign,
  tab,
}) => {
  await addSmallTown(campaign);
  await tab.open(campaign.admin, "/map", DESKTOP);
  const count = () =>
    tab.driver.findElement({ css: "[data-testid=live-count]" }).getText();
  for (const [{ at }, voters] of [
    [PRECINCTS.Oak, "120"],
    [PRECINCTS.Pine, "200"],
    [PRECINCTS.Oak, "80"],
  ] as const) {
    await tab.tapArea(at);
    await expect.poll(count).toBe(voters);
  }
  await tab.press("Charts");
  await tab.press("Republican: 40");
  await expect.poll(count).toBe("40");
});
