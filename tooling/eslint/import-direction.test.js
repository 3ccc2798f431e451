import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { ESLint } from "eslint";
import tseslint from "typescript-eslint";

const root = path.resolve(import.meta.dirname, "../..");
const eslint = new ESLint({
  cwd: root,
  overrideConfig: tseslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId === "field/import-direction",
});

const RULE = "packages/rules/src/example.ts";
const API = "packages/api/src/turfs/example.ts";
const APP = "apps/expo/src/features/turfs/example.ts";

async function problemsIn(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message).join();
}

for (const [file, code, problem] of [
  [RULE, 'import { a } from "@field/db"', /may import only/],
  [RULE, 'export * from "@field/geo/address"', /may import only/],
  [RULE, 'await import("@field/api")', /may import only/],
  [RULE, 'import { a } from "../../db/src"', /by its name/],
  [APP, 'import { a } from "@field/api"', /only types/],
  [APP, 'import { a } from "@field/validators/voters"', /loads zod/],
  [APP, 'import type { A } from "@field/db"', /may import only/],
  [APP, 'import { a } from "~/features/donors/options"', /index file/],
  [APP, 'import { a } from "../donors/options"', /index file/],
  [API, 'import { a } from "../donors/ledger/person"', /index file/],
])
  test(`${file} may not say ${code}`, async () => {
    assert.match(await problemsIn(file, code), problem);
  });

for (const [file, code] of [
  [APP, 'import type { A } from "@field/api"'],
  [APP, 'import type { A } from "@field/validators/voters"'],
  [APP, 'import { a } from "@field/validators/enums"'],
  [APP, 'import { a } from "~/features/donors"'],
  [API, 'import { a } from "../donors"'],
  [API, 'import { a } from "../providers/plaid"'],
])
  test(`${file} may say ${code}`, async () => {
    assert.equal(await problemsIn(file, code), "");
  });
