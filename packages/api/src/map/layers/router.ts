import { z } from "zod";

import { BOUNDARY_LIMITS } from "@field/geo/boundaries/boundary";
import type { LayerPreview } from "@field/validators/map/layers";
import {
  areaSchema,
  createLayerSchema,
  layerIdSchema,
  layerListSchema,
  layerPreviewSchema,
  layerReportSchema,
  layerShapesSchema,
  readLayerShapesSchema,
  updateLayerSchema,
  uploadedLayerSchema,
} from "@field/validators/map/layers";
import { createdSchema } from "@field/validators/platform/replies";

import { describeZodError, refuse } from "../../platform/errors";
import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { creatingFromUpload } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { parseGeometry } from "../voter-index/layer-geometry";
import { openIndex } from "../voter-index/open-index";
import { addLayer } from "./add-layer";
import { setColumnLayer } from "./column-layer";
import { describeFields } from "./describe-fields";
import { fillPrecincts } from "./fill-precincts";
import { layerShapes } from "./layer-shapes";
import { listLayers } from "./list-layers";
import { reportLayer } from "./report-layer";
import { removeLayer, updateLayer } from "./stored-layer";

const admin = memberProcedure("admin");

const indexOf = ({ services, member }: IndexReader) =>
  openIndex(services, member.campaignId);

export const layersRouter = router({
  list: admin
    .meta(rest("GET", "/layers"))
    .output(layerListSchema)
    .query(async ({ ctx }) => listLayers(await indexOf(ctx))),

  shapes: admin
    .meta(rest("POST", "/layers/{id}/shapes"))
    .input(readLayerShapesSchema)
    .output(layerShapesSchema)
    .query(async ({ ctx, input }) => layerShapes(await indexOf(ctx), input)),

  report: admin
    .meta(rest("GET", "/layers/{id}"))
    .input(z.object({ id: layerIdSchema }))
    .output(layerReportSchema)
    .query(async ({ ctx, input }) => reportLayer(await indexOf(ctx), input.id)),

  preview: admin
    .meta(rest("POST", "/layers/preview"))
    .output(layerPreviewSchema)
    .mutation(async ({ ctx }): Promise<LayerPreview> => {
      const { file } = await receiveWholeUpload(
        ctx.request,
        BOUNDARY_LIMITS.fileBytes,
      );
      const geometry = await parseGeometry(file);
      const fields = describeFields(await indexOf(ctx), geometry.fields);
      return {
        areaCount: geometry.boundaries.length,
        fields,
        labelField: fields[0]?.name ?? null,
      };
    }),

  create: admin
    .meta(rest("POST", "/layers"))
    .concat(creatingFromUpload)
    .output(createdSchema.extend({ areas: z.array(areaSchema) }))
    .mutation(async ({ ctx }) => {
      const { file, fields } = await ctx.unlessRepeated(
        receiveWholeUpload(ctx.request, BOUNDARY_LIMITS.fileBytes),
      );
      const given = createLayerSchema.safeParse({
        ...fields,
        // A form sends a field that was left out as empty text.
        labelField: fields.labelField === "" ? undefined : fields.labelField,
        linkedTo: fields.linkedTo === "" ? undefined : fields.linkedTo,
      });
      if (!given.success)
        throw refuse("BAD_REQUEST", describeZodError(given.error));
      return addLayer(ctx, file, given.data, ctx.once);
    }),

  update: admin
    .meta(rest("PATCH", "/layers/{id}"))
    .input(updateLayerSchema)
    .output(layerReportSchema)
    .mutation(async ({ ctx, input }) => {
      await updateLayer(ctx.transact, input);
      await fillPrecincts(ctx.transact);
      return reportLayer(await indexOf(ctx), input.id);
    }),

  fromColumn: admin
    .meta(rest("PUT", "/fields/{key}/layer"))
    .input(z.object({ key: z.string().max(200), isLayer: z.boolean() }))
    .output(createdSchema)
    .mutation(async ({ ctx, input }) =>
      setColumnLayer(await indexOf(ctx), input.key, input.isLayer),
    ),

  remove: admin
    .meta(rest("DELETE", "/layers/{id}"))
    .input(uploadedLayerSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) =>
        removeLayer(scope, ctx.member.id, input.id),
      );
      await fillPrecincts(ctx.transact);
    }),
});
