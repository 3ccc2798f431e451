import type { GeometryCollection, Topology } from "topojson-specification";
import { z } from "zod";

import { LAYER_KINDS } from "../platform/enums";
import { MAP_LIMITS } from "./map-options";

/** An uploaded layer's uuid, or `precinct`, `district`, `zip` or `column-N` for one drawn from the voters. */
export const layerIdSchema = z.union([
  z.uuid(),
  z.enum([...LAYER_KINDS, "zip"]),
  z.string().regex(/^column-\d{1,9}$/),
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

export const readLayerShapesSchema = z.object({
  id: layerIdSchema,
  /** Only these areas, in finer detail, for a map that is zoomed in. */
  areaIds: z.array(z.string()).max(MAP_LIMITS.detailAreas).optional(),
});

export const areaSchema = z.object({
  id: z.string(),
  label: z.string(),
});
export type Area = z.infer<typeof areaSchema>;

export const layerSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum([...LAYER_KINDS, "zip"]),
  /** Drawn from the voters' own values, so it cannot be changed. */
  approximate: z.boolean(),
  /** The kept column that it is drawn from. */
  fieldKey: z.string().optional(),
  labelField: z.string().nullable(),
  linkedTo: z.enum(LAYER_KINDS).nullable(),
  areaCount: z.number(),
  /** Every area id of this layer starts with this. */
  areaPrefix: z.string(),
  /** Changes whenever the shapes or labels do. */
  revision: z.string(),
});
export type Layer = z.infer<typeof layerSchema>;

export const layerListSchema = z.object({
  layers: z.array(layerSchema),
  voters: z.number(),
  /** Placed only by ZIP area: adding streets would put them at their doors. */
  zipOnlyVoters: z.number(),
  /** West, south, east, north of the voters; null when there are none. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
});
export type LayerList = z.infer<typeof layerListSchema>;

export const layerFieldSchema = z.object({
  name: z.string(),
  samples: z.array(z.string()),
  distinct: z.number(),
  /** Proposed when this field's values match a column of the voter file. */
  link: z
    .object({
      column: z.enum(LAYER_KINDS),
      matched: z.number(),
      values: z.number(),
    })
    .nullable(),
});
export type LayerField = z.infer<typeof layerFieldSchema>;

export const layerPreviewSchema = z.object({
  areaCount: z.number(),
  fields: z.array(layerFieldSchema),
  /** The best guess; null when the shapes carry no fields. */
  labelField: z.string().nullable(),
});
export type LayerPreview = z.infer<typeof layerPreviewSchema>;

export const layerReportSchema = z.object({
  layer: layerSchema,
  fields: z.array(layerFieldSchema),
  placed: z.number(),
  unplaced: z.number(),
  /** Placed by the file's value, while their pin lies elsewhere. */
  disagreeing: z.number(),
  /** Values of the linked column that name no shape; their voters are placed by position. */
  unmatchedValues: z.array(z.object({ value: z.string(), voters: z.number() })),
});
export type LayerReport = z.infer<typeof layerReportSchema>;

export type AreaTopology = Topology<{ areas: GeometryCollection }>;
const areaTopologySchema = z
  .looseObject({})
  .describe("A TopoJSON topology.") as z.ZodType as z.ZodType<
  AreaTopology,
  AreaTopology
>;

/** Unpack with `layerAreas` from `@field/rules/layer-areas`. */
export const layerShapesSchema = z.object({
  areas: z.array(areaSchema),
  /** One geometry for each of `areas`, in the same order. */
  topology: areaTopologySchema,
});
export type LayerShapes = z.infer<typeof layerShapesSchema>;
