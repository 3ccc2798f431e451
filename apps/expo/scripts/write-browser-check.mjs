import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pickBy } from "es-toolkit";
import { transformSync } from "esbuild";

import { appRoot } from "./run-expo.mjs";

const CATALOGS = path.join(
  appRoot,
  "../../packages/rules/src/platform/catalogs",
);

/** Gives `browser-check.js` its messages' translations, since it speaks where the app cannot start. */
export function writeBrowserCheck(dist) {
  const file = path.join(dist, "browser-check.js");
  const source = readFileSync(file, "utf8");
  const names = readdirSync(CATALOGS).filter((name) => name.endsWith(".json"));
  const translations = names.map((name) => [
    path.parse(name).name,
    pickBy(
      JSON.parse(readFileSync(path.join(CATALOGS, name), "utf8")),
      (_, message) => source.includes(JSON.stringify(message)),
    ),
  ]);
  const { code } = transformSync(source, {
    define: { TRANSLATIONS: JSON.stringify(Object.fromEntries(translations)) },
    format: "iife",
    minify: true,
    target: "es5",
  });
  writeFileSync(file, code);
}
