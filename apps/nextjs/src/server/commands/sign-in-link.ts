import { operatorLink } from "@field/api";
import { loadSecretKey } from "@field/env";
import type { Settings } from "@field/env";

import { existingDatabase } from "../database-location";

/** It never opens the database, so it works beside a running server. */
export async function printSignInLink(
  settings: Settings,
  who?: string,
): Promise<void> {
  // In the wrong folder a new key would be made, and its link refused.
  existingDatabase(settings);
  const { url, minutes } = await operatorLink(
    { settings, secretKey: loadSecretKey(settings), now: () => new Date() },
    who?.trim(),
  );
  console.log(
    `This link signs in as ${who ?? "the first account"}, once, within ${minutes} minutes:\n\n  ${url}\n`,
  );
}
