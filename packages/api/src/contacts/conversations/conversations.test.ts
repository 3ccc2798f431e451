import { describe, expect, it } from "vitest";

import type { FeedFilters } from "@field/validators/contacts/conversations";

import { newCampaign, testServer } from "../../testing";
import { reportedBank } from "../../testing/reported-bank";
import type { ReportedBank } from "../../testing/reported-bank";

const feedOf = ({ campaign }: ReportedBank) =>
  campaign.admin.trpc.conversations;

async function notesIn(
  bank: ReportedBank,
  filters: FeedFilters = {},
): Promise<string[]> {
  const { conversations } = await feedOf(bank).list.query({ filters });
  return conversations.map(({ notes }) => notes).sort();
}

describe("the feed of conversations", () => {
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
    ).rejects.toThrow("No conversation matches");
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
    const { followUp, list, counts } = feedOf(bank);
    const owner = await bank.campaign.addMember("volunteer", "Dana Example");
    const first = await bank.log(0, { quality: true, notes: "Frist" });
    await followUp.mutate({ id: first, ownerId: owner.memberId });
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
    await followUp.mutate({ id: second, done: true });
    expect((await list.query({})).conversations).toMatchObject([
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
    const first = await feedOf(bank).list.query({});
    const second = await feedOf(bank).list.query({ cursor: first.nextCursor });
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
      (await stranger.trpc.conversations.list.query({})).conversations,
    ).toEqual([]);
    expect(
      (await stranger.request("PATCH", `/conversations/${id}`, { done: true }))
        .status,
    ).toBe(404);
    await expect(
      feedOf(bank).followUp.mutate({ id, ownerId: stranger.memberId }),
    ).rejects.toThrow("member was not found");
  });
});
