import { expect, test, vi } from "vitest";

import { readAllRows, reserveOrdinals } from "@field/db";

import {
  addTestAttempts,
  addTestLayer,
  inSquare,
  newCampaign,
  snapshotVoters,
} from "../../../testing";
import { countBits } from "../columns/bitset";
import { openIndex, voterIndexes } from "../open-index";
import { findSnapshot, pruneSnapshotsChore } from "./stored-snapshots";
import { keepSnapshot, takeSnapshot } from "./take-snapshot";

async function campaignWith(people) {
  const campaign = await newCampaign();
  const { server, id, transact } = campaign;
  const run = (text, ...params) =>
    transact(({ sql }) => sql(text, [id, ...params]));
  return {
    ...campaign,
    run,
    voters: await campaign.addVoters(people),
    open: () => openIndex(server.services, id),
    restart: () => openIndex({ ...server.services }, id),
    snapshots: () =>
      run("select id from voter_snapshot where campaign_id = $1"),
    /** Unknown to the log, so only a start that reads the voters' own rows sees it. */
    renameQuietly: () =>
      run("update voter set last_name = 'Rows' where campaign_id = $1"),
  };
}

/** Runs `change` to its end between the saving of the voters' first columns and the rest. */
async function snapshotDuring(campaign, change) {
  const index = await campaign.open();
  const saved = vi.spyOn(index.voters.lastName, "save");
  const { transact } = index;
  const paused = vi
    .spyOn(index, "transact")
    .mockImplementation(async (...work) => {
      if (saved.mock.calls.length > 0) {
        paused.mockRestore();
        await change();
        await campaign.open();
      }
      return transact(...work);
    });
  await takeSnapshot(index);
}

test("a start takes voters and their areas from the snapshot, and later changes from the log", async () => {
  const campaign = await campaignWith(
    [0, 0, 1].map((nth) => ({ ...inSquare(nth), lastName: "Saved" })),
  );
  const { admin, voters } = campaign;
  const { areas } = await addTestLayer(campaign, [
    { name: "A" },
    { name: "B" },
  ]);
  await snapshotVoters(campaign);
  await admin.ok("POST", `/voters/${voters[1].id}/move`, inSquare(1));
  await admin.ok("DELETE", `/voters/${voters[2].id}`);
  await campaign.addVoters(Array(40).fill(inSquare(0)));
  await campaign.renameQuietly();

  const index = await campaign.restart();
  expect([0, 1, 2].map((at) => index.voters.lastName.get(at))).toEqual([
    "Saved",
    "Rows",
    null,
  ]);
  expect(Object.fromEntries(index.layers[0].areaId.inUse())).toEqual({
    [areas[0].id]: 41,
    [areas[1].id]: 1,
  });
});

test.each(
  Object.entries({
    "other code wrote it":
      "update voter_snapshot set stamp = 'other' where campaign_id = $1",
    "it is unfinished":
      "update voter_snapshot set sizes = null where campaign_id = $1",
    "the log has a gap": "delete from voter_change where campaign_id = $1",
    "a part is missing":
      "delete from voter_snapshot_chunk where campaign_id = $1 and part = 'contacts'",
    "a part is damaged":
      "update voter_snapshot_chunk set content = 'nonsense' where campaign_id = $1 and part = 'phone'",
  }),
)("a snapshot is passed over when %s", async (_, spoiling) => {
  const campaign = await campaignWith([{ lastName: "Saved" }]);
  await snapshotVoters(campaign);
  await campaign.addVoters(1);
  await campaign.renameQuietly();
  await campaign.run(spoiling);
  const { voters } = await campaign.restart();
  expect([...voters.lastName.inUse()]).toEqual([["Rows", 2]]);
});

test("a snapshot outlasts corrections and calls made while it is written, but not a move", async () => {
  const campaign = await campaignWith([{ ...inSquare(0), party: "Green" }]);
  const {
    admin,
    voters: [voter],
  } = campaign;
  await snapshotDuring(campaign, () =>
    admin.ok("POST", `/voters/${voter.id}/move`, inSquare(1)),
  );
  expect(await campaign.snapshots()).toEqual([]);

  vi.restoreAllMocks();
  await snapshotDuring(campaign, async () => {
    await admin.ok("PATCH", `/voters/${voter.id}`, {
      changes: { firstName: "Later", party: "Libertarian" },
    });
    await addTestAttempts(campaign, [{ voter, support: 4 }]);
  });
  expect(await campaign.snapshots()).toHaveLength(1);
  const { voters, contacts } = await campaign.restart();
  expect(
    [voters.firstName, voters.party, contacts.statedSupport].map((column) =>
      column.get(0),
    ),
  ).toEqual(["Later", "Libertarian", 4]);
});

test("a deleted voter leaves with the next snapshot, or with the log; backups hold no snapshot", async () => {
  const gone = { lastName: "Vanishing", phone: "+18505550177", lat: 30.61234 };
  const campaign = await campaignWith([gone, {}]);
  const { server, admin, voters, run } = campaign;
  const asBytes = (number) => Buffer.from(Float64Array.of(number).buffer);
  const traces = async () => {
    const chunks = await run(
      "select content from voter_snapshot_chunk where campaign_id = $1",
    );
    return [gone.lastName, asBytes(gone.phone), asBytes(gone.lat)].filter(
      (trace) => chunks.some(({ content }) => content.includes(trace)),
    );
  };
  await snapshotVoters(campaign);
  expect(await traces()).toHaveLength(3);
  await admin.ok("DELETE", `/voters/${voters[0].id}`);
  await snapshotVoters(campaign);
  expect(await traces()).toEqual([]);

  const backedUp = new Set();
  for await (const { table } of readAllRows(
    server.services.database,
    async () => ({ table: "", rows: [] }),
  ))
    backedUp.add(table);
  expect(
    ["voter", "voter_snapshot", "voter_snapshot_chunk"].filter((table) =>
      backedUp.has(table),
    ),
  ).toEqual(["voter"]);

  await pruneSnapshotsChore.run(server.services);
  expect(await campaign.snapshots()).toHaveLength(1);
  await admin.ok("DELETE", `/voters/${voters[1].id}`);
  await run("delete from voter_change where campaign_id = $1");
  await pruneSnapshotsChore.run(server.services);
  expect(await campaign.snapshots()).toEqual([]);
});

test("a large campaign gets a snapshot, and another only for a new layer, many changes or an old one", async () => {
  const campaign = await campaignWith([inSquare(0)]);
  const { server, transact } = campaign;
  const seen = new Set([undefined]);
  const takesOne = async () => {
    await keepSnapshot(await campaign.open());
    const id = (await transact(findSnapshot))?.id;
    return seen.size < seen.add(id).size;
  };
  const touch = (count) =>
    transact(async (scope) => scope.touchVoters(Array(count).keys()));
  expect(await takesOne()).toBe(false);
  await transact((scope) => reserveOrdinals(scope, 70_000));
  expect(await takesOne()).toBe(true);
  await touch(5);
  expect(await takesOne()).toBe(false);
  await touch(11_000);
  expect(await takesOne()).toBe(true);
  await addTestLayer(campaign, [{ name: "A" }]);
  expect(await takesOne()).toBe(true);
  server.setClock(new Date(Date.now() + 7 * 3_600_000));
  expect(await takesOne()).toBe(false);
  await touch(1);
  expect(await takesOne()).toBe(true);
  expect(countBits((await campaign.restart()).voters.active.bits)).toBe(1);
  expect(await takesOne()).toBe(false);
});

test("loading says how far it has got, and nothing once it is over", async () => {
  const { server, id, admin, transact } = await campaignWith(1);
  await transact((scope) => reserveOrdinals(scope, 9_999));
  const services = { ...server.services };
  const loaded = openIndex(services, id);
  const index = voterIndexes.held(services, id);
  const percents = [];
  vi.spyOn(index.voters, "set").mockImplementation(() =>
    percents.push(index.loading?.percent),
  );
  await loaded;
  expect(percents).toEqual([undefined, 25, 50, 75]);
  expect(index.loading).toBeNull();
  expect(await admin.ok("GET", "/voter-index")).toEqual({ loading: null });
});
