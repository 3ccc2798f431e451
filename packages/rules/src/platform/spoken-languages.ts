import { t } from "./translate";

/** What the pickers offer: the languages most spoken in US homes. Phones have no `Intl.DisplayNames` to name them. */
const LANGUAGE_NAMES: Record<string, string> = {
  en: /* i18n */ "English",
  es: /* i18n */ "Spanish",
  am: /* i18n */ "Amharic",
  ar: /* i18n */ "Arabic",
  hy: /* i18n */ "Armenian",
  bn: /* i18n */ "Bengali",
  yue: /* i18n */ "Cantonese",
  zh: /* i18n */ "Chinese",
  fr: /* i18n */ "French",
  de: /* i18n */ "German",
  gu: /* i18n */ "Gujarati",
  ht: /* i18n */ "Haitian Creole",
  hi: /* i18n */ "Hindi",
  hmn: /* i18n */ "Hmong",
  it: /* i18n */ "Italian",
  ja: /* i18n */ "Japanese",
  km: /* i18n */ "Khmer",
  ko: /* i18n */ "Korean",
  nv: /* i18n */ "Navajo",
  fa: /* i18n */ "Persian",
  pl: /* i18n */ "Polish",
  pt: /* i18n */ "Portuguese",
  pa: /* i18n */ "Punjabi",
  ru: /* i18n */ "Russian",
  so: /* i18n */ "Somali",
  tl: /* i18n */ "Tagalog",
  ur: /* i18n */ "Urdu",
  vi: /* i18n */ "Vietnamese",
  yi: /* i18n */ "Yiddish",
};

export const SPOKEN_LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Any other tag stands for itself. */
export function languageName(tag: string): string {
  return t(LANGUAGE_NAMES[tag.split("-")[0]!] ?? tag);
}
