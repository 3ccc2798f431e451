import { afterEach, expect, test } from "vitest";

import {
  callerFor,
  newPhoneBank,
  passMinutes,
  testServer,
} from "../../testing";

afterEach(async () => (await testServer()).setClock(null));

async function pair() {
  const bank = await newPhoneBank(4);
  const caller = await bank.addCaller();
  const { phone } = (await caller.claim()).calls[0]!;
  const { url } = await caller.trpc.pairing.start.mutate();
  const key = new URL(url).searchParams.get("key")!;
  const dial = (number = phone) =>
    callerFor(bank.campaign.server).trpc.pairing.dial.mutate({
      key,
      id: bank.id,
      phone: number,
    });
  return { bank, admin: bank.campaign.admin, caller, phone, key, dial };
}

test("a paired phone may dial only what its caller may, and its key signs nobody in", async () => {
  const { bank, admin, phone, key, dial } = await pair();
  expect(await dial()).toMatchObject({ allowed: true });
  const { calls } = await (await bank.addCaller()).claim();
  expect(await dial(calls[0]!.phone)).toMatchObject({ allowed: false });
  await admin.trpc.doNotCall.add.mutate({ phone });
  expect(await dial()).toEqual({ allowed: false, reason: "do_not_call" });
  await expect(
    callerFor(bank.campaign.server, key).trpc.phone.claim.mutate({
      id: bank.id,
    }),
  ).rejects.toThrow("Sign in");
});

test("a paired phone hears its call and none of its caller's messages, until they sign out", async () => {
  const { bank, admin, caller, phone, key } = await pair();
  const { body } = await fetch(
    `${bank.campaign.server.url}/api/trpc/pairing.events`,
    {
      headers: { "x-pairing-key": key },
    },
  );
  let heard = "";
  const ended = (async () => {
    for await (const part of body.pipeThrough(new TextDecoderStream()))
      heard += part;
  })();
  const hears = (text) =>
    expect.poll(() => heard, { timeout: 10_000 }).toContain(text);
  await hears("paired_call");
  await admin.trpc.floor.sendMessage.mutate({
    id: bank.id,
    memberId: caller.memberId,
    text: "Private word",
  });
  await caller.trpc.pairing.show.mutate({
    call: { assignmentId: bank.id, phone, name: "Ana Example" },
  });
  await hears("Ana Example");
  await caller.trpc.auth.signOut.mutate();
  await ended;
  expect(heard).not.toContain("Private word");
});

type Paired = Awaited<ReturnType<typeof pair>>;

test.each<[string, (paired: Paired) => unknown]>([
  ["unpairing", ({ caller }) => caller.trpc.pairing.end.mutate()],
  ["pairing another", ({ caller }) => caller.trpc.pairing.start.mutate()],
  ["signing out", ({ caller }) => caller.trpc.auth.signOut.mutate()],
  [
    "removal",
    ({ admin, caller }) => admin.ok("DELETE", `/members/${caller.memberId}`),
  ],
  ["twelve hours", ({ bank }) => passMinutes(bank, 12 * 60)],
])("a pairing ends after %s", async (_cause, end) => {
  const paired = await pair();
  await end(paired);
  await expect(paired.dial()).rejects.toThrow("no longer paired");
});
