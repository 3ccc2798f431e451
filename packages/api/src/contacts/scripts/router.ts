import { z } from "zod";

import {
  createScriptSchema,
  scriptIdSchema,
  updateScriptSchema,
} from "@field/validators/contacts/script-requests";
import {
  scriptSummarySchema,
  scriptVersionSchema,
} from "@field/validators/contacts/scripts";

import { found } from "../../platform/errors";
import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { listScripts, loadScript, loadScriptVersions } from "./load-script";
import { createScript, deleteScript, reviseScript } from "./save-script";

export const scriptsRouter = router({
  list: memberProcedure("admin")
    .meta(rest("GET", "/scripts"))
    .output(z.object({ scripts: z.array(scriptSummarySchema) }))
    .query(async ({ ctx }) => ({ scripts: await ctx.transact(listScripts) })),

  get: memberProcedure("admin")
    .meta(rest("GET", "/scripts/{id}"))
    .input(scriptIdSchema)
    .output(scriptVersionSchema.extend({ campaignId: z.string() }))
    .query(({ ctx, input }) =>
      ctx.transact(async (scope) => ({
        ...(await loadScript(scope, input.id)),
        campaignId: scope.campaignId,
      })),
    ),

  version: memberProcedure()
    .meta(rest("GET", "/script-versions/{id}"))
    .input(scriptIdSchema)
    .output(scriptVersionSchema)
    .query(async ({ ctx, input }) => {
      const [version] = await ctx.transact((scope) =>
        loadScriptVersions(scope, [input.id]),
      );
      return found(version, "script");
    }),

  create: memberProcedure("admin")
    .meta(rest("POST", "/scripts"))
    .concat(creating(createScriptSchema))
    .output(scriptVersionSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(ctx.once((scope) => createScript(scope, input))),
    ),

  update: memberProcedure("admin")
    .meta(rest("PUT", "/scripts/{id}"))
    .input(updateScriptSchema)
    .output(scriptVersionSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => reviseScript(scope, input)),
    ),

  remove: memberProcedure("admin")
    .meta(rest("DELETE", "/scripts/{id}"))
    .input(scriptIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => deleteScript(scope, ctx.member.id, input.id)),
    ),
});
