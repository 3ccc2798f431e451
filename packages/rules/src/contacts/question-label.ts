import { mergeText } from "./merge-fields";

/** Stands for the voter's name, and is in no script. */
const NAME = "\uE000";

/** A question as reports show it, asked of nobody in particular. A name that only addresses the voter is left out. */
export function questionLabel(text: string): string {
  return mergeText(text, { firstName: NAME, lastName: NAME })
    .replace(/(?:\b(?:Mrs?|Ms|Mx)\.? )?\uE000(?: \uE000)?/g, NAME)
    .replace(/^\uE000[,:!] *(.)/, (_, first: string) => first.toUpperCase())
    .replace(/, \uE000(?=[,.?!]|$)| \uE000(?=[,!])/g, "")
    .replace(/^\uE000/, "The voter")
    .replaceAll(NAME, "the voter");
}
