import { expect, test } from "vitest";

import { newPhoneBank } from "../../testing";
import type { PhoneBank } from "../../testing";

const load = ({ campaign }: PhoneBank, content: string) =>
  campaign.admin.upload("/do-not-call/upload", {
    name: "blocked.csv",
    content,
  });

test("a loaded list blocks held numbers, and one that is imported only later", async () => {
  const bank = await newPhoneBank([{ phone: "+18505550141" }]);
  const caller = await bank.addCaller();
  await caller.claim();
  const { body } = await load(
    bank,
    "Name,Phone\nA,(850) 555-0141\nB,n/a\nC,850.555.0177\nD,8505550177\n",
  );
  expect(body).toEqual({
    added: 2,
    alreadyListed: 0,
    columns: ["Phone"],
    unreadable: { count: 1, rows: [3] },
  });
  expect(
    await caller.trpc.phone.dial.mutate({ id: bank.id, phone: "+18505550141" }),
  ).toEqual({ allowed: false, reason: "do_not_call" });
  expect(await caller.names()).toEqual([]);

  const later = await bank.campaign.addVoters([{ phone: "+18505550177" }]);
  const next = await bank.another({
    listId: await bank.campaign.addList(later),
  });
  expect(await next.reasons()).toEqual({ do_not_call: 1 });
});

test("a bare list keeps its first line, and a file with no numbers is refused", async () => {
  const bank = await newPhoneBank(1);
  expect((await load(bank, "850-555-0141\n850-555-0142\n")).body).toMatchObject(
    { added: 2 },
  );
  expect((await load(bank, "850-555-0142")).body).toMatchObject({
    added: 0,
    alreadyListed: 1,
  });
  expect((await load(bank, "Name\nAna\n")).status).toBe(400);
  expect(
    await bank.campaign.admin.trpc.doNotCall.list.query({ search: "555-0142" }),
  ).toMatchObject({
    total: 1,
    entries: [{ phone: "+18505550142", source: "file", note: "blocked.csv" }],
  });
});

test("an admin reverses a mis-tap, with a record, and later results do not bring it back", async () => {
  const bank = await newPhoneBank(1, { restHours: 0 });
  const { trpc } = bank.campaign.admin;
  const caller = await bank.addCaller();
  const { phone } = (await caller.claim()).calls[0]!;
  await caller.log(bank.voters[0]!, "do_not_call");
  await trpc.doNotCall.remove.mutate({ phone });
  await caller.log(bank.voters[0]!, "busy");
  expect(await caller.names()).toHaveLength(1);
  expect((await trpc.audit.list.query({})).entries[0]?.summary).toContain(
    "off the do-not-call list",
  );
});

test("a caller's undo does not lift a block that an admin also made", async () => {
  const bank = await newPhoneBank(1);
  const caller = await bank.addCaller();
  const { phone } = (await caller.claim()).calls[0]!;
  const supersedes = await caller.log(bank.voters[0]!, "do_not_call");
  await bank.campaign.admin.trpc.doNotCall.add.mutate({ phone });
  await caller.log(bank.voters[0]!, null, { supersedes });
  expect(await bank.reasons()).toEqual({ do_not_call: 1 });
});

test.each([
  ["two to a cell", "Phone,Cell\n850-555-0141 / 850-555-0142,8505550143.0", 3],
  ["with the area code apart", "850,5550141\n850,5550142", 2],
  ["after a three-digit id", "101,8505550141\n102,8505550142", 2],
])("numbers written %s are all blocked", async (_how, file, added) => {
  expect((await load(await newPhoneBank(1), file)).body).toMatchObject({
    added,
    unreadable: { count: 0 },
  });
});

test.each([
  [
    "Home,Cell,Work\n850-555-0141,850-555-0142,850-555-0143",
    ["Home", "Cell", "Work"],
  ],
  ["Number,Hotel\n850-555-0141,Example Inn", ["Number"]],
  ["VoterID,Home,Notes\n8505550143,850-555-0141,Use 850-555-0142", ["Home"]],
])(
  "every phone column, and no other, is read from %j",
  async (file, columns) => {
    expect((await load(await newPhoneBank(1), file)).body).toMatchObject({
      added: columns.length,
      columns,
    });
  },
);
