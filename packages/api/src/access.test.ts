// Walks every procedure in the router, so that a new one cannot be missed.
import { beforeAll, expect, test } from "vitest";

import { ROLES } from "@field/validators/platform/enums";

import { transactIn } from "./platform/services";
import { admitMember } from "./team/members/admit-member";
import {
  anIdOfEachKind,
  callerFor,
  callProcedure,
  everyProcedure,
  inputFor,
  newCampaign,
  newUser,
  tableDigests,
  testServer,
} from "./testing";

const forMembers = everyProcedure.filter(({ access }) => Array.isArray(access));
const call = (caller, procedure, id) =>
  callProcedure(caller, procedure, inputFor(procedure, id));

async function statuses(caller, among) {
  const seen = {};
  for (const procedure of among)
    (seen[(await call(caller, procedure, ids[0])).status] ??= []).push(
      procedure.name,
    );
  return seen;
}
const all = (among) => among.map(({ name }) => name);

let server, campaignId, admin, ids;

async function addMember(role) {
  const { userId, token } = await newUser(server);
  const memberId = await transactIn(
    server.services,
    campaignId,
  )((scope) =>
    admitMember(scope, { userId, role, displayName: "Test Member" }),
  );
  return { ...callerFor(server, token, campaignId), memberId };
}

beforeAll(async () => {
  server = await testServer();
  admin = callerFor(server, (await newUser(server)).token);
  ({ campaignId } = await admin.ok("POST", "/sample"));
  await admin.upload("/imports", {
    name: "voters.csv",
    content: "First Name,Last Name,Address\nAda,Samplewood,1 Example St\n",
  });
  await server.services.database.sql(
    "update voter set external_id = 'PRIVATE-' || ordinal::text where campaign_id = $1",
    [campaignId],
  );
  ids = Object.values(
    await anIdOfEachKind(server.services.database, campaignId),
  );
});

test("whatever is open to more than admins is exactly as reviewed in access.txt", async () => {
  const lines = everyProcedure
    .filter(({ access }) => String(access) !== "admin")
    .map(
      ({ name, access, route }) =>
        `${String(access).padEnd(24)}${name.padEnd(30)}${route.method} ${route.path}`,
    );
  await expect(`${lines.sort().join("\n")}\n`).toMatchFileSnapshot(
    "./access.txt",
  );
});

test("the walk's inputs pass validation, so that it reaches each procedure's own checks", () => {
  const refused = forMembers.flatMap((procedure) => {
    const issue = procedure.parser?.safeParse(inputFor(procedure, ids[0])).error
      ?.issues[0];
    return issue
      ? [`${procedure.name} ${issue.path.join(".")}: ${issue.message}`]
      : [];
  });
  expect(refused).toEqual([]);
});

test("a stranger, with no token or a made-up one, gets 401 from all but the public procedures", async () => {
  const guarded = everyProcedure.filter(({ access }) => access !== "public");
  expect(
    await statuses(callerFor(server, undefined, campaignId), guarded),
  ).toEqual({ 401: all(guarded) });
  expect(
    await statuses(callerFor(server, "made-up", campaignId), guarded),
  ).toEqual({ 401: all(guarded) });
});

test("a removed admin gets 403 from every campaign procedure at once", async () => {
  const removed = await addMember("admin");
  await removed.ok("GET", "/lists");
  await admin.ok("DELETE", `/members/${removed.memberId}`);
  expect(await statuses(removed, forMembers)).toEqual({ 403: all(forMembers) });
});

test.each(ROLES.filter((role) => role !== "admin"))(
  "a %s member gets 403 from every procedure that is not theirs",
  async (role) => {
    const others = forMembers.filter(({ access }) => !access.includes(role));
    expect(await statuses(await addMember(role), others)).toEqual({
      403: all(others),
    });
  },
);

test.each(["volunteer", "finance"])(
  "a %s member with no assignment reads no voter through any procedure",
  async (role) => {
    const member = await addMember(role);
    const leaks = [];
    for (const procedure of forMembers.filter(
      ({ access, name }) =>
        access.includes(role) && !name.startsWith("callTime."),
    ))
      for (const id of ids)
        if (
          JSON.stringify((await call(member, procedure, id)).body).includes(
            '"lastName"',
          )
        )
          leaks.push(procedure.name);
    expect(leaks).toEqual([]);
  },
);

test("another campaign's admin gets 403 on naming this campaign", async () => {
  const outsider = await newCampaign();
  expect(
    await statuses(
      callerFor(server, outsider.admin.token, campaignId),
      forMembers,
    ),
  ).toEqual({ 403: all(forMembers) });
});

test("another campaign's admin, using this campaign's ids, learns nothing and changes nothing", async () => {
  const outsider = await newCampaign();
  const before = await tableDigests(server.services.database, campaignId);
  const faults = [];
  for (const procedure of forMembers) {
    const takesId =
      procedure.route.path.includes("{") ||
      JSON.stringify(inputFor(procedure, ids[0])).includes(ids[0]);
    for (const id of takesId ? ids : ids.slice(0, 1)) {
      // An id that never existed must get the same answer, or the answer tells something.
      const unknownId = crypto.randomUUID();
      const [reply, control] = [
        await call(outsider.admin, procedure, id),
        await call(outsider.admin, procedure, unknownId),
      ];
      const text = JSON.stringify(reply.body);
      const leaked =
        [campaignId, ...ids].some(
          (ours) => ours !== id && text.includes(ours),
        ) || /PRIVATE-|Fable for/.test(text);
      if (
        leaked ||
        reply.status === 500 ||
        (takesId && reply.status !== control.status)
      )
        faults.push(`${procedure.name}: ${reply.status} ${text.slice(0, 100)}`);
    }
  }
  expect([...new Set(faults)]).toEqual([]);
  expect(await tableDigests(server.services.database, campaignId)).toEqual(
    before,
  );
  expect(
    (await outsider.admin.ok("POST", "/voters/count", { filters: {} })).count,
  ).toBe(0);
}, 300_000);
