import { expect, test } from "vitest";

import { DAY_MS } from "@field/rules/platform/durations";

import {
  callerFor,
  eventually,
  losingCommit,
  newCampaign,
  newUser,
  startTestServer,
  testServer,
} from "../testing";
import { firstRunLink } from "./first-run";
import { openSample } from "./open-sample";
import { unfinishedSamplesChore } from "./unfinished-samples-chore";

test("the sample is made once, with a town, a list, a script, an open phone bank and an invite", async () => {
  const server = await testServer();
  const user = callerFor(server, (await newUser(server)).token);
  const doubleTap = await Promise.all([
    user.request("POST", "/sample"),
    user.request("POST", "/sample"),
  ]);
  expect(doubleTap.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await user.ok("POST", "/sample")).toEqual(
    doubleTap.find(({ status }) => status === 200).body,
  );
  expect((await user.ok("GET", "/me")).memberships).toMatchObject([
    { role: "admin", isSample: true },
  ]);

  const { voters } = await user.ok("POST", "/voters/search", {
    filters: {},
    limit: 1000,
  });
  expect(
    voters.filter(({ phone }) => phone && !/55501\d\d$/.test(phone)),
  ).toEqual([]);
  expect(
    (await user.ok("POST", "/voters/count", { filters: {} })).count,
  ).toBeCloseTo(10_000, -3.3);
  expect(await user.ok("GET", "/assignments/setup")).toEqual({
    hasVoters: true,
    hasList: true,
    hasScript: true,
    hasAssignment: true,
    hasVolunteers: true,
  });

  const count = async (filters) =>
    (await user.ok("POST", "/voters/count", { filters })).count;
  const shown = {
    goal: (await user.ok("GET", "/goal")).dailyPace,
    ballots: await count({ alreadyVoted: true }),
    spanish: await count({ languages: ["es"] }),
    results: (await user.trpc.contests.list.query()).contests.length,
    followUps: (await user.ok("GET", "/follow-ups")).followUps.length,
    shifts: (await user.ok("GET", "/shifts")).shifts.length,
  };
  expect(Object.keys(shown).filter((what) => !shown[what])).toEqual([]);

  const [bank] = (await user.ok("GET", "/phone-assignments")).assignments;
  const floor = await user.ok("GET", `/phone-assignments/${bank.id}/floor`);
  expect(floor.callers.reduce((sum, { dials }) => sum + dials, 0)).toBe(
    floor.today.dials,
  );
});

test("a sample that a crash cuts short is never shown and is later erased, and the next try builds a whole one", async () => {
  const server = await startTestServer();
  const { userId, token } = await newUser(server);
  const user = callerFor(server, token);
  const crashing = losingCommit(server.services, /insert into "?voter\b/, {
    staysDown: true,
  });
  await expect(openSample(crashing, userId)).rejects.toThrow("terminated");
  expect((await user.ok("GET", "/me")).memberships).toEqual([]);

  const { campaignId } = await user.ok("POST", "/sample");
  expect((await user.ok("GET", "/assignments/setup")).hasAssignment).toBe(true);

  server.setClock(new Date(Date.now() + DAY_MS));
  await unfinishedSamplesChore.run(server.services);
  expect(
    await server.services.database.sql("select campaign_id from campaign"),
  ).toEqual([{ campaign_id: campaignId }]);
  await server.stop();
});

test("the first-run link works once, and only with its key", async () => {
  const server = await startTestServer();
  const stranger = callerFor(server);
  const key = new URL(await firstRunLink(server.services)).searchParams.get(
    "key",
  );
  expect(
    (await stranger.request("POST", "/sample/start", { key: "guess" })).status,
  ).toBe(404);
  const { token, campaignId } = await stranger.ok("POST", "/sample/start", {
    key,
  });
  expect(
    (await callerFor(server, token).ok("GET", "/me")).memberships,
  ).toMatchObject([{ campaignId, role: "admin" }]);
  expect(
    (await stranger.request("POST", "/sample/start", { key })).status,
  ).toBe(409);
  expect(await firstRunLink(server.services)).toBeUndefined();
  await server.stop();
});

test("the practice files import into an empty campaign with no rejected row", async () => {
  const { admin, server } = await newCampaign();
  const fetchFile = async (kind) => {
    const { name, path } = (await admin.ok("GET", "/sample/files")).files.find(
      (file) => file.path.endsWith(kind),
    );
    return {
      name,
      content: await (
        await fetch(server.url + path, { headers: admin.headers })
      ).blob(),
    };
  };
  expect(
    (await admin.upload("/streets", await fetchFile("streets"))).status,
  ).toBe(200);
  const { id } = (await admin.upload("/imports", await fetchFile("voters")))
    .body;
  await admin.ok("POST", `/imports/${id}/run`, {});
  const report = await eventually(async () => {
    const now = await admin.ok("GET", `/imports/${id}`);
    return now.status !== "running" && now;
  });
  expect(report).toMatchObject({ status: "done", rejected: [] });

  const layer = (
    await admin.upload("/layers", await fetchFile("precincts"), {
      name: "Precincts",
      kind: "precinct",
    })
  ).body;
  const { byArea } = await admin.ok("POST", "/voters/count", {
    filters: {},
    layerId: layer.id,
  });
  expect(Object.values(byArea).reduce((sum, count) => sum + count)).toBe(
    report.created,
  );
});
