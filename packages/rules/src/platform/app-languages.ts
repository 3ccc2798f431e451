// The languages that the app itself is written in.

/** Each English message, with its translation. */
export type Catalog = Record<string, string>;

interface LanguageEntry {
  /** In that language, so that its readers can find it. */
  name: string;
  catalog?: () => Promise<{ default: Catalog }>;
}

const LANGUAGES = {
  en: { name: "English" },
  es: { name: "Español", catalog: () => import("./catalogs/es") },
};

export type AppLanguage = keyof typeof LANGUAGES;

export const APP_LANGUAGE_TABLE: Record<AppLanguage, LanguageEntry> = LANGUAGES;
export const APP_LANGUAGES = Object.keys(LANGUAGES) as AppLanguage[];

/** The first that we have of a list in order of preference, such as "fr-CA, es-MX;q=0.8". */
export function closestLanguage(wanted?: string | null): AppLanguage {
  const bases = (wanted ?? "")
    .split(",")
    .map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0] as AppLanguage);
  return bases.find((base) => APP_LANGUAGES.includes(base)) ?? "en";
}
