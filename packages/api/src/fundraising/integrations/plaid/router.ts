import { z } from "zod";

import {
  financeProcedure,
  publicProcedure,
  rest,
  router,
} from "../../../platform/trpc";
import { readBank, updateBank } from "./banks";
import { finishLinks } from "./finish-links";
import { receivePlaidWebhook } from "./receive-webhook";
import { removeBank } from "./remove-bank";
import { startLink } from "./start-link";
import { startBankSync } from "./sync-job";

const byId = z.object({ id: z.uuid() });

export const plaidRouter = router({
  startLink: financeProcedure
    .meta(rest("POST", "/integrations/plaid/link"))
    .input(z.object({ bankId: z.uuid().optional() }).prefault({}))
    .output(z.object({ url: z.string() }))
    .mutation(({ ctx, input }) =>
      startLink(ctx.services, ctx.member.campaignId, input.bankId),
    ),

  finishLink: financeProcedure
    .meta(rest("POST", "/integrations/plaid/finish"))
    .output(z.object({ added: z.number() }))
    .mutation(async ({ ctx }) => ({
      added: await finishLinks(ctx.services, ctx.member.campaignId),
    })),

  sync: financeProcedure
    .meta(rest("POST", "/integrations/plaid/banks/{id}/sync"))
    .input(byId.extend({ reconnected: z.boolean().optional() }))
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const { syncing } = await readBank(scope, input.id);
        // Plaid sends no word when someone renews a link that still works.
        if (input.reconnected)
          await updateBank(scope, input.id, { isEnding: false });
        if (!syncing) await startBankSync(ctx.services, scope, input.id);
      }),
    ),

  unlink: financeProcedure
    .meta(rest("DELETE", "/integrations/plaid/banks/{id}"))
    .input(byId)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) =>
        removeBank(ctx.services, scope, ctx.member.id, input.id),
      ),
    ),

  webhook: publicProcedure
    .meta(rest("POST", "/webhooks/plaid/{campaignId}"))
    .input(z.object({ campaignId: z.uuid() }))
    .output(z.void())
    .mutation(({ ctx, input }) => receivePlaidWebhook(ctx, input.campaignId)),
});
