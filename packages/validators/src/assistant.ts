import { z } from "zod";

import { ASSISTANT_LIMITS } from "./assistant-options";
import type { ScriptContent } from "./script-content";

const { messageLength } = ASSISTANT_LIMITS;

export const askAssistantSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, "Type a question.")
    .max(
      messageLength,
      `Keep it to ${messageLength.toLocaleString("en-US")} characters.`,
    )
    .refine((text) => !text.includes("\0"), "Use ordinary text."),
});

/** A draft on offer. The app saves it through `POST /scripts`, and only on a tap. */
export interface AssistantAction {
  kind: "save_script";
  script: ScriptContent;
}

export interface AssistantReply {
  text: string;
  actions: AssistantAction[];
}

export interface AssistantMessage extends AssistantReply {
  id: string;
  memberId: string;
  role: "user" | "assistant";
  createdAt: string;
}

export interface AssistantConversation {
  hasModel: boolean;
  /** Oldest first. */
  messages: AssistantMessage[];
}
