import { eq, lt } from "drizzle-orm";

import { vacuumEmbedded } from "@field/db";
import { rateLimit } from "@field/db/schema/platform/installation";
import { requestReceipt } from "@field/db/schema/platform/receipts";
import { session, verification } from "@field/db/schema/team/accounts";
import { voterImport } from "@field/db/schema/voters/imports";
import { voterChange } from "@field/db/schema/voters/voters";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";
import { RECEIPT_DAYS } from "@field/validators/platform/repeat-options";

import type { Chore } from "./job";

export const vacuumChore: Chore = {
  name: "vacuum",
  everyMs: 20_000,
  run: async ({ database }) => {
    if (database.engine !== "embedded") return;
    // Vacuuming voters holds up every request for seconds, and an import would call for it again and again.
    const importing = await database.db.$count(
      voterImport,
      eq(voterImport.status, "running"),
    );
    await vacuumEmbedded(database, importing > 0 ? ["voter"] : []);
  },
};

export const pruneChore: Chore = {
  name: "prune",
  everyMs: HOUR_MS,
  run: async ({ database, now }) => {
    await database.db.delete(rateLimit).where(lt(rateLimit.resetsAt, now()));
    await database.db.delete(session).where(lt(session.expiresAt, now()));
    await database.db
      .delete(verification)
      .where(lt(verification.expiresAt, now()));
    await database.db
      .delete(requestReceipt)
      .where(
        lt(
          requestReceipt.createdAt,
          new Date(now().getTime() - RECEIPT_DAYS * DAY_MS),
        ),
      );
    await database.db
      .delete(voterChange)
      .where(lt(voterChange.createdAt, new Date(now().getTime() - DAY_MS)));
  },
};
