import { expect, test } from "vitest";

import { reserveOrdinals } from "@field/db";

import {
  ballotsOf,
  filledQueue,
  importVoterFile,
  newCampaign,
  newCanvass,
  newPetitionDrive,
  newPhoneBank,
  SIGNERS,
  undoImport,
  votersOf,
} from "../../testing";
import { reportedBank } from "../../testing/reported-bank";
import { setBallots } from "../elections/write-ballots";
import { addKeptFields } from "../kept/kept-fields";
import { writeKeptRows } from "../kept/kept-rows";

const merge = ({ admin }, kept, gone) =>
  admin.trpc.voters.merge.mutate({ id: kept.id, otherId: gone.id });

test("a merge keeps both voters' results, lists, ids, columns, tags and ballots", async () => {
  const bank = await newPhoneBank([
    { stateId: "S1", party: "Green", phone: null, supportScore: null },
    {
      vanId: "77",
      party: "Libertarian",
      phone: "+18505550142",
      supportScore: 80,
    },
  ]);
  const {
    campaign,
    voters: [kept, gone],
  } = bank;
  const { voters, tags, lists } = campaign.admin.trpc;
  const onlyGone = await campaign.addList([gone]);
  const election = await campaign.admin.ok("POST", "/elections", {
    name: "Fall",
    date: "2099-11-03",
  });
  await campaign.transact(async (scope) => {
    await setBallots(scope, election.id, [[gone.ordinal, "sent"]]);
    await addKeptFields(
      scope,
      ["Ward", "Union"].map((column) => ({ column, kind: "choice" })),
    );
    await writeKeptRows(scope, [
      [kept.ordinal, ["1"]],
      [gone.ordinal, ["2", "Yes"]],
    ]);
  });
  await tags.add.mutate({ tag: "Donor", listId: bank.listId });
  await tags.add.mutate({ tag: "Host", voterId: gone.id });
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(gone, "talked", { support: 5 });
  const filters = {
    tags: ["Host"],
    inLists: [onlyGone],
    fields: { union: { values: ["Yes"] } },
    statedSupport: [5],
  };
  expect((await voters.search.query({ filters })).voters).toMatchObject([
    { id: gone.id },
  ]);

  await merge(campaign, kept, gone);
  await merge(campaign, kept, gone);

  expect(await voters.get.query({ id: kept.id })).toMatchObject({
    voter: {
      stateId: "S1",
      vanId: "77",
      party: "Green",
      phone: "+18505550142",
      supportScore: 80,
    },
    kept: [{ value: "1" }, { value: "Yes" }],
    tags: ["Donor", "Host"],
    ballots: [{ status: "sent" }],
    history: [{ outcome: "talked" }],
  });
  expect((await voters.search.query({ filters })).voters).toMatchObject([
    { id: kept.id },
  ]);
  expect((await lists.list.query()).lists).toMatchObject([
    { count: 1 },
    { count: 1 },
  ]);
  expect(await bank.reasons()).toEqual({ talked: 1 });
  expect(
    await campaign.admin.ok("GET", `/phone-assignments/${bank.id}/report`),
  ).toMatchObject({ attempts: 1 });
});

test("the kept voter takes the other's place in a queue, and a result sent after two merges reaches them", async () => {
  const bank = await newPhoneBank([
    { firstName: "Bob", phone: "+18505550142" },
  ]);
  const {
    campaign,
    voters: [gone],
  } = bank;
  const [between, kept] = await campaign.addVoters([
    { phone: null },
    { firstName: "Robert", phone: null },
  ]);
  const caller = await bank.addCaller();
  await caller.claim();
  await merge(campaign, between, gone);
  await merge(campaign, kept, between);

  expect(await caller.names()).toEqual(["Robert"]);
  await caller.log(gone, "talked");
  expect(
    (await campaign.admin.trpc.voters.get.query({ id: kept.id })).history,
  ).toHaveLength(1);
  expect(await bank.reasons()).toEqual({ talked: 1 });
});

test("a bank that held both counts one voter fewer, and a list stays in order", async () => {
  const bank = await newPhoneBank([{}, {}, {}, {}]);
  const { campaign, id } = bank;
  const [first, kept, third, gone] = bank.voters;
  const listId = await campaign.addList([first, third, gone]);
  const standings = () => campaign.admin.trpc.phone.standings.query({ id });
  expect(await standings()).toMatchObject({ voters: 4, total: 4 });
  await merge(campaign, kept, gone);
  expect(await standings()).toMatchObject({ voters: 3, total: 3 });
  expect(await campaign.admin.ok("GET", `/lists/${listId}`)).toMatchObject({
    count: 3,
    voterIds: [first.id, kept.id, third.id],
  });
});

test("the kept voter is called first if the other was on the priority list", async () => {
  const bank = await newPhoneBank([
    { firstName: "Ana", supportScore: 90 },
    { firstName: "Robert", supportScore: 10 },
    { firstName: "Bob", supportScore: 10 },
  ]);
  const {
    campaign,
    voters: [, kept, gone],
  } = bank;
  await campaign.admin.ok("PATCH", `/phone-assignments/${bank.id}`, {
    firstListId: await campaign.addList([gone]),
  });
  await filledQueue(campaign.admin, bank.id);
  await merge(campaign, kept, gone);
  expect(await (await bank.addCaller()).names()).toEqual(["Robert", "Ana"]);
});

test("an answer's follow-up, tag and word of a vote move to the kept voter, and a void still takes them back", async () => {
  const { campaign, scriptId, log, voters } = await reportedBank([
    { firstName: "Bob" },
    { firstName: "Robert" },
  ]);
  const [{ admin }, [gone, kept]] = [campaign, voters];
  const effects = { Yes: { tag: "Ours", followUp: "Sign", saysVoted: true } };
  await admin.ok("PUT", `/scripts/${scriptId}`, {
    title: "Acting",
    body: "Hello",
    questions: [
      { key: "vote", text: "Voted?", options: ["Yes", "No"], effects },
    ],
  });
  const result = await log(0, { answers: { vote: "Yes" } });
  const seen = async () => ({
    tags: (await admin.trpc.voters.get.query({ id: kept.id })).tags,
    followUps: (await admin.ok("GET", "/follow-ups")).followUps,
    saysVoted: (await votersOf(campaign))[0].saysVoted,
  });

  await merge(campaign, kept, gone);
  expect(await seen()).toMatchObject({
    tags: ["Ours"],
    followUps: [{ title: "Sign", voterId: kept.id }],
    saysVoted: true,
  });
  await admin.ok("POST", `/results/${result}/void`, {});
  expect(await seen()).toEqual({ tags: [], followUps: [], saysVoted: false });
});

test("the ballot that is further along stands, until its files are undone", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const [kept, gone] = await campaign.addVoters([
    { stateId: "S1" },
    { stateId: "S2" },
  ]);
  await admin.ok("POST", "/elections", { name: "Fall", date: "2099-11-03" });
  const files = [];
  for (const row of ["S1,Requested", "S2,Sent", "S2,Rejected"])
    files.push(
      await importVoterFile(admin, `State Voter ID,Ballot Status\n${row}`),
    );
  await merge(campaign, kept, gone);

  for (const Fall of ["rejected", "sent", "requested"]) {
    expect(await ballotsOf(campaign)).toEqual([{ Fall }]);
    await undoImport(admin, files.pop().id);
  }
  expect(await ballotsOf(campaign)).toEqual([{}]);
});

test.each([0, 1_100])(
  "undoing files that listed both records, %i voters apart, goes back through both histories",
  async (apart) => {
    const campaign = await newCampaign();
    const { admin } = campaign;
    const [kept] = await campaign.addVoters([{ stateId: "S1" }]);
    await campaign.transact((scope) => reserveOrdinals(scope, apart));
    const [gone] = await campaign.addVoters([{ stateId: "S2" }]);
    await admin.ok("POST", "/elections", { name: "Fall", date: "2099-11-03" });
    const files = [];
    for (const rows of [
      "S2,Requested",
      "S1,Requested\nS2,Sent",
      "S1,Accepted\nS2,Sent",
    ])
      files.push(
        await importVoterFile(admin, `State Voter ID,Ballot Status\n${rows}`),
      );
    await merge(campaign, kept, gone);

    for (const Fall of ["accepted", "sent", "requested"]) {
      expect(await ballotsOf(campaign)).toEqual([{ Fall }]);
      await undoImport(admin, files.pop().id);
    }
    expect(await ballotsOf(campaign)).toEqual([{}]);
  },
);

test.each([
  ["moved", "9|ELM ST|32570", null],
  ["moved", "1|OAK ST|32570", "moved"],
  ["deceased", "9|ELM ST|32570", "deceased"],
])(
  "%s at 1 Oak St, merged into a record at %s, leaves it departed: %s",
  async (outcome, buildingKey, departed) => {
    const bank = await newPhoneBank([{ buildingKey: "1|OAK ST|32570" }]);
    const [kept] = await bank.campaign.addVoters([{ buildingKey }]);
    const caller = await bank.addCaller();
    await caller.claim();
    await caller.log(bank.voters[0], outcome);
    await merge(bank.campaign, kept, bank.voters[0]);
    expect(await votersOf(bank.campaign)).toMatchObject([{ departed }]);
    expect(await bank.reasons()).toEqual({ [departed ?? "retry"]: 1 });
  },
);

test("a turf keeps the door and its results", async () => {
  const campaign = await newCampaign();
  const turf = await newCanvass(campaign, 1);
  const [kept] = await campaign.addVoters(1);
  await turf.knock(0, "not_home");
  await merge(campaign, kept, turf.voters[0]);

  expect((await turf.knock(0, "talked")).rejected).toEqual([]);
  expect(
    (await campaign.admin.ok("GET", `/turfs/${turf.id}`)).voters,
  ).toMatchObject([{ id: kept.id }]);
  expect(
    (await campaign.admin.trpc.voters.get.query({ id: kept.id })).history,
  ).toHaveLength(2);
});

test("a petition that both records signed counts the person once", async () => {
  const campaign = await newCampaign();
  const drive = await newPetitionDrive(campaign);
  await drive.sign(SIGNERS.ada);
  expect((await drive.sign(SIGNERS.ben)).validCount).toBe(2);
  await merge(campaign, drive.voters[0], drive.voters[1]);
  expect(await drive.sign(SIGNERS.ada)).toMatchObject({
    status: "duplicate",
    validCount: 1,
  });
});

test("a voter is merged with neither themself nor another campaign's", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  const [[own], [other]] = [await ours.addVoters(1), await theirs.addVoters(1)];
  await expect(merge(ours, own, own)).rejects.toThrow("two different voters");
  await expect(merge(ours, own, other)).rejects.toThrow("not found");
});

test("likely duplicates are listed once each, without kin, until merged or told apart", async () => {
  const campaign = await newCampaign();
  const person = (firstName, lastName, house, dob, more) => ({
    ...{
      firstName,
      lastName,
      dob,
      birthYear: dob && parseInt(dob),
      phone: null,
    },
    ...{
      address: `${house} Example St`,
      buildingKey: `${house} example`,
      ...more,
    },
  });
  const all = await campaign.addVoters([
    person("JOSÉ", "TESTA", 1, "1970-01-02"),
    person("Jose", "Testa", 1, "1970-01-02"),
    person("Ana", "Mockwell", 2, "1980-03-04"),
    person("Ana", "Mockwell", 2, null),
    person("Eve", "Samplewood", 3, "1990-05-06"),
    person("Eve", "Fable", 3, "1990-05-06"),
    person("John", "Testerly", 4, "1950-01-01"),
    person("John", "Testerly", 4, "1980-01-01"),
    person("Max", "Mockford", 5, null, { suffix: "Sr" }),
    person("Max", "Mockford", 5, null, { suffix: "Jr" }),
    person("Ana", "Mockwell", 6, null),
  ]);
  const { voters } = campaign.admin.trpc;
  const listed = async () =>
    (await voters.duplicates.query({})).pairs.map(
      (pair) => `${pair.voters[1].firstName}: ${pair.reason}`,
    );
  expect(await listed()).toEqual([
    "Jose: Same name and birth date",
    "Ana: Same name and address",
    "Eve: Same first name, birth date and address",
  ]);
  await merge(campaign, all[0], all[1]);
  await voters.tellApart.mutate({ id: all[5].id, otherId: all[4].id });
  expect(await listed()).toEqual(["Ana: Same name and address"]);
});

test("an inactive voter is found, and once restored is counted and called again", async () => {
  const bank = await newPhoneBank([{ firstName: "Ida", lastName: "Testa" }], {
    restHours: 0,
  });
  const { voters } = bank.campaign.admin.trpc;
  await bank.campaign.addVoters([{ active: false }]);
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0], "no_answer");
  await voters.remove.mutate({ id: bank.voters[0].id });
  expect(await caller.names()).toEqual([]);

  const { nextCursor: cursor } = await voters.inactive.query({ limit: 1 });
  expect(await voters.inactive.query({ cursor })).toMatchObject({
    voters: [{ active: false }],
    nextCursor: null,
  });
  const found = await voters.inactive.query({ text: "testa, IDA" });
  expect(found.voters).toHaveLength(1);
  await voters.restore.mutate({ id: found.voters[0].id });
  expect((await voters.count.query({})).count).toBe(1);
  expect(await caller.names()).toEqual(["Ida"]);
});
