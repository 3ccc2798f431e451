import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** The CHROMIUM_PATH setting, or else a Chromium on PATH. @returns {string | undefined} */
export function findChromium() {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = NAMES.flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  return (
    process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file))
  );
}
