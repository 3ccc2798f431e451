// The dependency-cruiser rules that keep the layout in docs/develop/architecture.md.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** A domain may import those in the rows above its own. */
const DOMAINS = [
  ["platform"],
  ["team"],
  ["onboarding"],
  ["voters"],
  ["map"],
  ["contacts"],
  ["phone", "doors", "petitions", "fundraising"],
  ["overview"],
  ["assistant"],
  ["sample"],
];

const PACKAGES_OF = {
  "packages/validators": [],
  "packages/ui": [],
  "packages/env": [],
  "packages/rules": ["validators"],
  "packages/geo": ["rules", "validators"],
  "packages/db": ["rules", "validators"],
  "packages/auth": ["db", "validators"],
  "packages/api": ["auth", "db", "env", "geo", "rules", "validators"],
  "apps/nextjs": ["api", "db", "env", "rules", "ui", "validators"],
  "apps/expo": ["api", "rules", "ui", "validators"],
};

const API = "packages/api/src";
const FEATURES = "apps/expo/src/features";
const VALIDATORS = "packages/validators/src";
const LAYERS = [
  API,
  FEATURES,
  VALIDATORS,
  "packages/rules/src",
  "packages/db/src/schema",
];
const TESTS = "\\.(test|spec)\\.tsx?$|/testing/";

const anyOf = (names) => `(?:${names.join("|")})`;
const DOMAIN = anyOf(DOMAINS.flat());

const modulesWithZod = readdirSync(VALIDATORS, { recursive: true })
  .map((file) => `${VALIDATORS}/${file.replaceAll(path.sep, "/")}`)
  .filter(
    (file) =>
      file.endsWith(".ts") && readFileSync(file, "utf8").includes('from "zod"'),
  );

const forbidden = [
  { name: "no-cycles", from: {}, to: { circular: true } },
  ...DOMAINS.map((row, place) => ({
    name: "no-upward-imports",
    from: { path: `^(${anyOf(LAYERS)})/(${anyOf(row)})/`, pathNot: TESTS },
    to: {
      path: "^$1/",
      pathNot: `^$1/${anyOf(["$2", ...DOMAINS.slice(0, place).flat()])}/`,
    },
  })),
  {
    name: "use-a-domain-through-its-index",
    from: { path: `^${API}/(${DOMAIN})/`, pathNot: TESTS },
    to: {
      path: `^${API}/`,
      pathNot: `^${API}/(?:$1/|platform/|${DOMAIN}/index\\.ts$)`,
    },
  },
  {
    // Metro keeps all that an index names, so the app has one for each feature. A lazy import names its own chunk.
    name: "use-a-feature-through-its-index",
    from: { path: `^${FEATURES}/(${DOMAIN})/`, pathNot: TESTS },
    to: {
      path: `^${FEATURES}/`,
      pathNot: `^${FEATURES}/$1/|/index\\.ts$`,
      dynamic: false,
    },
  },
  ...Object.entries(PACKAGES_OF).map(([workspace, allowed]) => ({
    name: "packages-point-one-way",
    from: { path: `^${workspace}/` },
    to: {
      path: "^(?:apps|packages|@field)/",
      pathNot: `^${anyOf([workspace, ...allowed.map((name) => `packages/${name}`)])}/`,
    },
  })),
  {
    name: "import-a-package-by-its-name",
    from: { path: "^((?:apps|packages)/[^/]+)/" },
    to: { pathNot: "^$1/", dependencyTypes: ["local"] },
  },
  {
    name: "the-app-takes-only-types-from-the-api",
    from: { path: "^apps/expo/" },
    to: { path: "^packages/api/", dependencyTypesNot: ["type-only"] },
  },
  {
    // It would swell the bundle that Join loads.
    name: "no-zod-on-the-device",
    from: { path: "^(?:apps/expo|packages/rules)/", pathNot: TESTS },
    to: {
      path: `^${anyOf(modulesWithZod)}$`,
      dependencyTypesNot: ["type-only"],
    },
  },
];

export default {
  forbidden: forbidden.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    exclude:
      "node_modules|/(?:dist|public|test-results|\\.next|\\.expo|\\.cache)/",
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    webpackConfig: { fileName: path.join(import.meta.dirname, "aliases.cjs") },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "default"],
      extensions: [".ts", ".tsx", ".js"],
    },
  },
};
