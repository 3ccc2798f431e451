import { z } from "zod";

import type {
  AssistantConversation,
  AssistantReply,
} from "@field/validators/assistant/assistant";
import {
  askAssistantSchema,
  assistantConversationSchema,
  assistantReplySchema,
} from "@field/validators/assistant/assistant";
import { turfSummarySchema } from "@field/validators/doors/turfs";

import { visibleTurfs } from "../doors";
import { refuse } from "../platform/errors";
import { memberProcedure, rest, router } from "../platform/trpc";
import { currentMember, lockTeam } from "../team";
import { answer, savableBy } from "./answer";
import { keepExchange, readHistory } from "./history";
import { readerFor } from "./reader";

export const assistantRouter = router({
  ask: memberProcedure()
    .meta(rest("POST", "/assistant"))
    .input(askAssistantSchema)
    .output(assistantReplySchema)
    .mutation(async ({ ctx, input }): Promise<AssistantReply> => {
      const reply = savableBy(
        ctx.member,
        await answer(
          { ...readerFor(ctx), timeZone: input.timeZone },
          input.message,
        ),
      );
      await ctx.transact(async (scope) => {
        await lockTeam(scope);
        if ((await currentMember(scope, ctx.member))?.role !== ctx.member.role)
          throw refuse(
            "FORBIDDEN",
            /* i18n */ "Your role has changed. Ask again.",
          );
        await keepExchange(scope, ctx.member.id, input.message, reply);
      });
      return reply;
    }),

  conversation: memberProcedure()
    .meta(rest("GET", "/assistant"))
    .output(assistantConversationSchema)
    .query(async ({ ctx }): Promise<AssistantConversation> => {
      const messages = await readerFor(ctx).read((scope) =>
        readHistory(scope, ctx.member.id),
      );
      return {
        hasModel: Boolean(ctx.services.settings.ASSISTANT_URL),
        messages: messages.map((message) => savableBy(ctx.member, message)),
      };
    }),

  turfs: memberProcedure()
    .meta(rest("GET", "/assistant/turfs"))
    .output(
      z.object({
        turfs: z.array(turfSummarySchema.pick({ id: true, name: true })),
      }),
    )
    .query(async ({ ctx }) => {
      const turfs = await readerFor(ctx).read((scope) =>
        visibleTurfs(scope, ctx.member),
      );
      return { turfs: turfs.map(({ id, name }) => ({ id, name })) };
    }),
});
