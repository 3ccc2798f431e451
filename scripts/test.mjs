import { ciLanes } from "./lib/ci-lanes.mjs";
import { install } from "./lib/install.mjs";
import { runLanes } from "./lib/run-lanes.mjs";
import { buildLane, skippedTests, testLanes } from "./lib/test-lanes.mjs";

// CI's other checks share the cores with the tests, and there nothing may be skipped.
const isCi = process.argv.includes("--ci");
if (isCi && skippedTests.length) {
  console.error(`These cannot run: ${skippedTests.join(" ")}`);
  process.exit(1);
}

install();
await runLanes([buildLane, ...(isCi ? ciLanes : []), ...testLanes]);
for (const what of skippedTests) console.log(`Skipped: ${what}`);
