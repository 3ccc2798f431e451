// Loaded on the first question, so that a server with no model never loads the AI SDK.
import { APICallError, generateText, stepCountIs } from "ai";

import { scriptAsText } from "@field/rules/assistant/assistant-drafts";
import { redact } from "@field/rules/assistant/redact";
import type { AssistantReply } from "@field/validators/assistant/assistant";
import { ASSISTANT_UNAVAILABLE } from "@field/validators/assistant/assistant-options";
import type { ScriptContent } from "@field/validators/contacts/scripts";

import { logFailure, refuse } from "../../platform/errors";
import { readHistory } from "../history";
import { readLimits } from "../read-limits";
import type { Reader } from "../reader";
import { newAliases } from "./aliases";
import { campaignVocabulary } from "./campaign-vocabulary";
import { chatModel } from "./chat-model";
import { INSTRUCTIONS } from "./instructions";
import { modelTools } from "./model-tools";

const MOST = {
  steps: 5,
  earlierMessages: 6,
  replyLength: 10_000,
};

export async function askModel(
  reader: Reader,
  question: string,
  baseURL: string,
): Promise<AssistantReply> {
  const { settings, log } = reader.services;
  const vocabulary = await campaignVocabulary(reader);
  const history = await reader.read((scope) =>
    readHistory(scope, reader.member.id),
  );
  const quote = (text: string): string => redact(text, vocabulary);
  const limits = await readLimits(reader, question);
  const aliases = newAliases();
  const stop = new AbortController();
  const timer = setTimeout(
    () => stop.abort(),
    settings.ASSISTANT_TIMEOUT_SECONDS * 1_000,
  );
  let script: ScriptContent | undefined;
  try {
    const { text } = await generateText({
      model: chatModel(settings, baseURL),
      system: INSTRUCTIONS,
      messages: [
        ...history.slice(-MOST.earlierMessages),
        { role: "user" as const, text: question },
      ].map(({ role, text }) => ({ role, content: quote(text) })),
      tools: modelTools(
        { ...reader, question, limits, quote, name: aliases.hide },
        {
          reveal: aliases.reveal,
          onScript: (offered) => (script = offered),
          onFailure: (error) => {
            logFailure(log, error, { procedure: "assistant.ask" });
            stop.abort();
          },
        },
      ),
      stopWhen: stepCountIs(MOST.steps),
      maxRetries: 0,
      abortSignal: stop.signal,
    });
    return replyOf(
      aliases.reveal(text.trim().slice(0, MOST.replyLength)),
      script,
    );
  } catch (error) {
    // The SDK's errors carry the conversation, which stays out of the logs.
    const status = APICallError.isInstance(error)
      ? error.statusCode
      : undefined;
    log.warn(
      { status, cause: (error as Error).name },
      "The assistant's model gave no answer.",
    );
    throw refuse("SERVICE_UNAVAILABLE", ASSISTANT_UNAVAILABLE);
  } finally {
    clearTimeout(timer);
  }
}

function replyOf(
  text: string,
  script: ScriptContent | undefined,
): AssistantReply {
  if (script)
    return {
      text: `${text}\n\n${scriptAsText(script)}`.trim(),
      actions: [{ kind: "save_script", script }],
    };
  if (!text) throw new Error("The model wrote nothing.");
  return { text, actions: [] };
}
