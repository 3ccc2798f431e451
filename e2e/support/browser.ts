import type { BrowserContext, LaunchOptions } from "@playwright/test";

import { findChromium } from "../../scripts/lib/find-chromium.mjs";

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // No name resolves, so nothing under test can reach an outside service.
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  };
}

/** Stores a session as signing in does, once: after a sign-out, a reload stays signed out. */
export async function storeSession(
  context: BrowserContext,
  token: string,
): Promise<void> {
  await context.addInitScript((value) => {
    if (
      !location.protocol.startsWith("http") ||
      localStorage.getItem("test.signed-in")
    )
      return;
    localStorage.setItem("test.signed-in", "yes");
    localStorage.setItem("field.token", value);
  }, token);
}
