// Playwright only runs these tests. Its own WebKit and Firefox are patched builds, so WebDriver drives the real ones.
import { defineConfig } from "@playwright/test";

import shared from "../playwright.config";

export default defineConfig({
  ...shared,
  testIgnore: [],
  outputDir: "test-results",
  projects: [{ name: "WebKit" }, { name: "Firefox" }],
});
