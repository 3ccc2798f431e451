import { openURL } from "expo-linking";

/**
 * Opens the dialer, and says whether the system took the request. It does not ask `canOpenURL`
 * first, which says no on some phones that can dial. Keep the number on screen either way.
 */
export function dial(phone: string): Promise<boolean> {
  return openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).then(
    () => true,
    () => false,
  );
}
