import { beforeAll, expect, test } from "vitest";

import {
  addTestLayer,
  inSquare,
  newCampaign,
  newPetitionDrive,
  SIGNERS,
  TEST_SIGNATURE,
} from "../testing";

const { ada, cora } = SIGNERS;
let admin, drive, path;

beforeAll(async () => {
  const campaign = await newCampaign();
  admin = campaign.admin;
  drive = await newPetitionDrive(campaign, { jurisdiction: "ward 01" });
  path = `/petitions/${drive.id}`;
  for (const signer of [ada, cora, ada, { ...ada, name: "=Nobody" }])
    await drive.sign(signer);
});

test("the admin sees each status, and matches from another district flagged but still counted", async () => {
  expect(await admin.ok("GET", path)).toMatchObject({
    validCount: 2,
    isDistrict: true,
    counts: { valid: 2, duplicate: 1, invalid: 1, outside: 1 },
  });
  expect(
    (await admin.ok("GET", `${path}/signatures?group=outside`)).signatures,
  ).toMatchObject([
    { name: cora.name, isOutside: true, collector: "Cal Collector" },
  ]);
});

test("the picture comes back as it was drawn", async () => {
  const [{ id }] = (await admin.ok("GET", `${path}/signatures`)).signatures;
  const reply = await fetch(
    `${(await newCampaign()).server.url}/signatures/${id}/image`,
    { headers: admin.headers },
  );
  const picture = Buffer.from(await reply.arrayBuffer()).toString("base64");
  expect(`data:${reply.headers.get("content-type")};base64,${picture}`).toBe(
    TEST_SIGNATURE,
  );
});

test("the export has every signature, runs no formula, and is logged", async () => {
  const csv = await admin.ok("GET", `${path}/export`);
  expect(csv.trim().split("\r\n")).toHaveLength(5);
  expect(csv).toContain("Cora Mockford,7 Fable Ave,1992-07-30,Valid,Yes,");
  expect(csv).toContain(",'=Nobody,");
  expect(JSON.stringify(await admin.trpc.audit.list.query({}))).toContain(
    "Exported the signatures",
  );
});

test("a jurisdiction that is not a district flags nobody", async () => {
  const campaign = await newCampaign();
  const citywide = await newPetitionDrive(campaign, {
    jurisdiction: "City of Example",
  });
  await citywide.sign(cora);
  expect(
    await campaign.admin.ok("GET", `/petitions/${citywide.id}`),
  ).toMatchObject({ isDistrict: false, counts: { valid: 1, outside: 0 } });
});

test("uploaded boundaries decide who is outside, also where they hold only the one district", async () => {
  const campaign = await newCampaign();
  const bounded = await newPetitionDrive(campaign, { jurisdiction: "Harbor" });
  const twins = [0, 1].map((square) => ({
    firstName: `Twin${square}`,
    lastName: "Sample",
    address: "5 Dock St",
    dob: "1990-01-01",
    ...inSquare(square),
  }));
  await bounded.addVoters(twins);
  await addTestLayer(campaign, [{ name: "Harbor" }], { kind: "district" });
  for (const { firstName, address, dob } of twins)
    await bounded.sign({ name: `${firstName} Sample`, address, dob });
  const { signatures } = await campaign.admin.ok(
    "GET",
    `/petitions/${bounded.id}/signatures?group=outside`,
  );
  expect(signatures).toMatchObject([{ name: "Twin1 Sample" }]);
});

test("districts of one number in two layers are told apart by the layer's name", async () => {
  const campaign = await newCampaign();
  const drive = await newPetitionDrive(campaign);
  const voter = { address: "5 Dock St", dob: "1990-01-01" };
  await drive.addVoters([
    { ...voter, firstName: "Ida", lastName: "Sample", ...inSquare(0) },
  ]);
  for (const [name, labels] of [
    ["State House", ["2", "3"]],
    ["State Senate", ["1", "2"]],
  ])
    await addTestLayer(
      campaign,
      labels.map((label) => ({ name: label })),
      { kind: "district", name },
    );
  await drive.sign({ ...voter, name: "Ida Sample" });
  const outsideOf = async (jurisdiction) => {
    await campaign.admin.ok("PATCH", `/petitions/${drive.id}`, {
      jurisdiction,
    });
    const { isDistrict, counts } = await campaign.admin.ok(
      "GET",
      `/petitions/${drive.id}`,
    );
    return isDistrict && counts.outside;
  };
  expect(await outsideOf("State House District 2")).toBe(0);
  expect(await outsideOf("State Senate 2")).toBe(1);
  expect(
    (await campaign.admin.ok("GET", "/petition-districts")).districts,
  ).toEqual(expect.arrayContaining(["State House 2", "State Senate 2", "3"]));
});

test("pages give each signature once, even those of one instant", async () => {
  const campaign = await newCampaign();
  const long = await newPetitionDrive(campaign);
  await Promise.all(
    Array.from({ length: 53 }, () =>
      long.collector.ok("POST", "/signatures", {
        ...long.capture(ada),
        capturedAt: "2026-01-02T15:00:00Z",
      }),
    ),
  );
  const first = await campaign.admin.trpc.signatures.list.query({
    id: long.id,
  });
  const second = await campaign.admin.trpc.signatures.list.query({
    id: long.id,
    cursor: first.nextCursor,
  });
  expect(
    new Set([...first.signatures, ...second.signatures].map(({ id }) => id))
      .size,
  ).toBe(53);
  expect([second.signatures.length, second.nextCursor]).toEqual([3, null]);
});
