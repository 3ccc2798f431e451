import { readdirSync } from "node:fs";

import { newCanvass } from "@field/api/testing";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  mapSettled,
  test,
} from "../support";
import { logNextDoor } from "../support/canvasser";

const heading = (page, name) => page.getByRole("heading", { name });
const button = (page, name) => page.getByRole("button", { name });
const addCampaign = ({ admin }) =>
  admin.ok("POST", "/campaigns", {
    name: "Sample for Mayor",
    level: "local",
    state: "FL",
  });

const ROUTES = readdirSync(
  new URL("../../apps/expo/src/app/(member)", import.meta.url),
  { recursive: true, encoding: "utf8" },
)
  .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
  .map((file) =>
    `/${file.replace(/\(tabs\)\/|(index)?\.tsx/g, "")}`.replace("[id]", "new"),
  );
const FOR_VOLUNTEERS =
  /^\/(|assistant|profile|call|canvass|collect|my-follow-ups|floor)(\/|$)/;

test("every route but a volunteer's own tells them that it is not for their role", async ({
  campaign,
  open,
  server,
}) => {
  test.slow();
  const page = await open(await campaign.addMember(), "/");
  expect(ROUTES).toContain("/scripts/new");
  for (const route of ROUTES.filter((each) => !FOR_VOLUNTEERS.test(each))) {
    await page.goto(`${server.url}/app${route}`);
    await expect(heading(page, "Not for your role"), route).toBeVisible();
  }
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, "Go to Home").click();
  await expect(page.getByRole("link", { name: "Home" })).toHaveAttribute(
    "aria-current",
    "page",
  );
});

test("an admin who is made a volunteer loses the open screen and the assistant's history, without a tap", async ({
  campaign,
  open,
}) => {
  const member = await campaign.addMember("admin");
  const question = "How much have we raised so far?";
  await member.ok("POST", "/assistant", { message: question });
  const page = await open(member, "/assistant", { viewport: DESKTOP });
  await expect(page.getByText(question)).toBeVisible();
  await page.getByRole("link", { name: "Donors" }).click();
  await expect(heading(page, /donors/i).first()).toBeVisible();

  await campaign.admin.ok("PATCH", `/members/${member.memberId}`, {
    role: "volunteer",
  });
  await expect(heading(page, "Not for your role")).toBeVisible();
  await expect(page.getByText("Your role is now Volunteer.")).toBeVisible();
  await button(page, "Go to Home").click();
  await expect(heading(page, "Not for your role")).toBeHidden();
  await page.getByRole("link", { name: "Assistant" }).click();
  await expect(page.getByText("What would you like to know?")).toBeVisible();
  await expect(page.getByText(question)).toHaveCount(0);
});

test("each window keeps its own campaign through a reload", async ({
  campaign,
  open,
  server,
}) => {
  await addCampaign(campaign);
  const first = await open(campaign.admin, "/", { viewport: DESKTOP });
  await button(first, /Example for Council/).click();
  const second = await first.context().newPage();
  await second.goto(`${server.url}/app/`);
  await button(second, /Example for Council: switch/).click();
  await button(second, /Sample for Mayor/).click();
  await expect(button(second, /Sample for Mayor: switch/)).toBeVisible();

  await first.reload();
  await expect(button(first, /Example for Council: switch/)).toBeVisible();
  await second.reload();
  await expect(button(second, /Sample for Mayor: switch/)).toBeVisible();
});

test("deleting one of two campaigns leads each of its windows to the picker, with word of it", async ({
  campaign,
  open,
}) => {
  await addCampaign(campaign);
  const page = await open(campaign.admin, "/", { viewport: DESKTOP });
  await button(page, /Example for Council/).click();
  await page.getByRole("link", { name: "Data" }).click();
  await button(page, "Delete campaign").click();
  const other = await page.context().newPage();
  await other.goto(page.url());
  await expect(heading(other, "Your data")).toBeVisible();
  await page.getByLabel("Campaign name").fill("Example for Council");
  await button(page, "Delete for good").click();

  await expect(
    page.getByText("Example for Council was deleted."),
  ).toBeVisible();
  for (const window of [page, other]) {
    await expect(
      window.getByText("Example for Council was deleted"),
    ).toBeVisible();
    await expect(button(window, "Delete campaign")).toHaveCount(0);
  }
  await page.goBack();
  await expect(heading(page, "Your campaigns")).toBeVisible();
  await button(page, /Sample for Mayor/).click();
  await expect(page.getByRole("link", { name: "Home" })).toHaveAttribute(
    "aria-current",
    "page",
  );
});

test("a volunteer who was removed while offline is told, and their doors reach the admin to keep or void", async ({
  campaign,
  open,
}) => {
  const { id, volunteer } = await newCanvass(campaign, 5);
  const page = await open(volunteer, `/canvass/${id}`);
  await mapSettled(page);
  await page.context().setOffline(true);
  for (const outcome of ["Talked", "Refused"]) await logNextDoor(page, outcome);
  await expect(page.getByText("2 unsynced")).toBeVisible();
  await campaign.admin.ok("DELETE", `/members/${volunteer.memberId}`);
  await logNextDoor(page, "Not home");
  await expect(page.getByText("3 unsynced")).toBeVisible();

  await page.context().setOffline(false);
  await expect(
    page.getByText("You were removed from Example for Council"),
  ).toBeVisible();
  await expect(page.getByText("1 result was not accepted")).toBeVisible();
  const { results } = await campaign.admin.trpc.turfs.packet.query({ id });
  expect(results.map(({ outcome }) => outcome)).toEqual(["talked", "refused"]);

  const office = await open(campaign.admin, "/");
  await office.getByText("Wren Walker logged before their removal").click();
  await expect(button(office, /Void 2/)).toBeVisible();
});
