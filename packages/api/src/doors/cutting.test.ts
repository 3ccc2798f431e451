import { expect, test } from "vitest";

import { importVoterFile, LOWER_48, newCampaign, votersOf } from "../testing";

async function withList(
  voters: Parameters<Awaited<ReturnType<typeof newCampaign>>["addVoters"]>[0],
) {
  const campaign = await newCampaign();
  const listId = await campaign.addList(await campaign.addVoters(voters));
  return { campaign, listId, turfs: campaign.admin.trpc.turfs };
}

const houses = (count: number) => Array.from({ length: count }, () => ({}));
const WHOLE = { name: "All", polygon: LOWER_48 };

test("a drawn turf holds the list's voters inside the shape, and the rest are counted", async () => {
  const { campaign, listId, turfs } = await withList([
    {},
    {},
    { lat: 61 },
    { placement: "zip" },
  ]);
  await campaign.addVoters([{ firstName: "Unlisted" }]);
  const { id } = await turfs.create.mutate({ ...WHOLE, listId });

  const turf = await turfs.get.query({ id });
  expect(turf.status).toBe("draft");
  expect(turf.voters.map(({ firstName }) => firstName).sort()).toEqual([
    "Test0",
    "Test1",
  ]);
  expect(await turfs.coverage.query({ listId })).toMatchObject({
    inNoTurf: 1,
    doorsInNoTurf: 1,
    withoutDoor: 1,
  });
  const { dots } = await turfs.buildings.query({ listId });
  expect(dots.map((dot) => dot.slice(2))).toEqual([
    [1, 1, 1],
    [1, 1, 1],
    [1, 1, 0],
  ]);
});

test("two spellings of an address are one door, and a half number is another", async () => {
  const campaign = await newCampaign();
  const homes = [
    "12 Oak St,",
    "12 OAK STREET,",
    "12 Oak St.,",
    "412 Oak St,",
    "412 1/2 Oak St,",
    "9 Elm St,Apt 2",
    "9 Elm St,#2",
    "9 Elm St,10",
  ];
  await importVoterFile(
    campaign.admin,
    [
      "firstName,lastName,address,unit,zip,lat,lng",
      ...homes.map((home, n) => `Test${n},Voter,${home},32570,30.6,-87.05`),
    ].join("\n"),
  );
  const listId = await campaign.addList(await votersOf(campaign));
  const { turfs } = campaign.admin.trpc;
  const { stops } = await turfs.packet.query(
    await turfs.create.mutate({ ...WHOLE, listId }),
  );
  expect(
    stops.map(({ doors }) => doors.map(({ voters }) => voters.length)),
  ).toEqual([[2, 1], [3], [1], [1]]);
});

test("60 turfs and a building of 150 units are all listed, and the building stays whole", async () => {
  const tower = Array.from({ length: 150 }, (_, n) => ({
    address: "1 Tower Pl",
    unit: String(n + 1),
    lng: -87.2,
    lat: 30.6,
  }));
  const { listId, turfs } = await withList([...houses(590), ...tower]);
  const { ids } = await turfs.split.mutate({
    listId,
    name: "Ward",
    doorsPerTurf: 10,
  });

  const listed = (await turfs.list.query()).turfs;
  expect(ids).toHaveLength(60);
  expect(listed.map(({ name }) => name)).toEqual(
    ids.map((_, n) => `Ward ${n + 1}`),
  );
  const { stops } = await turfs.packet.query(
    listed.find(({ progress }) => progress.doors >= 150)!,
  );
  expect(stops[0]!.doors.map(({ unit }) => unit)).toEqual(
    tower.map(({ unit }) => unit),
  );
  expect((await turfs.coverage.query({ listId })).inNoTurf).toBe(0);
});

test("two splits at once never put a door in two turfs", async () => {
  const { listId, turfs } = await withList(40);
  const split = () =>
    turfs.split.mutate({ listId, name: "Ward", doorsPerTurf: 10 });
  await Promise.allSettled([split(), split()]);
  expect(
    (await turfs.list.query()).turfs.map(({ progress }) => progress.doors),
  ).toEqual([10, 10, 10, 10]);
  await expect(split()).rejects.toThrow("no doors left");
});

test("a shape with no doors, a line or a stranger as assignee is refused, and nothing is saved", async () => {
  const { campaign, listId, turfs } = await withList(2);
  const stranger = (await newCampaign()).admin.memberId;
  const statusOf = async (change: object) =>
    (
      await campaign.admin.request("POST", "/turfs", {
        ...WHOLE,
        listId,
        ...change,
      })
    ).status;

  expect(
    await statusOf({
      polygon: {
        type: "Polygon",
        coordinates: [
          [
            [0, 0],
            [1, 0],
            [1, 1],
          ],
        ],
      },
    }),
  ).toBe(400);
  expect(
    await statusOf({
      polygon: {
        type: "LineString",
        coordinates: [
          [0, 0],
          [1, 1],
        ],
      },
    }),
  ).toBe(400);
  expect(await statusOf({ assigneeIds: [stranger] })).toBe(404);
  expect((await turfs.list.query()).turfs).toEqual([]);
});

test("a draft can be deleted, which frees its doors, and a dispatched turf cannot", async () => {
  const { listId, turfs } = await withList(20);
  const { ids } = await turfs.split.mutate({
    listId,
    name: "Ward",
    doorsPerTurf: 10,
  });
  await turfs.remove.mutate({ id: ids[0]! });
  expect((await turfs.coverage.query({ listId })).inNoTurf).toBe(10);
  expect(await turfs.dispatchAll.mutate({ listId })).toEqual({ dispatched: 1 });
  await expect(turfs.remove.mutate({ id: ids[1]! })).rejects.toThrow(
    "cannot be deleted",
  );
});
