import { hash } from "node:crypto";

import { naturalOrder } from "@field/rules/platform/natural-order";
import type { Area, Layer } from "@field/validators/map/layers";
import type { PlacementProblem } from "@field/validators/map/map-options";

import { found } from "../../../platform/errors";
import type { Bitset } from "../columns/bitset";
import { emptyBitset, without } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { PlacedLayer } from "../placed-layer";
import type { FieldHead } from "../read-head";
import type { VoterIndex } from "../voter-index";

/** A layer as filters see it, whether uploaded or drawn from the voters' own values. */
export interface AreaLayer {
  info: Omit<Layer, "areaCount" | "revision">;
  revision: () => string;
  /** Each voter's area, as its id without `idStart`. */
  column: ValueColumn<string>;
  idStart: string;
  areas: () => Area[];
  uploaded?: PlacedLayer;
}

const APPROXIMATE_NAMES = {
  precinct: "Precincts",
  district: "Districts",
  zip: "ZIP areas",
} as const;

export function areaLayers(index: VoterIndex): AreaLayer[] {
  const kinds = ["precinct", "district", "zip"] as const;
  return [
    ...index.layers.map(uploadedLayer),
    ...kinds.map((kind) =>
      approximateLayer(index, index.voters[kind], {
        id: kind,
        name: APPROXIMATE_NAMES[kind],
        kind,
        linkedTo: kind === "zip" ? null : kind,
        areaPrefix: `${kind[0]}:`,
      }),
    ),
    ...index.columnLayers.all.map(({ field, column }) =>
      approximateLayer(index, column, {
        id: columnLayerId(field),
        name: field.label,
        kind: "district",
        linkedTo: null,
        areaPrefix: `c${field.slot}:`,
        fieldKey: field.key,
      }),
    ),
  ];
}

export function columnLayerId({ slot }: FieldHead): string {
  return `column-${slot}`;
}

export function findLayer(index: VoterIndex, id: string): AreaLayer {
  return found(
    areaLayers(index).find(({ info }) => info.id === id),
    "layer",
  );
}

/** Gives every area of the layer the number made from its column value. */
export function byAreaId<Result>(
  layer: AreaLayer,
  resultFor: (value: string) => Result,
): Record<string, Result> {
  const results: Record<string, Result> = {};
  if (layer.uploaded) {
    for (const { id } of layer.uploaded.areas) results[id] = resultFor(id);
  } else {
    for (const value of layer.column.inUse().keys()) {
      results[layer.idStart + value] = resultFor(value);
    }
  }
  return results;
}

export function countByArea(
  layer: AreaLayer,
  voters: Bitset,
): Record<string, number> {
  const counts = layer.column.tally(voters);
  return byAreaId(layer, (value) => counts.get(value) ?? 0);
}

export function voterProblems(
  index: VoterIndex,
  layer: AreaLayer,
): Record<PlacementProblem, Bitset> {
  return {
    unplaced: without(index.voters.active.bits, layer.column.known()),
    disagreeing:
      layer.uploaded?.disagreeing.bits ?? emptyBitset(index.capacity),
  };
}

function uploadedLayer(uploaded: PlacedLayer): AreaLayer {
  const { id, name, kind, labelField, linkedTo } = uploaded.head;
  return {
    info: {
      ...{ id, name, kind, labelField, linkedTo },
      approximate: false,
      areaPrefix: uploaded.areaPrefix,
    },
    revision: () => labelField ?? "",
    column: uploaded.areaId,
    idStart: "",
    areas: () => uploaded.areas,
    uploaded,
  };
}

/** Its area ids hold the value itself, so they outlast any redrawing. */
function approximateLayer(
  index: VoterIndex,
  column: ValueColumn<string>,
  info: Omit<AreaLayer["info"], "approximate" | "labelField">,
): AreaLayer {
  const idStart = info.areaPrefix;
  return {
    info: { ...info, approximate: true, labelField: null },
    revision: () =>
      hash("sha1", JSON.stringify([index.movedAt, ...column.inUse().keys()])),
    column,
    idStart,
    areas: () =>
      [...column.inUse().keys()]
        .sort(naturalOrder.compare)
        .map((label) => ({ id: idStart + label, label })),
  };
}
