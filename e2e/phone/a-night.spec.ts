import type { Page } from "@playwright/test";

import { callerFor, newCampaign } from "@field/api/testing";
import { seedInstallation, spawnServer } from "@field/server/testing";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  scrollsSideways,
  test,
} from "../support";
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

const VOTERS = Array.from({ length: 30 }, (_, place) => ({
  firstName: `Voter${place}`,
  phone: `+185055501${place + 10}`,
}));
const NOTE = "Worried about the bridge";

async function startNight() {
  const { seeded, environment, remove } = await seedInstallation(
    "postgres",
    async (server) => {
      const campaign = await newCampaign(server);
      const { id, volunteer: maryJo } = await phoneBank(campaign, VOTERS);
      const pat = await campaign.addMember("volunteer", "Pat");
      const olly = await campaign.addMember("volunteer", "Olly");
      const cam = await campaign.addMember("volunteer", "Cam");
      await campaign.admin.trpc.phone.update.mutate({
        id,
        assigneeIds: [maryJo, pat, olly].map(({ memberId }) => memberId),
      });
      return { id, admin: campaign.admin, maryJo, pat, olly, cam };
    },
  );
  const servers = await Promise.all([
    spawnServer(environment),
    spawnServer(environment),
  ]);
  return { ...seeded, servers, remove };
}

const rowOf = (floor: Page, name: string) =>
  floor.getByRole("group", { name, exact: true });

async function sendMessage(floor: Page, to: string, text: string) {
  await press(floor, `Message ${to}`);
  await floor.getByRole("textbox", { name: "Message" }).fill(text);
  await press(floor, "Send");
}

test.skip(!process.env.TEST_POSTGRES_URL, "Two processes need PostgreSQL.");

let night: Awaited<ReturnType<typeof startNight>>;
test.beforeAll(async () => {
  night = await startNight();
});
test.afterAll(async () => {
  await Promise.all(night.servers.map((server) => server.stop()));
  await night.remove();
});

test("a night with an organizer, a captain and three callers, one paired and one going offline, on two server processes", async ({
  open,
}) => {
  const { id, servers } = night;
  const [one, other] = servers.map(({ url }) => `${url}/app`);
  const wide = { viewport: DESKTOP };
  const organizer = await open(night.admin, `${one}/calls/${id}`, wide);
  const captain = await open(night.cam, `${other}/`);
  const maryJo = await open(night.maryJo, `${other}/call/${id}`);
  await expect(voterOnScreen(maryJo)).toHaveText("Voter0 Example");
  const pat = await open(night.pat, `${one}/call/${id}`, wide);
  const olly = await open(night.olly, `${one}/call/${id}`);
  const patsPhone = await open(null, `${other}${await pairPhone(pat)}`);
  const dialled = await Promise.all([maryJo, patsPhone, olly].map(watchDialer));
  const expectOnFloors = async (name: string, words: string | RegExp) => {
    for (const floor of [organizer, captain])
      await expect(rowOf(floor, name)).toContainText(words);
  };

  await test.step("the organizer names a captain, who sets a goal", async () => {
    await press(organizer, "Open the floor");
    await press(organizer, /^Captain/);
    await choose(organizer, "Cam");
    await press(organizer, "Save");
    await press(captain, /^Run the floor: Tuesday calls/);
    await press(captain, "Set a goal");
    await choose(captain, "Dials");
    await captain.getByLabel("How many").fill("4");
    await press(captain, "Save");
    await expect(organizer.getByText("0 of 4 dials")).toBeVisible();
    await expect(captain.getByText("3 idle")).toBeVisible();
  });

  await test.step("the floor follows a call, a raised hand and its answer", async () => {
    await press(maryJo, CALL);
    await expectOnFloors("Mary Jo", "Calling");
    await press(maryJo, "Raise your hand");
    await expectOnFloors("Mary Jo", "Hand raised");
    await sendMessage(organizer, "Mary Jo", "On my way");
    await expect(maryJo.getByText("On my way")).toBeVisible();
    await press(captain, "Lower hand: Mary Jo");
    await expect(maryJo.getByText("Your hand is up.")).toBeHidden();
    await sendMessage(captain, "everyone", "Pizza is here");
    for (const caller of [maryJo, pat, olly])
      await expect(caller.getByText("Pizza is here")).toBeVisible();
  });

  await test.step("a quality conversation arrives, and only the organizer is told with whom", async () => {
    await choose(maryJo, "Yes");
    await maryJo.getByRole("switch", { name: /Quality conversation/ }).click();
    await maryJo.getByLabel("Notes").fill(NOTE);
    await press(maryJo, "Next");
    await expectOnFloors("Mary Jo", /Idle.*1 conversation · 6 dials an hour/);
    const feedOf = (floor: Page) =>
      floor.getByRole("group", { name: "Quality conversations" });
    await expect(feedOf(organizer)).toContainText(
      "Mary Jo with Voter0 Example",
    );
    await expect(feedOf(organizer)).toContainText(NOTE);
    await expect(feedOf(captain)).toContainText("Mary Jo");
    await expect(feedOf(captain)).not.toContainText(/Voter0|bridge/);
    expect(await accessibilityFaults(captain)).toEqual([]);
    expect(await scrollsSideways(captain)).toBe(false);
  });

  await test.step("one caller works on without a connection", async () => {
    await olly.context().setOffline(true);
    await expectOnFloors("Olly", "Offline");
    await logMiss(olly);
    await logMiss(olly);
    await expect(olly.getByText("2 unsynced")).toBeVisible();
  });

  await test.step("a pause stops new dials, and leaves the paired caller's call to be saved", async () => {
    await expect(
      patsPhone.getByText(await voterOnScreen(pat).innerText()),
    ).toBeVisible();
    await press(patsPhone, CALL);
    await expectOnFloors("Pat", "Calling");
    await organizer.goBack();
    await press(organizer, "Manage");
    await press(organizer, /^Pause/);
    await expect(captain.getByText("This phone bank is paused.")).toBeVisible();
    await expect(maryJo.getByText(/^Don't call Voter/)).toBeVisible();
    await choose(pat, "No answer");
    await expect(rowOf(captain, "Pat")).toContainText("Wrapping up");
    await press(pat, "Next");
    await expect(pat.getByText("Calling is paused")).toBeVisible();
    await expect(patsPhone.getByRole("button", { name: CALL })).toBeHidden();
  });

  await test.step("the offline results reach the projector, and their caller hears of the pause", async () => {
    await press(organizer, "Open the floor");
    await press(organizer, "Projector view");
    const wall = organizer.getByRole("dialog");
    await expect(wall).toContainText("2 of 4");
    await olly.context().setOffline(false);
    await expect(wall).toContainText(/4 of 4.*Goal reached/);
    await expect(wall).not.toContainText(/Voter|bridge/);
    await expect(olly.getByText(/^Don't call Voter/)).toBeVisible();
    await expect(rowOf(captain, "Olly")).toContainText(/Idle.*2 dials/);
  });

  await test.step("each dial went to a different number and was saved once, and the captain got nothing else", async () => {
    expect(dialled.map((numbers) => numbers.length)).toEqual([1, 1, 2]);
    expect(new Set(dialled.flat()).size).toBe(4);
    const reportFor = ({ token }: { token: string }) =>
      callerFor(servers[1], token).request(
        "GET",
        `/phone-assignments/${id}/report`,
      );
    expect((await reportFor(night.admin)).body).toMatchObject({ attempts: 4 });
    expect((await reportFor(night.cam)).status).toBe(403);
  });
});
