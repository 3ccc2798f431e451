import { expect, test } from "vitest";

import { newPhoneBank } from "../../testing";

async function speakerOf(bank, ...languages) {
  const caller = await bank.addCaller();
  await caller.ok("PATCH", "/me", { languages });
  return caller;
}

const waiting = async ({ id, campaign }) =>
  (await campaign.admin.trpc.phone.standings.query({ id })).languages;

test("a voter goes only to speakers of their language while one is calling", async () => {
  const bank = await newPhoneBank(
    ["es", "es-MX", "es", "es", "vi", "en", null].map((language) => ({
      language,
    })),
  );
  const [speaker, other] = [
    await speakerOf(bank, "en", "ES-419"),
    await bank.addCaller(),
  ];
  expect(await speaker.names()).toEqual(["Test0", "Test1", "Test2"]);
  expect(await other.names()).toEqual(["Test4", "Test5", "Test6"]);
  expect(await waiting(bank)).toEqual([
    { language: "es", waiting: 1, needSpeaker: 0 },
  ]);

  await speaker.trpc.phone.leave.mutate({ id: bank.id });
  expect(await (await bank.addCaller()).names()).toEqual([
    "Test0",
    "Test1",
    "Test2",
  ]);
});

test("when a speaker arrives, others give up their spares in that language but not the call on screen", async () => {
  const bank = await newPhoneBank(Array(6).fill({ language: "es" }));
  const other = await bank.addCaller();
  const [{ phone }] = (await other.next()).calls;
  await (await speakerOf(bank, "es")).claim();
  expect((await other.next({ onScreen: phone })).calls).toMatchObject([
    { phone, language: "es" },
  ]);
});

test("after Other language a voter waits for a speaker, until that is undone", async () => {
  const bank = await newPhoneBank(3);
  const [korean, undone, unknown] = bank.voters;
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(korean, "other_language", { language: "ko" });
  const mistake = await caller.log(undone, "other_language", {
    language: "ko",
  });
  await caller.log(unknown, "other_language");
  expect(await bank.reasons()).toEqual({ needs_speaker: 2, other_language: 1 });
  expect(await waiting(bank)).toEqual([
    { language: "ko", waiting: 2, needSpeaker: 2 },
  ]);
  expect((await caller.claim()).wait?.reason).toBe("needs_speaker");

  await caller.log(undone, null, { supersedes: mistake });
  expect(await caller.names()).toEqual(["Test1"]);
  expect(await (await speakerOf(bank, "es")).names()).toEqual([]);
  expect(await (await speakerOf(bank, "ko")).names()).toEqual(["Test0"]);
});

test("a language that is not a tag is refused", async () => {
  const caller = await (await newPhoneBank(0)).addCaller();
  await expect(
    caller.trpc.me.update.mutate({ languages: ["Spanish"] }),
  ).rejects.toThrow("BCP 47");
});
