// Holds the built scripts to the browsers that the guide names, which no test can run.
import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { transformSync } from "esbuild";

const root = path.join(import.meta.dirname, "../..");
const read = (file) => readFileSync(path.join(root, file), "utf8");

const OLDEST = Object.entries(
  /Chrome or Edge (?<chrome>\d+), Safari (?<safari>[\d.]+), Firefox (?<firefox>\d+)/.exec(
    read("docs/guide/joining.md"),
  )!.groups!,
);

// Libraries use these only where they exist, or in parts that the app never calls.
const HARMLESS = [
  "ClipboardItem",
  "DOMError",
  "Error.captureStackTrace",
  "Error.stackTraceLimit",
  "Intl.Segmenter",
  "OffscreenCanvas",
  "Symbol.asyncDispose",
  "Symbol.dispose",
  "Temporal.Duration",
  "URL.canParse",
  "VideoFrame",
  "clearImmediate",
  "setImmediate",
];

const scriptsIn = (folder) =>
  readdirSync(path.join(root, folder), { recursive: true })
    .filter((file) => /\.m?js$/.test(file))
    .map((file) => [path.basename(file), read(path.join(folder, file))]);

/** esbuild rewrites only the syntax that its target lacks. A pattern may also be built from a string. */
function hasNewerSyntax(code) {
  const written = (target) =>
    transformSync(code, {
      target,
      minifyWhitespace: true,
      // All have these, but esbuild counts only a browser with the newest Unicode.
      supported: { "regexp-unicode-property-escapes": true },
    }).code;
  return (
    /\(\?<[=!]/.test(code) ||
    written(OLDEST.map((each) => each.join(""))) !== written("esnext")
  );
}

/** Finds `Name.member`, `new Name` and `name(`. Which object a method is called on cannot be told from the text. */
function newerBuiltIns(code) {
  const { api, javascript } = createRequire(import.meta.url)(
    "@mdn/browser-compat-data",
  );
  const globals = { ...api.Window, ...api, ...javascript.builtins };
  const names = code.match(
    /(?<![.\w$])(?:[A-Z]\w+\.\w+|(?<=new )[A-Z]\w+|[a-z]+[A-Z]\w+(?=\())/g,
  );
  return [...new Set(names)].filter((name) => {
    const [owner, member] = name.split(".");
    const found = globals[owner];
    const feature = member
      ? (found?.[`${member}_static`] ?? found?.[member])
      : found;
    return (
      feature?.__compat &&
      OLDEST.some(([browser, version]) =>
        [feature.__compat.support[browser]]
          .flat()
          .every(
            ({ version_added: added }) =>
              !added ||
              Number(added.replace("≤", "")) > Number(version) ||
              added === "preview",
          ),
      )
    );
  });
}

test("the check tells what Safari 16.0 has from what it lacks", () => {
  expect(
    ["/(?<=a)b/", "class A { static {} }", "class A { #b = c?.d }"].map(
      hasNewerSyntax,
    ),
  ).toEqual([true, true, false]);
  expect(
    newerBuiltIns(
      "Object.hasOwn(); Object.groupBy(); AbortSignal.any(); requestIdleCallback(); new OffscreenCanvas; structuredClone()",
    ),
  ).toEqual([
    "Object.groupBy",
    "AbortSignal.any",
    "requestIdleCallback",
    "OffscreenCanvas",
  ]);
});

test("the oldest browsers can parse the app and the public pages", () => {
  // Only browsers without modules load these.
  const { polyfillFiles } = JSON.parse(
    read("apps/nextjs/.next/build-manifest.json"),
  );
  const scripts = ["apps/expo/dist", "apps/nextjs/.next/static"]
    .flatMap(scriptsIn)
    .filter(([name]) => !polyfillFiles.some((file) => file.endsWith(name)));
  expect(
    scripts.filter(([, code]) => hasNewerSyntax(code)).map(([name]) => name),
  ).toEqual([]);
});

test("the app needs no built-in that they lack", () => {
  const unguarded = scriptsIn("apps/expo/dist").flatMap(([file, code]) =>
    newerBuiltIns(code)
      .filter((name) => !HARMLESS.includes(name))
      .map((name) => `${name} in ${file}`),
  );
  expect(unguarded).toEqual([]);
});
