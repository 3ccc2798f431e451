import { z } from "zod";

import { scriptContentSchema } from "../contacts/scripts";
import { timeZoneSchema } from "../platform/time-zone";
import { ASSISTANT_LIMITS } from "./assistant-options";

const { messageLength } = ASSISTANT_LIMITS;

export const askAssistantSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, /* i18n */ "Type a question.")
    .max(
      messageLength,
      /* i18n */ `Keep it to ${messageLength.toLocaleString("en-US")} characters.`,
    )
    .refine((text) => !text.includes("\0"), /* i18n */ "Use ordinary text."),
  timeZone: timeZoneSchema.optional(),
});

/** A draft on offer. The app saves it through `POST /scripts`, and only on a tap. */
export const assistantActionSchema = z.object({
  kind: z.literal("save_script"),
  script: scriptContentSchema,
});
export type AssistantAction = z.infer<typeof assistantActionSchema>;

export const assistantReplySchema = z.object({
  text: z.string(),
  actions: z.array(assistantActionSchema),
});
export type AssistantReply = z.infer<typeof assistantReplySchema>;

export const assistantMessageSchema = assistantReplySchema.extend({
  id: z.string(),
  memberId: z.string(),
  role: z.enum(["user", "assistant"]),
  createdAt: z.string(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const assistantConversationSchema = z.object({
  hasModel: z.boolean(),
  /** Oldest first. */
  messages: z.array(assistantMessageSchema),
});
export type AssistantConversation = z.infer<typeof assistantConversationSchema>;
