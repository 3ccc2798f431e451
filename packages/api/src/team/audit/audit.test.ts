// Walks the router, so that a new download or deletion cannot go unrecorded.
import { expect, test } from "vitest";

import {
  anIdOfEachKind,
  callerFor,
  callProcedure,
  everyProcedure,
  inputFor,
  newUser,
  testServer,
} from "../../testing";

/** These hold nothing of the campaign's, are the member's own, or take the log with them. */
const UNRECORDED =
  /^(sample|me|devices|pairing|notices)\.|^floor\.lowerHand|^campaignData\.(?!export)|^shifts\.(calendar|withdraw)/;

test("every download and every deletion adds a line to the admin's log", async () => {
  const server = await testServer();
  const { database } = server.services;
  const admin = callerFor(server, (await newUser(server)).token);
  const { campaignId } = await admin.ok("POST", "/sample");
  await admin.ok("POST", "/integrations/actblue");
  const ids = Object.values(await anIdOfEachKind(database, campaignId));
  const lineCount = async () =>
    (
      await database.sql("select from audit_entry where campaign_id = $1", [
        campaignId,
      ])
    ).length;

  const recorded = {};
  for (const method of ["GET", "DELETE"])
    for (const procedure of everyProcedure) {
      const { name, route } = procedure;
      if (route.method !== method || UNRECORDED.test(name)) continue;
      for (const id of route.path.includes("{") ? ids : ids.slice(0, 1)) {
        const before = await lineCount();
        const { status, headers } = await callProcedure(
          admin,
          procedure,
          inputFor(procedure, id, false),
        );
        if (status !== 200) continue;
        if (method === "DELETE" || headers.has("content-disposition"))
          recorded[name] = (await lineCount()) > before;
        break;
      }
    }
  expect(Object.keys(recorded).filter((name) => !recorded[name])).toEqual([]);
  expect(Object.keys(recorded).length).toBeGreaterThan(8);
});
