// Run once for each release: keeps a data folder and a backup that every later release must open.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import {
  callerFor,
  newUser,
  startIdentityStandIn,
  startPlaidStandIn,
  workedCampaign,
} from "@field/api/testing";

import { runCommand, seedInstallation } from "../testing";
import { savedListCounts, storedFacts } from "./stored-facts";
import { emptyTables, storedRows } from "./stored-rows";

const folder = fileURLToPath(
  new URL(`../../releases/${process.argv[2]}`, import.meta.url),
);
// Fails if it exists: a released fixture is never made again.
mkdirSync(folder);

const plaid = await startPlaidStandIn();
const identity = await startIdentityStandIn();
const { seeded, environment, remove } = await seedInstallation(
  "embedded",
  async (server) => {
    const { token } = await newUser(server);
    const admin = callerFor(server, token);
    await admin.ok("POST", "/sample");
    const worked = await workedCampaign(server, { plaid, identity });
    const empty = emptyTables(await storedRows(server.services.database));
    if (empty.length)
      throw new Error(`Have workedCampaign fill ${empty.join(", ")}.`);
    return {
      token,
      facts: await storedFacts(admin),
      worked: {
        token: worked.admin.token,
        listCounts: await savedListCounts(worked.admin),
      },
    };
  },
  {
    environment: { ...plaid.environment, ...identity.environment },
    runsChores: false,
  },
);
await Promise.all([plaid.stop(), identity.stop()]);
runCommand(["backup", path.join(folder, "backup.gz")], environment);
execFileSync("tar", [
  "-cJf",
  path.join(folder, "data-folder.tar.xz"),
  "-C",
  environment.DATA_DIR!,
  "database",
]);
writeFileSync(path.join(folder, "stored.json"), JSON.stringify(seeded));
await remove();
