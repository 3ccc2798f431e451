import { expect, test } from "vitest";

import { newCampaign, newPhoneBank } from "../../testing";

const timeZone = "America/Chicago";

test("a new campaign's report is empty, and only admins get it", async () => {
  const campaign = await newCampaign();
  expect(await campaign.admin.ok("GET", "/morning-report")).toMatchObject({
    voters: 0,
    yesterday: { called: 0 },
    dryBanks: [],
    areasBehind: [],
  });
  const volunteer = await campaign.addMember("volunteer");
  expect((await volunteer.request("GET", "/morning-report")).status).toBe(403);
});

test("each figure counts voters by the organizer's own days, opens them, and follows a void", async () => {
  const bank = await newPhoneBank(
    ["1", "1", "2", "2", "2", "2"].map((precinct) => ({ precinct })),
    { restHours: 0 },
  );
  const { admin, server } = bank.campaign;
  const { morning, plan, voters } = admin.trpc;
  await bank.another({ name: "Not started" });
  await plan.setGoal.mutate({ votes: 6 });
  const caller = await bank.addCaller();
  const start = server.services.now().getTime();
  // 03:00 UTC is the evening before in Chicago.
  const goTo = (day: number, hour: number) =>
    server.setClock(
      new Date(new Date(start + day * 86_400_000).setUTCHours(hour, 0, 0, 0)),
    );
  const call = async (outcome, details = {}) => {
    const [voter] = (await caller.claim()).calls[0].voters;
    await caller.log(voter, outcome, details);
    return voter.id;
  };

  goTo(2, 3);
  await call("talked", { support: 5 });
  goTo(2, 16);
  const moved = await call("talked", { support: 4, quality: true });
  await call("talked", { support: 2 });
  goTo(3, 3);
  await call("no_answer");
  goTo(3, 14);

  const report = await morning.report.query({ timeZone });
  expect(report).toMatchObject({
    goal: { votes: 6, supporters: 2 },
    yesterday: {
      called: 3,
      knocked: 0,
      contacted: 2,
      quality: 1,
      newSupporters: 1,
    },
    dayBefore: { called: 1, contacted: 1, quality: 0, newSupporters: 1 },
    followUpsDue: 0,
    dryBanks: [{ id: bank.id, left: 3, busiestDay: 3 }],
  });
  const gaps = report.areasBehind.map(
    ({ goal, supporters }) => goal - supporters,
  );
  expect(gaps).toEqual(gaps.toSorted().reverse());
  expect(gaps.reduce((a, b) => a + b)).toBe(4);
  expect(report.areasBehind.map(({ name }) => name)).toContain("Precinct 2");

  const behind = async (figure, daysAgo) => {
    const { ordinals } = await morning.voters.query({
      figure,
      daysAgo,
      timeZone,
    });
    return (await voters.search.query({ ordinals })).voters.map(({ id }) => id);
  };
  expect(await behind("newSupporters", 1)).toEqual([moved]);
  expect(await behind("knocked", 1)).toEqual([]);

  const { id } = await admin.ok("POST", `/members/${caller.memberId}/void`, {});
  expect((await morning.report.query({ timeZone })).yesterday.called).toBe(0);
  await admin.ok("DELETE", `/voids/${id}`);
  goTo(5, 14);
  expect(await behind("followUpsDue", 0)).toEqual([moved]);
});
