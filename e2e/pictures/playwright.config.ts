import { defineConfig } from "@playwright/test";

import shared from "../playwright.config";

export default defineConfig({
  ...shared,
  testMatch: "take-pictures.ts",
  outputDir: "../test-results",
});
