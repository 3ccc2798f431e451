// Usage: npm run check [-- COMMIT]. Checks what differs from that commit, or from main.
import { execFileSync } from "node:child_process";
import path from "node:path";

import { install, PNPM } from "./lib/install.mjs";
import { runLanes } from "./lib/run-lanes.mjs";
import { root } from "./lib/run.mjs";
import { buildLane, testLanes } from "./lib/test-lanes.mjs";

const TEST = /\.(test|spec)\.[jt]sx?$/;
const CODE = /\.[cm]?[jt]sx?$/;

/** @param {...string} args @returns {string[]} */
const git = (...args) =>
  execFileSync("git", args, { cwd: root, encoding: "utf8" })
    .split("\n")
    .filter(Boolean);

/** @param {string[]} files */
const quoted = (files) => files.map((file) => `"${file}"`).join(" ");

const changed = [
  ...git(
    "diff",
    "--name-only",
    "--diff-filter=d",
    "--merge-base",
    process.argv[2] ?? "main",
  ),
  ...git("ls-files", "--others", "--exclude-standard"),
];
const code = changed.filter((file) => CODE.test(file));
const everyTest = [...new Set([...git("ls-files"), ...changed])].filter(
  (file) => TEST.test(file),
);

/**
 * The tests in the nearest folder that has some. Following imports would select them all, since each starts the whole server.
 * @param {string} file @returns {string[]}
 */
function testsNear(file) {
  if (TEST.test(file)) return [file];
  const folder = path.posix.dirname(file);
  const beside = everyTest.filter(
    (test) => path.posix.dirname(test) === folder,
  );
  return beside.length > 0 || folder === "." ? beside : testsNear(folder);
}

const tests = [...new Set(code.flatMap(testsNear))];
const nearbyTestLanes = testLanes.flatMap((suite) => {
  const own = tests
    .filter((test) => test.startsWith(`${suite.folder}/`))
    .map((test) => path.posix.relative(suite.folder, test));
  return own.length > 0
    ? [{ ...suite, shards: 1, command: `${suite.command} ${quoted(own)}` }]
    : [];
});
const workspaces = new Set(
  code.flatMap(
    (file) => /^(?:(?:apps|packages)\/[^/]+|e2e|bench)/.exec(file) ?? [],
  ),
);

install();
await runLanes([
  ...(nearbyTestLanes.some(({ after }) => after) ? [buildLane] : []),
  ...nearbyTestLanes,
  ...(code.length > 0
    ? [
        { name: "Lint", command: `eslint --no-warn-ignored ${quoted(code)}` },
        {
          name: "Imports",
          command: `${PNPM} --filter=@field/import-rules cruise`,
        },
      ]
    : []),
  ...[...workspaces].map((folder) => ({
    name: `Types of ${folder}`,
    folder,
    command: `${PNPM} typecheck`,
  })),
  ...(changed.length > 0
    ? [
        {
          name: "Format",
          command: `prettier --check --ignore-unknown ${quoted(changed)}`,
        },
      ]
    : []),
]);
