// Reads a tRPC subscription. EventSource can send no header, and would bring every window back at the same moment.
import { onlineManager } from "@tanstack/react-query";
import { createParser } from "eventsource-parser";

import type { LiveEvent } from "@field/validators/platform/live";
import { LIVE_LIMITS } from "@field/validators/platform/live-options";

import { onWake } from "~/platform/wake";
import { useSession } from "./session";

interface Stream {
  /** The subscription's name, such as "live.events". */
  path: string;
  /** Travels in the address, so a secret belongs in `headers`. */
  input?: object;
  headers: Record<string, string>;
  onEvent: (event: LiveEvent) => void;
  /** The connection is gone. `status` is there if the server refused it. */
  onLost?: (status?: number) => void;
}

// Lets the reply to whatever ended the stream, such as a new sign-in, arrive first.
const RETURN_MS = 250;
const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 30_000;

/** Resolves when the stream ends, with the status of a refusal. */
async function read(
  { path, input, headers, onEvent }: Stream,
  signal: AbortSignal,
): Promise<number | undefined> {
  const query = input
    ? `?input=${encodeURIComponent(JSON.stringify(input))}`
    : "";
  const response = await fetch(
    `${useSession.getState().server}/api/trpc/${path}${query}`,
    {
      headers: { ...headers, Accept: "text/event-stream" },
      // A browser's cache would make a second window wait for the first one's reply to end.
      cache: "no-store",
      signal,
    },
  );
  let refusal: number | undefined;
  const parser = createParser({
    onEvent({ event, data }) {
      if (signal.aborted) return;
      if (!event) onEvent(JSON.parse(data) as LiveEvent);
      if (event === "serialized-error")
        refusal = (JSON.parse(data) as { data: { httpStatus: number } }).data
          .httpStatus;
    },
  });
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  for (;;) {
    const part = await reader?.read();
    if (!part || part.done) return refusal;
    parser.feed(decoder.decode(part.value, { stream: true }));
  }
}

/** Keeps a subscription open, through silence and lost connections, until the returned function is called. */
export function keepStream(stream: Stream): () => void {
  let attempt: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let crowdMs = 0;
  let heardAt = 0;

  function after(ms: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(() => act(), ms);
  }

  function drop(waitMs: number, status?: number): void {
    attempt?.abort();
    heardAt = 0;
    after(waitMs, connect);
    stream.onLost?.(status);
  }

  function fail(status?: number): void {
    const waitMs = retryMs + Math.random() * Math.max(retryMs, crowdMs);
    retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    drop(waitMs, status);
  }

  function onEvent(event: LiveEvent): void {
    if (event.type === "ended")
      return drop(RETURN_MS + Math.random() * event.spreadMs);
    if (event.type === "beat") {
      retryMs = FIRST_RETRY_MS;
      crowdMs = event.spreadMs;
    }
    heardAt = Date.now();
    after(LIVE_LIMITS.silentMs, fail);
    stream.onEvent(event);
  }

  function connect(): void {
    attempt?.abort();
    const { signal } = (attempt = new AbortController());
    after(LIVE_LIMITS.silentMs, fail);
    void read({ ...stream, onEvent }, signal)
      .catch(() => undefined)
      .then((status) => signal.aborted || fail(status));
  }

  const stopWaking = onWake(() => {
    if (Date.now() - heardAt > LIVE_LIMITS.silentMs) connect();
  });
  const stopWatching = onlineManager.subscribe((isOnline) => {
    if (!isOnline) fail();
  });
  connect();
  return () => {
    stopWaking();
    stopWatching();
    clearTimeout(timer);
    attempt?.abort();
  };
}
