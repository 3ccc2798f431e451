import { expect, test } from "vitest";

import { newPhoneBank, passMinutes, testServer } from "../../testing";

test("a voter who left the list stays in the queue until their call-back is made", async () => {
  (await testServer()).setClock("2027-03-01T20:00:00Z");
  const first = await newPhoneBank([{ firstName: "Owed", party: "Green" }]);
  const [owed] = first.voters;
  const { lists, voters, phone } = first.campaign.admin.trpc;
  const list = await lists.create.mutate({
    name: "Greens",
    filters: { parties: ["Green"] },
  });
  const bank = await first.another({ listId: list.id });
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(owed!, "call_back", { callBackAt: "2027-03-01T20:10:00Z" });
  await voters.correct.mutate({
    id: owed!.id,
    changes: { party: "Libertarian" },
  });
  await lists.refresh.mutate({ id: list.id });
  const sync = () => phone.syncList.mutate({ id: bank.id });
  expect(await sync()).toEqual({ added: 0, removed: 0, keptForCallBack: 1 });

  passMinutes(bank, 11);
  expect(await caller.names()).toEqual(["Owed"]);
  await caller.log(owed!, "talked");
  expect(await sync()).toEqual({ added: 0, removed: 1, keptForCallBack: 0 });
});
