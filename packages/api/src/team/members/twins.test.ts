import { expect, test } from "vitest";

import { joinByCode, newCampaign, weeklyShift } from "../../testing";

const twinsOf = async (admin) => (await admin.ok("GET", "/members")).twins;

test("someone who joins again is pointed out, and gets their history only when an admin merges them", async () => {
  const { id, admin, server, bank, join, callAt } = await weeklyShift();
  const old = await join("Dr. Ana Ruíz");
  await old.ok("PATCH", "/me/contact", { mobile: "850 555 0142" });
  await callAt("2030-03-05T18:10-06:00", old);
  server.setClock("2030-03-08T12:00Z");
  const again = await join("ana ruiz");
  await old.ok("PATCH", "/me", { languages: ["en", "vi"] });
  await again.ok("PATCH", "/me", { languages: ["es"] });
  const history = async () =>
    (await again.ok("GET", `/phone-assignments/${bank.id}/recent`)).calls;
  expect(await history()).toEqual([]);

  const pair = { id: again.memberId, twinId: old.memberId };
  expect(await twinsOf(admin)).toEqual([{ ...pair, shared: "name" }]);
  await admin.trpc.members.merge.mutate(pair);
  expect(await history()).toHaveLength(1);
  expect((await old.request("GET", "/me")).status).toBe(401);
  expect(await admin.ok("GET", "/members")).toMatchObject({
    twins: [],
    members: [
      {
        mobile: "+18505550142",
        shiftsKept: 1,
        shiftsAhead: 1,
        languages: ["es", "en", "vi"],
      },
      { role: "admin" },
    ],
  });
  expect((await admin.ok("GET", `/shifts/${id}`)).people).toMatchObject([
    { memberId: again.memberId, came: true },
  ]);
  const { invites } = await admin.ok("GET", "/invites");
  expect(invites.find(({ shiftName }) => shiftName)).toMatchObject({
    joined: 1,
    started: 1,
  });
});

test("a namesake cannot be given a member who signs in, and two people can be told apart", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const { memberId } = await joinByCode(campaign, "Test admin");
  const [pair] = await twinsOf(admin);
  expect(pair).toMatchObject({ id: admin.memberId, twinId: memberId });
  await expect(
    admin.trpc.members.merge.mutate({ id: memberId, twinId: admin.memberId }),
  ).rejects.toThrow("Only a volunteer who joined by code");
  await admin.trpc.members.tellApart.mutate(pair);
  expect(await twinsOf(admin)).toEqual([]);
});

test("a shared number points out twins under different names", async () => {
  const campaign = await newCampaign();
  for (const [name, mobile] of [
    ["Bob", "(850) 555-0142"],
    ["Robert Mock", "+1 850 555 0142"],
  ])
    await (
      await joinByCode(campaign, name)
    ).ok("PATCH", "/me/contact", { mobile });
  expect(await twinsOf(campaign.admin)).toMatchObject([{ shared: "mobile" }]);
});
