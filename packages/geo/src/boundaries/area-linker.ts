const FILLER =
  /^(PCT|PREC|PRECINCT|DIST|DISTRICT|NO|ED|VTD|CD|CONGRESSIONAL|LEGISLATIVE|STATE|HOUSE|SENATE)$/;

/** A code without its padding, punctuation and filler words: `0101`, `101.0` and `PCT 101` give `101`; `101 B` does not. */
export function areaCode(value: string): string {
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

/** Gives the areas that a voter file's value names: none, one, or several where areas share a name. */
export type AreaLinker = (value: string) => number[];

/** Each list holds one name for every area. An exact name wins over a matching code, and an earlier list over a later. */
export function areaLinker(...nameLists: (string | undefined)[][]): AreaLinker {
  const lookups = [(name: string) => name, areaCode].flatMap((keyOf) =>
    nameLists.map((names) => {
      const areas = new Map<string, number[]>();
      names.forEach((name, area) => {
        const key = keyOf(name ?? "");
        if (key && !areas.get(key)?.push(area)) areas.set(key, [area]);
      });
      return (value: string) => areas.get(keyOf(value));
    }),
  );
  return (value) => {
    for (const lookup of lookups) {
      const areas = lookup(value);
      if (areas) return areas;
    }
    return [];
  };
}
