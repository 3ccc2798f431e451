import { Platform } from "react-native";
import {
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";

import type { AppleCredential } from "./twin-types";

export const RETURN_TO: "app" | "web" = "app";
export const hasAppleSheet = Platform.OS === "ios";

/** Shows the provider's page. Gives the address it came back to, or `null` if it was closed. */
export async function openProviderPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, "campaignfield://sign-in");
  return result.type === "success" ? result.url : null;
}

/** Apple's own sheet, on iOS. Gives `null` if the user cancels. */
export async function openAppleSheet(
  nonce: string,
): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    const name = [fullName?.givenName, fullName?.familyName]
      .filter(Boolean)
      .join(" ");
    return {
      idToken: identityToken,
      authorizationCode: authorizationCode ?? undefined,
      name: name || undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}
