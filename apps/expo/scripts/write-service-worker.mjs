import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const NOT_NEEDED_OFFLINE =
  /^(metadata\.json|sw\.js)$|\/sentry-|\/expo-router\/assets\//;

/** Writes `sw.js`: the worker's source, headed by this build's version and file list. */
export function writeServiceWorker(dist, files) {
  const hash = createHash("sha256");
  for (const file of files) hash.update(readFileSync(file));
  const build = {
    version: hash.digest("hex").slice(0, 16),
    files: files
      .map((file) => path.relative(dist, file).replaceAll(path.sep, "/"))
      .filter((file) => !NOT_NEEDED_OFFLINE.test(file)),
  };
  const source = readFileSync(new URL("service-worker.js", import.meta.url));
  writeFileSync(
    path.join(dist, "sw.js"),
    `const BUILD = ${JSON.stringify(build)};\n${source}`,
  );
}
