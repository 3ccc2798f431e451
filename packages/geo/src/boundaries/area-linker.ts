import { splitPrecinctName } from "@field/rules/voters/precinct-name";

import type { LabelField } from "./label-fields";

const FILLER =
  /^(PCT|PREC|PRECINCT|DIST|DISTRICT|NO|ED|VTD|CD|CONGRESSIONAL|LEGISLATIVE|STATE|HOUSE|SENATE|COUNTY)$/;

/** A code without its padding, punctuation and filler words: `0101`, `101.0` and `PCT 101` give `101`; `101 B` does not. */
function areaCode(value: string): string {
  const parts =
    value
      .toUpperCase()
      .replace(/^\s*(\d+)\.0+\s*$/, "$1")
      .match(/\d+|\p{L}+/gu) ?? [];
  const telling = parts.filter((part) => !FILLER.test(part));
  return (telling.length > 0 ? telling : parts)
    .map((part) => part.replace(/^0+(?=\d)/, ""))
    .join(" ");
}

export interface AreaLink {
  /** None, one, or several where areas share a name. */
  areas: number[];
  /** False for "101 (Wake)" when the shapes say only "101", which may be another county's. */
  sure: boolean;
}

/** Gives the areas that a voter file's value names. */
export type AreaLinker = (value: string) => AreaLink;

/** `names` holds the label field's value for each area. An exact name wins over a matching code. */
export function areaLinker(
  names: (string | undefined)[],
  fields: LabelField[],
): AreaLinker {
  const lookups = [(name: string) => name, areaCode].map((keyOf) => {
    const areas = new Map<string, number[]>();
    names.forEach((name, area) => {
      const key = keyOf(name ?? "");
      if (key && !areas.get(key)?.push(area)) areas.set(key, [area]);
    });
    return (value: string) => areas.get(keyOf(value));
  });
  const named = (value: string): number[] =>
    lookups.map((lookup) => lookup(value)).find(Boolean) ?? [];

  return (value) => {
    const { code, within } = splitPrecinctName(value);
    const whole = named(value);
    if (whole.length > 0 || !within) return { areas: whole, sure: true };
    const [byCode, place] = [named(code), areaCode(within)];
    const there = byCode.filter((area) =>
      fields.some(
        ({ values }) =>
          values[area] !== names[area] &&
          areaCode(values[area] ?? "") === place,
      ),
    );
    return there.length > 0
      ? { areas: there, sure: true }
      : { areas: byCode, sure: false };
  };
}
