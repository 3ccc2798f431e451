import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** A path in `../shared`, the folder of real geographic data beside the checkout. */
export function sharedFile(relativePath: string): string {
  return fileURLToPath(
    new URL(`../../../../../shared/${relativePath}`, import.meta.url),
  );
}

/** For `skipIf`. `npm test` says what was skipped and why; CI refuses to run without the folder. */
export const hasSharedFiles: boolean = existsSync(sharedFile("geo"));
