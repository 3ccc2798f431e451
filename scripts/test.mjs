import { existsSync } from "node:fs";
import path from "node:path";

import { build } from "./lib/build.mjs";
import { findChromium } from "./lib/find-chromium.mjs";
import { install, pnpm } from "./lib/install.mjs";
import { root } from "./lib/run.mjs";

const hasBrowser = Boolean(findChromium());
const skipped = [
  !hasBrowser && "browser tests. Install Chromium, or set CHROMIUM_PATH.",
  !existsSync(path.join(root, "../shared/geo")) &&
    "tests on real streets and boundaries. Put those files in ../shared/geo (see CONTRIBUTING.md).",
  !process.env.TEST_POSTGRES_URL &&
    "tests that need a PostgreSQL server. Set TEST_POSTGRES_URL.",
].filter(Boolean);

if (process.env.REQUIRE_ALL_TESTS && skipped.length) {
  console.error(
    `REQUIRE_ALL_TESTS is set, but these cannot run: ${skipped.join(" ")}`,
  );
  process.exit(1);
}

process.env.TEST_ON_EMBEDDED = "1";
install();
build(hasBrowser ? [] : ["server", "pages"]);
pnpm([
  "turbo",
  "run",
  "test",
  "--continue",
  "--concurrency=1",
  ...(hasBrowser ? [] : ["--filter=!@field/e2e"]),
]);
for (const what of skipped) console.log(`Skipped: ${what}`);
