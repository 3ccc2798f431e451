import { openURL } from "expo-linking";

/** A link to this screen in the installed app; `null` where that is no use, as in the app itself. */
export function appLink(
  _route: string,
  _params: Record<string, string | undefined>,
): string | null {
  return null;
}

export function openAppLink(link: string): void {
  void openURL(link);
}

/** Whether this is a page in another app's browser, such as Instagram's, whose storage is that app's own. */
export const isInAnotherApp = false;
