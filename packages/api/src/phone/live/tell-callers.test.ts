import { expect, test, vi } from "vitest";

import { listenLive, newPhoneBank } from "../../testing";
import { votersChanged } from "../../voters/events";

async function callerAtWork() {
  const bank = await newPhoneBank(8);
  const caller = await bank.addCaller();
  const { calls } = await caller.claim();
  const connect = (who = caller) =>
    listenLive(bank.campaign.server, who, {
      assignmentId: bank.id,
      as: "caller",
    });
  return {
    ...bank,
    caller,
    calls,
    connect,
    admin: bank.campaign.admin,
    window: await connect(),
  };
}

const hears = (window, event) =>
  vi.waitFor(
    () => expect(window.events).toContainEqual(expect.objectContaining(event)),
    10_000,
  );
const typesOf = ({ events }) => events.map(({ type }) => type);

test("a caller hears a pause, new hours and a close", async () => {
  const { id, admin, window } = await callerAtWork();
  await admin.trpc.phone.setStatus.mutate({ id, status: "paused" });
  await hears(window, { type: "bank", status: "paused" });
  const callingHours = { from: "10:00", until: "11:00" };
  await admin.trpc.phone.update.mutate({ id, callingHours });
  await hears(window, { type: "bank", callingHours });
  await admin.trpc.phone.setStatus.mutate({ id, status: "closed" });
  await hears(window, { type: "bank", status: "closed" });
});

test("a blocked number is withdrawn from its holder alone, also if they connect later", async () => {
  const { admin, calls, window, connect, addCaller } = await callerAtWork();
  const teammate = await connect(await addCaller());
  const { phone } = calls[0];
  await admin.ok("POST", "/do-not-call", { phone });
  const withdrawn = { type: "withdrawn", phone, reason: "do_not_call" };
  await hears(window, withdrawn);
  expect((await connect()).events.slice(0, 3)).toMatchObject([
    { type: "bank" },
    withdrawn,
    { type: "ready" },
  ]);
  expect(typesOf(teammate)).not.toContain("withdrawn");
});

test("a voter who has voted is withdrawn", async () => {
  const { campaign, calls, window } = await callerAtWork();
  const { phone } = calls[0];
  await campaign.transact(async (scope) => {
    const [{ ordinal }] = await scope.sql(
      "update voter set already_voted = true where campaign_id = $1 and phone = $2 returning ordinal",
      [scope.campaignId, phone],
    );
    await votersChanged.announce(scope, [ordinal]);
  });
  await hears(window, { type: "withdrawn", phone, reason: "left_queue" });
});

test("a voter who is deleted is withdrawn", async () => {
  const { admin, calls, window } = await callerAtWork();
  const [{ phone, voters }] = calls;
  await admin.ok("DELETE", `/voters/${voters[0].id}`);
  await hears(window, { type: "withdrawn", phone, reason: "left_queue" });
});

test("someone taken off the phone bank, or never on it, hears nothing of it", async () => {
  const { id, admin, window, connect } = await callerAtWork();
  await admin.trpc.phone.update.mutate({ id, assigneeIds: [] });
  await window.ended;
  const outsider = (await newPhoneBank(1)).campaign.admin;
  for (const refused of [await connect(), await connect(outsider)])
    expect(refused.events[0]).toMatchObject({ type: "ready", admitted: false });
});

test("a caller who is shut out by a choice of callers is disconnected, and nobody else gets the call that they are on", async () => {
  const { id, campaign, addCaller } = await newPhoneBank(3);
  const [chosen, barred] = [await addCaller(), await campaign.addMember()];
  await campaign.transact(({ sql }) =>
    sql(
      "update member set joins_every_phone_bank = true where campaign_id = $1",
      [campaign.id],
    ),
  );
  await barred.trpc.phone.next.mutate({ id });
  const connect = () =>
    listenLive(campaign.server, barred, { assignmentId: id, as: "caller" });
  const window = await connect();
  await campaign.admin.trpc.phone.update.mutate({ id, onlyAssignees: true });
  await hears(window, { type: "ended" });
  expect((await connect()).events[0]).toMatchObject({ admitted: false });
  expect(await chosen.names()).toEqual(["Test1", "Test2"]);
});

test("leaving on one device withdraws the calls from another", async () => {
  const { id, caller, calls, window } = await callerAtWork();
  await caller.trpc.phone.leave.mutate({ id });
  for (const { phone } of calls)
    await hears(window, { type: "withdrawn", phone, reason: "taken" });
});

test.each([
  ["do_not_call", "do_not_call"],
  ["deceased", "left_queue"],
  ["disconnected", "left_queue"],
])(
  "undoing the void of %s withdraws the voter from whoever has them by then",
  async (outcome, reason) => {
    const { id, campaign, voters, addCaller } = await newPhoneBank(1);
    const [first, second] = [await addCaller(), await addCaller()];
    await first.claim();
    const resultId = await first.log(voters[0], outcome);
    const made = await campaign.admin.ok(
      "POST",
      `/results/${resultId}/void`,
      {},
    );
    const [{ phone }] = (await second.next()).calls;
    const window = await listenLive(campaign.server, second, {
      assignmentId: id,
      as: "caller",
    });
    await campaign.admin.ok("DELETE", `/voids/${made.id}`);
    await hears(window, { type: "withdrawn", phone, reason });
  },
);
