const preset = require("jest-expo/jest-preset");

const ES_MODULES = "p-limit|yocto-queue|uqr|@legendapp|@sentry";
const SOURCES = "\\.[jt]sx?$";
const [babel, babelOptions] = preset.transform[SOURCES];

module.exports = {
  preset: "jest-expo",
  setupFiles: ["./jest.setup.js"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  testTimeout: 60_000,
  // Metro handles `import()` in the app; here it becomes `require`.
  transform: {
    [SOURCES]: [babel, { ...babelOptions, plugins: ["dynamic-import-node"] }],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", `(.pnpm|${ES_MODULES}|`),
  ),
};
