import { pointsPerOutline } from "@field/geo/boundaries/approximate-outlines";
import { packShapes } from "@field/geo/boundaries/pack-shapes";
import type { LayerShapes } from "@field/validators/map/layers";

import type { Chore } from "../../platform/jobs/job";
import { keepWarm } from "../../platform/memory/keep-warm";
import { parseInWorker } from "../../platform/parsing/parse-in-worker";
import { ordinalsOf, without } from "../voter-index/columns/bitset";
import { voterIndexes } from "../voter-index/open-index";
import type { AreaLayer } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import { offeredLayers } from "./list-layers";

/** Kept for as long as the index is, by the column that they were drawn from. */
const drawn = new WeakMap<
  object,
  { revision: string; shapes: Promise<LayerShapes> }
>();

/** Outlines drawn from the voters' own precinct or district values, or a point for each ZIP area. */
export function approximateShapes(
  index: VoterIndex,
  layer: AreaLayer,
): Promise<LayerShapes> {
  const revision = layer.revision();
  const kept = drawn.get(layer.column);
  if (kept?.revision === revision) return kept.shapes;
  const shapes = draw(index, layer);
  drawn.set(layer.column, { revision, shapes });
  shapes.catch(() => drawn.delete(layer.column));
  return shapes;
}

async function draw(index: VoterIndex, layer: AreaLayer): Promise<LayerShapes> {
  const areas = layer.areas();
  const samples = samplePins(index, layer);
  const pins = areas.map(({ label }) => samples.get(label) ?? []);
  const topology =
    layer.info.kind === "zip"
      ? packShapes(pins.map(([pin]) => ({ type: "Point", coordinates: pin! })))
      : await parseInWorker("outlines", pins).summary;
  return { areas, topology };
}

export const warmOutlinesChore: Chore = keepWarm(
  "outlines",
  voterIndexes,
  ["admin"],
  {
    async prepare(index) {
      for (const layer of offeredLayers(index))
        if (!layer.uploaded) await approximateShapes(index, layer);
    },
  },
);

/** An even sample of each area's pins. ZIP points count only in the ZIP layer. */
function samplePins(
  { voters }: VoterIndex,
  { column, info }: AreaLayer,
): Map<string, [number, number][]> {
  const pinned =
    info.kind === "zip"
      ? column.known()
      : without(column.known(), voters.zip.known());
  const sizes = column.tally(pinned);
  const wanted = pointsPerOutline(sizes.size);
  const samples = new Map(
    [...sizes.keys()].map((area) => [area, [] as [number, number][]]),
  );
  const strides = column.values.map((area) =>
    Math.ceil((sizes.get(area!) ?? 0) / wanted),
  );
  const seen = new Int32Array(strides.length);
  for (const ordinal of ordinalsOf(pinned)) {
    const code = column.codes[ordinal]!;
    if (!(seen[code]!++ % strides[code]!))
      samples
        .get(column.get(ordinal)!)!
        .push([voters.lng[ordinal]!, voters.lat[ordinal]!]);
  }
  return samples;
}
