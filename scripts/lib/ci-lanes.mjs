import { PNPM } from "./install.mjs";
import { buildLane, VITEST } from "./test-lanes.mjs";

const ONE_TASK = { TURBO_CONCURRENCY: "1" };

/** What CI checks besides the tests. @type {import("./run-lanes.mjs").Lane[]} */
export const ciLanes = [
  {
    name: "The package",
    command: "node scripts/check-package.mjs",
    after: buildLane,
  },
  { name: "Lint", command: `${PNPM} lint`, env: ONE_TASK },
  {
    name: "API tests on PostgreSQL",
    folder: "packages/api",
    command: VITEST,
    shards: 2,
  },
  {
    name: "Phone bundles",
    folder: "apps/expo",
    command: "node scripts/build-native.mjs",
  },
  { name: "Types", command: `${PNPM} typecheck`, env: ONE_TASK },
  { name: "Format", command: `${PNPM} format` },
  { name: "Tests of db on PostgreSQL", folder: "packages/db", command: VITEST },
];
