import { headers } from "next/headers";

import type { AppLanguage } from "@field/rules/platform/app-languages";
import { closestLanguage } from "@field/rules/platform/app-languages";

/** The language that the page's address names, or else the browser's. */
export async function readersLanguage(
  named?: string | string[],
): Promise<AppLanguage> {
  return closestLanguage(
    named?.toString() ?? (await headers()).get("accept-language"),
  );
}
