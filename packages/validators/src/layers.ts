import type { GeometryCollection, Topology } from "topojson-specification";
import { z } from "zod";

import type { LayerKind } from "./enums";
import { LAYER_KINDS } from "./enums";
import { MAP_LIMITS } from "./map-options";

/** An uploaded layer's uuid, or `precinct`, `district` or `zip` for one drawn from the voters. */
export const layerIdSchema = z.union([
  z.uuid(),
  z.enum([...LAYER_KINDS, "zip"]),
]);

const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name for the layer.")
  .max(MAP_LIMITS.nameLength);
const labelFieldSchema = z.string().min(1).max(200);

/** The form fields that come with a boundary file. */
export const createLayerSchema = z.object({
  name: nameSchema,
  kind: z.enum(LAYER_KINDS),
  labelField: labelFieldSchema.optional(),
  linkedTo: z.enum(LAYER_KINDS).optional(),
});

export type NewLayer = z.infer<typeof createLayerSchema>;

export const uploadedLayerSchema = z.object({ id: z.uuid() });

export const updateLayerSchema = uploadedLayerSchema.extend({
  name: nameSchema.optional(),
  labelField: labelFieldSchema.optional(),
  /** Null places voters by position alone. */
  linkedTo: z.enum(LAYER_KINDS).nullish(),
});

export type LayerChanges = z.infer<typeof updateLayerSchema>;

export const layerShapesSchema = z.object({
  id: layerIdSchema,
  /** Only these areas, in finer detail, for a map that is zoomed in. */
  areaIds: z.array(z.string()).max(MAP_LIMITS.detailAreas).optional(),
});

export interface Area {
  id: string;
  label: string;
}

export interface Layer {
  id: string;
  name: string;
  kind: LayerKind | "zip";
  /** Drawn from the voters' own values, so it cannot be changed or deleted. */
  approximate: boolean;
  labelField: string | null;
  linkedTo: LayerKind | null;
  areaCount: number;
  /** Every area id of this layer starts with this. */
  areaPrefix: string;
  /** Changes whenever the shapes or labels do. */
  revision: string;
}

export interface LayerList {
  layers: Layer[];
  voters: number;
  /** Placed only by ZIP area: adding streets would put them at their doors. */
  zipOnlyVoters: number;
  /** West, south, east, north of the voters; null when there are none. */
  bounds: [number, number, number, number] | null;
}

export interface LayerField {
  name: string;
  samples: string[];
  distinct: number;
  /** Proposed when this field's values match a column of the voter file. */
  link: { column: LayerKind; matched: number; values: number } | null;
}

export interface LayerPreview {
  areaCount: number;
  fields: LayerField[];
  /** The best guess; null when the shapes carry no fields. */
  labelField: string | null;
}

export interface LayerReport {
  layer: Layer;
  fields: LayerField[];
  placed: number;
  unplaced: number;
  /** Placed by the file's value, while their pin lies elsewhere. */
  disagreeing: number;
  /** Values of the linked column that name no shape; their voters are placed by position. */
  unmatchedValues: { value: string; voters: number }[];
}

export type AreaTopology = Topology<{ areas: GeometryCollection }>;

/** Unpack with `layerAreas` from `@field/rules/layer-areas`. */
export interface LayerShapes {
  areas: Area[];
  /** One geometry for each of `areas`, in the same order. */
  topology: AreaTopology;
}
