// Hermes has no plural rules of its own.
import "intl-pluralrules";

import { getLocales } from "expo-localization";

/** In order of preference. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}

/** Tells screen readers how to pronounce the page. A phone's follows the system. */
export function announceLanguage(_language: string): void {
  return;
}
