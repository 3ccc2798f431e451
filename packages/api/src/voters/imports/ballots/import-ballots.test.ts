import { describe, expect, it } from "vitest";

import {
  importVoterFile,
  newCampaign,
  undoImport,
  votersOf,
} from "../../../testing";
import { ballotsOfVoter } from "../../elections/read-ballots";

const VOTERS = [
  "stateId,firstName,lastName,address,zip",
  "1,Ada,Testa,12 Oak St,32570",
  "2,Boris,Sample,9 Elm St,32570",
];
const BALLOTS =
  "State Voter ID,First Name,Last Name,Address,Election Date,Ballot Status,Sent Date";
const ADA = "1,Ada,Testa,1 Other St,11/05/2030";
const BORIS = "2,Boris,Sample,9 Elm St,11/05/2030";

async function campaignWith(lines) {
  const campaign = await newCampaign();
  campaign.server.setClock("2030-10-15T16:00:00Z");
  const { admin, transact } = campaign;
  const load = (...rows) => importVoterFile(admin, rows.join("\n"));
  const ballots = async () => {
    const all = [];
    for (const { ordinal, alreadyVoted } of await votersOf(campaign)) {
      const held = await transact((scope) => ballotsOfVoter(scope, ordinal));
      all.push([alreadyVoted, ...held.map(({ status }) => status)]);
    }
    return all;
  };
  return { campaign, admin, load, ballots, first: await load(...lines) };
}

describe("a ballot file", () => {
  it("changes only ballots, lets accepted and then the latest row win, and accounts for the other rows", async () => {
    const { campaign, load, ballots } = await campaignWith(VOTERS);
    const [ada, boris] = await votersOf(campaign);
    const file = [
      BALLOTS,
      `${ADA},Accepted,10/01/2030`,
      `${ADA},Spoiled,10/09/2030`,
      `${BORIS},Sent,10/09/1930`,
      `${BORIS},Rejected,10/01/2030`,
      "9,Cora,Example,4 Ash St,11/05/2030,Accepted,",
      "2,Dev,Placeholder,4 Ash St,11/05/2030,Accepted,",
      "2,Boris,Sample,9 Elm St,03/12/2030,Accepted,",
    ];
    expect(await load(...file)).toMatchObject({
      tally: {
        created: 0,
        updated: 2,
        otherVoters: 1,
        ballotsAccepted: 1,
        ballotsSent: 1,
      },
      rejected: [
        { row: 7, reason: "This row's id belongs to a different person." },
        { row: 8, reason: expect.stringContaining("another election") },
      ],
    });
    expect(await ballots()).toEqual([
      [true, "accepted"],
      [false, "sent"],
    ]);
    expect(await votersOf(campaign)).toEqual([
      { ...ada, alreadyVoted: true },
      boris,
    ]);
    expect(await load(...file)).toMatchObject({ updated: 0, unchanged: 2 });
  });

  it("is undone in any order, keeping what the other files said", async () => {
    const { admin, load, ballots } = await campaignWith(VOTERS);
    const monday = await load(
      BALLOTS,
      `${ADA},Accepted,`,
      `${BORIS},Accepted,`,
    );
    const tuesday = await load(BALLOTS, `${ADA},Rejected,`);
    expect(await ballots()).toEqual([
      [false, "rejected"],
      [true, "accepted"],
    ]);
    await undoImport(admin, monday.id);
    expect(await ballots()).toEqual([[false, "rejected"], [false]]);
    await undoImport(admin, tuesday.id);
    expect(await ballots()).toEqual([[false], [false]]);
  });
});

describe("votes in other files", () => {
  it("go to the current election from an already-voted column, until it is undone", async () => {
    const { admin, load, ballots } = await campaignWith(VOTERS);
    const { id, updated } = await load(
      "stateId,phone,alreadyVoted",
      "1,,true",
      "2,,false",
    );
    expect(updated).toBe(1);
    expect(await ballots()).toEqual([[true, "accepted"], [false]]);
    await undoImport(admin, id);
    expect(await ballots()).toEqual([[false], [false]]);
  });

  it("are kept by election, and outlast the undo of a file that was imported twice", async () => {
    const file = VOTERS.map(
      (line, at) => `${line},${["GENERAL-11/07/2028", "X", ""][at]}`,
    );
    const { admin, load, ballots, first } = await campaignWith(file);
    expect(await load(...file)).toMatchObject({ unchanged: 2 });
    await undoImport(admin, first.id);
    expect(await ballots()).toEqual([[false, "accepted"], [false]]);
  });
});
