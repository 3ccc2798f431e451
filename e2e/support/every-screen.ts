import { readdirSync } from "node:fs";
import type { Page } from "@playwright/test";

/** The table whose id each `[id]` route takes. */
const ID_TABLES: Record<string, string> = {
  call: "phone_assignment",
  calls: "phone_assignment",
  "call-time": "call_block",
  canvass: "turf",
  collect: "petition",
  donors: "donor",
  floor: "phone_assignment",
  import: "voter_import",
  layers: "layer",
  lists: "saved_list",
  petitions: "petition",
  scripts: "script",
  turfs: "turf",
  voters: "voter",
};

/** Every signed-in screen, read from the route files so that none is missed, with an address that opens it. */
export function everyScreen(
  ids: Record<string, string>,
): { name: string; route: string }[] {
  const folder = new URL("../../apps/expo/src/app/(member)", import.meta.url);
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
    .map(
      (file) =>
        `/${file.replaceAll("\\", "/").replace(/\(tabs\)\/|\/?index|\.tsx/g, "")}`,
    )
    .sort()
    .map((name) => {
      const id = ids[ID_TABLES[name.split("/")[1]!] ?? ""];
      if (name.includes("[id]") && !id)
        throw new Error(`No id is known for ${name}.`);
      const query = name.endsWith("/new") ? `?listId=${ids.saved_list}` : "";
      return { name, route: name.replace("[id]", id!) + query };
    });
}

/** Waits until the screen is there and nothing on it is still loading. */
export async function contentShown(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const [hasScreen, isLoading] = [
      "main, [role=main]",
      "[role=status] [role=progressbar]",
    ].map((selector) =>
      Array.from(document.querySelectorAll(selector)).some((element) =>
        element.checkVisibility(),
      ),
    );
    return hasScreen && !isLoading;
  });
}
