import { expect, test, vi } from "vitest";

import { postgresForTests } from "@field/db/testing";
import { LIVE_LIMITS } from "@field/validators/platform/live-options";

import { changedIn, openWindow, publish, rooms } from "../../platform/live";
import { callerFor, listenLive, newCampaign } from "../../testing";

const hears = (listener, topic) =>
  vi.waitFor(() => expect(listener.topics()).toContain(topic), 10_000);

test("a stranger and another campaign's admin are refused", async () => {
  const [{ server, id }, other] = [await newCampaign(), await newCampaign()];
  await expect(
    listenLive(server, callerFor(server, "made-up", id)),
  ).rejects.toThrow("UNAUTHORIZED");
  await expect(
    listenLive(server, callerFor(server, other.admin.token, id)),
  ).rejects.toThrow("FORBIDDEN");
});

test("a change reaches each of an admin's windows, and no volunteer or other campaign", async () => {
  const [campaign, other] = [await newCampaign(), await newCampaign()];
  const { server, admin } = campaign;
  const volunteer = await listenLive(
    server,
    await campaign.addMember("volunteer"),
  );
  const outsider = await listenLive(server, other.admin);
  const windows = [
    await listenLive(server, admin),
    await listenLive(server, admin),
  ];
  await admin.ok("POST", "/invites", { role: "volunteer" });
  for (const window of windows) await hears(window, "invites");
  expect([...volunteer.topics(), ...outsider.topics()]).not.toContain(
    "invites",
  );
});

test("a transaction that fails announces nothing", async () => {
  const { server, admin, id, transact } = await newCampaign();
  const window = await listenLive(server, admin);
  await expect(
    transact(async (scope) => {
      changedIn(scope, rooms.admins(id), "undone");
      await scope.sql("select 1 / 0");
    }),
  ).rejects.toThrow();
  await transact(async (scope) => changedIn(scope, rooms.admins(id), "done"));
  await hears(window, "done");
  expect(window.topics()).not.toContain("undone");
});

test.each([
  [
    "removal",
    ({ admin }, member) => admin.ok("DELETE", `/members/${member.memberId}`),
    "FORBIDDEN",
  ],
  [
    "signing out",
    (_, member) => member.ok("POST", "/auth/sign-out"),
    "UNAUTHORIZED",
  ],
])(
  "%s ends a member's windows, and they cannot connect again",
  async (_, act, code) => {
    const campaign = await newCampaign();
    const member = await campaign.addMember("admin");
    const connect = () => listenLive(campaign.server, member);
    const windows = [await connect(), await connect()];
    await act(campaign, member);
    for (const window of windows) await window.ended;
    await expect(connect()).rejects.toThrow(code);
  },
);

test("a new role ends a member's window", async () => {
  const campaign = await newCampaign();
  const member = await campaign.addMember("admin");
  const window = await listenLive(campaign.server, member);
  await campaign.admin.ok("PATCH", `/members/${member.memberId}`, {
    role: "volunteer",
  });
  await window.ended;
  expect(window.events.at(-1).type).toBe("ended");
});

test("past an account's limit its oldest window is closed", async () => {
  const { services } = (await newCampaign()).server;
  const windows = [];
  while (windows.length <= LIVE_LIMITS.windowsPerAccount)
    windows.push(
      await openWindow(services, { owner: "many", rooms: [] }, undefined),
    );
  for (const window of windows) window.end(0);
  expect((await windows[0].events().next()).done).toBe(true);
  expect((await windows[1].events().next()).value.type).toBe("ended");
});

test("a window that reads nothing is closed rather than buffered for", async () => {
  const { services } = (await newCampaign()).server;
  const window = await openWindow(
    services,
    { owner: "slow", rooms: [] },
    undefined,
  );
  for (let sent = 0; sent < 500; sent++)
    window.send({ type: "beat", spreadMs: 0 });
  const kept = [];
  for await (const event of window.events()) kept.push(event);
  expect(kept).toHaveLength(LIVE_LIMITS.unreadEvents);
});

test.runIf(postgresForTests)(
  "a process that stops hearing PostgreSQL ends its windows, and then hears again",
  async () => {
    const { server, admin, id } = await newCampaign();
    const { database } = server.services;
    const before = await listenLive(server, admin);
    await database.sql(
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );
    await before.ended;
    const after = await listenLive(server, admin);
    publish(database, rooms.admins(id), { type: "changed", topics: ["again"] });
    await hears(after, "again");
  },
);
