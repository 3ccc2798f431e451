// Bundles the server into dist/, so that it starts quickly and the package needs no workspace.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { build } from "esbuild";

const here = (/** @type {string} */ path) => new URL(path, import.meta.url);

// What the published package depends on stays outside the bundle: each reads files beside its own code.
const { dependencies } = JSON.parse(
  readFileSync(here("../../package.json"), "utf8"),
);

rmSync(here("dist"), { recursive: true, force: true });
await build({
  entryPoints: {
    main: "src/server/main.ts",
    "watchdog-worker": "src/server/watchdog-worker.mjs",
    "engine-worker": "../../packages/db/src/embedded/engine-worker.mjs",
    "parse-worker": "../../packages/api/src/platform/parsing/run-parser.ts",
  },
  outdir: "dist/server",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  // Otherwise each `\p{L}` pattern becomes a `new RegExp`, built again at every use.
  supported: { "regexp-unicode-property-escapes": true },
  format: "esm",
  external: [...Object.keys(dependencies), "pg-native"],
  // Bundled CommonJS libraries still call require.
  banner: {
    js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
  },
  logLevel: "error",
});
cpSync(here("../../packages/db/drizzle"), here("dist/drizzle"), {
  recursive: true,
});
