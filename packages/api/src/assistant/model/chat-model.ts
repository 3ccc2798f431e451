import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { APICallError, wrapLanguageModel } from "ai";
import type { LanguageModel } from "ai";

import type { Settings } from "@field/env";

const PROVIDER = "operator";
const ANSWER_TOKENS = 1_500;
/** A model that takes `max_completion_tokens` counts its hidden reasoning against it. */
const ANSWER_AND_REASONING_TOKENS = 8_000;

const refusesMaxTokens = (error: unknown): boolean =>
  APICallError.isInstance(error) &&
  error.statusCode === 400 &&
  error.message.includes("max_completion_tokens");

/**
 * The operator's model, with its output capped. OpenAI's newer models refuse `max_tokens`,
 * while Ollama silently ignores its successor, so the older name is tried first.
 */
export function chatModel(settings: Settings, baseURL: string): LanguageModel {
  let takesMaxTokens = true;
  return wrapLanguageModel({
    // A model given as a string would go to the SDK's own hosted gateway.
    model: createOpenAICompatible({
      name: PROVIDER,
      baseURL,
      apiKey: settings.ASSISTANT_KEY,
    }).chatModel(settings.ASSISTANT_MODEL),
    middleware: {
      specificationVersion: "v3",
      async wrapGenerate({ model, params }) {
        if (takesMaxTokens)
          try {
            return await model.doGenerate({
              ...params,
              maxOutputTokens: ANSWER_TOKENS,
            });
          } catch (error) {
            if (!refusesMaxTokens(error)) throw error;
            takesMaxTokens = false;
          }
        return model.doGenerate({
          ...params,
          providerOptions: {
            [PROVIDER]: { max_completion_tokens: ANSWER_AND_REASONING_TOKENS },
          },
        });
      },
    },
  });
}
