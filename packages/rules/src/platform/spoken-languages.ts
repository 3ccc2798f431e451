/** What the pickers offer: the languages most spoken in US homes. Phones have no `Intl.DisplayNames` to name them. */
const LANGUAGE_NAMES: Record<string, string> = {
  en: "English",
  es: "Spanish",
  am: "Amharic",
  ar: "Arabic",
  hy: "Armenian",
  bn: "Bengali",
  yue: "Cantonese",
  zh: "Chinese",
  fr: "French",
  de: "German",
  gu: "Gujarati",
  ht: "Haitian Creole",
  hi: "Hindi",
  hmn: "Hmong",
  it: "Italian",
  ja: "Japanese",
  km: "Khmer",
  ko: "Korean",
  nv: "Navajo",
  fa: "Persian",
  pl: "Polish",
  pt: "Portuguese",
  pa: "Punjabi",
  ru: "Russian",
  so: "Somali",
  tl: "Tagalog",
  ur: "Urdu",
  vi: "Vietnamese",
  yi: "Yiddish",
};

export const SPOKEN_LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Any other tag stands for itself. */
export function languageName(tag: string): string {
  return LANGUAGE_NAMES[tag.split("-")[0]!] ?? tag;
}
