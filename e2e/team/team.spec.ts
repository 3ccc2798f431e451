import { callerFor, joinByCode, newPhoneBank } from "@field/api/testing";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  scrollsSideways,
  test,
} from "../support";

test("an organizer invites a room, watches it arrive, and manages who came", async ({
  campaign,
  open,
}) => {
  const page = await open(campaign.admin, "/team", { viewport: DESKTOP });
  const button = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true });

  await button("Invite volunteers").click();
  await expect(
    page.getByText("Other devices can't open this link"),
  ).toBeVisible();
  const code = await page.getByTestId("invite-code").innerText();
  expect(await accessibilityFaults(page)).toEqual([]);

  await button("Room view").click();
  await expect(page.getByText("Be the first to join")).toBeVisible();
  const dana = await joinByCode(campaign, "dana lee", code);
  const cher = await joinByCode(campaign, "Cher", code);
  await expect(page.getByText("2 people have joined")).toBeVisible();
  await button("Close room view").click();
  await expect(page.getByTestId("member")).toContainText([
    "Cher",
    "dana lee",
    "Test admin",
  ]);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(/^Cher/).click();
  await page.getByRole("radio", { name: "Finance" }).click();
  await button("Change role").click();
  await expect(page.getByRole("radio", { name: "Finance" })).toBeChecked();
  await expect
    .poll(() => cher.ok("GET", "/me"))
    .toMatchObject({
      memberships: [{ role: "finance" }],
    });
  await button("Close").click();

  await button(/^dana lee/).click();
  await button("Remove from team").click();
  await button("Remove").click();
  await button("Revoke").click();
  await expect(page.getByText("No open invites")).toBeVisible();
  await expect(page.getByTestId("member")).toHaveCount(2);
  expect((await dana.request("GET", "/assignments")).status).toBe(403);
  expect(
    (
      await callerFor(campaign.server).request("POST", "/join", {
        code,
        name: "dana lee",
      })
    ).status,
  ).toBe(409);
});

test("an invite's flyer prints on one page, until the invite is revoked", async ({
  campaign,
  open,
}) => {
  const name =
    "Committee to Elect Maximiliana <b>Wrenhaven-Example</b> to the Water Management Board";
  await campaign.transact(({ sql }) =>
    sql("update campaign set name = $1", [name]),
  );
  const page = await open(campaign.admin, "/team", {
    viewport: { width: 360, height: 740 },
  });
  await page.getByRole("button", { name: "Invite volunteers" }).click();
  const code = await page.getByTestId("invite-code").innerText();
  expect(await scrollsSideways(page)).toBe(false);

  const opened = page.context().waitForEvent("page");
  await page.getByRole("button", { name: "Flyer" }).click();
  const flyer = await opened;
  await expect(flyer.getByRole("heading", { name })).toBeVisible();
  await expect(flyer.getByText(code)).toBeVisible();
  expect(await accessibilityFaults(flyer)).toEqual([]);
  expect(await scrollsSideways(flyer)).toBe(false);
  expect(
    (await flyer.pdf()).toString("latin1").match(/\/Type \/Page\b/g),
  ).toHaveLength(1);

  await page.getByRole("button", { name: "Revoke invite" }).click();
  await page.getByRole("button", { name: "Revoke", exact: true }).click();
  await expect(page.getByText("Invite revoked")).toBeVisible();
  await flyer.reload();
  await expect(flyer.getByText("That code was revoked")).toBeVisible();
});

test("an invite's options choose its work and limit, and a return code reopens its volunteer's place", async ({
  server,
  open,
}) => {
  const bank = await newPhoneBank(3, { name: "Ward 4" }, server);
  await bank.another({ name: "Ward 5" });
  const page = await open(bank.campaign.admin, "/team");
  await page.getByRole("button", { name: "Invite with options" }).click();
  await page.getByRole("radio", { name: "Choose" }).click();
  await page.getByRole("checkbox", { name: "Ward 4" }).click();
  await page.getByLabel("Use limit").fill("0");
  await page.getByRole("button", { name: "Create invite" }).click();
  await expect(
    page.getByText("Enter a number from 1 to 10,000."),
  ).toBeVisible();
  await page.getByLabel("Use limit").fill("12");
  await page.getByRole("button", { name: "Create invite" }).click();
  await expect(page.getByText("For 12 people")).toBeVisible();

  const shownCode = () => page.getByTestId("invite-code").innerText();
  const dana = await joinByCode(
    bank.campaign,
    "Dana Example",
    await shownCode(),
  );
  expect(await dana.ok("GET", "/assignments")).toMatchObject({
    assignments: [{ name: "Ward 4" }],
  });

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Dana Example/ }).click();
  await page.getByRole("button", { name: "Make a return code" }).click();
  const onNewPhone = await joinByCode(bank.campaign, "Dana", await shownCode());
  expect(onNewPhone.memberId).toBe(dana.memberId);
});
