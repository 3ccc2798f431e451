import { readFile } from "node:fs/promises";

import { perServer } from "../../platform/services";

/** The operator's copy of Google's logo, as a data URL. A file that cannot be read must not take the map away. */
export const googleLogo = perServer(async ({ settings, log }) => {
  if (!settings.GOOGLE_LOGO_FILE) return null;
  try {
    return `data:image/png;base64,${await readFile(settings.GOOGLE_LOGO_FILE, "base64")}`;
  } catch (error) {
    log.warn(`GOOGLE_LOGO_FILE cannot be read: ${String(error)}`);
    return null;
  }
});
