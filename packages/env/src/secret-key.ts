import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Settings } from "./read-settings";

const SECRET_KEY_FILE = "secret-key";

/** The SECRET_KEY setting, or else a key that is generated on first run and readable by its owner alone. */
export function loadSecretKey({ SECRET_KEY, DATA_DIR }: Settings): string {
  if (SECRET_KEY) return SECRET_KEY;
  const file = path.join(DATA_DIR, SECRET_KEY_FILE);
  if (!existsSync(file)) {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    writeFileSync(file, randomBytes(32).toString("base64url"), {
      mode: 0o600,
      flag: "wx",
      flush: true,
    });
  }
  return readFileSync(file, "utf8").trim();
}
