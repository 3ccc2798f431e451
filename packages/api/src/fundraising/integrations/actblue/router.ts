import { z } from "zod";

import { actBlueConnection } from "@field/db/schema/fundraising/integrations";
import {
  ACTBLUE_HOOKS,
  actBlueEntitySchema,
  actBlueKeysSchema,
  actBlueWebhooksSchema,
} from "@field/validators/fundraising/integrations";

import { creating } from "../../../platform/repeats/creating";
import {
  financeProcedure,
  publicProcedure,
  rest,
  router,
} from "../../../platform/trpc";
import { recordAction } from "../../../team";
import { seal } from "../sealed";
import { isOurs, saveActBlue } from "./connection";
import { receiveNotice } from "./receive-notice";
import { setEntity } from "./set-entity";
import { startActBlueSync } from "./start-sync";
import { issueWebhookLogin } from "./webhook-login";

export const actBlueRouter = router({
  issueWebhooks: financeProcedure
    .meta(rest("POST", "/integrations/actblue"))
    .concat(creating(z.object({})))
    .output(actBlueWebhooksSchema)
    .mutation(({ ctx }) =>
      ctx.transact(
        ctx.once((scope) => issueWebhookLogin(scope, ctx.services.settings)),
      ),
    ),

  setKeys: financeProcedure
    .meta(rest("PUT", "/integrations/actblue/keys"))
    .input(actBlueKeysSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      const sealedKeys = await seal(
        ctx.services,
        ctx.member.campaignId,
        JSON.stringify(input),
      );
      await ctx.transact(async (scope) => {
        await saveActBlue(scope, {
          sealedKeys,
          hasHistory: false,
          syncId: null,
        });
        await startActBlueSync(ctx.services, scope);
      });
    }),

  setEntity: financeProcedure
    .meta(rest("PUT", "/integrations/actblue/entity"))
    .input(actBlueEntitySchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => setEntity(ctx.services, scope, input.entityId)),
    ),

  sync: financeProcedure
    .meta(rest("POST", "/integrations/actblue/sync"))
    .output(z.void())
    .mutation(({ ctx }) =>
      ctx.transact((scope) => startActBlueSync(ctx.services, scope)),
    ),

  disconnect: financeProcedure
    .meta(rest("DELETE", "/integrations/actblue"))
    .output(z.void())
    .mutation(({ ctx }) =>
      ctx.transact(async (scope) => {
        const removed = await scope.db
          .delete(actBlueConnection)
          .where(isOurs(scope))
          .returning();
        if (removed.length)
          await recordAction(
            scope,
            ctx.member.id,
            "deletion",
            "Disconnected ActBlue",
          );
      }),
    ),

  webhook: publicProcedure
    .meta(rest("POST", "/webhooks/actblue/{campaignId}/{hook}"))
    .input(z.object({ campaignId: z.uuid(), hook: z.enum(ACTBLUE_HOOKS) }))
    .output(z.void())
    .mutation(({ ctx, input }) =>
      receiveNotice(ctx, input.campaignId, input.hook),
    ),
});
