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
  messages: { role: string; content: string | null }[];
  tools: { function: { name: string } }[];
}

export interface ModelStandIn extends StandIn {
  received: (ChatRequest & { authorization?: string })[];
  /** Sets the next answers, and forgets what was received. */
  plan: (...turns: Turn[]) => void;
}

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
    received.push({
      ...((await json(request)) as ChatRequest),
      authorization: request.headers.authorization,
    });
    const turn = turns.shift() ?? { status: 500 };
    if (turn === "stall") return;
    if ("say" in turn) await turn.after?.();
    response
      .writeHead("status" in turn ? turn.status : 200, {
        "content-type": "application/json",
      })
      .end(
        JSON.stringify(
          "status" in turn
            ? { error: { message: "Planned failure" } }
            : completion(turn),
        ),
      );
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
