#!/usr/bin/env node
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { readSettings } from "@field/env";

import {
  backUp,
  distribute,
  moveToPostgres,
  restore,
} from "./commands/data-commands";
import { doctor } from "./commands/doctor";
import { printSignInLink } from "./commands/sign-in-link";
import { start } from "./commands/start";
import { lanSettings } from "./lan-settings";

const USAGE = `Usage: campaign-field COMMAND

  start [--lan] [--demo]   Serve. --lan serves the room's Wi-Fi; --demo keeps everything in memory
  sign-in-link [WHO]       Print a link that signs in an email, a staff member by name, or the first account
  backup FILE              Write the whole installation to a file
  restore FILE             Load a backup into an empty DATA_DIR or PostgreSQL database
  move POSTGRES_URL        Copy the embedded database to an empty PostgreSQL database
  distribute               Shard the tables by campaign on Citus
  doctor [EMAIL]           Check the settings, database, disk, PUBLIC_URL and mail; send EMAIL a test message

Settings come from the environment and from a .env file in this folder.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      lan: { type: "boolean" },
      demo: { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  if (existsSync(".env")) process.loadEnvFile();
  const given = readSettings(process.env);
  const settings = values.lan
    ? { ...given, ...lanSettings(given.PORT) }
    : given;
  const [command = "start", argument] = positionals;
  if (command === "start") return start(settings, values);
  if (command === "sign-in-link") return printSignInLink(settings, argument);
  if (command === "doctor") return doctor(settings, argument);
  if (command === "distribute") return distribute(settings);
  if (command === "backup" && argument) return backUp(settings, argument);
  if (command === "restore" && argument) return restore(settings, argument);
  if (command === "move" && argument) return moveToPostgres(settings, argument);
  throw new Error(USAGE);
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
