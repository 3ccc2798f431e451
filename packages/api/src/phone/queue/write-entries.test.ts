import { expect, test } from "vitest";

import { insertRows } from "@field/db";
import { doNotCall } from "@field/db/schema/phone/banks";

import { inventVoter, newPhoneBank } from "../../testing";
import { writeEntries } from "./write-entries";

const ROWS_READ =
  "select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'do_not_call'";

test("adding voters looks their numbers up, and does not read through everyone else's", async () => {
  const { id, campaign } = await newPhoneBank(1);
  const voters = await campaign.addVoters(20);
  await campaign.transact((scope) =>
    insertRows(
      scope,
      doNotCall,
      Array.from({ length: 200 }, (_, at) => ({
        campaignId: campaign.id,
        phone: inventVoter(100 + at).phone!,
        source: "admin" as const,
        memberId: campaign.admin.memberId,
        createdAt: scope.now,
      })),
    ),
  );
  const rowsRead = await campaign.transact(
    async (scope) => {
      const [before] = await scope.sql<{ count: number }>(ROWS_READ);
      await writeEntries(scope, id, {
        voterOrdinals: voters.map(({ ordinal }) => ordinal),
        firstOrdinals: [],
      });
      const [after] = await scope.sql<{ count: number }>(ROWS_READ);
      return after!.count - before!.count;
    },
    { keyed: true },
  );
  expect(rowsRead).toBeLessThan(200);
});
