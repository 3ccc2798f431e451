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
