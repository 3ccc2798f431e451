import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { readStreetFile } from "@field/geo/streets/read-street-file";

import {
  eventually,
  finishedImport,
  importVoterFile,
  inventVoterFile,
  newCampaign,
  startStandIn,
  startTestServer,
  uploadVoterFile,
  votersOf,
} from "../../testing";
import type { StandIn, TestServer } from "../../testing";
import { streetsInBounds } from "./streets-in-bounds";

const streets = { name: "streets.zip", content: townStreetFile() };
const { county, edges } = await readStreetFile(streets.content);
const voterFile = (rows: number) =>
  [...inventVoterFile(edges, { rows })].join("");

describe("a county's streets", () => {
  it("place every voter of an import that was running when they were added", async () => {
    const campaign = await newCampaign();
    const { admin } = campaign;
    // Starts the worker that reads streets, which would otherwise take longer than the import.
    await (await newCampaign()).admin.upload("/streets", streets);
    const { id } = await uploadVoterFile(admin, voterFile(10_000));
    await admin.ok("POST", `/imports/${id}/run`, {});
    await eventually(
      async () => (await admin.ok("GET", `/imports/${id}`)).created > 0,
    );
    await admin.upload("/streets", streets);
    expect(await finishedImport(admin, id)).toMatchObject({ created: 10_000 });
    expect(
      (await votersOf(campaign)).filter(({ placement }) => placement === "zip")
        .length,
    ).toBe(0);
  });

  it("place a file's voters, and reject a street that the county lacks until it is kept by ZIP area", async () => {
    const campaign = await newCampaign();
    expect(await campaign.admin.upload("/streets", streets)).toMatchObject({
      status: 200,
      body: { county },
    });
    const zip = (edges[0]!.left ?? edges[0]!.right)!.zip;
    const report = await importVoterFile(
      campaign.admin,
      `${voterFile(20)}X1,Ada,Mockwell,,,,5 Nowhere Ln,,,${zip}`,
    );
    expect(report).toMatchObject({
      created: 20,
      rejected: [
        { row: 22, reason: expect.stringContaining("not on a known street") },
      ],
    });
    expect(
      new Set((await votersOf(campaign)).map(({ placement }) => placement)),
    ).toEqual(new Set(["street"]));

    await campaign.admin.ok("POST", `/imports/${report.id}/keep-by-zip`, {});
    expect(await finishedImport(campaign.admin, report.id)).toMatchObject({
      status: "done",
      created: 21,
      rejected: [],
      tally: { rejected: 0, placedByZip: 1 },
    });
  });

  it("are replaced when loaded again, and belong to one campaign", async () => {
    const [ours, theirs] = [await newCampaign(), await newCampaign()];
    for (let load = 0; load < 2; load++)
      await ours.admin.upload("/streets", streets);
    const drawn = ({ transact }: typeof ours) =>
      transact((scope) =>
        streetsInBounds(scope, [-180, 0, 0, 90], { limit: 1e6 }),
      );
    expect(await drawn(ours)).toHaveLength(
      new Set(edges.map(({ blockId }) => blockId)).size,
    );
    expect(await drawn(theirs)).toEqual([]);
  });

  it("are kept apart for each of Connecticut's planning regions", async () => {
    const campaign = await newCampaign();
    for (const fips of ["09120", "09190"])
      await campaign.admin.upload("/streets", {
        name: "streets.zip",
        content: townStreetFile(`tl_2025_${fips}`),
      });
    const { counties } = await campaign.admin.trpc.streets.list.query();
    expect(counties).toMatchObject([
      { name: "Greater Bridgeport Planning Region", loaded: true },
      { name: "Western Connecticut Planning Region", loaded: true },
    ]);
    await importVoterFile(campaign.admin, voterFile(20));
    expect(
      new Set((await votersOf(campaign)).map(({ placement }) => placement)),
    ).toEqual(new Set(["street"]));
  });

  it("are refused when the file is something else", async () => {
    const { admin } = await newCampaign();
    expect(
      await admin.upload("/streets", { name: "voters.csv", content: "a,b" }),
    ).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("addrfeat") },
    });
  });
});

describe("fetching streets from a stand-in for the Census Bureau", () => {
  let census: StandIn;
  let server: TestServer;
  beforeAll(async () => {
    const path = `/TIGER2025/ADDRFEAT/tl_2025_${county.fips}_addrfeat.zip`;
    census = await startStandIn((request, response) =>
      request.url === path
        ? response.end(streets.content)
        : response.writeHead(404).end(),
    );
    server = await startTestServer({ environment: { CENSUS_URL: census.url } });
  });
  afterAll(async () => {
    await server.stop();
    await census.stop();
  });

  it("moves voters from their ZIP area to their street", async () => {
    const campaign = await newCampaign(server);
    await importVoterFile(campaign.admin, voterFile(20));
    expect(await campaign.admin.trpc.streets.list.query()).toEqual({
      counties: [{ ...county, loaded: false, zipOnly: 20 }],
    });

    expect(
      await campaign.admin.trpc.streets.fetch.mutate({ fips: county.fips }),
    ).toMatchObject({ placed: 20 });
    expect(await campaign.admin.trpc.streets.list.query()).toEqual({
      counties: [{ ...county, loaded: true, zipOnly: 0 }],
    });
    expect(
      new Set((await votersOf(campaign)).map(({ lat }) => lat)).size,
    ).toBeGreaterThan(5);
  });

  it("says where to download the file when the Bureau does not send it", async () => {
    const { admin } = await newCampaign(server);
    await expect(
      admin.trpc.streets.fetch.mutate({ fips: "01001" }),
    ).rejects.toThrow("tl_2025_01001_addrfeat.zip yourself");
    await expect(
      admin.trpc.streets.fetch.mutate({ fips: "09003" }),
    ).rejects.toThrow("TIGER2021/ADDRFEAT/tl_2021_09003_addrfeat.zip");
  });
});
