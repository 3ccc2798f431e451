import type {
  AssistantConversation,
  AssistantReply,
} from "@field/validators/assistant";
import { askAssistantSchema } from "@field/validators/assistant";

import { memberProcedure, rest, router } from "../trpc";
import { visibleTurfs } from "../turfs";
import { answer, savableBy } from "./answer";
import { keepExchange, readHistory } from "./history";
import { readerFor } from "./reader";

export const assistantRouter = router({
  ask: memberProcedure()
    .meta(rest("POST", "/assistant"))
    .input(askAssistantSchema)
    .mutation(async ({ ctx, input }): Promise<AssistantReply> => {
      const reply = savableBy(
        ctx.member,
        await answer(readerFor(ctx), input.message),
      );
      await ctx.transact((scope) =>
        keepExchange(scope, ctx.member.id, input.message, reply),
      );
      return reply;
    }),

  conversation: memberProcedure()
    .meta(rest("GET", "/assistant"))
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
    .query(async ({ ctx }) => {
      const turfs = await readerFor(ctx).read((scope) =>
        visibleTurfs(scope, ctx.member),
      );
      return { turfs: turfs.map(({ id, name }) => ({ id, name })) };
    }),
});
