const SUFFIXES = new Set([
  "jr",
  "sr",
  "ii",
  "iii",
  "iv",
  "v",
  "2nd",
  "3rd",
  "4th",
  "esq",
  "md",
  "phd",
]);

/** Letters that Unicode does not take apart into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
};

/** Lower-case words with no accents or punctuation. "O'Neil-Díaz" is one word. */
function wordsOf(name: string): string[] {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[^\p{L}\p{N}\s.,]|\p{Lm}/gu, "")
    .split(/[\s.,]+/)
    .filter(Boolean);
}

/** Keeps at least `kept` words, because Ii is a surname too. */
function withoutSuffixes(words: string[], kept: number): string[] {
  let end = words.length;
  while (end > kept && SUFFIXES.has(words[end - 1]!)) end--;
  return words.slice(0, end);
}

/** A name as a signer wrote it, given names first: "Ruiz Jr., Ana" reads as ana, ruiz. */
export function readSignedName(name: string): string[] {
  const [before = "", ...rest] = name.split(",");
  const given = withoutSuffixes(wordsOf(rest.join(" ")), 0);
  return given.length
    ? [...given, ...withoutSuffixes(wordsOf(before), 1)]
    : withoutSuffixes(wordsOf(before), 2);
}

/** The words before the last name, or null if the name does not end with it. Spaces do not count: De La Cruz is Delacruz. */
export function givenNames(
  signed: string[],
  lastName: string,
): string[] | null {
  const surname = withoutSuffixes(wordsOf(lastName), 1).join("");
  const start = signed.findIndex(
    (_, at) => signed.slice(at).join("") === surname,
  );
  return start < 0 ? null : signed.slice(0, start);
}

/** 0 for another first name. Higher is closer, so that Mary Ann fits Mary Ann better than she fits Mary or Mary Beth. */
export function firstNameFit(given: string[], firstName: string): number {
  const words = wordsOf(firstName);
  const whole = words.join("");
  if (given.some((_, at) => given.slice(0, at + 1).join("") === whole))
    return 1 + whole.length;
  return given.length > 0 && given[0] === words[0] ? 1 : 0;
}
