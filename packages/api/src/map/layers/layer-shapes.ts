import { buffer } from "node:stream/consumers";
import { sumBy } from "es-toolkit";

import { packShapes } from "@field/geo/boundaries/pack-shapes";
import { polygonsOf } from "@field/rules/platform/bounds";
import type { LayerShapes } from "@field/validators/map/layers";

import { readFile } from "../../platform/files/stored-files";
import { parseInWorker } from "../../platform/parsing/parse-in-worker";
import { layerGeometry } from "../voter-index/layer-geometry";
import { findLayer } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import { approximateShapes } from "./approximate-shapes";
import { readTopology } from "./stored-layer";

/** Packing more would hold up other requests, so a worker reads them from the file again. */
const CORNERS_AT_ONCE = 150_000;

/** A layer's shapes for drawing. Given `areaIds`, an uploaded layer spends its whole vertex budget on those. */
export async function layerShapes(
  index: VoterIndex,
  { id, areaIds }: { id: string; areaIds?: string[] },
): Promise<LayerShapes> {
  const layer = findLayer(index, id);
  if (!layer.uploaded) return approximateShapes(index, layer);
  const { areas, head } = layer.uploaded;
  if (!areaIds) {
    const topology = await index.transact((scope) => readTopology(scope, id));
    // One stored by 0.2.0 may lack its specks, which would shift the labels.
    if (topology.objects.areas.geometries?.length === areas.length)
      return { areas, topology };
  }

  const { boundaries } = await layerGeometry(index.transact, head.fileId);
  const ids = new Set(areaIds ?? areas.map((area) => area.id));
  const positions = areas.flatMap((area, at) => (ids.has(area.id) ? at : []));
  const shapes = positions.map((at) => boundaries[at]!.shape);
  const corners = sumBy(
    shapes.flatMap(polygonsOf).flat(),
    (ring) => ring.length,
  );
  return {
    areas: positions.map((at) => areas[at]!),
    topology:
      corners <= CORNERS_AT_ONCE
        ? packShapes(shapes)
        : await parseInWorker("topologyOfSome", {
            file: await buffer(readFile(index.transact, head.fileId)),
            positions,
          }).summary,
  };
}
