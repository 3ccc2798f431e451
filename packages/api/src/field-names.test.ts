import { expect, test } from "vitest";

import { anIdOfEachKind, callerFor, newUser, testServer } from "./testing";

/** Scripts outside the project depend on these names. */
const DATA_MODEL = {
  Campaign: "id name level state createdAt",
  Member:
    "id campaignId userId role displayName photoUrl inviteCode mapAppearance",
  Voter: `id campaignId externalId firstName lastName dob gender party address unit lat lng
    precinct district phone voteHistoryCount supportScore`,
  SavedList: "id campaignId name filters voterIds createdBy createdAt",
  Turf: "id campaignId listId name polygon assigneeIds status",
  PhoneAssignment: "id campaignId listId scriptId assigneeIds priorityOrder",
  Script: "id campaignId title body questions",
  Question: "key text options",
  ContactAttempt: `id campaignId voterId memberId channel outcome answers support quality notes
    capturedAt syncedAt`,
  Petition: "id campaignId title threshold jurisdiction",
  Signature:
    "id petitionId name address dob signatureImage matchedVoterId status capturedBy capturedAt",
  Donor:
    "id campaignId name email phone capacityBand contactPreference totalGiven",
  Donation: "id donorId amount date source sourceRef",
  CallBlock: "id campaignId ownerId start end prospectIds",
  CallLog: "blockId donorId outcome pledge",
  AssistantMessage: "id memberId role text createdAt",
};

test("the route that reads each record gives every field of the data model", async () => {
  const server = await testServer();
  const { database } = server.services;
  const admin = callerFor(server, (await newUser(server)).token);
  const { campaignId } = await admin.ok("POST", "/sample");
  const ids = await anIdOfEachKind(database, campaignId);
  const get = (path: string) => admin.ok("GET", path);
  const any = async (column: string, table: string) => {
    const [row] = await database.sql<{ id: string }>(
      `select ${column} as id from ${table} where campaign_id = $1 limit 1`,
      [campaignId],
    );
    return row!.id;
  };
  await admin.ok("POST", "/assistant", { message: "How are the calls going?" });
  const [me] = (await admin.trpc.me.get.query()).memberships;
  const voter = await get(`/voters/${await any("voter_id", "attempt")}`);
  const giver = await get(`/donors/${await any("donor_id", "donation")}`);
  const prospect = await get(`/donors/${await any("donor_id", "call_log")}`);
  const script = await get(
    `/scripts/${await any("script_id", "phone_assignment")}`,
  );
  const { signatures } = await get(`/petitions/${ids.petition}/signatures`);

  const records: Record<keyof typeof DATA_MODEL, object> = {
    Campaign: await get("/campaign"),
    Member: (await get("/members")).members[0],
    Voter: voter.voter,
    SavedList: await get(`/lists/${ids.saved_list}`),
    Turf: await get(`/turfs/${ids.turf}`),
    PhoneAssignment: await get(`/phone-assignments/${ids.phone_assignment}`),
    Script: script,
    Question: script.questions[0],
    ContactAttempt: voter.history[0],
    Petition: await get(`/petitions/${ids.petition}`),
    Signature: signatures[0],
    Donor: giver,
    Donation: giver.gifts[0],
    CallBlock: await get(`/call-blocks/${ids.call_block}`),
    CallLog: prospect.calls[0],
    AssistantMessage: (await get("/assistant")).messages[0],
  };

  const missing = Object.entries(records).flatMap(([kind, record]) =>
    DATA_MODEL[kind as keyof typeof DATA_MODEL]
      .split(/\s+/)
      .filter((field) => !(field in record))
      .map((field) => `${kind}.${field}`),
  );
  expect(missing).toEqual([]);
  for (const record of Object.values(records))
    if ("campaignId" in record) expect(record.campaignId).toBe(campaignId);
  expect(records).toMatchObject({
    ContactAttempt: { voterId: voter.voter.id },
    Donation: { donorId: giver.id },
    CallLog: { donorId: prospect.id },
    AssistantMessage: { memberId: me!.memberId },
  });
  const image = await fetch(server.url + signatures[0].signatureImage, {
    headers: admin.headers,
  });
  expect(image.headers.get("content-type")).toBe("image/png");
}, 120_000);
