import { defineConfig } from "@playwright/test";

import { chromiumOptions, PHONE } from "./support/browser";

export default defineConfig({
  testIgnore: "engines/**",
  workers: Number(process.env.E2E_WORKERS ?? 1),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  // The server runs in this process, and its built pages must not be compiled again.
  build: { external: ["**/.next/**"] },
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
