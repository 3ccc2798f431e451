import { describe, expect, it } from "vitest";

import {
  importVoterFile,
  newCampaign,
  newPhoneBank,
  votersOf,
} from "../../../testing";

const HEADER =
  "externalId,firstName,lastName,dob,party,address,unit,zip,lat,lng,phone,status";
const ADA =
  "A1,Ada,Mockwell,1980-03-04,DEM,12 Oak St,2,32570,30.63,-87.04,8505550101,Active";

async function campaignWithAda() {
  const campaign = await newCampaign();
  await importVoterFile(campaign.admin, `${HEADER}\n${ADA}`);
  const [ada] = await votersOf(campaign);
  return {
    campaign,
    ada: ada!,
    again: (rows: string, header = HEADER) =>
      importVoterFile(campaign.admin, `${header}\n${rows}`),
  };
}

describe("importing again", () => {
  it("erases nothing with a blank cell, a missing column or a rougher value", async () => {
    const { campaign, ada, again } = await campaignWithAda();
    expect(
      await again("A1,Ada,Mockwell,1980,,12 OAK STREET,,32570,,,,"),
    ).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
    expect(await votersOf(campaign)).toEqual([ada]);
  });

  it("follows a voter who moved, under the same id and without the old unit", async () => {
    const { campaign, ada, again } = await campaignWithAda();
    await again("A1,Ada,Fauxdale,,REP,9 Elm St,,33139,,,,");
    expect(await votersOf(campaign)).toMatchObject([
      {
        id: ada.id,
        lastName: "Fauxdale",
        party: "Republican",
        unit: null,
        placement: "zip",
        timeZone: "America/New_York",
        phone: ada.phone,
      },
    ]);
  });

  it("matches a row without an id by name, birth and address, and tells a parent from a child", async () => {
    const { campaign, again } = await campaignWithAda();
    const child = ",Ada,Mockwell,2005-01-02,,12 Oak St,2,32570";
    expect(
      await again(
        `,ADA,MOCKWELL,1980-03-04,GRN,12 Oak Street Apt 2,,32570\n${child}\n${child}`,
      ),
    ).toMatchObject({ created: 1, updated: 1, unchanged: 1 });
    expect(await again(`A2${child}\nA2${child}`)).toMatchObject({
      created: 0,
      updated: 1,
      unchanged: 1,
    });
    expect(await votersOf(campaign)).toMatchObject([
      { externalId: "A1", party: "Green" },
      { externalId: "A2", birthYear: 2005 },
    ]);
  });

  it("keeps an admin's corrections and moved pin", async () => {
    const { campaign, ada, again } = await campaignWithAda();
    await campaign.admin.trpc.voters.correct.mutate({
      id: ada.id,
      changes: { firstName: "Addie", phone: "850-555-0199" },
    });
    await campaign.admin.trpc.voters.move.mutate({
      id: ada.id,
      lat: 30.7,
      lng: -87.1,
    });
    await again(ADA.replace("DEM", "REP"));
    expect(await votersOf(campaign)).toMatchObject([
      {
        firstName: "Addie",
        phone: "+18505550199",
        sparePhones: [],
        lat: 30.7,
        placement: "admin",
        party: "Republican",
      },
    ]);
  });

  it("keeps a voter's calls and their wish not to be called", async () => {
    const bank = await newPhoneBank([
      {
        externalId: "A1",
        firstName: "Ada",
        lastName: "Mockwell",
        phone: "+18505550101",
      },
    ]);
    const caller = await bank.addCaller();
    await caller.claim();
    await caller.log(bank.voters[0]!, "do_not_call");
    expect(
      await importVoterFile(bank.campaign.admin, `${HEADER}\n${ADA}`),
    ).toMatchObject({ updated: 1 });
    expect(await caller.names()).toEqual([]);
    expect(
      await bank.campaign.admin.ok(
        "GET",
        `/phone-assignments/${bank.id}/report`,
      ),
    ).toMatchObject({ attempts: 1 });
  });

  it("makes a removed voter inactive, and active once they register again", async () => {
    const { campaign, again } = await campaignWithAda();
    expect((await again(ADA.replace("Active", "Purged"))).tally).toMatchObject({
      removed: 1,
      madeInactive: 1,
      updated: 0,
    });
    expect(await votersOf(campaign)).toMatchObject([{ active: false }]);
    await again(ADA);
    expect(await votersOf(campaign)).toMatchObject([{ active: true }]);
  });

  it("marks everyone in a bare list of ids as having voted", async () => {
    const { campaign } = await campaignWithAda();
    await importVoterFile(campaign.admin, "Voter ID\nA1", {
      choices: { everyoneVoted: true },
    });
    expect(await votersOf(campaign)).toMatchObject([{ alreadyVoted: true }]);
  });

  it("adds phones, scores and marks from a file of ids, and reports the ids that it cannot match", async () => {
    const { campaign, again } = await campaignWithAda();
    const report = await again(
      "A1,8505550102,8505550103,88,2026-10-20\nZ9,8505550104,,10,",
      "Voter ID,Cell,Landline,Score,Already Voted",
    );
    expect(report).toMatchObject({
      created: 0,
      updated: 1,
      rejected: [{ row: 3, reason: "No voter has the id Z9." }],
    });
    expect(await votersOf(campaign)).toMatchObject([
      {
        phone: "+18505550102",
        sparePhones: ["+18505550101", "+18505550103"],
        supportScore: 88,
        alreadyVoted: true,
        address: "12 Oak St",
      },
    ]);
  });
});
