import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { root } from "./run.mjs";

const NOT_SOURCE = /^(node_modules|dist|\..*|.*-env\.d\.ts|.*\.test\.tsx?)$/;

/** @param {string} file @returns {string[]} */
function sourceFiles(file) {
  if (!statSync(file).isDirectory()) return [file];
  return readdirSync(file)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(file, name)));
}

/**
 * Runs `make` unless `output` was last made from these very inputs.
 * @param {{ name: string, inputs: string[], output: string }} step paths relative to the checkout
 * @param {() => void} make
 */
export function whenChanged({ name, inputs, output }, make) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap((input) =>
    sourceFiles(path.join(root, input)),
  ))
    hash.update(path.relative(root, file)).update(readFileSync(file));
  const sources = hash.digest("hex");
  const made = path.join(root, output);
  const stamp = path.join(root, ".cache", `${name}.stamp`);
  // The output's own time shows when something else has remade it since.
  const state = () =>
    `${sources} ${statSync(made, { throwIfNoEntry: false })?.mtimeMs}`;
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === state()) return;
  make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, state());
}
