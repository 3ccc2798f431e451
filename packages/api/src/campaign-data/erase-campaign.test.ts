import { expect, test } from "vitest";

import { listTables } from "@field/db";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";

import { loadNumbers } from "../do-not-call/load-numbers";
import { importDonors } from "../donors/import/import-donors";
import { storeFile } from "../files";
import { loadStreets } from "../streets";
import { newCampaign } from "../testing";

const PERSON = { name: "Test Donor", email: null, phone: "+18505550101" };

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
    const { database } = server.services;
    for (const { name, perCampaign } of await listTables(database))
      if (perCampaign)
        expect(
          await database.sql(`select from "${name}" where campaign_id = $1`, [
            id,
          ]),
          name,
        ).toEqual([]);
  },
);
