import type { Settings } from "@field/env";

/** The outside services that the web app itself calls. The content security policy allows these and no others. */
export function outsideAddresses(settings: Settings): string[] {
  const addresses: (string | undefined)[] = [
    settings.GOOGLE_TILES_KEY && settings.GOOGLE_TILES_URL,
    settings.SENTRY_DSN,
    settings.WEATHER_URL,
  ];
  return addresses.filter((address) => address !== undefined);
}
