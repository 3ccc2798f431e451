import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

import { newCampaign, testServer } from "../../testing";
import { reportedBank, SCRIPT } from "../../testing/reported-bank";
import type { ReportedBank } from "../../testing/reported-bank";

const totalsOf = ({ campaign, id }: ReportedBank) =>
  campaign.admin.ok("GET", `/phone-assignments/${id}/report`);

const detailOf = (
  { campaign, id }: ReportedBank,
  timeZone = "America/Chicago",
  step?: "hour" | "day",
) => campaign.admin.trpc.phoneReports.detail.query({ id, timeZone, step });

describe("a phone bank's report", () => {
  it("counts attempts, conversations and quality conversations", async () => {
    const bank = await reportedBank(4);
    expect(await totalsOf(bank)).toEqual({
      attempts: 0,
      conversations: 0,
      qualityConversations: 0,
    });
    expect((await detailOf(bank)).periods).toEqual([]);
    await bank.log(0, { quality: true });
    await bank.log(1);
    await bank.log(2, { outcome: "refused" });
    await bank.log(3, { outcome: "no_answer" });
    expect(await totalsOf(bank)).toEqual({
      attempts: 4,
      conversations: 2,
      qualityConversations: 1,
    });
    expect((await detailOf(bank)).totals.contacts).toBe(3);
  });

  it("follows an undo, a correction and a late upload in hours that it has already counted", async () => {
    const { setClock } = await testServer();
    setClock("2026-10-03T14:00Z");
    const bank = await reportedBank(4);
    setClock("2026-10-03T15:00Z");
    const undone = await bank.log(0, { quality: true });
    setClock("2026-10-03T16:00Z");
    const corrected = await bank.log(1, { outcome: "busy" });
    setClock("2026-10-03T17:10Z");
    await totalsOf(bank);
    setClock("2026-10-03T17:20Z");
    await bank.log(0, { outcome: null, supersedes: undone });
    await bank.log(1, { supersedes: corrected });
    await bank.log(2, { capturedAt: "2026-10-03T14:00:00Z" });
    expect(await totalsOf(bank)).toEqual({
      attempts: 2,
      conversations: 2,
      qualityConversations: 0,
    });
  });

  it("puts calls on the viewer's own days and hours, with quiet ones as zeros", async () => {
    const { setClock } = await testServer();
    setClock("2026-10-04T04:20Z");
    const bank = await reportedBank(3);
    await bank.log(0);
    setClock("2026-10-04T04:40Z");
    await bank.log(1);
    setClock("2026-10-04T06:10Z");
    await bank.log(2);
    const dials = async (timeZone: string, step?: "hour") =>
      (await detailOf(bank, timeZone, step)).periods.map(
        ({ start, dials }) => `${start} ${dials}`,
      );
    expect(await dials("America/Chicago")).toEqual([
      "2026-10-03 2",
      "2026-10-04 1",
    ]);
    expect(await dials("America/New_York")).toEqual([
      "2026-10-04T00:00 2",
      "2026-10-04T01:00 0",
      "2026-10-04T02:00 1",
    ]);
    expect(await dials("Asia/Kolkata")).toEqual([
      "2026-10-04T09:00 1",
      "2026-10-04T10:00 1",
      "2026-10-04T11:00 1",
    ]);
    await expect(dials("Nowhere/Land")).rejects.toThrow("Name a time zone");
  });

  it("reads each answer through the script version that asked it", async () => {
    const bank = await reportedBank(2);
    const { scripts } = bank.campaign.admin.trpc;
    const first = await scripts.get.query({ id: bank.scriptId });
    const [sign, ...others] = SCRIPT.questions;
    await scripts.update.mutate({
      ...SCRIPT,
      id: bank.scriptId,
      questions: [{ ...sign!, text: "Host a party?" }, ...others],
    });
    const second = await scripts.get.query({ id: bank.scriptId });
    await bank.log(0, {
      scriptVersionId: first.versionId,
      answers: { sign: "Yes", issues: ["Roads", "Schools"], else: "Potholes" },
    });
    await bank.log(1, {
      scriptVersionId: second.versionId,
      answers: { sign: "No", issues: ["Roads"], else: "" },
    });
    const { questions } = await detailOf(bank);
    expect(
      questions.map(({ text, current, answered, choices }) => [
        text,
        current,
        answered,
        choices.map(({ count }) => count),
      ]),
    ).toEqual([
      ["Host a party?", true, 1, [0, 1]],
      ["Which issues?", true, 2, [2, 1]],
      ["Anything else?", true, 1, []],
      ["Take a yard sign?", false, 1, [1, 0]],
    ]);
  });

  it("lists callers and precincts by name, whoever marked the most quality", async () => {
    const bank = await reportedBank([
      { precinct: "10" },
      { precinct: "9" },
      {},
    ]);
    const zoe = await bank.campaign.addMember("admin", "Zoe Example");
    const abe = await bank.campaign.addMember("admin", "abe example");
    await bank.log(0, { quality: true }, zoe);
    await bank.log(1, { quality: true }, zoe);
    await bank.log(2, { outcome: "busy" }, abe);
    const { callers, precincts } = await detailOf(bank);
    expect(callers).toEqual([
      {
        name: "abe example",
        dials: 1,
        contacts: 0,
        conversations: 0,
        quality: 0,
      },
      {
        name: "Zoe Example",
        dials: 2,
        contacts: 2,
        conversations: 2,
        quality: 2,
      },
    ]);
    expect(precincts.map(({ name }) => name)).toEqual([
      "9",
      "10",
      "No precinct",
    ]);
  });

  it("moves a voter's calls to their corrected precinct within half an hour", async () => {
    const { setClock } = await testServer();
    setClock("2026-10-03T15:00Z");
    const bank = await reportedBank([{ precinct: "9" }]);
    await bank.log(0);
    setClock("2026-10-03T15:10Z");
    await detailOf(bank);
    await bank.campaign.admin.trpc.voters.correct.mutate({
      id: bank.voters[0]!.id,
      changes: { precinct: "10" },
    });
    setClock("2026-10-03T15:41Z");
    expect((await detailOf(bank)).precincts).toMatchObject([
      { name: "10", dials: 1 },
    ]);
  });

  it("is for this campaign's admins only", async () => {
    const bank = await reportedBank(1);
    const volunteer = await bank.campaign.addMember();
    const stranger = (await newCampaign()).admin;
    for (const part of ["report", "export", "van-files", "van-left-out"]) {
      const path = `/phone-assignments/${bank.id}/${part}`;
      expect((await volunteer.request("GET", path)).status).toBe(403);
      expect((await stranger.request("GET", path)).status).toBe(404);
    }
    expect(
      (await stranger.request("GET", `/van-files/${randomUUID()}`)).status,
    ).toBe(404);
  });
});
