// The calling screen's requests without the screen, for benchmarks. phone/scripted-caller.spec.ts keeps the two alike.
import { randomUUID } from "node:crypto";
import { Agent, request } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

import { listenLive } from "@field/api/testing";
import type { LiveListener } from "@field/api/testing";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { Next } from "@field/validators/phone/calling";
import type { CallerActivity } from "@field/validators/phone/floor-options";
import type { LiveEvent } from "@field/validators/platform/live";

const CALLS_REMEMBERED = 30;
const SETTLE_MS = 300;

// Lighter than fetch, which would take the processor from the server being measured.
const agent = new Agent({ keepAlive: true, timeout: 4_000 });

export interface Watchers {
  onEvent?: (event: LiveEvent) => void;
  onReply?: (sent: { path: string; input: object; ms: number }) => void;
}

export interface ScriptedCall {
  result: Pick<AttemptCapture, "outcome" | "answers" | "support" | "notes">;
  /** From Call to the outcome, and from there to Next. */
  callingMs?: number;
  wrappingUpMs?: number;
}

export class ScriptedCaller {
  /** The last reply. Its first call is the one on screen. */
  claim?: Next;
  #finished: string[] = [];
  #crowdMs = 0;
  #live?: LiveListener;

  constructor(
    private readonly server: { url: string },
    private readonly member: { headers: Record<string, string> },
    private readonly assignmentId: string,
    private readonly watchers: Watchers = {},
  ) {}

  async sitDown(): Promise<void> {
    const place = { assignmentId: this.assignmentId, as: "caller" } as const;
    [this.#live] = await Promise.all([
      listenLive(this.server, this.member, place, (event) => {
        if (event.type === "beat") this.#crowdMs = event.spreadMs;
        this.watchers.onEvent?.(event);
      }),
      this.#next([]),
      this.#send("floor.mine"),
    ]);
  }

  async call({ result, callingMs, wrappingUpMs }: ScriptedCall): Promise<void> {
    const { calls, wait, assignment } = this.claim!;
    const call = calls.shift();
    if (!call) throw new Error(`A caller got no call: ${wait?.reason}`);
    if (callingMs) await this.#spend(callingMs, call.id, "calling");
    if (wrappingUpMs) await this.#spend(wrappingUpMs, call.id, "wrapping_up");
    this.#finished = [call.id, ...this.#finished].slice(0, CALLS_REMEMBERED);
    await this.#next([
      {
        ...result,
        id: randomUUID(),
        voterId: call.voters[0]!.id,
        assignmentId: assignment.id,
        scriptVersionId: assignment.scriptVersionId,
        channel: "phone",
        phone: call.phone,
        capturedAt: new Date().toISOString(),
      },
    ]);
  }

  /** As when a tab is closed. */
  disconnect(): void {
    this.#live?.close();
  }

  async #spend(
    ms: number,
    callId: string,
    activity: CallerActivity,
  ): Promise<void> {
    const reportAfterMs = SETTLE_MS + this.#crowdMs;
    const report = () => this.#send("floor.report", { callId, activity });
    await Promise.all([
      sleep(ms),
      reportAfterMs < ms && sleep(reportAfterMs).then(report),
    ]);
  }

  async #next(attempts: AttemptCapture[]): Promise<void> {
    this.claim = await this.#send<Next>("phone.next", {
      attempts,
      onScreen: this.claim?.calls[0]?.phone,
      finished: this.#finished,
      withScript: !this.claim,
    });
  }

  #send<Reply>(path: string, fields = {}): Promise<Reply> {
    const input = { id: this.assignmentId, ...fields };
    const started = performance.now();
    const headers = {
      ...this.member.headers,
      "content-type": "application/json",
    };
    return new Promise((resolve, reject) => {
      request(
        `${this.server.url}/api/trpc/${path}`,
        { method: "POST", agent, headers },
        (response) => {
          let text = "";
          response.setEncoding("utf8");
          response.on("data", (chunk: string) => (text += chunk));
          response.on("end", () => {
            const ms = performance.now() - started;
            this.watchers.onReply?.({ path, input, ms });
            if (response.statusCode !== 200)
              return reject(new Error(`${path} failed: ${text}`));
            const reply = JSON.parse(text) as { result: { data: Reply } };
            resolve(reply.result.data);
          });
        },
      )
        .on("error", reject)
        .end(JSON.stringify(input));
    });
  }
}
