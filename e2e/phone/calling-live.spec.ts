import type { Page } from "@playwright/test";

import { accessibilityFaults, DESKTOP, expect, test } from "../support";
import {
  CALL,
  choose,
  logMiss,
  pairPhone,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const VOTERS = ["Ana", "Ben", "Cy", "Di"].map((firstName, place) => ({
  firstName,
  phone: `+1850555011${place}`,
}));

const dialCode = (page: Page) =>
  page.getByRole("img", { name: /^QR code that dials/ });

test("a call is one request, and a block or a pause stops the dial without taking the voter away", async ({
  campaign,
  open,
}) => {
  const { trpc } = campaign.admin;
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route, { viewport: DESKTOP });
  const dialled = await watchDialer(page);
  await expect(dialCode(page)).toBeVisible();
  const requests: string[] = [];
  page.on("request", (request) =>
    requests.push(request.url().split("/").at(-1)!),
  );
  await logMiss(page);
  await expect.poll(bank.results).toHaveLength(1);
  expect(requests.filter((name) => /^phone\.|batch/.test(name))).toEqual([
    "phone.next",
  ]);

  await trpc.doNotCall.add.mutate({ phone: VOTERS[1]!.phone });
  await expect(page.getByText("Don't call Ben Example")).toBeVisible();
  await expect(dialCode(page)).toBeHidden();
  await page.keyboard.press("c");
  await press(page, "Skip");

  await expect(voterOnScreen(page)).toHaveText("Cy Example");
  await trpc.phone.setStatus.mutate({ id: bank.id, status: "paused" });
  await expect(page.getByText("Don't call Cy Example")).toBeVisible();
  await expect(page.getByRole("button", { name: CALL })).toBeHidden();
  // Cy had been dialled by the QR code.
  await choose(page, "Talked");
  await press(page, "Next");
  await expect(page.getByText("Calling is paused")).toBeVisible();
  await expect
    .poll(bank.results)
    .toMatchObject([{ name: "Ana" }, { name: "Cy", outcome: "talked" }]);
  expect(dialled).toEqual([`tel:${VOTERS[0]!.phone}`]);

  const home = await open(bank.volunteer, "/");
  await expect(home.getByText("Calling is paused")).toBeVisible();
  await trpc.phone.setStatus.mutate({ id: bank.id, status: "open" });
  await expect(home.getByText("Start calling")).toBeVisible();
  await expect(voterOnScreen(page)).toHaveText("Di Example");
});

test("a voter left on screen through an unheard pause is dialled by that caller alone", async ({
  campaign,
  open,
}) => {
  const { trpc } = campaign.admin;
  const bank = await phoneBank(campaign, VOTERS.slice(0, 1));
  const page = await open(bank.volunteer, "/");
  const dialled = await watchDialer(page);
  await page.route(/live\./, (route) => route.abort());
  await page.getByText("Start calling").click();
  await expect(voterOnScreen(page)).toHaveText("Ana Example");

  for (const status of ["paused", "open"] as const)
    await trpc.phone.setStatus.mutate({ id: bank.id, status });
  const { calls } = await trpc.phone.claim.mutate({ id: bank.id });
  expect(calls).toEqual([]);
  const asked = page.waitForRequest(/phone\.dial/);
  await press(page, CALL);
  await asked;
  await expect.poll(() => dialled).toEqual([`tel:${VOTERS[0]!.phone}`]);
});

test("a phone that is paired once dials whoever is on the computer's screen", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const computer = await open(bank.volunteer, bank.route, {
    viewport: DESKTOP,
  });
  const phone = await open(null, await pairPhone(computer));
  const dialled = await watchDialer(phone);
  await expect(computer.getByText("Phone paired")).toBeVisible();
  await expect(phone.getByText("Ana Example")).toBeVisible();
  expect(await accessibilityFaults(phone)).toEqual([]);
  await press(phone, CALL);
  await expect.poll(() => dialled).toEqual([`tel:${VOTERS[0]!.phone}`]);

  await computer.reload();
  await choose(computer, "No answer");
  await press(computer, "Next");
  await expect(phone.getByText("Ben Example")).toBeVisible();
  await campaign.admin.trpc.doNotCall.add.mutate({ phone: VOTERS[1]!.phone });
  await expect(phone.getByRole("button", { name: CALL })).toBeHidden();

  await press(computer, "Skip");
  await expect(phone.getByText("Cy Example")).toBeVisible();
  await press(computer, "Unpair");
  await expect(phone.getByText("This phone is no longer paired")).toBeVisible();
});
