import { describe, expect, it } from "vitest";

import { insertRows } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { seededRandom } from "@field/rules/platform/seeded-random";

import { importVoterFile, testServer } from "../../testing";
import { reportedBank } from "../../testing/reported-bank";

describe("the plain export", () => {
  it("has a row for each call that stands, with its answers in words", async () => {
    (await testServer()).setClock("2026-10-04T01:30Z");
    const bank = await reportedBank([{ phone: "+18505550101" }, {}]);
    await bank.log(0, {
      support: 5,
      quality: true,
      qualityReasons: ["made_plan"],
      answers: { issues: ["Roads", "Schools"] },
    });
    await bank.log(1, { outcome: null, supersedes: await bank.log(1) });
    expect(
      await bank.download(`/phone-assignments/${bank.id}/export`),
    ).toMatchObject([
      {
        "Phone dialed": "(850) 555-0101",
        "Voter's local time": "2026-10-03 20:30",
        Outcome: "Talked",
        Support: "Strong support",
        "Quality reasons": "Made a voting plan",
        "Which issues?": "Roads; Schools",
      },
    ]);
    const { entries } = await bank.campaign.admin.trpc.audit.list.query({});
    expect(entries.map(({ summary }) => summary)).toContain(
      "Exported the calls of “Weeknight calls”",
    );
  });

  it("keeps users' text as text", async () => {
    const bank = await reportedBank([{ lastName: "@Example" }]);
    const caller = await bank.campaign.addMember("admin", "+Plus");
    await bank.log(
      0,
      { notes: '=1+1, "she said"\nsecond line', answers: { else: "-2" } },
      caller,
    );
    expect(
      await bank.download(`/phone-assignments/${bank.id}/export`),
    ).toMatchObject([
      {
        "Last name": "'@Example",
        Caller: "'+Plus",
        Notes: `'=1+1, "she said"\nsecond line`,
        "Anything else?": "'-2",
      },
    ]);
  });

  it("loses and repeats nothing across pages, even of calls from one instant", async () => {
    const { id, campaign, voters, download } = await reportedBank(1);
    await campaign.transact((scope) =>
      insertRows(
        scope,
        attempt,
        Array.from({ length: 4_100 }, () => ({
          campaignId: campaign.id,
          assignmentId: id,
          voterId: voters[0]!.id,
          voterOrdinal: voters[0]!.ordinal,
          memberId: campaign.admin.memberId,
          channel: "phone" as const,
          outcome: "busy" as const,
          capturedAt: scope.now,
          syncedAt: scope.now,
        })),
      ),
    );
    const ids = (await download(`/phone-assignments/${id}/export`)).map(
      (row) => row["Attempt ID"],
    );
    expect([ids.length, new Set(ids).size]).toEqual([4_100, 4_100]);
  });
});

describe("files for VAN", () => {
  const people = [
    {
      externalId: "9000001",
      idKind: "van_my_voters" as const,
      phone: "+18505550101",
    },
    { externalId: "9000002", idKind: "van" as const },
    { externalId: "100000077" },
    {},
  ];

  it("lead with the VANID, date, number and result, and leave notes out", async () => {
    (await testServer()).setClock("2026-10-04T01:30Z");
    const bank = await reportedBank(people);
    await bank.log(0, {
      support: 4,
      notes: "Private",
      answers: { sign: "No", issues: ["Schools"], else: "Private" },
    });
    const file = await bank.campaign.admin.trpc.phoneReports.makeVanFile.mutate(
      { id: bank.id },
    );
    const [row] = await bank.download(`/van-files/${file.id}`);
    expect(Object.entries(row!)).toEqual([
      ["VANID", "9000001"],
      ["Date Canvassed", "10/03/2026"],
      ["Phone", "8505550101"],
      ["Result", "Canvassed"],
      ["Contact Type", "Phone"],
      ["Support", "Leans support"],
      ["Take a yard sign?", "No"],
      ["Which issues?: Roads", ""],
      ["Which issues?: Schools", "Yes"],
    ]);
  });

  it("hold each call once, can be downloaded again, and remember the committee's result names", async () => {
    const bank = await reportedBank(people);
    const { makeVanFile } = bank.campaign.admin.trpc.phoneReports;
    await bank.log(0, { outcome: "no_answer" });
    const first = await makeVanFile.mutate({
      id: bank.id,
      resultNames: { no_answer: "No Answer" },
    });
    await expect(makeVanFile.mutate({ id: bank.id })).rejects.toThrow(
      "no new calls",
    );
    await bank.log(1, { outcome: "no_answer" });
    const second = await makeVanFile.mutate({ id: bank.id });
    expect(await bank.download(`/van-files/${first.id}`)).toMatchObject([
      { VANID: "9000001", Result: "No Answer" },
    ]);
    expect(await bank.download(`/van-files/${second.id}`)).toMatchObject([
      { VANID: "9000002", Result: "No Answer" },
    ]);
  });

  it("are announced with the counts that they then hold, through random corrections and undos", async () => {
    const bank = await reportedBank(people);
    const { makeVanFile, vanStatus } = bank.campaign.admin.trpc.phoneReports;
    const random = seededRandom(20_261_104);
    const logged = [await bank.log(0)];
    for (let file = 0; file < 5; file++) {
      logged.push(await bank.log(1));
      for (let step = 0; step < 6; step++)
        logged.push(
          await bank.log(
            random.between(0, 3),
            random.pick([
              {},
              { supersedes: random.pick(logged) },
              { supersedes: random.pick(logged), outcome: null },
            ]),
          ),
        );
      await bank.log(0);
      const status = await vanStatus.query({ id: bank.id });
      const leftOut = await bank.download(
        `/phone-assignments/${bank.id}/van-left-out`,
      );
      const countOf = (reason: string) =>
        leftOut.filter(({ Reason }) => Reason!.startsWith(reason)).length;
      expect(status).toMatchObject({
        ready: (await makeVanFile.mutate({ id: bank.id })).count,
        withoutVanId: countOf("No VANID"),
        changed: countOf("Undone"),
      });
    }
  });

  it("take an earlier call once an import gives its voter a VANID", async () => {
    const bank = await reportedBank([{ externalId: "9000003" }]);
    const { admin, server } = bank.campaign;
    const status = () =>
      admin.trpc.phoneReports.vanStatus.query({ id: bank.id });
    await bank.log(0);
    server.setClock(new Date(Date.now() + 5 * 60_000));
    await status();
    expect(await status()).toMatchObject({ ready: 0, withoutVanId: 1 });
    await importVoterFile(admin, "Voter ID,VANID\n9000003,7000001\n");
    expect(await status()).toMatchObject({ ready: 1, withoutVanId: 0 });
  });

  it("report voters with no VANID, and calls corrected after export, separately", async () => {
    const bank = await reportedBank(people);
    const { makeVanFile, vanStatus } = bank.campaign.admin.trpc.phoneReports;
    const exported = await bank.log(0, { outcome: "busy" });
    await bank.log(2);
    await bank.log(3);
    expect(await makeVanFile.mutate({ id: bank.id })).toMatchObject({
      count: 1,
    });
    await bank.log(0, {
      outcome: "refused",
      supersedes: await bank.log(0, { supersedes: exported }),
    });
    expect(await vanStatus.query({ id: bank.id })).toMatchObject({
      ready: 0,
      withoutVanId: 2,
      changed: 1,
    });
    expect(
      await bank.download(`/phone-assignments/${bank.id}/van-left-out`),
    ).toMatchObject([
      {
        Reason: "Undone or corrected after export: remove it in VAN",
        Outcome: "Busy",
      },
      {
        Reason: "Corrects an exported call: enter it in VAN",
        Outcome: "Refused",
      },
      { Reason: "No VANID" },
      { Reason: "No VANID" },
    ]);
  });
});
