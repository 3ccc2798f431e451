import { remember } from "@field/rules/platform/remember";

import { DIRECTIONS, STREET_TYPES } from "../address/street-words";

export interface StreetName {
  /** What every spelling of the street shares, and so what ranges are looked up by. */
  root: string;
  directions: string;
  types: string;
}

/** Takes apart a name that `normalizeStreet` has spelled. */
export const splitStreetName = remember((street: string): StreetName => {
  const words = street.split(" ");
  const directions: string[] = [];
  const types: string[] = [];
  if (words.length > 1 && DIRECTIONS.has(words.at(-1)!))
    directions.push(words.pop()!);
  if (words.length > 1 && STREET_TYPES.has(words.at(-1)!))
    types.push(words.pop()!);
  if (words.length > 1 && DIRECTIONS.has(words[0]!))
    directions.unshift(words.shift()!);
  while (words.length > 1 && STREET_TYPES.has(words.at(-1)!))
    types.unshift(words.pop()!);
  return {
    root: words.join(""),
    directions: directions.join(" "),
    types: types.join(" "),
  };
});

/**
 * How loosely an address names a street of the same root: 0 is exactly, and each part that one
 * of them leaves out adds to it. Null where they contradict, as N does S, or Ln does Dr.
 */
export function nameLooseness(
  written: StreetName,
  known: StreetName,
): number | null {
  const sameDirections = written.directions === known.directions;
  if (!sameDirections && written.directions && known.directions) return null;
  const sameTypes = written.types === known.types;
  const typeLeftOut =
    !written.types ||
    !known.types ||
    known.types.startsWith(`${written.types} `);
  if (!sameTypes && !typeLeftOut) return null;
  return (sameDirections ? 0 : 1) + (sameTypes ? 0 : 2);
}
