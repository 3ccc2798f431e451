import { afterEach, beforeEach, expect, test } from "vitest";

import { openCodeOnlyAccount } from "@field/auth";

import {
  callerFor,
  joinByCode,
  newCampaign,
  signInByEmail,
  startTestServer,
} from "../../testing";
import { claimFirstAccount, firstAccountId } from "./first-account";

let server;

beforeEach(async () => {
  server = await startTestServer({
    environment: {
      PUBLIC_URL: "https://field.example.test",
      ORGANIZER_EMAILS: "Olive@example.test",
    },
  });
});
afterEach(() => server.stop());

const create = async (user) =>
  (
    await user.request("POST", "/campaigns", {
      name: "Example",
      level: "local",
      state: "OH",
    })
  ).status;

test("on a reachable server only the first account and named organizers create campaigns", async () => {
  const campaign = await newCampaign(server);
  const volunteer = await joinByCode(campaign);
  const volunteerWithEmail = await signInByEmail(
    server,
    "vic@example.test",
    await joinByCode(campaign),
  );
  expect(await firstAccountId(server.services.database)).toBeUndefined();

  const first = await signInByEmail(server, "first@example.test");
  const second = await signInByEmail(server, "second@example.test");
  const organizer = await signInByEmail(server, "olive@example.test");
  const everyone = [first, organizer, second, volunteer, volunteerWithEmail];
  expect(await Promise.all(everyone.map(create))).toEqual([
    200, 200, 403, 403, 403,
  ]);
  const offered = await Promise.all(
    everyone.map(
      async (user) => (await user.ok("GET", "/me")).mayCreateCampaigns,
    ),
  );
  expect(offered).toEqual([true, true, false, false, false]);

  await first.ok("DELETE", "/me", { eraseCampaigns: true });
  expect(await create(await signInByEmail(server, "third@example.test"))).toBe(
    403,
  );
});

test("a first account with no email is still first after adding one", async () => {
  const { database } = server.services;
  const { userId, token } = await openCodeOnlyAccount(database, new Date());
  expect([
    await claimFirstAccount(database, userId),
    await claimFirstAccount(database, "another"),
  ]).toEqual([true, false]);
  expect(
    await create(
      await signInByEmail(
        server,
        "first@example.test",
        callerFor(server, token),
      ),
    ),
  ).toBe(200);
});
