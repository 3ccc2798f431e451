import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Files share one server per worker; each test makes its own campaign.
    isolate: false,
    maxWorkers: 2,
    experimental: { fsModuleCache: true },
    globalSetup: "./src/testing/global-setup.ts",
    setupFiles: "./src/testing/each-test.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
