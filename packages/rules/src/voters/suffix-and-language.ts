import { foldText } from "../platform/fold-text";
import { nameCase } from "../platform/name-case";
import { remember } from "../platform/remember";

const SUFFIXES = new Map(
  Object.entries({
    junior: "Jr",
    senior: "Sr",
    ii: "II",
    "2nd": "II",
    iii: "III",
    "3rd": "III",
    iv: "IV",
    "4th": "IV",
    vi: "VI",
  }),
);

export function normalizeSuffix(text: string): string | null {
  const word = foldText(text).trim();
  return SUFFIXES.get(word) ?? (nameCase(word) || null);
}

/** What files write that is neither a language's usual name nor its tag. */
const OTHER_SPELLINGS = {
  es: "sp, span, esp",
  zh: "mandarin, ch, simplified chinese, traditional chinese",
  fa: "farsi, dari",
  tl: "tl, tgl, tag, tagalog, fil, filipino",
  ht: "creole, haitian, kreyol",
  km: "cambodian",
  lo: "laotian",
  bn: "bengali",
  vi: "viet",
  ase: "ase, asl, american sign language",
};
const THREE_LETTER_TAGS = ["yue", "hmn", "haw", "ilo", "chr", "chk", "ceb"];

/* eslint-disable no-restricted-properties -- Only the server reads languages. */
let tagsByName: Map<string, string> | undefined;

const nameOf = (tag: string, spokenIn = "en"): string | undefined =>
  new Intl.DisplayNames(spokenIn, { type: "language", fallback: "none" }).of(
    tag,
  );

/** Each language's name in English, in Spanish and in itself. */
function listNames(): Map<string, string> {
  const letters = [..."abcdefghijklmnopqrstuvwxyz"];
  const tags = letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((tag) => Intl.getCanonicalLocales(tag)[0] === tag && nameOf(tag));
  return new Map([
    ...[...tags, ...THREE_LETTER_TAGS].flatMap((tag) =>
      [tag, "es", "en"].map(
        (spokenIn) => [foldText(nameOf(tag, spokenIn) ?? tag), tag] as const,
      ),
    ),
    ...Object.entries(OTHER_SPELLINGS).flatMap(([tag, names]) =>
      names.split(", ").map((name) => [name, tag] as const),
    ),
  ]);
}

/** "Spanish", "Español", "SPA" and "es-MX" are all "es". Of several languages, the first. Phones lack what it needs. */
export const normalizeLanguage = remember((text: string): string | null => {
  tagsByName ??= listNames();
  const name = foldText(text).trim();
  const word = name.split(/[ _]/)[0]!;
  const named = tagsByName.get(name) ?? tagsByName.get(word);
  if (named) return named;
  if (!/^(?!na$|und$)[a-z]{2,3}$/.test(word) || /^\w+ /.test(text)) return null;
  return nameOf(word) ? new Intl.Locale(word).language : null;
});
