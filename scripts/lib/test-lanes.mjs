import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { findChromium } from "./find-chromium.mjs";
import { root } from "./run.mjs";

/** @import { Lane } from "./run-lanes.mjs" */

const hasBrowser = Boolean(findChromium());
/** @param {string} folder */
const hasShared = (folder) => existsSync(path.join(root, "../shared", folder));

/** @param {string} program */
const isInstalled = (program) => !spawnSync(program, ["-h"]).error;

const engines = Object.entries({
  WebKit: ["WebKitWebDriver", "xvfb-run"],
  Firefox: ["firefox", "geckodriver", "xvfb-run"],
}).map(([name, programs]) => ({
  name,
  missing: programs.filter((program) => !isInstalled(program)),
}));
const engineProjects = engines
  .filter(({ missing }) => missing.length === 0)
  .map(({ name }) => `--project=${name}`);

/** The tests that this machine cannot run, each with what to do about it. */
export const skippedTests = [
  !hasBrowser && "browser tests. Install Chromium, or set CHROMIUM_PATH.",
  ...engines.map(
    ({ name, missing }) =>
      missing.length > 0 && `tests in ${name}. Install ${missing.join(", ")}.`,
  ),
  !hasShared("geo") &&
    "tests on real streets and boundaries. Put those files in ../shared/geo (see CONTRIBUTING.md).",
  !hasShared("cases") &&
    "tests on states' file layouts. Put those files in ../shared/cases (see CONTRIBUTING.md).",
  !process.env.TEST_POSTGRES_URL &&
    "tests that need a PostgreSQL server. Set TEST_POSTGRES_URL.",
  ...["caddy", "nginx"].map(
    (proxy) => !isInstalled(proxy) && `tests behind ${proxy}. Install it.`,
  ),
].filter(Boolean);

export const VITEST = "vitest run --maxWorkers=1";

/** @type {Lane} */
export const buildLane = {
  name: "Build",
  command: `node scripts/build.mjs ${hasBrowser || engineProjects.length ? "" : "server pages"}`,
};

const browserLane = {
  name: "Browser tests",
  folder: "e2e",
  command: "playwright test",
  after: buildLane,
  shards: 3,
};

const enginesLane = {
  name: "Tests in other engines",
  folder: "e2e",
  command: `xvfb-run --auto-servernum playwright test --config=engines ${engineProjects.join(" ")}`,
  after: buildLane,
};

/** @type {Lane[]} */
export const testLanes = [
  ...(hasBrowser ? [browserLane] : []),
  ...(engineProjects.length ? [enginesLane] : []),
  { name: "API tests", folder: "packages/api", command: VITEST, shards: 2 },
  {
    name: "Process tests",
    folder: "apps/nextjs",
    command: VITEST,
    after: buildLane,
    shards: 2,
  },
  { name: "App tests", folder: "apps/expo", command: "jest --runInBand" },
  ...["db", "geo", "rules", "env"].map((name) => ({
    name: `Tests of ${name}`,
    folder: `packages/${name}`,
    command: VITEST,
  })),
  {
    name: "Tests of the import rules",
    folder: "tooling/imports",
    command: "node --test",
  },
  {
    name: "Tests of the translations",
    folder: "tooling/translations",
    command: "node --test",
  },
].map((lane) => ({ ...lane, env: { TEST_ON_EMBEDDED: "1" } }));
