import type { LabelField } from "./label-fields";
import { placeFields } from "./label-fields";

/** A different label for every area. Twins gain a field that tells them apart, or failing that a number. */
export function labelAreas(
  values: (string | undefined)[],
  fields: LabelField[],
): string[] {
  const places = placeFields(fields);
  const labels = values.map((value) => value ?? "Unnamed area");

  for (const twins of repeated(labels)) {
    const telling = places.find(
      (field) =>
        new Set(twins.map((at) => field.values[at])).size === twins.length,
    );
    for (const at of twins) {
      const place = telling?.values[at];
      if (place) labels[at] += ` (${place})`;
    }
  }
  for (let left = repeated(labels); left.length > 0; left = repeated(labels)) {
    for (const twins of left) {
      twins.forEach((at, nth) => (labels[at] += ` (${nth + 1})`));
    }
  }
  return labels;
}

function repeated(labels: string[]): number[][] {
  const positions = new Map<string, number[]>();
  labels.forEach((label, at) => {
    if (!positions.get(label)?.push(at)) positions.set(label, [at]);
  });
  return [...positions.values()].filter((same) => same.length > 1);
}
