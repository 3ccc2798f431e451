import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOf } from "@field/rules/platform/bounds";
import type { PointTest } from "@field/rules/platform/point-in-polygon";
import type { Filters } from "@field/validators/map/filters";

import { drawnShapeTests } from "../../../platform/parsing/drawn-shapes";
import type { Bitset } from "../columns/bitset";
import { either, emptyBitset, lowestOrdinal, without } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";
import { areaLayers } from "./area-layers";

/** The voters in any tapped area or drawn shape. Undefined when nothing is selected. */
export function selectAreas(
  index: VoterIndex,
  { areaIds = [], shapes = [] }: Filters,
): Bitset | undefined {
  if (areaIds.length + shapes.length === 0) return undefined;
  const ids = new Set(areaIds);
  const tapped = areaLayers(index)
    .filter(({ info }) => areaIds.some((id) => id.startsWith(info.areaPrefix)))
    .map(({ column, idStart }) =>
      column.view(`areas ${JSON.stringify(areaIds)}`, (value) =>
        ids.has(idStart + value),
      ),
    );
  const drawn = drawnShapeTests(shapes).map((contains, at) =>
    inBounds(index, boundsOf(shapes[at]!), contains),
  );
  const parts = [...tapped, ...drawn];
  return parts.length > 0 ? parts.reduce(either) : emptyBitset(index.capacity);
}

/** The voters with a pin of their own within the bounds, and the shape if one is given. A ZIP point says too little to count. */
export function inBounds(
  { voters, capacity }: VoterIndex,
  bounds: Bounds,
  contains?: PointTest,
): Bitset {
  const { lat, lng } = voters;
  const inside = emptyBitset(capacity);
  for (let at = 0; at < inside.length; at++) {
    let word = wordInBounds(lng, lat, at << 5, bounds);
    // Straight away, while these pins are in the processor's cache.
    for (let left = contains ? word : 0; left !== 0; left &= left - 1) {
      const ordinal = lowestOrdinal(at, left);
      if (!contains!(lng[ordinal]!, lat[ordinal]!)) word ^= left & -left;
    }
    inside[at] = word;
  }
  return without(inside, voters.zip.known());
}

function wordInBounds(
  lng: Float64Array,
  lat: Float64Array,
  first: number,
  bounds: Bounds,
): number {
  const west = bounds[0];
  const south = bounds[1];
  const east = bounds[2];
  const north = bounds[3];
  let word = 0;
  for (let bit = 0; bit < 32; bit++) {
    const x = lng[first + bit]!;
    const y = lat[first + bit]!;
    // No branches: they would be mispredicted for most voters.
    word |=
      (+(x >= west) & +(x <= east) & +(y >= south) & +(y <= north)) << bit;
  }
  return word;
}
