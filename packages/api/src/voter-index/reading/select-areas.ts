import type { Bounds, Shape } from "@field/rules/bounds";
import { boundsOf } from "@field/rules/bounds";
import { shapeTest } from "@field/rules/point-in-polygon";
import type { Filters } from "@field/validators/filters";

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
  const drawn = shapes.map((shape) => inShape(index, shape));
  const parts = [...tapped, ...drawn];
  return parts.length > 0 ? parts.reduce(either) : emptyBitset(index.capacity);
}

/** The voters with a pin of their own within the bounds. A ZIP point says too little to count. */
export function inBounds(
  { voters, capacity }: VoterIndex,
  bounds: Bounds,
): Bitset {
  const [west, south, east, north] = bounds;
  const { lat, lng } = voters;
  const inside = emptyBitset(capacity);
  for (let at = 0; at < inside.length; at++) {
    let word = 0;
    for (let bit = 0; bit < 32; bit++) {
      const x = lng[at * 32 + bit]!;
      const y = lat[at * 32 + bit]!;
      // No branches: they would be mispredicted for most voters.
      word |=
        (+(x >= west) & +(x <= east) & +(y >= south) & +(y <= north)) << bit;
    }
    inside[at] = word;
  }
  return without(inside, voters.zip.known());
}

function inShape(index: VoterIndex, shape: Shape): Bitset {
  const { lat, lng } = index.voters;
  const contains = shapeTest(shape);
  const inside = inBounds(index, boundsOf(shape));
  for (let at = 0; at < inside.length; at++) {
    for (let word = inside[at]!; word !== 0; word &= word - 1) {
      const ordinal = lowestOrdinal(at, word);
      if (!contains(lng[ordinal]!, lat[ordinal]!)) inside[at]! ^= word & -word;
    }
  }
  return inside;
}
