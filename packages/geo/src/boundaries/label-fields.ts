import type { Boundary } from "./boundary";

export interface LabelField {
  name: string;
  /** One for each boundary. */
  values: (string | undefined)[];
  distinct: number;
}

const MAX_FIELDS = 60;
const BOOKKEEPING =
  /shape|area|perim|^len|acres|^[ao]?fid|_fid|object_?id|global_?id|^count_|^sum_|^aland|^awater|ocdid/i;

/** How strongly a field's name suggests a label; the first match counts. */
const NAME_HINTS: [RegExp, number][] = [
  [BOOKKEEPING, -2],
  [/poll|addr|_loc/i, -0.5],
  [/^(precinct|pct|prec|name|label)$/i, 0.4],
  [/name|^district(_id)?$/i, 0.3],
  [/prec|pct|dist|vtd|ward/i, 0.2],
  [/code|id$/i, 0.1],
];

/** The fields that could label the areas, the likeliest first. */
export function labelFields(boundaries: Boundary[]): LabelField[] {
  const names = new Set<string>();
  for (const { fields } of boundaries) {
    for (const name of fields.keys()) if (names.size < 500) names.add(name);
  }
  return [...names]
    .map((name) => {
      const values = boundaries.map(({ fields }) => fields.get(name));
      const distinct = new Set(values.filter(Boolean)).size;
      const hint = NAME_HINTS.find(([pattern]) => pattern.test(name))?.[1] ?? 0;
      const measured = values.some((value) => /\.\d{2}/.test(value ?? ""));
      const score = distinct / values.length + hint - (measured ? 0.5 : 0);
      return { field: { name, values, distinct }, score };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_FIELDS)
    .map(({ field }) => field);
}

/** The fields that could say where an area is, such as its town or county, the likeliest first. */
export function placeFields(fields: LabelField[]): LabelField[] {
  const rank = ({ name, values }: LabelField): number => {
    const isPlace = /city|town|muni|mcd|county|borough|parish/i.test(name);
    const isWords = values.some((value) => /\p{L}{3}/u.test(value ?? ""));
    return (isPlace ? 1 : 0) + (isWords ? 2 : 0);
  };
  return fields
    .filter(({ name }) => !BOOKKEEPING.test(name))
    .sort((a, b) => rank(b) - rank(a));
}
