import { describe, expect, it } from "vitest";

import type { FeedFilters } from "@field/validators/contacts/follow-ups";

import { newCampaign, testServer } from "../../testing";
import { reportedBank } from "../../testing/reported-bank";
import type { ReportedBank } from "../../testing/reported-bank";

const feedOf = ({ campaign }: ReportedBank) => campaign.admin.trpc.followUps;

async function notesIn(
  bank: ReportedBank,
  filters: FeedFilters = {},
): Promise<string[]> {
  const { conversations } = await feedOf(bank).search.query({ filters });
  return conversations.map(({ notes }) => notes).sort();
}

describe("the inbox", () => {
  it("shows the notes of three quality conversations in ten calls, and makes a list of the three in one step", async () => {
    const bank = await reportedBank(10);
    for (let voter = 0; voter < 10; voter++)
      await bank.log(voter, {
        quality: voter % 4 === 1,
        notes: `Note ${voter}`,
      });
    expect(await notesIn(bank)).toEqual(["Note 1", "Note 5", "Note 9"]);
    const list = await feedOf(bank).saveList.mutate({ name: "Follow-ups" });
    const rows = await bank.download(`/lists/${list.id}/export`);
    expect(
      rows.map((row) =>
        Object.values(row).find((cell) => cell.startsWith("Test")),
      ),
    ).toEqual(["Test1", "Test5", "Test9"]);
  });

  it("filters by reason, caller, precinct and date", async () => {
    const { setClock } = await testServer();
    setClock("2026-10-03T15:00Z");
    const bank = await reportedBank([
      { precinct: "10" },
      { precinct: "9" },
      { precinct: "9" },
    ]);
    const dana = await bank.campaign.addMember("admin", "Dana Example");
    await bank.log(0, {
      quality: true,
      qualityReasons: ["wants_to_give"],
      notes: "gift",
    });
    setClock("2026-10-04T15:00Z");
    await bank.log(1, { quality: true, notes: "story" }, dana);
    await bank.log(2, { outcome: "other_language", notes: "Spanish" });
    const midnight = "2026-10-04T00:00:00-05:00";
    expect(await notesIn(bank, { reason: "wants_to_give" })).toEqual(["gift"]);
    expect(await notesIn(bank, { reason: "other_language" })).toEqual([
      "Spanish",
    ]);
    expect(await notesIn(bank, { reason: "quality", precinct: "9" })).toEqual([
      "story",
    ]);
    expect(await notesIn(bank, { callerId: dana.memberId })).toEqual(["story"]);
    expect(await notesIn(bank, { from: midnight })).toEqual([
      "Spanish",
      "story",
    ]);
    expect(await notesIn(bank, { until: midnight })).toEqual(["gift"]);
    expect(await feedOf(bank).choices.query()).toMatchObject({
      callers: [{ name: "Dana Example" }, { name: "Test admin" }],
      precincts: ["9", "10"],
    });
    await expect(
      feedOf(bank).saveList.mutate({
        name: "None",
        filters: { precinct: "11" },
      }),
    ).rejects.toThrow("No follow-up matches");
  });

  it("still finds a conversation by precinct once its voter is inactive", async () => {
    const bank = await reportedBank([{ precinct: "9" }, { precinct: "10" }]);
    await bank.log(0, { quality: true, notes: "Moved away since" });
    await bank.log(1, { quality: true });
    await bank.campaign.admin.ok("DELETE", `/voters/${bank.voters[0]!.id}`);
    expect(await notesIn(bank, { precinct: "9" })).toEqual([
      "Moved away since",
    ]);
    expect((await feedOf(bank).choices.query()).precincts).toEqual(["9", "10"]);
  });

  it("keeps the owner and the done mark through corrections, and drops a call that is undone", async () => {
    const bank = await reportedBank(1);
    const { update, search, counts } = feedOf(bank);
    const owner = await bank.campaign.addMember("volunteer", "Dana Example");
    const first = await bank.log(0, { quality: true, notes: "Frist" });
    await update.mutate({ id: first, ownerId: owner.memberId });
    const second = await bank.log(0, {
      quality: true,
      notes: "Secnod",
      supersedes: first,
    });
    const third = await bank.log(0, {
      quality: true,
      notes: "Third",
      supersedes: second,
    });
    await update.mutate({ id: second, done: true });
    expect((await search.query({})).conversations).toMatchObject([
      { notes: "Third", ownerName: "Dana Example", done: true },
    ]);
    expect(await notesIn(bank, { status: "open" })).toEqual([]);
    expect(
      await notesIn(bank, { status: "done", ownerId: owner.memberId }),
    ).toEqual(["Third"]);
    await bank.log(0, { outcome: null, supersedes: third });
    expect(await counts.query({})).toEqual({ open: 0, done: 0 });
  });

  it("pages through calls from one instant without a gap or a repeat", async () => {
    (await testServer()).setClock("2026-10-03T15:00Z");
    const bank = await reportedBank(32);
    for (let voter = 0; voter < 32; voter++)
      await bank.log(voter, { quality: true });
    const first = await feedOf(bank).search.query({});
    const second = await feedOf(bank).search.query({
      cursor: first.nextCursor,
    });
    expect(
      new Set(
        [...first.conversations, ...second.conversations].map(({ id }) => id),
      ).size,
    ).toBe(32);
    expect([second.conversations.length, second.nextCursor]).toEqual([2, null]);
  });

  it("keeps to its own campaign's conversations and members", async () => {
    const bank = await reportedBank(1);
    const id = await bank.log(0, { quality: true });
    const stranger = (await newCampaign()).admin;
    expect(
      (await stranger.trpc.followUps.search.query({})).conversations,
    ).toEqual([]);
    expect(
      (await stranger.request("PATCH", `/conversations/${id}`, { done: true }))
        .status,
    ).toBe(404);
    await expect(
      feedOf(bank).update.mutate({ id, ownerId: stranger.memberId }),
    ).rejects.toThrow("member was not found");
  });
});

describe("a follow-up's owner", () => {
  async function ownedFollowUp(reason) {
    (await testServer()).setClock("2026-10-03T15:00Z");
    const bank = await reportedBank([
      { firstName: "Ana", phone: "+18505550101" },
      {},
    ]);
    const owner = await bank.campaign.addMember("volunteer", "Dana Example");
    const logged = { quality: true, qualityReasons: [reason] };
    const id = await bank.log(0, logged);
    await feedOf(bank).update.mutate({ id, ownerId: owner.memberId });
    const all = async () =>
      (await bank.campaign.admin.ok("GET", "/follow-ups")).followUps;
    return { bank, owner, id, logged, all };
  }

  it("is told, sees and finishes only their own, and lets go of it on leaving", async () => {
    const { bank, owner, id, all } = await ownedFollowUp("has_question");
    const other = await bank.log(1, { quality: true });
    const patch = async (which, change) =>
      (await owner.request("PATCH", `/conversations/${which}`, change)).status;
    expect((await owner.ok("GET", "/notices")).notices).toMatchObject([
      { text: "A follow-up is yours: Has a question" },
    ]);
    expect((await owner.ok("GET", "/follow-ups")).followUps).toMatchObject([
      { id, dueOn: "2026-10-06" },
    ]);
    expect(await patch(other, { done: true })).toBe(404);
    expect(await patch(id, { dueOn: "2027-01-01" })).toBe(403);
    expect(
      (await owner.request("POST", `/follow-ups/${id}/invite`, {})).status,
    ).toBe(403);
    expect(await patch(id, { done: true })).toBe(200);
    expect((await owner.ok("GET", "/follow-ups")).followUps).toEqual([]);
    expect(await all()).toMatchObject([
      { id: other, done: false },
      { id, done: true },
    ]);
    await patch(id, { done: false });
    await bank.campaign.admin.ok("DELETE", `/members/${owner.memberId}`);
    expect(await all()).toMatchObject([{ ownerId: null }, { ownerId: null }]);
  });

  it("has it still when a correction that withdrew it is taken back", async () => {
    const { bank, owner, id, logged, all } =
      await ownedFollowUp("has_question");
    const supersedes = await bank.log(0, {
      outcome: "refused",
      supersedes: id,
    });
    expect(await all()).toEqual([]);
    await bank.log(0, { ...logged, supersedes });
    expect(await all()).toMatchObject([{ id, ownerId: owner.memberId }]);
  });

  it("gets one invite, for one person, for a voter who wants to volunteer", async () => {
    const { bank, owner, id } = await ownedFollowUp("wants_to_volunteer");
    const invite = () => owner.trpc.followUps.invite.mutate({ id });
    const { url } = await invite();
    expect(await invite()).toEqual({ url });
    const { invites } = await bank.campaign.admin.ok("GET", "/invites");
    const made = invites.find((each) => each.url === url);
    expect(made).toMatchObject({ role: "volunteer", maxUses: 1 });
    await bank.campaign.admin.ok("DELETE", `/invites/${made.id}`);
    await expect(invite()).rejects.toThrow("Ask an admin");
  });

  it("is warned off a voter who has since asked for no calls on another number, and so is finance", async () => {
    const { bank, owner, id, all } = await ownedFollowUp("wants_to_give");
    const { admin, transact } = bank.campaign;
    const { donorId } = await owner.trpc.followUps.refer.mutate({ id });
    const seen = async () => {
      const block = await admin.request("POST", "/call-blocks", {
        start: "2026-10-05T19:00:00Z",
        end: "2026-10-05T21:00:00Z",
        from: { listId: await bank.campaign.addList([bank.voters[0]]) },
      });
      return [
        (await all())[0].isBlocked,
        (await admin.ok("GET", `/donors/${donorId}`)).doNotCall,
        block.status,
      ];
    };
    const asked = await bank.log(0, { outcome: "do_not_call" });
    for (const moved of [
      "attempt set phone_dialled = $2 where outcome = 'do_not_call' and",
      "do_not_call set phone = $2 where",
    ])
      await transact(({ sql, campaignId }) =>
        sql(`update ${moved} campaign_id = $1`, [campaignId, "+18505550199"]),
      );
    expect(await seen()).toEqual([true, true, 400]);
    await admin.ok("POST", `/results/${asked}/void`, {});
    expect(await seen()).toEqual([false, false, 200]);
  });

  it("makes one prospect of a voter who wants to give, and finance is told", async () => {
    const { bank, owner, id, all } = await ownedFollowUp("wants_to_give");
    const finance = await bank.campaign.addMember("finance");
    const { donorId } = await owner.trpc.followUps.refer.mutate({ id });
    await owner.trpc.followUps.refer.mutate({ id });
    expect((await finance.ok("GET", "/notices")).notices).toMatchObject([
      { path: `/donors/${donorId}` },
    ]);
    expect((await finance.ok("GET", "/donors")).donors).toMatchObject([
      { id: donorId },
    ]);
    expect(await all()).toMatchObject([{ done: true }]);
  });
});
