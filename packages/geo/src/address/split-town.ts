import { foldText } from "@field/rules/platform/fold-text";

import { townOfZip } from "../zip-point";
import { DIRECTIONS, standardWord, STREET_TYPES } from "./street-words";
import { splitUnit } from "./units";

export interface WholeAddress {
  /** With its unit. */
  street: string;
  town?: string;
  state?: string;
  zip?: string;
}

const WITH_COMMAS =
  /^(.+), ?([^,\d]+?),? ([A-Z]{2}),?(?: (\d{5})(?:[- ]?\d{4})?)?$/i;
/** In "PO Box 32570" and "County Road 32570" the number is no ZIP. */
const WITH_ZIP =
  /^(\S+ .*\p{L}\.?)(?<! (?:box|apt|unit|lot|county r(?:oa)?d|cr|fm|hwy|highway)),? (\d{5})(?:[- ]?\d{4}|-)?$/iu;

/** Parts the town, state and ZIP from an address that is written in one cell, with commas or without. Other cells may already name them. */
export function splitTown(
  address: string,
  { city = "", zip: givenZip = "" } = {},
): WholeAddress {
  const parted = address.includes(",") && WITH_COMMAS.exec(address);
  if (parted)
    return {
      street: parted[1]!,
      town: parted[2],
      state: parted[3],
      zip: parted[4],
    };
  const [, rest, zip] =
    (/\d{4}-?$/.test(address) ? WITH_ZIP.exec(address) : null) ?? [];
  if (!rest || !zip || (givenZip && givenZip !== zip))
    return { street: address };

  const postal = townOfZip(zip);
  const words = rest.split(/[ ,]+/);
  const isState = postal
    ? words.at(-1)!.toUpperCase() === postal.state
    : words.at(-1)!.length === 2;
  const state = isState ? words.pop() : postal?.state;
  const townAt =
    startOfName(words, city) ??
    startOfName(words, postal?.name ?? "") ??
    endOfStreet(words);
  return {
    street: words.slice(0, townAt).join(" "),
    town: words.slice(townAt).join(" "),
    state,
    zip,
  };
}

const spelling = (word: string): string =>
  standardWord(foldText(word).trim().toUpperCase());

function startOfName(words: string[], town: string): number | undefined {
  const wanted = town.split(" ").map(spelling);
  const at = words.length - wanted.length;
  return at >= 2 && words.slice(at).map(spelling).join() === wanted.join()
    ? at
    : undefined;
}

/** For a town that is not its ZIP's usual one: after the unit, or else the street's type and what belongs to it. */
function endOfStreet(words: string[]): number {
  const spelled = words.map(spelling);
  const { line, unit } = splitUnit(words.join(" "));
  const typeAt = spelled.findIndex(
    (word, at) => at >= 2 && STREET_TYPES.has(word),
  );
  let end = unit
    ? line.split(" ").length + 1
    : typeAt + 1 || Math.max(2, words.length - 1);
  const goesOn = (word: string): boolean =>
    /\d|^.$/.test(word) ||
    DIRECTIONS.has(word) ||
    /^(RD|DR|LN|AVE|CT|CIR|BLVD|WAY|TRL|PL)$/.test(word);
  while (end < words.length && goesOn(spelled[end]!)) end++;
  return Math.max(end, words.findLastIndex((word) => /\d/.test(word)) + 1);
}
