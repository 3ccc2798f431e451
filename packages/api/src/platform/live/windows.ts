// The windows that are open on this process, and how a signal reaches them.
import { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { chunk } from "es-toolkit";

import { MINUTE_MS } from "@field/rules/platform/durations";
import { liveEventSchema } from "@field/validators/platform/live";
import type {
  LiveEvent,
  PublishedEvent,
} from "@field/validators/platform/live";
import { LIVE_LIMITS } from "@field/validators/platform/live-options";

import { refuse } from "../errors";
import { perServer } from "../services";
import type { Services } from "../services";
import type { Signal } from "./publish";

const ALL = "all";
const SPREAD_MS_PER_WINDOW = 3;
/** Each window answers `changed` with requests, so a room hears it a hundred windows a second. */
const SWEEP = { windows: 25, everyMs: 250 };

class Hub {
  #rooms = new Map<string, Set<LiveWindow>>();
  #unswept = new Map<string, Set<string>>();

  windowsIn(room: string): ReadonlySet<LiveWindow> {
    return this.#rooms.get(room) ?? new Set();
  }

  spreadOf(room: string): number {
    return this.windowsIn(room).size * SPREAD_MS_PER_WINDOW;
  }

  add(room: string, window: LiveWindow): void {
    this.#rooms.set(
      room,
      (this.#rooms.get(room) ?? new Set<LiveWindow>()).add(window),
    );
  }

  remove(room: string, window: LiveWindow): void {
    const windows = this.#rooms.get(room);
    if (windows?.delete(window) && !windows.size) this.#rooms.delete(room);
  }

  deliver(...[room, content]: Signal): void {
    const spreadMs = this.spreadOf(room);
    if (content === "end") {
      for (const window of this.windowsIn(room)) window.end(spreadMs);
    } else if (content.type === "changed") {
      void this.#sweep(room, content.topics);
    } else {
      const event = { ...content, spreadMs };
      for (const window of this.windowsIn(room)) window.send(event);
    }
  }

  /** Topics that arrive during a sweep go round together in the next. */
  async #sweep(room: string, added: string[]): Promise<void> {
    const underWay = this.#unswept.get(room);
    if (underWay) return added.forEach((topic) => underWay.add(topic));
    const waiting = new Set(added);
    this.#unswept.set(room, waiting);
    while (waiting.size) {
      const topics = [...waiting];
      waiting.clear();
      for (const windows of chunk([...this.windowsIn(room)], SWEEP.windows)) {
        for (const window of windows)
          window.send({ type: "changed", topics, spreadMs: 0 });
        if (windows.length === SWEEP.windows)
          await sleep(SWEEP.everyMs, null, { ref: false });
      }
    }
    this.#unswept.delete(room);
  }
}

export class LiveWindow {
  #rooms: string[] = [];
  #isOpen = true;
  #unread = new Readable({
    objectMode: true,
    highWaterMark: LIVE_LIMITS.unreadEvents,
    read: () => undefined,
  });
  #beat = setInterval(
    () => this.send({ type: "beat", spreadMs: this.hub.spreadOf(ALL) }),
    LIVE_LIMITS.beatMs,
  );
  // Nothing announces that a session has expired. Uneven, so that those who came together do not return together.
  #expiry = setTimeout(
    () => this.end(0),
    (LIVE_LIMITS.minutesOpen * MINUTE_MS * (1 + Math.random())) / 2,
  );

  constructor(private readonly hub: Hub) {}

  join(room: string): void {
    if (!this.#isOpen) return;
    this.#rooms.push(room);
    this.hub.add(room, this);
  }

  send(event: LiveEvent): void {
    if (this.#isOpen && !this.#unread.push(event)) this.close();
  }

  /** Asks the window to connect again within `spreadMs`. */
  end(spreadMs: number): void {
    this.send({ type: "ended", spreadMs });
    this.close();
  }

  close(): void {
    if (!this.#isOpen) return;
    this.#isOpen = false;
    clearInterval(this.#beat);
    clearTimeout(this.#expiry);
    for (const room of this.#rooms) this.hub.remove(room, this);
    this.#unread.push(null);
  }

  /** What a subscription returns. Read the `greeting` after joining, so that no change falls between the two. */
  async *events(greeting: PublishedEvent[] = []): AsyncGenerator<LiveEvent> {
    for (const event of greeting)
      yield { ...liveEventSchema.parse(event), spreadMs: 0 };
    yield* this.#unread as AsyncIterable<LiveEvent>;
  }
}

const hubOf = perServer(({ database }) => {
  const hub = new Hub();
  database.signals.events
    .on("text", (text) => hub.deliver(...(JSON.parse(text) as Signal)))
    .on("lost", () => hub.deliver(ALL, "end"));
  return hub;
});

/** Opens a window in these rooms until `signal` says that its client has gone. */
export async function openWindow(
  services: Services,
  { owner, rooms }: { owner: string; rooms: string[] },
  signal: AbortSignal | undefined,
): Promise<LiveWindow> {
  const hub = hubOf(services);
  await services.database.signals.listen();
  if (hub.windowsIn(ALL).size >= LIVE_LIMITS.windowsPerProcess)
    throw refuse(
      "SERVICE_UNAVAILABLE",
      "This server has too many live connections.",
    );
  const ownRoom = `owner ${owner}`;
  // The oldest gives way, since it is the likeliest to be a phone that lost its signal.
  const own = [...hub.windowsIn(ownRoom)];
  if (own.length >= LIVE_LIMITS.windowsPerAccount) own[0]!.close();

  const window = new LiveWindow(hub);
  for (const room of [ALL, ownRoom, ...rooms]) window.join(room);
  if (signal?.aborted) window.close();
  signal?.addEventListener("abort", () => window.close());
  return window;
}

/** Sends this process's windows elsewhere, so that it can stop. */
export function endEveryWindow(services: Services): void {
  hubOf(services).deliver(ALL, "end");
}
