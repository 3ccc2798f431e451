import { rmSync } from "node:fs";
import path from "node:path";

/** Removes a killed server's lock on its data folder, which the next start would wait out for ten seconds. */
export function skipLockWait({ DATA_DIR }: Record<string, string>): void {
  rmSync(path.join(DATA_DIR!, "database.lock"), {
    recursive: true,
    force: true,
  });
}
