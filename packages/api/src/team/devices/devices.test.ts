import { expect, test } from "vitest";

import { callerFor, joinByCode, newCampaign } from "../../testing";

async function onOnePhone() {
  const campaign = await newCampaign();
  const { server } = campaign;
  const phone = await joinByCode(campaign);
  const newKey = async (from = phone) =>
    new URL((await from.ok("POST", "/me/devices/link")).url).searchParams.get(
      "key",
    );
  const scan = async (key, userAgent = "node") => {
    const browser = callerFor(server);
    browser.headers["user-agent"] = userAgent;
    const { status, body } = await browser.request("POST", "/auth/link", {
      key,
    });
    return { status, ...callerFor(server, body.token) };
  };
  return { campaign, server, phone, newKey, scan };
}
const devicesOf = async (caller) =>
  (await caller.ok("GET", "/me/devices")).devices;
const statuses = (...callers) =>
  Promise.all(
    callers.map(async (each) => (await each.request("GET", "/me")).status),
  );

test("a QR code signs one more device in as the same member, once", async () => {
  const { phone, newKey, scan } = await onOnePhone();
  const key = await newKey();
  const laptop = await scan(key);
  expect(await laptop.ok("GET", "/me")).toEqual(await phone.ok("GET", "/me"));
  expect((await scan(key)).status).toBe(400);
  expect(await devicesOf(phone)).toMatchObject([
    { isCurrent: true },
    { isCurrent: false },
  ]);
});

test("a QR code lasts ten minutes", async () => {
  const { server, newKey, scan } = await onOnePhone();
  const key = await newKey();
  server.setClock(new Date(Date.now() + 601_000));
  expect((await scan(key)).status).toBe(400);
});

test.each([
  [
    "Safari on iPhone",
    true,
    "Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Mobile/15E148 Safari/604.1",
  ],
  [
    "Firefox on Windows",
    false,
    "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0",
  ],
  ["The app on Android", true, "okhttp/4.12.0"],
  ["The app on iOS", true, "CampaignField/1 CFNetwork/1494.0.7 Darwin/23.4.0"],
  ["Unknown device", false, "x".repeat(5_000)],
])("a device is listed as %s", async (name, isMobile, userAgent) => {
  const { newKey, scan } = await onOnePhone();
  const [device] = await devicesOf(await scan(await newKey(), userAgent));
  expect(device).toMatchObject({ name, isMobile });
});

test("signing the others out ends a lost phone, and any QR code that was made on it", async () => {
  const { campaign, phone, newKey, scan } = await onOnePhone();
  const laptop = await scan(await newKey());
  const findersKey = await newKey(phone);
  await laptop.ok("DELETE", "/me/devices");
  expect(await statuses(phone, laptop, campaign.admin)).toEqual([
    401, 200, 200,
  ]);
  expect((await scan(findersKey)).status).toBe(400);
});

test("one device can be signed out, and only by its owner", async () => {
  const { campaign, phone, newKey, scan } = await onOnePhone();
  const [laptop, tablet] = [
    await scan(await newKey()),
    await scan(await newKey()),
  ];
  const path = `/me/devices/${(await devicesOf(phone))[0].id}`;
  await campaign.admin.ok("DELETE", path);
  expect(await statuses(phone)).toEqual([200]);
  await laptop.ok("DELETE", path);
  expect(await statuses(phone, laptop, tablet)).toEqual([401, 200, 200]);
});
