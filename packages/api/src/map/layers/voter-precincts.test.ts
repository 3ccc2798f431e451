import { expect, test } from "vitest";

import { townBoundaries } from "@field/geo/sample-town/town-areas";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { readStreetFile } from "@field/geo/streets/read-street-file";

import {
  addTestLayer,
  importVoterFile,
  inSquare,
  inventVoterFile,
  newCampaign,
  votersOf,
} from "../../testing";

const TWO = [{ name: "1" }, { name: "2" }];
const fileOf = (...precincts) =>
  [
    "id,first,last,address,zip,lat,lng,precinct",
    ...precincts.map(
      (precinct, at) =>
        `${at + 1},Ada,Testa,${at + 1} Oak St,32570,${inSquare(at).lat},${inSquare(at).lng},${precinct}`,
    ),
  ].join("\n");
const precinctsOf = async (campaign) =>
  (await votersOf(campaign)).map(({ precinct }) => precinct);
const countOf = async ({ admin }, filters) =>
  (await admin.ok("POST", "/voters/count", { filters })).count;

test("a precinct that no file gave follows the layer and the pin, until a file gives one", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  await importVoterFile(admin, fileOf(""));
  const layer = await addTestLayer(campaign, TWO);
  expect(await precinctsOf(campaign)).toEqual(["1"]);
  await importVoterFile(admin, fileOf("", "", ""));
  expect(await precinctsOf(campaign)).toEqual(["1", "2", null]);
  const [, , { id }] = await votersOf(campaign);
  await admin.trpc.voters.move.mutate({ id, ...inSquare(1) });
  expect(await countOf(campaign, { precincts: ["2"] })).toBe(2);
  expect(await importVoterFile(admin, fileOf("", "", ""))).toMatchObject({
    unchanged: 3,
  });

  await importVoterFile(admin, fileOf("1", "", ""));
  await admin.ok("DELETE", `/layers/${layer.id}`);
  expect(await precinctsOf(campaign)).toEqual(["1", null, null]);
});

test("an address that cannot be placed asks for a pin, whose precinct is spelled as the file would and outlasts that file", async () => {
  const campaign = await newCampaign();
  const { voters } = campaign.admin.trpc;
  await importVoterFile(campaign.admin, fileOf("001", "002"));
  const { areas } = await addTestLayer(campaign, TWO, { linkedTo: "precinct" });
  const [{ id }] = await votersOf(campaign);
  await voters.move.mutate({ id, ...inSquare(1) });
  expect(
    await voters.correct.mutate({ id, changes: { address: "1 Oak Street" } }),
  ).toMatchObject({
    needsPin: false,
    voter: { placement: "admin", precinct: "001" },
  });
  expect(
    await voters.correct.mutate({ id, changes: { address: "9 Nowhere Ln" } }),
  ).toMatchObject({
    needsPin: true,
    voter: { placement: "zip" },
  });
  await voters.move.mutate({ id, ...inSquare(1) });
  await importVoterFile(campaign.admin, fileOf("001", "002"));
  expect(await precinctsOf(campaign)).toEqual(["002", "002"]);
  expect(await countOf(campaign, { areaIds: [areas[1].id] })).toBe(2);
});

test.each(["no", "a linked"])(
  "with %s layer, a corrected address takes its precinct and district along",
  async (layer) => {
    const campaign = await newCampaign();
    const { admin } = campaign;
    const streets = townStreetFile();
    await admin.upload("/streets", { name: "streets.zip", content: streets });
    const { edges } = await readStreetFile(streets);
    await importVoterFile(
      admin,
      [...inventVoterFile(edges, { rows: 60 })].join(""),
    );
    const shapes = {
      name: "precincts.json",
      content: JSON.stringify(townBoundaries("precinct")),
    };
    await campaign.transact(({ sql, campaignId }) =>
      sql("update voter set precinct = null where campaign_id = $1", [
        campaignId,
      ]),
    );
    await admin.upload("/layers", shapes, {
      name: "Precincts",
      kind: "precinct",
      linkedTo: "precinct",
    });
    const rows = (await votersOf(campaign)).map(
      ({ externalId, precinct }) =>
        `${externalId},${precinct ?? ""},D${precinct}`,
    );
    await importVoterFile(admin, ["id,precinct,district", ...rows].join("\n"));
    const layerId = async () => (await admin.ok("GET", "/layers")).layers[0].id;
    if (layer === "no") await admin.ok("DELETE", `/layers/${await layerId()}`);

    const [mover, ...others] = (await votersOf(campaign)).filter(
      ({ precinct }) => precinct,
    );
    const { address, zip, precinct, district } = others.find(
      (other) => other.precinct !== mover.precinct,
    );
    const before = await countOf(campaign, { precincts: [precinct] });
    expect(
      await admin.trpc.voters.correct.mutate({
        id: mover.id,
        changes: { address, zip },
      }),
    ).toMatchObject({
      needsPin: false,
      voter: { precinct, district },
    });
    const { areas } = await admin.trpc.layers.shapes.query({
      id: await layerId(),
    });
    const areaIds = [areas.find(({ label }) => label === precinct).id];
    expect(await countOf(campaign, { precincts: [precinct], areaIds })).toBe(
      before + 1,
    );
  },
);
