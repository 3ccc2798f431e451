import type { AppleCredential } from "./twin-types";

export const RETURN_TO = "web";
export const hasAppleSheet = false;

/** Leaves the app. The server sends the browser back to Sign in with the result. */
export function openProviderPage(url: string): Promise<null> {
  location.assign(url);
  return Promise.resolve(null);
}

export function openAppleSheet(
  _nonce: string,
): Promise<AppleCredential | null> {
  return Promise.resolve(null);
}
