import { remember } from "./remember";

const hasOneCase = (text: string): boolean =>
  text === text.toUpperCase() || text === text.toLowerCase();

/** As the "s" of "Mary's" is, and the "Neil" of "O'Neil" is not. */
const isEnding = (text: string, at: number): boolean =>
  /\p{L}{2}['’]$/u.test(text.substring(at - 5, at));

/** "JO ELLEN O'MCKAY" becomes "Jo Ellen O'McKay". A name in mixed case is someone's own spelling, and stays. */
export const nameCase = remember((name: string): string => {
  if (!hasOneCase(name)) return name;
  return name
    .toLowerCase()
    .replace(/[\p{L}\p{M}\d]+/gu, (word, at: number, text: string) =>
      isEnding(text, at)
        ? word
        : word.replace(/^\p{L}/u, (letter) => letter.toUpperCase()),
    )
    .replace(
      /\bMc(\p{L})/gu,
      (_, letter: string) => `Mc${letter.toUpperCase()}`,
    )
    .replace(/ (Ii|Iii|Iv)$/, (numeral) => numeral.toUpperCase());
});

/** Like `nameCase`, for a street line or a unit: "12B NW 5TH ST" becomes "12B NW 5th St". */
export function addressCase(address: string): string {
  if (!hasOneCase(address)) return address;
  return nameCase(address).replace(
    /\b(?:[NS][ew]|Us|Po|Cr|Sr|Fm)\b|\d(?!(?:st|nd|rd|th)\b)[a-z]+/g,
    (letters) => letters.toUpperCase(),
  );
}

/** "Ana Ruiz", whatever case the voter file uses. */
export function fullName(person: {
  firstName: string;
  lastName: string;
  suffix?: string | null;
}): string {
  return `${nameCase(person.firstName)} ${nameCase(person.lastName)} ${person.suffix ?? ""}`.trim();
}
