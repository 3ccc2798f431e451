import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { RECEIPT_DAYS } from "@field/validators/platform/repeat-options";

import { fieldRouter } from "../../root";
import {
  callerFor,
  everyProcedure,
  losingCommit,
  newCampaign,
  newUser,
  startStandIn,
  startTestServer,
  testServer,
} from "../../testing";
import { createApiHandler } from "../http/api-handler";
import { pruneChore } from "../jobs/upkeep";

const WORLD = {
  type: "Polygon",
  coordinates: [
    [
      [-125, 24],
      [-66, 24],
      [-66, 50],
      [-125, 50],
      [-125, 24],
    ],
  ],
};
const SCRIPT = { title: "Hello", body: "Hello", questions: [] };
const LAYER = JSON.stringify({
  type: "FeatureCollection",
  features: [{ type: "Feature", properties: { name: "One" }, geometry: WORLD }],
});
const VOTERS =
  "First name,Last name,Address,Lat,Lng\nAda,Fable,1 Test St,30.4,-84.2\n";

async function furnished() {
  const campaign = await newCampaign();
  const post = (path, body) => campaign.admin.ok("POST", path, body);
  return {
    campaign,
    listId: await campaign.addList(await campaign.addVoters(3)),
    scriptId: (await post("/scripts", SCRIPT)).id,
    donorId: (
      await post("/donors", { name: "Ada Fable", phone: "850 555 0199" })
    ).id,
  };
}

const json = (path, body) => (caller, requestId) =>
  caller.request("POST", path, { ...body, requestId });
const upload = (path, name, content, fields) => (caller, requestId) =>
  caller.upload(path, { name, content }, { ...fields, requestId });
const rowsIn = async (campaign, table) =>
  (await campaign.transact(({ sql }) => sql(`select from ${table}`))).length;

const KINDS = [
  ["list", "saved_list", () => json("/lists", { name: "All" })],
  ["script", "script", () => json("/scripts", SCRIPT)],
  ["invite", "invite", () => json("/invites", { role: "volunteer" })],
  [
    "petition",
    "petition",
    () =>
      json("/petitions", { title: "Park", threshold: 2, jurisdiction: "Town" }),
  ],
  [
    "phone bank",
    "phone_assignment",
    ({ listId, scriptId }) =>
      json("/phone-assignments", { name: "Calls", listId, scriptId }),
  ],
  [
    "turf",
    "turf",
    ({ listId }) => json("/turfs", { name: "East", listId, polygon: WORLD }),
  ],
  [
    "split",
    "turf",
    ({ listId }) =>
      json("/turfs/split", { name: "Part", listId, doorsPerTurf: 50 }),
  ],
  ["donor", "donor", () => json("/donors", { name: "Ben Fable" })],
  [
    "gift",
    "donation",
    ({ donorId }) =>
      json(`/donors/${donorId}/gifts`, { amount: "25", date: "2026-02-01" }),
  ],
  [
    "call block",
    "call_block",
    () =>
      json("/call-blocks", {
        start: "2030-01-02T15:00:00Z",
        end: "2030-01-02T16:00:00Z",
        from: { search: {} },
      }),
  ],
  [
    "layer",
    "layer",
    () =>
      upload("/layers", "one.geojson", LAYER, {
        name: "Wards",
        kind: "district",
      }),
  ],
  ["import", "voter_import", () => upload("/imports", "voters.csv", VOTERS)],
];

test.each(KINDS)(
  "a %s asked for at the same instant, and again later, is made once",
  async (_, table, request) => {
    const given = await furnished();
    const { campaign } = given;
    const before = await rowsIn(campaign, table);
    const requestId = randomUUID();
    const send = () => request(given)(campaign.admin, requestId);
    const replies = [
      ...(await Promise.all([send(), send(), send()])),
      await send(),
    ];
    for (const { status, body } of replies)
      expect([status, body]).toEqual([200, replies[0].body]);
    expect(await rowsIn(campaign, table)).toBe(before + 1);
  },
);

test.each(KINDS)(
  "a %s whose server went down as it committed is not made again by another",
  async (_, table, request) => {
    const given = await furnished();
    const { campaign } = given;
    const { services } = campaign.server;
    const before = await rowsIn(campaign, table);
    const quiet = {
      ...services,
      log: services.log.child({}, { level: "silent" }),
    };
    const doomed = await startStandIn(
      createApiHandler(
        losingCommit(quiet, /insert into "request_receipt"/, {
          staysDown: true,
        }),
        fieldRouter,
      ),
    );
    const requestId = randomUUID();
    const lost = await request(given)(
      callerFor(doomed, campaign.admin.token),
      requestId,
    );
    await doomed.stop();
    expect(lost.status).toBe(503);
    expect(await rowsIn(campaign, table)).toBe(before + 1);

    expect((await request(given)(campaign.admin, requestId)).status).toBe(200);
    expect(await rowsIn(campaign, table)).toBe(before + 1);
  },
);

test("a campaign is made once, and again only after it is deleted", async () => {
  const server = await testServer();
  const organizer = callerFor(server, (await newUser(server)).token);
  const body = {
    name: "Fable for Mayor",
    level: "local",
    state: "FL",
    requestId: randomUUID(),
  };
  const create = () => organizer.ok("POST", "/campaigns", body);
  const [first, second] = await Promise.all([create(), create()]);
  expect(second).toEqual(first);
  expect((await organizer.ok("GET", "/me")).memberships).toHaveLength(1);
  await organizer.trpc.campaignData.erase.mutate({ name: body.name });
  expect(await create()).not.toEqual(first);
});

test("a repeat with other details gets the first reply and word of it, even once its list is gone", async () => {
  const { campaign, listId } = await furnished();
  const requestId = randomUUID();
  const draw = (name) =>
    json("/turfs", { name, listId, polygon: WORLD })(campaign.admin, requestId);
  const first = await draw("East");
  await campaign.admin.ok("DELETE", `/lists/${listId}`);
  const [same, changed] = [await draw("East"), await draw("West")];
  expect([same.body, changed.body]).toEqual([first.body, first.body]);
  expect(
    [same, changed].map(({ headers }) => headers.get("x-changes-ignored")),
  ).toEqual(["false", "true"]);
});

test("a refused request leaves its id free, and an id belongs to one account and one route", async () => {
  const { campaign, listId } = await furnished();
  const requestId = randomUUID();
  const draw = (caller, list) =>
    json("/turfs", { name: "East", listId: list, polygon: WORLD })(
      caller,
      requestId,
    );
  expect((await draw(campaign.admin, randomUUID())).status).toBe(404);
  await draw(campaign.admin, listId);
  await draw(await campaign.addMember("admin"), listId);
  expect(await rowsIn(campaign, "turf")).toBe(2);
  expect(
    (await json("/lists", { name: "All" })(campaign.admin, requestId)).body
      .count,
  ).toBe(3);
});

test("a repeated upload keeps one copy of the file, and reports what the first one added", async () => {
  const campaign = await newCampaign();
  const requestId = randomUUID();
  const voters = upload("/imports", "voters.csv", VOTERS);
  const numbers = upload(
    "/do-not-call/upload",
    "numbers.csv",
    "Phone\n850 555 0100\n",
  );
  for (let sent = 0; sent < 2; sent++) {
    await voters(campaign.admin, requestId);
    expect((await numbers(campaign.admin, requestId)).body.added).toBe(1);
  }
  expect(await rowsIn(campaign, "file_chunk")).toBe(1);
  expect((await numbers(campaign.admin, "1")).body.message).toMatch(
    /^requestId: /,
  );
});

test("a password is given again, yet neither it nor the request's id is stored, and in time it is forgotten", async () => {
  const server = await startTestServer();
  try {
    const { admin } = await newCampaign(server);
    const requestId = randomUUID();
    const connect = () =>
      admin.ok("POST", "/integrations/actblue", { requestId });
    const receipts = () =>
      server.services.database.sql("select * from request_receipt");
    const { password } = await connect();
    expect(await connect()).toMatchObject({ password });
    const [stored] = await receipts();
    for (const secret of [password, requestId])
      expect(JSON.stringify(stored)).not.toContain(secret);

    server.setClock(new Date(Date.now() + (RECEIPT_DAYS + 1) * 86_400_000));
    await pruneChore.run(server.services);
    expect(await receipts()).toEqual([]);
  } finally {
    await server.stop();
  }
});

test("the only members' POST routes with no requestId are those that can make no twin", () => {
  const others = everyProcedure.filter(
    ({ type, route, access, creates }) =>
      type === "mutation" &&
      route.method === "POST" &&
      access !== "public" &&
      !creates,
  );
  expect(others.map(({ route }) => route.path).sort()).toMatchInlineSnapshot(`
    [
      "/assistant",
      "/attempts/batch",
      "/auth/merge",
      "/auth/sign-out",
      "/do-not-call/remove",
      "/donors/{id}/merge",
      "/imports/{id}/cancel",
      "/imports/{id}/conflicts",
      "/imports/{id}/keep-by-zip",
      "/imports/{id}/missing/inactive",
      "/imports/{id}/undo",
      "/integrations/actblue/sync",
      "/integrations/plaid/banks/{id}/sync",
      "/integrations/plaid/finish",
      "/integrations/plaid/link",
      "/layers/preview",
      "/layers/{id}/results/remove",
      "/list-refreshes/{id}/undo",
      "/lists/{id}/refresh",
      "/lists/{listId}/dispatch-turfs",
      "/me/devices/link",
      "/me/photo",
      "/phone-assignments/{id}/claim",
      "/phone-assignments/{id}/dial",
      "/phone-assignments/{id}/leave",
      "/phone-assignments/{id}/next",
      "/phone-assignments/{id}/skip",
      "/phone-assignments/{id}/status",
      "/phone-assignments/{id}/sync-list",
      "/sample",
      "/signatures",
      "/tags/remove",
      "/turfs/{id}/dispatch",
      "/turfs/{id}/opened",
      "/voters/{id}/merge",
      "/voters/{id}/move",
      "/voters/{id}/restore",
      "/voters/{id}/tell-apart",
    ]
  `);
});
