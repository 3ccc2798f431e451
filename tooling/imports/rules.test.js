import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

const RULE = "packages/rules/src/doors";
const API = "packages/api/src/doors";
const APP = "apps/expo/src/features/doors";

/** A folder, a line of code in it, and the rule that it breaks, if any. */
const CASES = [
  [RULE, 'import { a } from "@field/db"', "packages-point-one-way"],
  [RULE, 'export * from "@field/geo/address"', "packages-point-one-way"],
  [RULE, 'await import("@field/api")', "packages-point-one-way"],
  [RULE, 'import { a } from "../../../db/src"', "import-a-package-by-its-name"],
  [RULE, 'import { a } from "../phone/hours"', "no-upward-imports"],
  [
    APP,
    'import { a } from "@field/api"',
    "the-app-takes-only-types-from-the-api",
  ],
  [
    APP,
    'import { a } from "@field/validators/voters/voters"',
    "no-zod-on-the-device",
  ],
  [APP, 'import type { A } from "@field/db"', "packages-point-one-way"],
  [
    APP,
    'import { a } from "~/features/map/lists/row"',
    "use-a-feature-through-its-index",
  ],
  [
    APP,
    'import { a } from "../map/lists/row"',
    "use-a-feature-through-its-index",
  ],
  [APP, 'import { a } from "~/features/overview/home"', "no-upward-imports"],
  [
    API,
    'import { a } from "../map/lists/save"',
    "use-a-domain-through-its-index",
  ],
  [API, 'import { a } from "../phone"', "no-upward-imports"],
  [API, 'import type { A } from "../root"', "no-upward-imports"],
  [APP, 'import type { A } from "@field/api"'],
  [APP, 'import type { A } from "@field/validators/voters/voters"'],
  [APP, 'import { a } from "@field/validators/platform/enums"'],
  [APP, 'import { a } from "~/features/map/lists"'],
  [APP, 'await import("~/features/map/lists/row")'],
  [API, 'import { a } from "../map"'],
  [API, 'import { a } from "../platform/errors"'],
];

const EMPTY_MODULES = [
  "apps/expo/src/features/map/lists/index.ts",
  "apps/expo/src/features/map/lists/row.ts",
  "apps/expo/src/features/overview/home/index.ts",
  "packages/api/src/index.ts",
  "packages/api/src/map/index.ts",
  "packages/api/src/map/lists/save.ts",
  "packages/api/src/phone/index.ts",
  "packages/api/src/platform/errors.ts",
  "packages/api/src/root.ts",
  "packages/db/src/index.ts",
  "packages/rules/src/phone/hours.ts",
  "packages/validators/src/platform/enums.ts",
];

/** Cruises a small workspace that holds every case. */
function findViolations() {
  const workspace = mkdtempSync(path.join(tmpdir(), "import-rules-"));
  const write = (file, text) => {
    mkdirSync(path.join(workspace, file, ".."), { recursive: true });
    writeFileSync(path.join(workspace, file), text);
  };
  for (const file of EMPTY_MODULES) write(file, "");
  CASES.forEach(([folder, code], place) =>
    write(`${folder}/${place}.ts`, code),
  );
  write("packages/validators/src/voters/voters.ts", 'import { z } from "zod"');
  write(`${API}/hen.ts`, 'import { a } from "./egg"');
  write(`${API}/egg.ts`, 'import type { A } from "./hen"');
  mkdirSync(path.join(workspace, "node_modules/@field"), { recursive: true });
  for (const name of ["api", "db", "validators"]) {
    write(
      `packages/${name}/package.json`,
      JSON.stringify({
        exports: { ".": "./src/index.ts", "./*": "./src/*.ts" },
      }),
    );
    symlinkSync(
      path.join(workspace, "packages", name),
      path.join(workspace, "node_modules/@field", name),
      "junction",
    );
  }
  const here = (file) => path.join(import.meta.dirname, file);
  const { stdout } = spawnSync(
    process.execPath,
    [
      here("node_modules/dependency-cruiser/bin/dependency-cruise.mjs"),
      `--config=${here("index.js")}`,
      "--output-type=json",
      "apps",
      "packages",
    ],
    { cwd: workspace, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] },
  );
  rmSync(workspace, { recursive: true });
  return JSON.parse(stdout).summary.violations;
}

const violations = findViolations();

CASES.forEach(([folder, code, rule], place) =>
  test(`${folder} ${rule ? "may not" : "may"} say ${code}`, () => {
    const broken = violations
      .filter(({ from }) => from === `${folder}/${place}.ts`)
      .map(({ rule }) => rule.name);
    if (rule) assert.ok(broken.includes(rule), `It broke: ${broken.join()}`);
    else assert.deepEqual(broken, []);
  }),
);

test("two files may not import each other, even for a type", () => {
  const cycles = violations.filter(({ rule }) => rule.name === "no-cycles");
  assert.deepEqual(cycles.flatMap(({ from, to }) => [from, to]).sort(), [
    `${API}/egg.ts`,
    `${API}/hen.ts`,
  ]);
});
