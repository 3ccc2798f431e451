import { expect, test } from "vitest";

import { anIdOfEachKind, callerFor, newUser, testServer } from "./testing";

test("records carry the field names that scripts depend on", async () => {
  const server = await testServer();
  const admin = callerFor(server, (await newUser(server)).token);
  const { campaignId } = await admin.ok("POST", "/sample");
  const ids = await anIdOfEachKind(server.services.database, campaignId);
  const get = (path: string) => admin.ok("GET", path);
  const [{ donorId }] = await server.services.database.sql<{ donorId: string }>(
    `select donor_id as "donorId" from donation where campaign_id = $1 limit 1`,
    [campaignId],
  );
  const records = {
    "id name level state createdAt": await get("/campaign"),
    "id name filters createdBy createdAt": await get(
      `/lists/${ids.saved_list}`,
    ),
    "id listId name polygon assigneeIds status": await get(
      `/turfs/${ids.turf}`,
    ),
    "id listId scriptId assigneeIds": await get(
      `/phone-assignments/${ids.phone_assignment}`,
    ),
    "id title body questions": await get(`/scripts/${ids.script}`),
    "id title threshold jurisdiction": await get(`/petitions/${ids.petition}`),
    "id petitionId name address dob matchedVoterId status capturedBy capturedAt":
      (await get(`/petitions/${ids.petition}/signatures`)).signatures[0],
    "id name email phone capacityBand contactPreference totalGiven": await get(
      `/donors/${donorId}`,
    ),
    "id amount date source sourceRef": (await get(`/donors/${donorId}`))
      .gifts[0],
    "id ownerId start end prospectIds": await get(
      `/call-blocks/${ids.call_block}`,
    ),
  };
  for (const [fields, record] of Object.entries(records))
    expect(Object.keys(record)).toEqual(
      expect.arrayContaining(fields.split(" ")),
    );
}, 120_000);
