// What phones' browsers do and a desktop's never does, each through a stand-in.
import { newCanvass } from "@field/api/testing";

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

const VOTERS = ["Ana", "Ben", "Cy"].map((firstName) => ({ firstName }));

// As WebKit's IDBDatabase::connectionToServerLost: running transactions abort, and new ones throw.
function losableDatabase() {
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const started = transaction.apply(this, args);
    window.loseDatabase = () => this.close();
    if (window.losesNextWrite && started.mode === "readwrite") {
      window.losesNextWrite = false;
      this.close();
      queueMicrotask(() => started.abort());
    }
    return started;
  };
}

// As Safari, which reports "prompt" whatever the user answered (WebKit bug 275950).
function forgetfulPermissions() {
  navigator.permissions.query = () => Promise.resolve({ state: "prompt" });
}

test("results save when the database's connection is lost in the dialer, or during the save", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  await page.addInitScript(losableDatabase);
  await page.reload();
  await watchDialer(page);
  await press(page, CALL);
  await page.evaluate("loseDatabase()");
  await choose(page, "No answer");
  await press(page, "Next");
  await expect(voterOnScreen(page)).toHaveText("Ben Example");
  await expect.poll(bank.results).toHaveLength(1);

  await press(page, CALL);
  await choose(page, "No answer");
  await page.evaluate("losesNextWrite = true");
  await press(page, "Next");
  await expect
    .poll(bank.results)
    .toMatchObject([{ name: "Ana" }, { name: "Ben" }]);
  expect(await page.evaluate("losesNextWrite")).toBe(false);
});

test("the first result asks for persistent storage, and does not wait for the answer", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  await watchDialer(page);
  // As Firefox, while its prompt is open.
  await page.evaluate(() => {
    window.asked = 0;
    navigator.storage.persist = () => new Promise(() => window.asked++);
  });
  await logMiss(page);
  await expect(voterOnScreen(page)).toHaveText("Ben Example");
  await logMiss(page);
  await expect.poll(bank.results).toHaveLength(2);
  expect(await page.evaluate("asked")).toBe(1);
});

test("the dot stays where a granted location reads as unasked, until it is refused", async ({
  campaign,
  open,
}) => {
  const { id, volunteer, voters } = await newCanvass(campaign, 3);
  const page = await open(volunteer, `/canvass/${id}`, {
    geolocation: { longitude: voters[0]!.lng, latitude: voters[0]!.lat },
  });
  await page.addInitScript(forgetfulPermissions);
  await page.reload();
  const dot = page.getByLabel("Your position");
  await choose(page, "3D");
  await page.context().grantPermissions(["geolocation"]);
  await press(page, "Allow location");
  await expect(dot).toBeVisible();

  await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');
  await choose(page, "Map");
  await expect(dot).toBeVisible();
  await page.reload();
  await expect(dot).toBeVisible();

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await page.waitForFunction(
    () => localStorage["field.location-granted"] === "false",
  );
  await choose(page, "3D");
  await expect(page.getByText("3D mode needs your location")).toBeVisible();
});

// The HTML standard throws where a policy blocks storage. Android's web view gives null, and Lockdown Mode has no IndexedDB.
for (const [name, getter, locale, message] of [
  [
    "localStorage",
    'throw new DOMException("", "SecurityError")',
    "en-US",
    "blocks storage",
  ],
  ["localStorage", "return null", "es-MX", "bloquea el almacenamiento"],
  ["indexedDB", "return undefined", "en-US", "blocks storage"],
])
  test(`blocked storage is explained (${name}: ${getter})`, async ({
    browser,
    server,
  }) => {
    const page = await browser.newPage({ locale });
    await page.addInitScript(
      `Object.defineProperty(window, "${name}", { get() { ${getter} } })`,
    );
    await page.goto(`${server.url}/app/join`);
    await expect(page.getByText(message)).toBeVisible();
    await page.close();
  });
