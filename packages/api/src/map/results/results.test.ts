import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { groupBy, sumBy } from "es-toolkit";
import { expect, test } from "vitest";

import {
  addTestLayer,
  hasSharedFiles,
  inSquare,
  newCampaign,
  sharedFile,
} from "../../testing";

const HEADER = "county,precinct,office,district,party,candidate,votes\n";

async function town(areas = [{ name: "1" }, { name: "2" }, { name: "3" }]) {
  const campaign = await newCampaign();
  await campaign.addVoters([0, 1, 2].map(inSquare));
  const layer = await addTestLayer(campaign, areas, { labelField: "name" });
  const send = (content, name = "2024 general.csv", id = layer.id) =>
    campaign.admin.upload(`/layers/${id}/results`, { name, content });
  const votesOf = async ({ id }) => {
    const { byArea } = await campaign.admin.ok("GET", `/contests/${id}`);
    return layer.areas.map((area) => byArea[area.id]);
  };
  return { ...campaign, layer, send, votesOf };
}

test.skipIf(!hasSharedFiles)(
  "votes, shares, turnout and swing from a county's real files equal sums worked out from them",
  async () => {
    const { admin } = await newCampaign();
    const real = (name) => ({
      name,
      content: readFileSync(sharedFile(`geo/santa-rosa-fl/${name}`)),
    });
    const { body: layer } = await admin.upload(
      "/layers",
      real("SAN20121106v5_PctMap.zip"),
      { name: "Precincts", kind: "precinct" },
    );
    const shade = async (request) =>
      (
        await admin.ok("POST", "/voters/shading", {
          ...request,
          layerId: layer.id,
        })
      ).values;
    const total = (rows) => sumBy(rows, ({ votes }) => Number(votes));
    const isCandidate = ({ candidate }) =>
      !["OverVotes", "UnderVotes"].includes(candidate);
    const eachArea = (rows, figure) =>
      Object.fromEntries(
        Object.values(groupBy(rows, ({ precinct }) => precinct)).map((own) => {
          const { id } = layer.areas.find(
            ({ label }) => Number(label) === parseInt(own[0].precinct),
          );
          return [id, figure(own, id)];
        }),
      );

    const senate = [];
    for (const year of [2018, 2022]) {
      const file = real(`results-${year}-general.csv`);
      const { body } = await admin.upload(`/layers/${layer.id}/results`, file);
      const { "Registered Voters|": registration, ...races } = groupBy(
        parse(file.content, { columns: true }),
        ({ office, district }) => `${office}|${district}`,
      );
      const registered = eachArea(registration, total);
      expect(body.unmatched).toEqual([]);
      expect(body.contests).toHaveLength(Object.keys(races).length);
      expect(body.contests[0].name).toBe(`U.S. Senate, ${year} general`);

      for (const [at, rows] of Object.values(races).entries()) {
        const { id, name } = body.contests[at];
        const votes = rows.filter(isCandidate);
        expect(name.startsWith(rows[0].office)).toBe(true);
        expect((await admin.ok("GET", `/contests/${id}`)).byArea).toEqual(
          eachArea(votes, (own) =>
            Object.fromEntries(own.map((row) => [row.candidate, +row.votes])),
          ),
        );
        const { candidate } = votes[0];
        const result = { contestId: id, candidate };
        const shares = eachArea(
          votes,
          (own) =>
            total(own.filter((row) => row.candidate === candidate)) /
            total(own),
        );
        const near = (figure) =>
          eachArea(rows, (own, area) =>
            total(own) ? expect.closeTo(figure(own, area), 3) : null,
          );
        expect(await shade({ metric: "pastShare", result })).toMatchObject(
          near((_, area) => shares[area]),
        );
        expect(await shade({ metric: "turnout", result })).toMatchObject(
          near((own, area) => total(own) / registered[area]),
        );
        if (at > 0 || senate.push({ result, shares }) < 2) continue;
        expect(
          await shade({ metric: "swing", result, earlier: senate[0].result }),
        ).toEqual(near((_, area) => shares[area] - senate[0].shares[area]));
      }
    }
  },
);

test("totals, overvotes and undervotes are no candidates, and what matches nothing is listed", async () => {
  const { send, votesOf } = await town();
  const { body } = await send(
    HEADER +
      [
        "01 North,Mayor,,A,Ada Fable,10",
        "01 North,Mayor,,B,Ada Fable,2",
        '01 North,Mayor,,,Ben Overton,"1,200"',
        "01 North,Mayor,,,Write-In Totals,1",
        "01 North,Mayor,,,Over Votes,3",
        "01 North,Mayor,,,UNDERVOTES,4",
        "01 North,Mayor,,,Total Votes Cast,1213",
        "01 North,Ballots Cast,,,,1220",
        "01 North,Registered Voters,,,Democratic,900",
        "9 Total Praise Hall,Mayor,,,Ada Fable,1",
        "Precinct 2,Mayor,,,Ada Fable,*",
        "2 B,Mayor,,,Ada Fable,5",
        "Absentee,Mayor,,,Ada Fable,7",
        "Total,Mayor,,,Ada Fable,24",
      ]
        .map((row) => `Test,${row}\n`)
        .join(""),
  );
  expect(body).toMatchObject({
    contests: [{ name: "Mayor, 2024 general" }],
    unmatched: ["9 Total Praise Hall", "2 B", "Absentee"],
    areasWithout: ["3"],
  });
  expect(await votesOf(body.contests[0])).toEqual([
    { "Ada Fable": 12, "Ben Overton": 1200, "Write-In Totals": 1 },
    { "Ada Fable": 0, "Ben Overton": 0, "Write-In Totals": 0 },
    undefined,
  ]);
});

test("a file with a column for each candidate is read, on approximate outlines too", async () => {
  const { admin, addVoters, send } = await town();
  await addVoters([{ precinct: "7 Mill Creek" }]);
  const { body } = await send(
    "Ward,Ada Fable,Precinct,Registered Voters,Fable %,Jim Ward,Undervotes,Total\n3,60,7,200,75,20,20,80\n,60,Totals,200,75,20,20,80\n",
    "Mayor 2023.csv",
    "precinct",
  );
  const [{ id, name }] = body.contests;
  expect(name).toBe("Mayor 2023");
  expect((await admin.ok("GET", `/contests/${id}`)).byArea).toEqual({
    "p:7 Mill Creek": { "Ada Fable": 60, "Jim Ward": 20 },
  });
  const { values } = await admin.ok("POST", "/voters/shading", {
    layerId: "precinct",
    metric: "turnout",
    result: { contestId: id, candidate: "Ada Fable" },
  });
  expect(values["p:7 Mill Creek"]).toBe(0.5);
});

test("rows for each way of voting add up, unless their total is given too", async () => {
  const { send, votesOf } = await town();
  const { body } = await send(
    "precinct,office,candidate,mode,votes\n1,Mayor,Ada,Early,3\n1,Mayor,Ada,Mail,4\n2,Mayor,Ada,Early,5\n2,Mayor,Ada,Total,5\n",
  );
  expect(await votesOf(body.contests[0])).toEqual([
    { Ada: 7 },
    { Ada: 5 },
    undefined,
  ]);
});

test("a state's file gives each area its own county's votes, or says why it cannot", async () => {
  const file = `${HEADER}Alder,1,Governor,,,Ada,5\nBirch,1,Governor,,,Ada,9\n`;
  const named = await town([{ name: "1", city: "Birch County" }]);
  const { body } = await named.send(file);
  expect(body.unmatched).toEqual(["1 (Alder)"]);
  expect(await named.votesOf(body.contests[0])).toEqual([{ Ada: 9 }]);

  const refused = await (await town()).send(file);
  expect(refused.status).toBe(400);
  expect(refused.body.message).toContain("Both Alder and Birch");
});

test("a corrected file replaces its figures, and another election's of the same name is kept apart", async () => {
  const { admin, layer, send, votesOf } = await town();
  const add = async (votes, name) =>
    (await send(`${HEADER}Test,1,Mayor,,,Ada,${votes}\n`, name)).body
      .contests[0];
  const first = await add(5);
  expect(await add(6)).toEqual(first);
  expect((await votesOf(first))[0]).toEqual({ Ada: 6 });

  const undated = await add(7, "results.csv");
  expect(await add(7, "results.csv")).toEqual(undated);
  expect((await add(8, "results.csv")).id).not.toBe(undated.id);

  const left = async () => (await admin.ok("GET", "/contests")).contests;
  await admin.ok("POST", `/layers/${layer.id}/results/remove`, {
    source: "results",
  });
  expect(await left()).toMatchObject([first]);
  await admin.ok("DELETE", `/layers/${layer.id}`);
  expect(await left()).toEqual([]);
});

test("each party's primary is a contest of its own", async () => {
  const { body } = await (
    await town()
  ).send(
    `${HEADER}Test,1,Mayor,,DEM,Ada,5\nTest,1,Mayor,,REP,Ben,5\n`,
    "20240820__fl__primary__precinct.csv",
  );
  expect(body.contests.map(({ name }) => name)).toEqual([
    "Mayor (DEM), 2024 primary",
    "Mayor (REP), 2024 primary",
  ]);
});

test.each([
  ["First,Last\nAda,Fable\n", "No column of precincts"],
  ["Precinct,Candidate\nOak,Ada\n", "No column of votes"],
  ["Precinct,Note,Votes\nOak,Closed,5\n", "No votes were found"],
  [`${HEADER}Test,1,Mayor,,,Ada,5\nTest,2,Mayor,,,Ada,-4\n`, 'Row 3 has "-4"'],
])("a file that is not results adds nothing: %j", async (content, words) => {
  const { admin, send } = await town();
  const { status, body } = await send(content);
  expect([status, body.message]).toEqual([400, expect.stringContaining(words)]);
  expect(await admin.ok("GET", "/contests")).toEqual({ contests: [] });
});
