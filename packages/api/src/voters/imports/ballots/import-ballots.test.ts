import { describe, expect, it } from "vitest";

import { reserveOrdinals } from "@field/db";

import {
  importVoterFile,
  newCampaign,
  undoImport,
  uploadVoterFile,
  votersOf,
} from "../../../testing";
import { ballotsOfVoter } from "../../elections/read-ballots";
import { importJob } from "../import-job";
import { updateImport } from "../import-record";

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

it("a ballot file's forecast gives the counts that its run does", async () => {
  const { admin, load } = await campaignWith(VOTERS);
  for (const [status, updated] of [
    ["Sent", 2],
    ["Accepted", 1],
  ]) {
    const file = [
      BALLOTS,
      `${ADA},${status},`,
      `${BORIS},Sent,`,
      "9,Cora,Example,,11/05/2030,Sent,",
    ];
    const { id } = await uploadVoterFile(admin, file.join("\n"));
    const tally = {
      created: 0,
      updated,
      unchanged: 2 - updated,
      otherVoters: 1,
    };
    expect(await admin.trpc.imports.forecast.query({ id })).toMatchObject({
      tally,
    });
    expect(await load(...file)).toMatchObject({ tally });
  }
});

describe("a ballot file that is cut short", () => {
  const COUNT = 12;

  /** Each voter is in a block of their own. `run` calls `midway` before every transaction once a ballot is saved. */
  async function running() {
    const campaign = await newCampaign();
    const { admin, transact } = campaign;
    const rows = ["State Voter ID,Ballot Status", "S0,Accepted,stray"];
    for (let n = 0; n < COUNT; n++) {
      await campaign.addVoters([{ stateId: `S${n}` }]);
      await transact((scope) => reserveOrdinals(scope, 1_024));
      rows.push(`S${n},Accepted`);
    }
    const election = await admin.ok("POST", "/elections", {
      name: "Fall",
      date: "2099-11-03",
    });
    const { id } = await uploadVoterFile(
      admin,
      [rows[0], ...rows.slice(1).reverse()].join("\n"),
    );
    await transact((scope) =>
      updateImport(scope, id, {
        status: "running",
        sequence: 0,
        choices: { electionId: election.id },
      }),
    );
    const voted = async () =>
      (await votersOf(campaign)).filter((one) => one.alreadyVoted).length;
    const run = (midway) =>
      importJob.run({
        services: campaign.server.services,
        data: { id },
        signal: new AbortController().signal,
        async transact(work, options) {
          if (await voted()) await midway?.();
          return transact(work, options);
        },
      });
    return { admin, id, voted, run };
  }

  it("by a crash starts over, counts each row once, and can be undone", async () => {
    const { admin, id, voted, run } = await running();
    await expect(run(() => Promise.reject(new Error("crash")))).rejects.toThrow(
      "crash",
    );
    expect(await voted()).toBeLessThan(COUNT);
    await run();
    expect(await admin.ok("GET", `/imports/${id}`)).toMatchObject({
      status: "done",
      tally: {
        updated: COUNT,
        unchanged: 0,
        ballotsAccepted: COUNT,
        rejected: 1,
      },
    });
    await undoImport(admin, id);
    expect(await voted()).toBe(0);
  });

  it("by Cancel reports what it had saved, and can be undone", async () => {
    const { admin, id, voted, run } = await running();
    await run(() => admin.ok("POST", `/imports/${id}/cancel`, {}));
    const saved = await voted();
    expect(saved).toBeLessThan(COUNT);
    expect(await admin.ok("GET", `/imports/${id}`)).toMatchObject({
      message: "It was canceled.",
      tally: {
        updated: saved,
        unchanged: 0,
        ballotsAccepted: saved,
        rejected: 1,
      },
      rejected: [{ row: COUNT + 2 }],
    });
    await undoImport(admin, id);
    expect(await voted()).toBe(0);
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
