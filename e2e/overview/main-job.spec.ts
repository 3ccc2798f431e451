// The product's main job on real input, against the real server process.
// INSTALLED_IN runs it on an installed package; SCREENSHOTS saves each step at both widths.
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Page } from "@playwright/test";

import {
  callerFor,
  eventually,
  hasSharedFiles,
  inventVoterFile,
  sharedFile,
} from "@field/api/testing";
import { readBoundaries } from "@field/geo/boundaries/read-boundaries";
import { readStreetFile } from "@field/geo/streets/read-street-file";
import { innerPointOf } from "@field/rules/platform/inner-point";
import { shapeTest } from "@field/rules/platform/point-in-polygon";
import { spawnServer } from "@field/server/testing";

import {
  areasDrawn,
  chooseFile,
  DESKTOP,
  expect,
  mapSettled,
  PHONE,
  tapMap,
  test,
} from "../support";
import {
  CALL,
  choose,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const { INSTALLED_IN, SCREENSHOTS } = process.env;
const NOTE = "Her street floods every spring. Wants to host a meeting.";

async function picture(page: Page, name: string): Promise<void> {
  if (!SCREENSHOTS) return;
  const usual = page.viewportSize()!;
  for (const [size, viewport] of Object.entries({
    desktop: DESKTOP,
    phone: PHONE,
  })) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(1_500);
    await page.screenshot({
      path: path.join(SCREENSHOTS, `${name}-${size}.png`),
    });
  }
  await page.setViewportSize(usual);
  await page.waitForTimeout(1_000);
}

let server, scratch;
test.skip(!hasSharedFiles, "Needs the ../shared folder of geographic data.");
test.beforeAll(async () => {
  scratch = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
  server = await spawnServer(
    INSTALLED_IN ? {} : { DATA_DIR: path.join(scratch, "data") },
    INSTALLED_IN,
  );
});
test.afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test("from a voter file to a logged quality conversation", async ({ open }) => {
  test.setTimeout(600_000);
  const streets = readFileSync(
    sharedFile("geo/santa-rosa-fl/tl_2019_12113_addrfeat.zip"),
  );
  const precincts = readFileSync(
    sharedFile("geo/santa-rosa-fl/SAN20121106v5_PctMap.zip"),
  );
  const admin = await open(null, server.url, { viewport: DESKTOP });
  const goTo = (place: string) =>
    admin.getByRole("link", { name: place, exact: true }).click();
  let listed, inviteCode;

  await test.step("1. sign in by email code and create a campaign", async () => {
    await press(admin, "Sign in");
    await admin.getByLabel("Email", { exact: true }).fill("olive@example.test");
    await press(admin, "Send code");
    const [, code] = await eventually(async () =>
      /Sign-in code for olive@example.test: (\w+)/.exec(server.output()),
    );
    await admin.getByLabel("Sign-in code").fill(code);
    await press(admin, "Sign in");
    await press(admin, "Create campaign");
    await admin
      .getByLabel("Campaign name")
      .fill("Olive Example for County Commission");
    await admin.getByLabel("Your name").fill("Olive Example");
    await press(admin, "State: Choose");
    await choose(admin, "Florida");
    await press(admin, "Create campaign");
    await expect(admin.getByText("0 of 5 done")).toBeVisible();
    await picture(admin, "1-campaign");
  });

  await test.step("2. add streets, import 100,000 voters without coordinates, add precincts", async () => {
    await goTo("Import");
    await chooseFile(admin, "Upload a streets file", {
      name: "tl_2019_12113_addrfeat.zip",
      content: streets,
    });
    await expect(admin.getByText(/Santa Rosa/).first()).toBeVisible({
      timeout: 60_000,
    });
    const content = [
      ...inventVoterFile((await readStreetFile(streets)).edges, {
        rows: 100_000,
        rejectEvery: 25_000,
      }),
    ].join("");
    await chooseFile(admin, "Choose a voter file", {
      name: "voters.csv",
      content,
    });
    await expect(
      admin.getByRole("table", { name: "The first rows" }).getByRole("row"),
    ).toHaveCount(1 + 5, { timeout: 60_000 });
    await picture(admin, "2-mapping");
    await press(admin, "Import");
    await expect(admin.getByRole("progressbar").first()).toBeVisible();
    await expect(
      admin.getByRole("heading", { name: "Import finished" }),
    ).toBeVisible({ timeout: 300_000 });
    await expect(admin.getByTestId("created")).toHaveText("99,996Added");
    await expect(
      admin.getByText("Row 25,001").or(admin.getByText("Row 25001")),
    ).toBeVisible();
    await expect(
      admin.getByText("No address and no coordinates").first(),
    ).toBeVisible();
    await picture(admin, "2-report");

    await admin.goto(`${server.url}/app/layers/new`);
    await chooseFile(admin, "Choose a boundary file", {
      name: "precincts.zip",
      content: precincts,
    });
    await press(admin, "Add to the map");
    await press(admin, "Open on the map");
  });

  await test.step("3. tap precincts, filter by party and age, and save the list", async () => {
    const shapes = (await readBoundaries(precincts))
      .map(({ shape }) => shape)
      .sort((a, b) => innerPointOf(b)[1] - innerPointOf(a)[1])
      .slice(3, 6);
    await areasDrawn(admin);
    for (const shape of shapes) await tapMap(admin, innerPointOf(shape));
    await press(admin, "Party");
    await admin.getByRole("checkbox", { name: /^Democratic/ }).click();
    await press(admin, "Age");
    await admin.getByLabel("From", { exact: true }).fill("30");
    await admin.getByLabel("To", { exact: true }).fill("64");

    // The same voters, found without the map's areas.
    const api = callerFor(
      server,
      await admin.evaluate(() => localStorage.getItem("field.token")),
    );
    const filters = { parties: ["Democratic"], age: { min: 30, max: 64 } };
    const inside = shapes.map((shape) => shapeTest(shape));
    listed = [];
    for (let cursor; cursor !== null;) {
      const page = await api.ok("POST", "/voters/search", {
        filters,
        limit: 1000,
        cursor,
      });
      listed.push(
        ...page.voters.filter(({ lng, lat }) =>
          inside.some((holds) => holds(lng, lat)),
        ),
      );
      cursor = page.nextCursor;
    }
    expect(listed.length).toBeGreaterThan(100);
    await expect(admin.getByTestId("live-count")).toHaveText(
      listed.length.toLocaleString("en-US"),
    );
    await press(admin, "Done");
    await mapSettled(admin);
    await picture(admin, "3-map");
    await admin.getByRole("radio", { name: "Voters" }).click();
    await expect(admin.getByTestId("voter-row").first()).toContainText(
      "Democratic",
    );

    await press(admin, "Save list");
    await admin.getByLabel("List name").fill("North county Democrats");
    await press(admin, "Save");
    await expect(
      admin.getByRole("heading", { name: "North county Democrats" }),
    ).toBeVisible();
    expect((await api.ok("GET", "/lists")).lists).toMatchObject([
      { count: listed.length },
    ]);
  });

  await test.step("4. write a script, make a phone assignment and an invite", async () => {
    const listPage = admin.url();
    await goTo("Scripts");
    await press(admin, "New script");
    await press(admin, /^Voter ID/);
    await admin.getByLabel("Title").fill("Flooding and roads");
    await picture(admin, "4-script");
    await press(admin, "Save script");
    await expect(
      admin.getByRole("button", { name: /Flooding and roads/ }),
    ).toBeVisible();

    await admin.goto(listPage);
    await press(admin, /^Start a phone bank/);
    await admin.getByRole("switch", { name: "Keep to calling hours" }).click();
    await picture(admin, "4-phone-bank");
    await press(admin, "Create phone bank");
    await expect(
      admin.getByRole("group", { name: "Ready", exact: true }),
    ).toBeVisible();

    await goTo("Team");
    await press(admin, "Invite volunteers");
    inviteCode = await admin.getByTestId("invite-code").innerText();
    await picture(admin, "4-invite");
    await press(admin, "Close");
  });

  const callable = listed.filter(({ phone }) => phone);
  const topScore = Math.max(
    ...callable.map(({ supportScore }) => supportScore),
  );
  let voterName;

  await test.step("5. a volunteer joins on a phone, calls the top voter and logs a quality conversation", async () => {
    const volunteer = await open(null, server.url, {
      viewport: PHONE,
      hasTouch: true,
    });
    const dialled = await watchDialer(volunteer);
    await picture(volunteer, "5-welcome");
    await press(volunteer, "Join with code");
    await volunteer.getByLabel("Invite code").fill(inviteCode);
    await press(volunteer, "Continue");
    await volunteer.getByLabel("Your name").fill("Dana Example");
    await picture(volunteer, "5-join");
    await press(volunteer, "Join");
    await press(volunteer, "Not now");
    await expect(
      volunteer.getByRole("heading", { name: /North county Democrats/ }),
    ).toBeVisible();
    await picture(volunteer, "5-home");
    await press(volunteer, /^Start calling/);

    voterName = await voterOnScreen(volunteer).innerText();
    await picture(volunteer, "5-call");
    await press(volunteer, CALL);
    await expect.poll(() => dialled).toHaveLength(1);
    expect(
      callable.find(
        ({ firstName, lastName, phone }) =>
          `${firstName} ${lastName}` === voterName &&
          `tel:${phone}` === dialled[0],
      ),
    ).toMatchObject({ supportScore: topScore });
    await choose(volunteer, "Talked");
    await choose(volunteer, "Yes");
    await volunteer
      .getByRole("switch", { name: /Quality conversation/ })
      .click();
    await volunteer.getByLabel("Notes").fill(NOTE);
    await picture(volunteer, "5-result");
    await press(volunteer, "Next");
    const tally = volunteer.getByRole("group", { name: "Tally" });
    await expect(tally).toContainText("1 quality");
    // The team's figure moves only once the server has the result.
    await expect(tally).toContainText(/1 of [\d,]+ contacted/);
  });

  await test.step("6. the admin sees that conversation", async () => {
    await goTo("Calls");
    await press(admin, /Follow-ups/);
    // By its card: the list's page, hidden beneath this one, may name the same voter.
    const card = admin.getByRole("group", { name: voterName, exact: true });
    await expect(card.getByText(NOTE)).toBeVisible();
    await expect(card.getByRole("heading", { name: voterName })).toBeVisible();
    await picture(admin, "6-conversation");
  });

  const publicPage = await open(null, `${server.url}/delete-account`);
  await expect(publicPage.getByRole("heading").first()).toContainText(/delet/i);
  if (INSTALLED_IN)
    expect(existsSync(path.join(INSTALLED_IN, "data/database"))).toBe(true);
});
