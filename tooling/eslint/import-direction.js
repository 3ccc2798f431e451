import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const root = path.resolve(import.meta.dirname, "../..");

/** Imports point one way: apps → api → db, auth, geo → rules, validators. */
const mayImport = {
  "packages/validators": [],
  "packages/ui": [],
  "packages/env": [],
  "packages/rules": ["validators"],
  "packages/geo": ["rules", "validators"],
  "packages/db": ["rules", "validators"],
  "packages/auth": ["db", "validators"],
  "packages/api": ["auth", "db", "env", "geo", "rules", "validators"],
  "apps/nextjs": ["api", "db", "env", "rules", "ui", "validators"],
  "apps/expo": ["rules", "ui", "validators"],
};
const mayImportTypes = { "apps/expo": ["api"] };

/** A module of a feature, as the feature's folder and the path within it. The API's four shared folders are not features. */
const FEATURE_MODULE =
  /^(apps\/expo\/src\/features\/[^/]+|packages\/api\/src\/(?!(?:http|providers|sample|testing)\/)[^/]+)\/(.+)$/;
/** A feature's step of the sample campaign is kept out of its index. */
const ENTRY_POINTS = ["index", "sample"];
const TEST = /\.test\.tsx?$|\/testing\//;

/** What runs on the device, where zod would swell the bundle that Join loads. */
const WITHOUT_ZOD = ["apps/expo", "packages/rules"];

function loadsZod(source) {
  const [, module] = /^@field\/validators\/(.+)/.exec(source) ?? [];
  if (!module) return false;
  const file = path.join(root, "packages/validators/src", `${module}.ts`);
  return existsSync(file) && readFileSync(file, "utf8").includes('from "zod"');
}

function problemWith(file, source, { isType, isLazy }) {
  const workspace = file.split("/", 2).join("/");
  const allowed = mayImport[workspace];
  if (!allowed) return;

  const isShipped = !isType && !TEST.test(file);
  if (isShipped && WITHOUT_ZOD.includes(workspace) && loadsZod(source))
    return `${workspace} takes only types from a module that loads zod.`;

  const [, name] = /^@field\/([^/]+)/.exec(source) ?? [];
  if (name) {
    if (allowed.includes(name)) return;
    if (mayImportTypes[workspace]?.includes(name))
      return isType ? undefined : `${workspace} takes only types from ${name}.`;
    return `${workspace} may import only: ${allowed.join(", ") || "no workspace package"}.`;
  }

  if (!/^[.~]/.test(source)) return;
  const target = source.startsWith("~")
    ? path.posix.join(workspace, "src", source.slice(1))
    : path.posix.join(file, "..", source);
  if (!`${target}/`.startsWith(`${workspace}/`))
    return "Import another package by its name, not by a path.";

  const [, ownFeature] = FEATURE_MODULE.exec(file) ?? [];
  const [, feature, module] = FEATURE_MODULE.exec(target) ?? [];
  if (!ownFeature || !feature || feature === ownFeature) return;
  // A lazy import names the one module that is to be a chunk of its own.
  if (ENTRY_POINTS.includes(module) || isLazy || TEST.test(file)) return;
  return `Use ${path.posix.basename(feature)} through its index file.`;
}

/** The ESLint rule that keeps the layout in docs/architecture.md. */
export const importDirection = {
  meta: { type: "problem", schema: [] },
  create(context) {
    const file = path
      .relative(root, context.filename)
      .replaceAll(path.sep, "/");
    const check = (node) => {
      const source = node.source?.value;
      if (typeof source !== "string") return;
      const message = problemWith(file, source, {
        isType: (node.importKind ?? node.exportKind) === "type",
        isLazy: node.type === "ImportExpression",
      });
      if (message) context.report({ node: node.source, message });
    };
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
    };
  },
};
