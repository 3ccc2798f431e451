import { isLocalHost } from "@field/rules/platform/local-network";

/** The origin of a typed or linked server address, or `null` if it is not a web address. */
export function serverOrigin(address: string): string | null {
  const text = address.trim();
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    return /^https?:$/.test(url.protocol) && url.hostname ? url.origin : null;
  } catch {
    return null;
  }
}

/** Whether voters' data would cross the internet unencrypted. Android cannot allow plain HTTP for local addresses alone, so the app draws that line. */
export function isExposed(origin: string): boolean {
  return origin.startsWith("http:") && !isLocalHost(new URL(origin).hostname);
}

export const EXPOSED_MESSAGE =
  /* i18n */ "This address is not encrypted, and is not on your own Wi-Fi. Ask your organizer for one that starts with https.";
