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
