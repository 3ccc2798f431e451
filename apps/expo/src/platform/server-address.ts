import Constants from "expo-constants";

import { isExposed } from "~/lib/server-origin";
import { storage } from "./storage";

const KEY = "field.server";

/** A browser belongs to the server that served it; an installed app can be pointed at another. */
export const canChangeServer = true;

/** The trusted server's origin, or "" in a build that has none until it opens an invite link. */
export function readServer(): string {
  const built = Constants.expoConfig?.extra?.defaultServer as unknown;
  const origin = storage.get(KEY) ?? (typeof built === "string" ? built : "");
  return isExposed(origin) ? "" : origin;
}

export function writeServer(origin: string): void {
  storage.set(KEY, origin);
}
