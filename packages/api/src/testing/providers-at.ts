import { readSettings } from "@field/env";

/** Settings that move every outside service to a test's own address, found by their defaults so that a new one cannot be missed. */
export function providersAt(url: string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(readSettings({}))
      .filter(([, value]) => String(value).startsWith("https://"))
      .map(([name]) => [name, `${url}/no-provider`]),
  );
}
