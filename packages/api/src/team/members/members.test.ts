import { expect, test } from "vitest";

import { initials } from "@field/rules/team/initials";

import {
  callerFor,
  joinByCode,
  logACall,
  newCampaign,
  newPhoneBank,
} from "../../testing";
import { notify } from "../notices/notify";

const rosterOf = async (admin) => (await admin.ok("GET", "/members")).members;
const logOf = async (admin) =>
  (await admin.trpc.audit.list.query({})).entries.map(({ summary }) => summary);

test("the roster sorts names as a person would", async () => {
  const campaign = await newCampaign();
  for (const name of ["李明", "dana lee", "Zed", "Émile", "Cher"])
    await joinByCode(campaign, name);
  const names = (await rosterOf(campaign.admin)).map(
    ({ displayName }) => displayName,
  );
  expect(names).toEqual([
    "Cher",
    "dana lee",
    "Émile",
    "Test admin",
    "Zed",
    "李明",
  ]);
  expect(names.map(initials)).toEqual(["C", "DL", "É", "TA", "Z", "李"]);
});

test("the roster shows a member's invite, work and last activity", async () => {
  const { id, campaign } = await newPhoneBank(5, { name: "Ward 4" });
  const invite = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const volunteer = await joinByCode(campaign, "Dana Example", invite.code);
  await logACall(volunteer, id);
  const tomorrow = new Date(Date.now() + 86_400_000);
  campaign.server.setClock(tomorrow);
  await volunteer.ok("GET", "/me");
  expect((await rosterOf(campaign.admin))[0]).toMatchObject({
    invite: { id: invite.id, code: invite.code },
    work: ["Ward 4"],
    calls: 1,
    doors: 0,
    email: null,
    codeOnly: true,
    lastActiveAt: tomorrow.toISOString(),
  });
});

test("a role change takes effect on the next request, and is logged", async () => {
  const { admin, addMember } = await newCampaign();
  const member = await addMember("volunteer", "Dana Example");
  const statusAs = async (role) => {
    await admin.ok("PATCH", `/members/${member.memberId}`, { role });
    return (await member.request("GET", "/members")).status;
  };
  expect([await statusAs("admin"), await statusAs("finance")]).toEqual([
    200, 403,
  ]);
  expect(await logOf(admin)).toEqual([
    "Changed Dana Example from Admin to Finance",
    "Changed Dana Example from Volunteer to Admin",
  ]);
});

test("removing a volunteer who holds calls ends access, frees the holds and keeps the history", async () => {
  const bank = await newPhoneBank(3);
  const { admin } = bank.campaign;
  const [leaving, staying] = [
    await bank.addCaller("Dana Example"),
    await bank.addCaller(),
  ];
  await logACall(leaving, bank.id);
  // The spare is given up to a caller who has nobody; the voter on screen is not.
  expect(await staying.names()).toEqual(["Test2"]);

  await admin.ok("DELETE", `/members/${leaving.memberId}`);
  expect(
    (await leaving.request("POST", `/phone-assignments/${bank.id}/claim`))
      .status,
  ).toBe(403);
  expect(await staying.names()).toHaveLength(2);
  const kept = await bank.campaign.transact(({ sql }) =>
    sql(
      "select display_name as name from attempt a join member m on m.campaign_id = a.campaign_id and m.id = member_id",
    ),
  );
  expect(kept).toEqual([{ name: "Dana Example" }]);
  expect(await logOf(admin)).toContain("Removed Dana Example from the team");
  expect(
    (await admin.request("DELETE", `/members/${leaving.memberId}`)).status,
  ).toBe(404);
});

test("a lower role loses the assistant's history and the notices, and a higher one keeps them", async () => {
  const { admin, addMember, transact } = await newCampaign();
  const member = await addMember("finance");
  await member.ok("POST", "/assistant", { message: "How is fundraising?" });
  await transact((scope) =>
    notify(scope, [member.memberId], { text: "A deposit", path: "/donors" }),
  );
  const keptAs = async (role) => {
    await admin.ok("PATCH", `/members/${member.memberId}`, { role });
    return [
      (await member.ok("GET", "/assistant")).messages.length,
      (await member.ok("GET", "/notices")).notices.length,
    ];
  };
  expect(await keptAs("admin")).toEqual([2, 1]);
  expect(await keptAs("volunteer")).toEqual([0, 0]);
});

test("another campaign's member is not found", async () => {
  const [{ admin }, theirs] = [await newCampaign(), await newCampaign()];
  const path = `/members/${(await joinByCode(theirs)).memberId}`;
  const replies = [
    await admin.request("DELETE", path),
    await admin.request("PATCH", path, { role: "admin" }),
    await admin.request("POST", `${path}/return-code`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

const STEP_DOWNS = [
  ["DELETE", undefined],
  ["PATCH", { role: "volunteer" }],
];

test.each(STEP_DOWNS)(
  "%s is refused for the last admin",
  async (method, body) => {
    const { admin } = await newCampaign();
    expect(
      await admin.request(method, `/members/${admin.memberId}`, body),
    ).toMatchObject({
      status: 409,
      body: {
        message: "A campaign needs an admin. Make someone else an admin first.",
      },
    });
  },
);

test.each(STEP_DOWNS)(
  "two admins who %s at the same instant leave one admin",
  async (method, body) => {
    for (const targetsOther of [true, false, true, false]) {
      const { admin, addMember, transact } = await newCampaign();
      const pair = [admin, await addMember("admin")];
      const replies = await Promise.all(
        pair.map((actor, n) =>
          actor.request(
            method,
            `/members/${pair[targetsOther ? 1 - n : n].memberId}`,
            body,
          ),
        ),
      );
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
      expect(
        await transact(({ sql }) =>
          sql("select from member where role = 'admin' and removed_at is null"),
        ),
      ).toHaveLength(1);
    }
  },
);

test.each(STEP_DOWNS)(
  "after %s a former admin cannot come back on a staff code that they saw",
  async (method, body) => {
    const { admin, addMember, server } = await newCampaign();
    const former = await addMember("admin");
    const invites = [
      await former.ok("POST", "/invites", { role: "admin" }),
      await former.ok("POST", "/invites", { role: "volunteer" }),
    ];
    await admin.ok(method, `/members/${former.memberId}`, body);
    const replies = await Promise.all(
      invites.map(({ code }) =>
        callerFor(server).request("POST", "/join", {
          code,
          name: "Test Returner",
        }),
      ),
    );
    expect(replies.map(({ status }) => status)).toEqual([409, 200]);
  },
);
