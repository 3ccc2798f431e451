import { json } from "node:stream/consumers";

import { startStandIn } from "./stand-in";
import type { StandIn } from "./stand-in";

/** Words, tool calls by name with their arguments, an HTTP status, or no answer at all. */
type Turn =
  | { say: string; after?: () => Promise<unknown> }
  | { call: Record<string, object> }
  | { status: number }
  | "stall";

interface ChatRequest {
  model: string;
  max_tokens?: number;
  max_completion_tokens?: number;
  messages: { role: string; content: string | null }[];
  tools: { function: { name: string } }[];
}

export interface ModelStandIn extends StandIn {
  received: (ChatRequest & { authorization?: string })[];
  /** Sets the next answers, and forgets what was received. */
  plan: (...turns: Turn[]) => void;
}

/** As OpenAI's newer models answer. */
const MAX_TOKENS_REFUSED = {
  message:
    "Unsupported parameter: 'max_tokens' is not supported with this model. Use 'max_completion_tokens' instead.",
  type: "invalid_request_error",
  param: "max_tokens",
  code: "unsupported_parameter",
};

function completion(
  turn: { say: string } | { call: Record<string, object> },
): object {
  const calls = Object.entries("call" in turn ? turn.call : {}).map(
    ([name, input]) => ({
      id: crypto.randomUUID(),
      type: "function",
      function: { name, arguments: JSON.stringify(input) },
    }),
  );
  const message = {
    role: "assistant",
    content: "say" in turn ? turn.say : null,
    tool_calls: calls,
  };
  return {
    choices: [
      {
        index: 0,
        message,
        finish_reason: calls.length ? "tool_calls" : "stop",
      },
    ],
  };
}

/** A chat-completions endpoint on loopback that answers as planned. */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const received: ModelStandIn["received"] = [];
  let turns: Turn[] = [];
  const server = await startStandIn(async (request, response) => {
    if (request.url !== "/chat/completions")
      return response.writeHead(404).end();
    const send = (status: number, body: object) =>
      response
        .writeHead(status, { "content-type": "application/json" })
        .end(JSON.stringify(body));
    const chat = (await json(request)) as ChatRequest;
    received.push({ ...chat, authorization: request.headers.authorization });
    if (chat.model === "gpt-5" && "max_tokens" in chat)
      return send(400, { error: MAX_TOKENS_REFUSED });
    const turn = turns.shift() ?? { status: 500 };
    if (turn === "stall") return;
    if ("say" in turn) await turn.after?.();
    return "status" in turn
      ? send(turn.status, { error: { message: "Planned failure" } })
      : send(200, completion(turn));
  });
  return {
    ...server,
    received,
    plan: (...next) => {
      turns = next;
      received.length = 0;
    },
  };
}
