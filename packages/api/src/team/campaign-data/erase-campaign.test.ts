import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { listTables } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";

import { loadNumbers } from "../../contacts/do-not-call/load-numbers";
import { importDonors } from "../../fundraising/donors/import/import-donors";
import { storeFile } from "../../platform/files/stored-files";
import {
  eventually,
  losingCommit,
  newCampaign,
  tableDigests,
} from "../../testing";
import { loadStreets } from "../../voters/streets/load-streets";
import { eraseCampaign } from "./erase-campaign";

const PERSON = { name: "Test Donor", email: null, phone: "+18505550101" };

async function tablesHolding({ services: { database } }, campaignId) {
  const names = [];
  for (const { name, columns } of await listTables(database)) {
    if (!columns.includes("campaign_id")) continue;
    const rows = await database.sql(
      `select from "${name}" where campaign_id = $1`,
      [campaignId],
    );
    if (rows.length) names.push(name);
  }
  return names;
}

test.each([
  [
    "a do-not-call list",
    (transact, memberId) =>
      loadNumbers(transact, memberId, {
        name: "numbers.csv",
        file: Buffer.from("phone\n850-555-0101\n"),
      }),
  ],
  [
    "a donor file",
    (transact, memberId) =>
      importDonors(transact, memberId, "donors.csv", {
        gifts: [],
        people: [PERSON],
        rejected: [],
        ignoredColumns: [],
      }),
  ],
  ["a county's streets", (transact) => loadStreets(transact, townStreetFile())],
  ["a voter file", (transact) => storeFile(transact, [Buffer.from("Test")])],
])(
  "%s that is still arriving when its campaign is deleted leaves nothing behind",
  async (_, load) => {
    const { id, admin, server, transact } = await newCampaign();
    await admin.ok("DELETE", "/campaign", { name: "Example for Council" });

    await expect(load(transact, admin.memberId)).rejects.toThrow("campaign");
    expect(await tablesHolding(server, id)).toEqual([]);
  },
);

test("a deletion that is cut short has shut everyone out, and its job finishes it", async () => {
  const [{ id, admin, server, addVoters }, other] = [
    await newCampaign(),
    await newCampaign(),
  ];
  await addVoters(2_500);
  await other.addVoters(5);
  const { services } = server;
  const untouched = await tableDigests(services.database, other.id);

  const crashing = losingCommit(services, /delete from "voter" /, {
    staysDown: true,
  });
  await expect(eraseCampaign(crashing, id)).rejects.toThrow("terminated");
  expect((await admin.request("GET", "/lists")).status).toBe(403);
  const voters = await services.database.db.$count(
    voter,
    eq(voter.campaignId, id),
  );
  // The embedded database's one connection is given up after each batch.
  expect(voters).toBe(services.database.engine === "embedded" ? 1_500 : 0);

  await services.database.sql(
    "update pgboss.job set start_after = now() where data->>'campaignId' = $1",
    [id],
  );
  services.jobs.events.emit("added");
  await eventually(async () => !(await tablesHolding(server, id)).length);
  expect(await tableDigests(services.database, other.id)).toEqual(untouched);
});
