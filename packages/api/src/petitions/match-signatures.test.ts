import { expect, test } from "vitest";

import {
  importVoterFile,
  newCampaign,
  newPetitionDrive,
  SIGNERS,
  undoImport,
} from "../testing";

const { ada, ben } = SIGNERS;
const dee = { name: "Dee Fable", address: "40 Tower Pl", dob: "1970-01-02" };
const DEE_FILE =
  "First name,Last name,Address,Date of birth,Lat,Lng\nDee,Fable,40 Tower Pl Apt 2,1970-01-02,30.4,-84.2\n";

async function reviewed() {
  const campaign = await newCampaign();
  const drive = await newPetitionDrive(campaign);
  const { trpc } = campaign.admin;
  return {
    ...drive,
    admin: campaign.admin,
    counts: async () => {
      const { counts } = await trpc.petitions.get.query({ id: drive.id });
      expect(
        await trpc.petitions.progress.query({ id: drive.id }),
      ).toMatchObject({
        validCount: counts.valid,
      });
      return counts;
    },
    list: async (group) =>
      (await trpc.signatures.list.query({ id: drive.id, group })).signatures,
    match: ({ id }, voterId) => trpc.signatures.match.mutate({ id, voterId }),
  };
}

test("signatures count, once, when their voter is imported", async () => {
  const { admin, sign, counts } = await reviewed();
  expect((await sign(dee)).status).toBe("invalid");
  await sign(dee);
  await importVoterFile(admin, DEE_FILE);
  expect(await counts()).toMatchObject({ valid: 1, duplicate: 1, invalid: 0 });
});

test("undoing an import takes back the signatures that it made valid, unless their voter has signed since", async () => {
  const { admin, sign, counts } = await reviewed();
  await sign(dee);
  await undoImport(admin, (await importVoterFile(admin, DEE_FILE)).id);
  expect(await counts()).toMatchObject({ valid: 0, invalid: 1 });

  const again = await importVoterFile(admin, DEE_FILE);
  await sign(dee);
  await undoImport(admin, again.id);
  expect(await counts()).toMatchObject({ valid: 1, duplicate: 1 });
});

test("a signature counts when its voter is corrected, and still does after they move", async () => {
  const { admin, voters, sign, counts } = await reviewed();
  const correct = (changes) =>
    admin.trpc.voters.correct.mutate({ id: voters[0].id, changes });
  await sign({ ...ada, name: "Ada Mockwell" });
  await correct({ lastName: "Mockwell" });
  expect(await counts()).toMatchObject({ valid: 1, invalid: 0 });
  await correct({ address: "9 Other Rd" });
  expect(await counts()).toMatchObject({ valid: 1 });
});

test.each([
  "Apt 2, 40 Tower Pl",
  "apt. 2b 40 Tower Place",
  "#2, 40 Tower Pl, Sampleton",
  "Unit C - 40 Tower Pl",
  "2nd Floor, 40 Tower Pl",
])("the address may be written as %s", async (address) => {
  const { admin, sign, counts } = await reviewed();
  await importVoterFile(admin, DEE_FILE);
  await sign({ ...dee, address });
  expect(await counts()).toMatchObject({ valid: 1, doubtful: 0 });
});

test("another first name and street counts, and is to review until an admin confirms it", async () => {
  const { voters, sign, counts, list, match } = await reviewed();
  await sign(ben);
  expect(
    await sign({ ...ada, name: "Zed Samplewood", address: "12 Other Rd" }),
  ).toEqual({ status: "valid", validCount: 2, threshold: 2 });
  const doubtful = await list("doubtful");
  expect(doubtful).toMatchObject([
    { name: "Zed Samplewood", isDoubtful: true },
  ]);
  expect(await counts()).toMatchObject({ valid: 2, doubtful: 1 });
  await match(doubtful[0], voters[0].id);
  expect(await counts()).toMatchObject({ valid: 2, doubtful: 0 });
});

test("an admin's match or unmatch is recorded, counts each voter once, and outlasts an import", async () => {
  const { admin, voters, sign, counts, list, match } = await reviewed();
  for (const signer of [ada, ada, { ...ben, name: "Benny T" }])
    await sign(signer);
  const [[first], [stranger]] = [await list("valid"), await list("invalid")];

  await match(first, null);
  await importVoterFile(admin, DEE_FILE);
  expect(await counts()).toMatchObject({ valid: 1, duplicate: 0, invalid: 2 });
  await match(stranger, voters[0].id);
  expect(await list("duplicate")).toMatchObject([{ id: stranger.id }]);
  await match(stranger, voters[1].id);
  expect(await counts()).toMatchObject({ valid: 2, duplicate: 0, invalid: 1 });

  expect(await list("invalid")).toMatchObject([
    { id: first.id, voter: null, decision: { by: expect.any(String) } },
  ]);
  expect(JSON.stringify(await admin.trpc.audit.list.query({}))).toContain(
    `Unmatched signature ${first.id}`,
  );
});
