import { vacuumEmbedded } from "@field/db";

import type { Chore } from "./job";

const DAY_MS = 86_400_000;

export const vacuumChore: Chore = {
  name: "vacuum",
  everyMs: 20_000,
  run: async ({ database }) =>
    database.engine === "embedded" && vacuumEmbedded(database),
};

export const pruneChore: Chore = {
  name: "prune",
  everyMs: 3_600_000,
  run: async ({ database, now }) => {
    await database.sql("delete from rate_limit where resets_at < $1", [now()]);
    await database.sql("delete from auth_session where expires_at < $1", [
      now(),
    ]);
    await database.sql("delete from auth_verification where expires_at < $1", [
      now(),
    ]);
    await database.sql("delete from voter_change where created_at < $1", [
      new Date(now().getTime() - DAY_MS),
    ]);
  },
};
