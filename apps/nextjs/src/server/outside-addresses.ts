import type { Settings } from "@field/env";

/** The outside services that the web app itself calls. The content security policy allows these and no others. */
export function outsideAddresses(_settings: Settings): string[] {
  const addresses: (string | undefined)[] = [];
  return addresses.filter((address) => address !== undefined);
}
