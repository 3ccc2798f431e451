import { beforeEach, expect, test } from "vitest";

import { handOverMember } from "../team/members/hand-over-member";
import {
  importVoterFile,
  joinByCode,
  newCampaign,
  newPetitionDrive,
  SIGNERS,
  TEST_SIGNATURE,
} from "../testing";

const { ada, ben, cora } = SIGNERS;
let campaign, drive;

beforeEach(async () => {
  campaign = await newCampaign();
  drive = await newPetitionDrive(campaign);
});

const stored = async () =>
  (await campaign.admin.ok("GET", `/petitions/${drive.id}/signatures`))
    .signatures;
const post = (capture, by = drive.collector) =>
  by.request("POST", "/signatures", capture);

test("a match is valid, a second is a duplicate and a stranger is kept, and the reply holds nothing else", async () => {
  expect(await drive.sign(ada)).toEqual({
    status: "valid",
    validCount: 1,
    threshold: 2,
  });
  expect(
    await drive.sign({
      ...ada,
      name: "A. SAMPLEWOOD",
      address: "012 Example Street, Apt 4",
    }),
  ).toEqual({ status: "duplicate", validCount: 1, threshold: 2 });
  for (const wrong of [
    { address: "120 Example St" },
    { address: "Example St" },
    { dob: "1980-03-15" },
  ])
    expect(await drive.sign({ ...ada, ...wrong })).toEqual({
      status: "invalid",
      validCount: 1,
      threshold: 2,
    });
  expect(await stored()).toHaveLength(5);
});

test("the count runs past the threshold, and Home shows it", async () => {
  for (const signer of [ada, ben, cora]) await drive.sign(signer);
  expect((await drive.collector.ok("GET", "/assignments")).assignments).toEqual(
    [
      {
        id: drive.id,
        kind: "petition",
        name: "Keep the library open",
        done: 3,
        total: 2,
      },
    ],
  );
});

test("a voter counts once on each petition", async () => {
  await drive.sign(ada);
  const { id } = await campaign.admin.ok("POST", "/petitions", {
    title: "Another",
    threshold: 5,
    jurisdiction: "",
  });
  const { body } = await post(
    { ...drive.capture(ada), petitionId: id },
    campaign.admin,
  );
  expect(body).toEqual({ status: "valid", validCount: 1, threshold: 5 });
});

test("one signature sent many times at once is stored once, and is valid in every reply", async () => {
  const capture = drive.capture(ada);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => post(capture)),
  );
  expect(replies.map(({ body }) => body)).toEqual(
    Array(8).fill({ status: "valid", validCount: 1, threshold: 2 }),
  );
  expect(await stored()).toHaveLength(1);
});

test("collectors racing over the same voters count each once", async () => {
  const replies = await Promise.all(
    Array.from({ length: 24 }, (_, at) =>
      drive.sign(
        [ada, ben, cora][at % 3],
        at % 2 ? campaign.admin : drive.collector,
      ),
    ),
  );
  expect(replies.filter(({ status }) => status === "valid")).toHaveLength(3);
  expect(
    (await campaign.admin.ok("GET", `/petitions/${drive.id}`)).counts,
  ).toMatchObject({ valid: 3, duplicate: 21 });
  expect(
    (await drive.collector.ok("GET", `/petitions/${drive.id}/progress`))
      .validCount,
  ).toBe(3);
});

test.each([
  ["Birth Year", () => "1966"],
  ["Age", () => String(new Date().getUTCFullYear() - 1967)],
  ["Party", () => "DEM"],
])(
  "an imported file with only %s matches on first name and street too",
  async (column, cell) => {
    await importVoterFile(
      campaign.admin,
      `First Name,Last Name,Address,Zip,Lat,Lng,${column}\nDEE,DE LA MOCK,88 N OAK LEAF RD,32570,30.63,-87.04,${cell()}\n`,
    );
    const dee = {
      name: "Dee de la Mock",
      address: "88 North Oakleaf Road",
      dob: "1966-12-30",
    };
    expect((await drive.sign({ ...dee, name: "Dan de la Mock" })).status).toBe(
      "invalid",
    );
    expect(
      (await drive.sign({ ...dee, address: "88 S Oak Leaf Rd" })).status,
    ).toBe("invalid");
    expect((await drive.sign(dee)).status).toBe("valid");
  },
);

test("only admins and those assigned may collect, but a lost reply can always be had again", async () => {
  const capture = drive.capture(ada);
  await post(capture);
  await campaign.admin.ok("PATCH", `/petitions/${drive.id}`, {
    assigneeIds: [],
  });
  expect((await post(drive.capture(ben))).status).toBe(403);
  expect(
    (await drive.collector.request("GET", `/petitions/${drive.id}/progress`))
      .status,
  ).toBe(403);
  expect((await post(capture)).body.status).toBe("valid");
  expect((await drive.sign(ben, campaign.admin)).status).toBe("valid");
});

test.each([
  [{ name: "  " }, "name"],
  [{ dob: "1980-02-30" }, "date of birth"],
  [{ signatureImage: "data:image/png;base64,PHN2Zz4=" }, "PNG"],
  [
    { signatureImage: TEST_SIGNATURE.replace(/=*$/, "A".repeat(700_000)) },
    "500 kB",
  ],
])("bad input %# is refused in plain words", async (fields, words) => {
  const { status, body } = await post({ ...drive.capture(ada), ...fields });
  expect([status, body.message]).toEqual([400, expect.stringContaining(words)]);
  expect(await stored()).toEqual([]);
});

test("an invite that carries a petition lets its newcomer collect at once", async () => {
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
    assignmentIds: [drive.id],
  });
  const newcomer = await joinByCode(campaign, "Nell Newcomer", code);
  expect((await newcomer.ok("GET", "/assignments")).assignments).toMatchObject([
    { id: drive.id, kind: "petition" },
  ]);
  expect((await drive.sign(ada, newcomer)).status).toBe("valid");
});

test("signatures follow a collector who is merged into another member", async () => {
  await drive.sign(ada);
  const kept = await campaign.addMember("volunteer", "Kit Kept");
  await campaign.transact((scope) =>
    handOverMember(scope, drive.collector.memberId, kept.userId, "existing"),
  );
  expect(await stored()).toMatchObject([{ collector: "Kit Kept" }]);
});

test("a voter who has signed is made inactive instead of deleted, and matches nothing more", async () => {
  await drive.sign(ada);
  expect(
    await campaign.admin.trpc.voters.remove.mutate({ id: drive.voters[0].id }),
  ).toEqual({ result: "inactive" });
  expect(await stored()).toMatchObject([
    { status: "valid", voter: { firstName: "Ada" } },
  ]);
  expect(await drive.sign(ada)).toMatchObject({
    status: "invalid",
    validCount: 1,
  });
});
