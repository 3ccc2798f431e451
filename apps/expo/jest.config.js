const preset = require("jest-expo/jest-preset");

const ES_MODULES = "p-limit|yocto-queue|uqr|@legendapp|@sentry";

module.exports = {
  preset: "jest-expo",
  setupFiles: ["./jest.setup.js"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", `(.pnpm|${ES_MODULES}|`),
  ),
};
