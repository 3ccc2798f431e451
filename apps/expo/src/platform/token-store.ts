import * as SecureStore from "expo-secure-store";

const KEY = "field.token";
// Readable while locked, for the background check for notices; never restored to another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function readToken(): string | null {
  return SecureStore.getItem(KEY, OPTIONS);
}

export function writeToken(token: string | null): void {
  if (token) SecureStore.setItem(KEY, token, OPTIONS);
  else void SecureStore.deleteItemAsync(KEY, OPTIONS);
}
