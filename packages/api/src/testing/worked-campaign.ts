import { randomUUID } from "node:crypto";
import { stringify } from "csv-stringify/sync";

import type { BatchReceipt } from "@field/validators/contacts/attempts";
import type { Claim } from "@field/validators/phone/calling";

import { actBlueNotice, connectWebhooks } from "./actblue-notices";
import { callerFor } from "./caller";
import type { Caller } from "./caller";
import { LOWER_48 } from "./canvass";
import { CLIENTS } from "./identity-stand-in";
import type { IdentityStandIn } from "./identity-stand-in";
import { importVoterFile, uploadVoterFile } from "./import-voter-file";
import { inventVoter } from "./invent-voter";
import { linkedBank } from "./linked-bank";
import { TEST_SIGNATURE } from "./petition-drive";
import type { PlaidStandIn } from "./plaid-stand-in";
import { askForCode, joinByCode } from "./signing-in";
import type { TestCampaign } from "./test-campaign";
import type { TestServer } from "./test-server";
import { workTheDonors } from "./worked-donors";

/** More than a new queue enters before it opens. */
const VOTERS = 2_700;

const SAVED_FILTERS = {
  Everyone: {},
  "Have voted": { alreadyVoted: true },
  "Yet to vote": { alreadyVoted: false, supportScore: { min: 60 } },
  "Frequent voters": { voteHistoryCount: { min: 2 }, hasPhone: true },
};

const RESULTS = [
  {
    outcome: "talked",
    answers: { issue: "Schools", more: 'Said "maybe", (later) \\ mañana' },
    support: 5,
    quality: true,
    qualityReasons: ["wants_to_volunteer"],
    notes: "Two lines,\nand a sign 🌻",
  },
  ...["no_answer", "call_back", "wrong_number", "do_not_call", "deceased"].map(
    (outcome) => ({ outcome }),
  ),
];

/**
 * A campaign some weeks in, with all that the sample campaign lacks: together they fill every table.
 * The server must run no chores, which would finish the queues that this leaves part-way.
 */
export async function workedCampaign(
  server: TestServer,
  { plaid, identity }: { plaid: PlaidStandIn; identity: IdentityStandIn },
): Promise<TestCampaign> {
  const campaign = await linkedBank(server, plaid, [
    ["added", { transaction_id: "first", amount: -120.06 }],
  ]);
  const { admin } = campaign;
  const deliver = await connectWebhooks(admin);
  await deliver(actBlueNotice());
  await loadVoters(admin);
  await workTheFloor(campaign, await workTheLists(campaign));
  await workTheDonors(admin);
  await admin.ok("PUT", "/goal", { votes: 900 });
  await admin.upload("/layers/precinct/results", {
    name: "Mayor 2023.csv",
    content: "Precinct,Ada Fable,Ben Mock\nP-1,120,80\nP-2,60,95\n",
  });
  await admin.ok("POST", "/assistant", { message: "How are we doing?" });
  await admin.upload("/me/photo", {
    name: "photo.png",
    content: await (await fetch(TEST_SIGNATURE)).blob(),
  });
  await signInWithGoogle(server, identity);
  await askForCode(server, "late@example.test");
  await admin.ok("POST", "/integrations/plaid/link");
  return campaign;
}

function voterFile(
  every: number,
  cellsOf: (n: number) => Record<string, unknown>,
): string {
  const rows = Array.from({ length: VOTERS / every }, (_, at) => ({
    "Voter File VANID": 100_000 + at * every,
    ...cellsOf(at * every),
  }));
  return stringify(rows, { header: true });
}

function person(n: number): Record<string, unknown> {
  const { firstName, lastName, dob, address, zip, lat, lng, phone } =
    inventVoter(n);
  return {
    ...{ firstName, lastName, dob, address, zip, lat, lng, phone },
    party: ["DEM", "REP", "NPA"][n % 3],
    precinct: `P-${n % 7}`,
    supportScore: n % 101,
    status: "Active",
  };
}

async function loadVoters(admin: Caller): Promise<void> {
  const withMarks = voterFile(1, (n) => ({
    ...person(n),
    General20: n % 2 ? "Y" : "",
    General22: n % 5 ? "" : "A",
    ...(n === 7 && { address: "", lat: "", lng: "" }),
  }));
  await importVoterFile(admin, withMarks);
  const externalId = ["Voter File VANID"];
  for (const [every, Date, Type] of [
    [3, "2022-11-08", "General"],
    [6, "2024-11-05", "General"],
    [9, "2024-08-20", "Primary"],
  ] as const)
    await importVoterFile(
      admin,
      voterFile(every, () => ({ Date, Type })),
      {
        mapping: { externalId, electionDate: ["Date"], electionType: ["Type"] },
      },
    );
  await importVoterFile(
    admin,
    voterFile(20, () => ({ Voted: "Y" })),
    { mapping: { externalId, alreadyVoted: ["Voted"] } },
  );
  await importVoterFile(
    admin,
    voterFile(54, (n) => ({ ...person(n), status: "Removed" })),
  );
  await uploadVoterFile(admin, voterFile(900, person));

  const { voters } = await admin.ok<{ voters: { id: string }[] }>(
    "POST",
    "/voters/search",
    { filters: {}, limit: 3 },
  );
  const [corrected, moved, deleted] = voters.map(({ id }) => `/voters/${id}`);
  await admin.ok("PATCH", corrected!, {
    changes: { lastName: "Mockwell", phone: "6145550199", voteHistoryCount: 9 },
  });
  await admin.ok("POST", `${moved}/move`, { lat: 30.45, lng: -84.28 });
  await admin.ok("DELETE", deleted!);
  await admin.ok("POST", `${moved}/tell-apart`, { otherId: voters[0]!.id });
}

/** Returns a phone bank's id. */
async function workTheLists(campaign: TestCampaign): Promise<string> {
  const { admin } = campaign;
  const create = async (path: string, body: object): Promise<string> =>
    (await admin.ok<{ id: string }>("POST", path, body)).id;
  const listIds: string[] = [];
  for (const [name, filters] of Object.entries(SAVED_FILTERS))
    listIds.push(await create("/lists", { name, filters }));
  const scriptId = await create("/scripts", {
    title: "Test script",
    body: "Hello, {firstName}.",
    questions: [
      { key: "issue", text: "Top issue?", options: ["Schools", "Roads"] },
      { key: "more", text: "Anything else?" },
    ],
  });
  const newBank = (name: string): Promise<string> =>
    create("/phone-assignments", {
      name,
      listId: listIds[0],
      scriptId,
      callingHours: null,
    });
  const assignmentId = await newBank("Still filling");
  await newBank("A second bank");
  await admin.ok("POST", "/do-not-call", {
    phone: inventVoter(11).phone,
    note: "Asked at the fair",
  });

  const supportersId = await create("/lists", {
    name: "Supporters",
    filters: { statedSupport: [5] },
  });
  const caller = await joinByCode(campaign, "Test Caller");
  const [talkId] = await logResults(caller, assignmentId);
  await admin.ok("POST", `/lists/${supportersId}/refresh`);
  await admin.ok("PATCH", `/conversations/${talkId}`, {
    ownerId: admin.memberId,
    done: true,
  });
  await create(`/phone-assignments/${assignmentId}/van-files`, {});
  await create("/conversations/list", { name: "Good talks" });
  await create("/lists", {
    name: "Schools",
    filters: { answers: { issue: ["Schools"] }, notInLists: [listIds[1]] },
  });
  const turfId = await create("/turfs", {
    name: "Test turf",
    listId: listIds[2],
    polygon: LOWER_48,
    assigneeIds: [caller.memberId],
  });
  await admin.ok("POST", `/turfs/${turfId}/dispatch`);
  await caller.ok("POST", `/turfs/${turfId}/opened`);
  await create(`/members/${caller.memberId}/return-code`, {});
  return assignmentId;
}

async function workTheFloor(
  campaign: TestCampaign,
  bankId: string,
): Promise<void> {
  const { admin } = campaign;
  const floor = `/phone-assignments/${bankId}/floor`;
  const [caller, vandal] = [
    await joinByCode(campaign, "Test Captain"),
    await joinByCode(campaign, "Test Vandal"),
  ];
  await admin.ok("PUT", `${floor}/captain`, { memberId: caller.memberId });
  await admin.ok("POST", `${floor}/messages`, {
    text: "Ten more minutes!",
    requestId: randomUUID(),
  });
  await caller.ok("PUT", `${floor}/mine/hand`, { isRaised: true });
  await logResults(vandal, bankId);
  await admin.ok("POST", `/members/${vandal.memberId}/void`, {});
  await admin.ok("DELETE", `/members/${vandal.memberId}`);
}

/** Logs each of `RESULTS`, corrects the second, and leaves more calls held. Returns the results' ids. */
async function logResults(
  caller: Caller,
  assignmentId: string,
): Promise<string[]> {
  const send = async (result: object): Promise<string> => {
    const attempt = {
      ...result,
      id: randomUUID(),
      assignmentId,
      channel: "phone",
      capturedAt: new Date().toISOString(),
    };
    const { rejected } = await caller.ok<BatchReceipt>(
      "POST",
      "/attempts/batch",
      { attempts: [attempt] },
    );
    if (rejected[0]) throw new Error(rejected[0].reason);
    return attempt.id;
  };
  const ids: string[] = [];
  for (const result of RESULTS) {
    const { calls } = await caller.ok<Claim>(
      "POST",
      `/phone-assignments/${assignmentId}/claim`,
    );
    const voterId = calls[0]!.voters[0]!.id;
    const id = await send({ ...result, voterId });
    if (ids.push(id) === 2)
      await send({ voterId, outcome: "left_message", supersedes: id });
  }
  return ids;
}

async function signInWithGoogle(
  server: TestServer,
  identity: IdentityStandIn,
): Promise<void> {
  const { ok } = callerFor(server);
  const { nonce } = await ok<{ nonce: string }>("POST", "/auth/nonce");
  const claims = { aud: CLIENTS.google, sub: randomUUID(), nonce };
  await ok("POST", "/auth/google", {
    nonce,
    idToken: await identity.idToken(claims),
  });
}
