import { withoutTitles } from "./given-name";

// A letter or digit, with any accents that follow it.
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** Up to two initials, from the first and last words of a name. */
export function initials(name: string): string {
  const letters = withoutTitles(name)
    .split(/\s+/)
    .flatMap((word) => FIRST_LETTER.exec(word)?.[0] ?? []);
  const [first = "", ...rest] = letters;
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}
