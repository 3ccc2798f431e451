import { describe, expect, it } from "vitest";

import {
  importVoterFile,
  newCampaign,
  uploadVoterFile,
  votersOf,
} from "../../../testing";

const PERSON = "firstName,lastName,dob,address,zip";
const ADA = "Ada,Testa,1958-03-24,12 Oak St,32570";
const BORIS = "Boris,Sample,1984-11-17,9 Elm St,32570";
const CORA = "Cora,Example,1991-07-29,4 Ash St,32570";
const STATE = [`stateId,${PERSON}`, `01,${ADA}`, `02,${BORIS}`];

async function campaignWith(...lines) {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const load = (...rows) => importVoterFile(admin, rows.join("\n"));
  return {
    admin,
    load,
    first: await load(...lines),
    voters: () => votersOf(campaign),
  };
}

describe("knowing one person", () => {
  it("adds VANIDs and phones by the state's id, and then finds voters by either", async () => {
    const { load, voters } = await campaignWith(...STATE);
    expect(
      await load(`VANID,stateId,${PERSON},phone`, `81,1,${ADA},8505550101`),
    ).toMatchObject({ created: 0, updated: 1 });
    await load("VANID,supportScore", "81,70");
    expect(await voters()).toMatchObject([
      {
        externalId: "01",
        stateId: "01",
        vanId: "81",
        phone: "+18505550101",
        supportScore: 70,
      },
      { vanId: null },
    ]);
  });

  it("keeps two sources' equal ids apart, and joins sources by name and address", async () => {
    const { load, voters } = await campaignWith(...STATE);
    expect(
      await load(`VANID,${PERSON}`, `01,${CORA}`, `02,${ADA}`),
    ).toMatchObject({ created: 1, updated: 1, rejected: [] });
    expect(await voters()).toMatchObject([
      { firstName: "Ada", stateId: "01", vanId: "02" },
      { firstName: "Boris", vanId: null },
      { firstName: "Cora", stateId: null },
    ]);
  });

  it("keeps two counties' equal ids apart", async () => {
    const { load } = await campaignWith(`countyVoterId,${PERSON}`, `1,${ADA}`);
    expect(
      await load(
        `countyVoterId,${PERSON}`,
        `1,${CORA.replace("32570", "33139")}`,
      ),
    ).toMatchObject({ created: 1, rejected: [] });
    expect(await load("countyVoterId,supportScore", "1,70")).toMatchObject({
      updated: 0,
      rejected: [{ reason: "The id 1 belongs to more than one voter." }],
    });
  });

  it("finds a voter by an id whose source was never named, as an earlier release stored it", async () => {
    const { load, voters } = await campaignWith(
      `externalId,${PERSON}`,
      `7,${ADA}`,
    );
    await load(STATE[0], "7,Ada,Newname,1958-03-24,1 New St,32583");
    expect(await voters()).toMatchObject([
      { stateId: "7", address: "1 New St" },
    ]);
  });

  it("moves a voter with no id by name and birth date, but keeps two such people in one file", async () => {
    const { load, voters } = await campaignWith(PERSON, ADA);
    const moved = ADA.replace("12 Oak", "1 New");
    await load(PERSON, moved);
    expect(await voters()).toMatchObject([{ address: "1 New St" }]);
    expect(await load(PERSON, ADA, moved)).toMatchObject({
      created: 1,
      unchanged: 1,
    });
  });

  it("tells Sr from Jr, and both from a namesake with no suffix", async () => {
    const [header, ...rows] = [
      "firstName,lastName,suffix,address,zip",
      ...["Sr", "Jr", ""].map(
        (suffix) => `John,Testa,${suffix},12 Oak St,32570`,
      ),
    ];
    const { load } = await campaignWith(header, rows[2]);
    expect(await load(header, ...rows)).toMatchObject({
      created: 2,
      unchanged: 1,
    });
    expect(await load(header.toUpperCase(), ...rows.reverse())).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
    });
  });

  it.each([
    ["a stranger", CORA],
    ["a spouse", "Boris,Testa,,12 Oak St,32570"],
    ["a child of the same name", "Ada,Testa,1990-01-15,12 Oak St,32570"],
  ])("sets aside %s who has a voter's id", async (_, row) => {
    const { load, voters } = await campaignWith(...STATE);
    const before = await voters();
    expect(await load(STATE[0], `01,${row}`)).toMatchObject({
      tally: { conflicts: 1 },
      rejected: [
        {
          row: 2,
          reason: "The id 01 belongs to a different person, Ada Testa.",
        },
      ],
    });
    expect(await voters()).toEqual(before);
  });

  it("reports twins who share an id in one file, and asks only once", async () => {
    const file = [...STATE, `01,${ADA.replace("Ada", "Eva")}`];
    const { admin, first, load, voters } = await campaignWith(...file);
    const { id } = first;
    const { conflicts } = await admin.trpc.imports.conflicts.query({ id });
    expect(conflicts).toMatchObject([
      { row: 4, inFile: { firstName: "Eva" }, voter: { firstName: "Ada" } },
    ]);
    await admin.trpc.imports.answerConflict.mutate({
      id,
      position: conflicts[0].position,
      answer: "another_person",
    });
    expect(await load(file[0].toUpperCase(), ...file.slice(1))).toMatchObject({
      unchanged: 3,
      rejected: [],
    });
    expect((await voters()).map(({ stateId }) => stateId)).toEqual([
      "01",
      "02",
      null,
    ]);
  });

  it("overwrites once an admin says that it is the same person", async () => {
    const { admin, load, voters } = await campaignWith(...STATE);
    const { id } = await load(STATE[0], `01,${CORA}`);
    await admin.trpc.imports.answerConflict.mutate({
      id,
      position: 1,
      answer: "same_person",
    });
    expect(await voters()).toMatchObject([{ firstName: "Cora" }, {}]);
    expect(await admin.ok("GET", `/imports/${id}`)).toMatchObject({
      updated: 1,
      rejected: [],
      tally: { conflicts: 0 },
    });
  });

  it.each([[STATE], [[PERSON, ADA, BORIS]]])(
    "keeps a deleted voter out until asked, and says so",
    async (file) => {
      const { admin, load, voters } = await campaignWith(...file);
      await admin.ok("DELETE", `/voters/${(await voters())[0].id}`);
      expect(await load(...file)).toMatchObject({
        created: 0,
        unchanged: 1,
        tally: { deleted: 1 },
      });
      expect(
        await importVoterFile(admin, file.join("\n"), {
          choices: { addDeleted: true },
        }),
      ).toMatchObject({ created: 1 });
      expect(await load(...file)).toMatchObject({
        unchanged: 2,
        tally: { deleted: 0 },
      });
    },
  );

  it("forecasts what the run then does, and changes nothing", async () => {
    const { admin, load, voters } = await campaignWith(...STATE);
    const file = [
      STATE[0],
      STATE[1],
      `02,${BORIS.replace("9 Elm", "1 New")}`,
      `03,${CORA}`,
      `01,${CORA.replace("Cora", "Dev")}`,
    ];
    const before = await voters();
    const { id } = await uploadVoterFile(admin, file.join("\n"));
    const forecast = await admin.trpc.imports.forecast.query({ id });
    expect(forecast).toMatchObject({
      rows: 4,
      isWholeFile: true,
      tally: { created: 1, updated: 1, unchanged: 1, conflicts: 1 },
    });
    expect(await voters()).toEqual(before);
    expect((await load(...file)).tally).toEqual(forecast.tally);
  });
});

describe("voters who are gone from a source's file", () => {
  it("are listed, made inactive at a word, and return when it lists them again", async () => {
    const { admin, load, voters } = await campaignWith(...STATE);
    expect((await load(`VANID,${PERSON}`, `81,${ADA}`)).tally.missing).toBe(0);
    const { id, tally } = await load(STATE[0], STATE[1]);
    expect(tally.missing).toBe(1);
    expect(await admin.trpc.imports.missing.query({ id })).toMatchObject({
      count: 1,
      voters: [{ firstName: "Boris" }],
    });
    await admin.trpc.imports.makeMissingInactive.mutate({ id });
    await load(`VANID,${PERSON}`, `82,${BORIS}`);
    expect(await voters()).toMatchObject([{ active: true }, { active: false }]);
    await load(...STATE);
    expect(await voters()).toMatchObject([{ active: true }, { active: true }]);
    expect(await admin.trpc.imports.missing.query({ id })).toMatchObject({
      count: 0,
    });
  });

  it("are not those of another county's file", async () => {
    const { load } = await campaignWith(...STATE);
    expect((await load(STATE[0], `03,${CORA}`)).tally.missing).toBe(0);
    expect((await load(STATE[0], STATE[1])).tally.missing).toBe(1);
  });

  it("are not a whole county because one of its voters moved to the next, nor that mover", async () => {
    const county = (...ids) => [
      STATE[0],
      ...ids.map((id) => `${id},Ada,Testa${id},,${id} Oak St,32570`),
    ];
    const { admin, load } = await campaignWith(...county(1, 2, 3, 4));
    expect((await load(...county(4, 5, 6, 7))).tally.missing).toBe(0);
    const { id } = await load(...county(1, 2));
    expect(await admin.trpc.imports.missing.query({ id })).toMatchObject({
      count: 1,
      voters: [{ lastName: "Testa3" }],
    });
  });

  it("include one who moved out of the kept county", async () => {
    const { admin } = await newCampaign();
    const load = (area) =>
      importVoterFile(
        admin,
        `${STATE[0]},Area\n${STATE[1]},Santa Rosa\n${STATE[2]},${area}`,
        {
          choices: { keepOnly: { column: "Area", values: ["Santa Rosa"] } },
        },
      );
    await load("Santa Rosa");
    const { id } = await load("Escambia");
    expect(await admin.trpc.imports.missing.query({ id })).toMatchObject({
      voters: [{ firstName: "Boris" }],
    });
  });
});
