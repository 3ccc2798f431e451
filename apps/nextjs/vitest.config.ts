import { defineConfig } from "vitest/config";

export default defineConfig({
  // These tests start real server processes.
  test: { fileParallelism: false, testTimeout: 240_000, hookTimeout: 240_000 },
});
