import { vacuumEmbedded } from "@field/db";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";
import { RECEIPT_DAYS } from "@field/validators/platform/repeat-options";

import type { Chore } from "./job";

export const vacuumChore: Chore = {
  name: "vacuum",
  everyMs: 20_000,
  run: async ({ database }) => {
    if (database.engine !== "embedded") return;
    // Vacuuming voters holds up every request for seconds, and an import would call for it again and again.
    const importing = await database.sql(
      "select 1 from voter_import where status = 'running' limit 1",
    );
    await vacuumEmbedded(database, importing.length > 0 ? ["voter"] : []);
  },
};

export const pruneChore: Chore = {
  name: "prune",
  everyMs: HOUR_MS,
  run: async ({ database, now }) => {
    await database.sql("delete from rate_limit where resets_at < $1", [now()]);
    await database.sql("delete from auth_session where expires_at < $1", [
      now(),
    ]);
    await database.sql("delete from auth_verification where expires_at < $1", [
      now(),
    ]);
    await database.sql("delete from request_receipt where created_at < $1", [
      new Date(now().getTime() - RECEIPT_DAYS * DAY_MS),
    ]);
    await database.sql("delete from voter_change where created_at < $1", [
      new Date(now().getTime() - DAY_MS),
    ]);
  },
};
