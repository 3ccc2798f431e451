// Text passes by an allow-list, so that a name which no file holds, or a misspelt one, is removed too.

export const REDACTED = "[removed]";

/** Each holds words as `wordsOf` gives them. */
export interface Vocabulary {
  english: Pick<Set<string>, "has">;
  names: Pick<Set<string>, "has">;
  streets: Pick<Set<string>, "has">;
}

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** A large voter file has someone named You, Do or Call, and no question can be put without these. */
const ESSENTIAL =
  setOf(`a i an the and or but if of to in on at by for with from about as is are was be do does did
  not no yes so it he she we you they me my us our her his their this that what who how why when has have had can
  call calls door doors vote votes voter voters turf turfs script draft write message district
  canvass canvassing canvasser canvassers fundraising fundraiser gotv email voicemail ok
  don't doesn't didn't isn't aren't wasn't can't won't`);
const NUMBER_WORDS = setOf(
  "zero oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred",
);
const STREET_TYPES = setOf(
  "street road avenue drive lane court boulevard circle place way trail terrace highway parkway loop",
);
const TITLES = setOf("mr mrs ms miss dr named");

const WORD = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu;
const EMAIL_OR_LINK = /(?<!\S)\S*?(?:@|:\/\/|www\.|\.(?:com|org|net)\b)\S*/gi;
const RUN_OF_REMOVED = /\[removed\](?:[ ().+-]*\[removed\])+/g;
const ENDING = /'(?:s|m|d|ll|re|ve)$/;

const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/’/g, "'")
    .toLowerCase();

/** In lower case, without accents. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** All but `private` and `plain` are harmless alone, and are judged by their neighbours. */
type Kind = "private" | "plain" | "number" | "street" | "nameLike";

function kindOf(
  word: string,
  opensSentence: boolean,
  { english, names, streets }: Vocabulary,
): Kind {
  const key = fold(word).replace(ENDING, "");
  const capitalized =
    !opensSentence && key !== "i" && word !== word.toLowerCase();
  if (/^\d{1,2}$/.test(key) || (NUMBER_WORDS.has(key) && !names.has(key)))
    return "number";
  if (ESSENTIAL.has(key)) {
    if (key.length === 1 || !(names.has(key) || streets.has(key)))
      return "plain";
    return capitalized ? "private" : "nameLike";
  }
  if (capitalized || names.has(key) || !english.has(key)) return "private";
  return streets.has(key) || STREET_TYPES.has(key) ? "street" : "plain";
}

const isAddressPart = (kind?: Kind): boolean =>
  kind === "number" || kind === "street";

/** Removes whatever may be a name, a phone number or an address, and keeps everyday English. */
export function redact(original: string, vocabulary: Vocabulary): string {
  // A word that is in no dictionary stands in for each, and is removed like any other.
  const text = original.replace(EMAIL_OR_LINK, "xxxx");
  const words = [...text.matchAll(WORD)];
  const alone = words.map(({ 0: word, index }, at): Kind => {
    const before = words[at - 1];
    if (!before) return kindOf(word, true, vocabulary);
    if (TITLES.has(fold(before[0]))) return "private";
    const gap = text.slice(before.index + before[0].length, index);
    return kindOf(word, /[.!?\n]/.test(gap), vocabulary);
  });
  const certain = alone.map(
    (kind, at) =>
      kind === "private" ||
      (isAddressPart(kind) &&
        (isAddressPart(alone[at - 1]) || isAddressPart(alone[at + 1]))),
  );
  let at = -1;
  return text
    .replace(WORD, (word) => {
      at++;
      const besideOne =
        alone[at] !== "plain" &&
        (certain[at - 1] === true || certain[at + 1] === true);
      return certain[at] || besideOne ? REDACTED : word;
    })
    .replace(RUN_OF_REMOVED, REDACTED);
}
