import { packShapes } from "@field/geo/boundaries/pack-shapes";
import type { LayerShapes } from "@field/validators/layers";

import type { VoterIndex } from "../voter-index";
import { findLayer, layerGeometry } from "../voter-index";
import { approximateShapes } from "./approximate-shapes";
import { readTopology } from "./stored-layer";

/** A layer's shapes for drawing. Given `areaIds`, an uploaded layer spends its whole vertex budget on those. */
export async function layerShapes(
  index: VoterIndex,
  { id, areaIds }: { id: string; areaIds?: string[] },
): Promise<LayerShapes> {
  const layer = findLayer(index, id);
  if (!layer.uploaded) return approximateShapes(index, layer);
  const { areas, head } = layer.uploaded;
  if (!areaIds) {
    return {
      areas,
      topology: await index.transact((scope) => readTopology(scope, id)),
    };
  }

  const { boundaries } = await layerGeometry(index.transact, head.fileId);
  const ids = new Set(areaIds);
  const isWanted = (_: unknown, at: number): boolean => ids.has(areas[at]!.id);
  return {
    areas: areas.filter(isWanted),
    topology: packShapes(boundaries.filter(isWanted).map(({ shape }) => shape)),
  };
}
