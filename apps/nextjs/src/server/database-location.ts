import { existsSync } from "node:fs";
import path from "node:path";

import type { Settings } from "@field/env";

export function databaseLocation({
  POSTGRES_URL,
  DATA_DIR,
}: Settings): { url: string } | { folder: string } {
  return POSTGRES_URL
    ? { url: POSTGRES_URL }
    : { folder: path.join(DATA_DIR, "database") };
}

/** For commands that must not create an empty installation by mistake. */
export function existingDatabase(
  settings: Settings,
): ReturnType<typeof databaseLocation> {
  const location = databaseLocation(settings);
  if ("folder" in location && !existsSync(location.folder))
    throw new Error(
      `There is no database in ${settings.DATA_DIR}. Check DATA_DIR.`,
    );
  return location;
}
