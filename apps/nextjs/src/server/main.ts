#!/usr/bin/env node
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { start } from "./commands/start";

async function main(): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile();
  const { values } = parseArgs({
    allowPositionals: true,
    options: { lan: { type: "boolean" }, demo: { type: "boolean" } },
  });
  await start(values);
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
