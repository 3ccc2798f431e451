import { expect, test } from "vitest";

import { addTestAttempts, newCampaign, newPhoneBank } from "../../testing";

const countOf = async ({ admin }) =>
  (await admin.ok("POST", "/voters/count", {})).count;

test("a correction is spelled as an import would, reaches the counts, and is marked to outlast re-imports", async () => {
  const campaign = await newCampaign();
  const { voters } = campaign.admin.trpc;
  const [{ id }] = await campaign.addVoters([{ party: "Green" }]);
  const { voter } = await voters.correct.mutate({
    id,
    changes: {
      party: "dem",
      phone: "850.555.0142",
      dob: "1990-01-02",
      lastName: "Voter",
    },
  });
  expect(voter).toMatchObject({ party: "Democratic", phone: "+18505550142" });
  expect((await voters.summary.query({})).options.parties).toEqual([
    { value: "Democratic", count: 1 },
    { value: null, count: 0 },
  ]);
  const [row] = await campaign.transact(({ sql }) =>
    sql("select corrected_fields, birth_year from voter"),
  );
  expect([row.corrected_fields.sort(), row.birth_year]).toEqual([
    ["dob", "party", "phone"],
    1990,
  ]);
  await expect(
    voters.correct.mutate({ id, changes: { phone: "555" } }),
  ).rejects.toThrow("area code");
});

test("a new ZIP or a moved pin brings its time zone along", async () => {
  const campaign = await newCampaign();
  const [{ id }] = await campaign.addVoters([{ zip: "32570" }]);
  const stored = () =>
    campaign.transact(({ sql }) =>
      sql("select placement, time_zone from voter"),
    );
  await campaign.admin.trpc.voters.correct.mutate({
    id,
    changes: { address: "1 Sample Ave", zip: "33130" },
  });
  expect(await stored()).toEqual([
    { placement: "zip", time_zone: "America/New_York" },
  ]);
  await campaign.admin.trpc.voters.move.mutate({
    id,
    lat: 33.45,
    lng: -112.07,
  });
  expect(await stored()).toEqual([
    { placement: "admin", time_zone: "America/Phoenix" },
  ]);
});

test("a voter with attempts is made inactive and keeps their history; one without is deleted", async () => {
  const campaign = await newCampaign();
  const { voters } = campaign.admin.trpc;
  const [called, uncalled] = await campaign.addVoters(3);
  await addTestAttempts(campaign, [{ voter: called, notes: "Wants a sign" }]);
  expect(await voters.remove.mutate({ id: called.id })).toEqual({
    result: "inactive",
  });
  expect(await voters.remove.mutate({ id: uncalled.id })).toEqual({
    result: "deleted",
  });
  expect(await countOf(campaign)).toBe(1);
  expect(await voters.get.query({ id: called.id })).toMatchObject({
    voter: { active: false },
    history: [
      { outcome: "talked", notes: "Wants a sign", memberName: "Test admin" },
    ],
  });
  await expect(voters.get.query({ id: uncalled.id })).rejects.toThrow(
    "not found",
  );
});

test("another campaign's voters can be neither counted, read nor changed", async () => {
  const [{ id }] = await (await newCampaign()).addVoters(1);
  const other = await newCampaign();
  expect(await countOf(other)).toBe(0);
  expect((await other.admin.request("GET", `/voters/${id}`)).status).toBe(404);
  expect((await other.admin.request("DELETE", `/voters/${id}`)).status).toBe(
    404,
  );
});

test("a voter whose phone is cleared is not rung on a spare", async () => {
  const bank = await newPhoneBank([
    { phone: "+18505550141", sparePhones: ["+18505550142"] },
  ]);
  await bank.campaign.admin.trpc.voters.correct.mutate({
    id: bank.voters[0].id,
    changes: { phone: null },
  });
  expect(await bank.reasons()).toEqual({ no_phone: 1 });
});
