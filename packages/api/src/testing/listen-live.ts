import http from "node:http";
import https from "node:https";
import { createParser } from "eventsource-parser";

import type { LiveEvent, LivePlace } from "@field/validators/platform/live";

export interface LiveListener {
  events: LiveEvent[];
  /** Every topic that it was told had changed. */
  topics: () => string[];
  ended: Promise<void>;
  close: () => void;
}

/** Opens the app's live connection and waits until it is ready. A refusal rejects with its code. */
export function listenLive(
  server: { url: string },
  { headers }: { headers: Record<string, string> },
  place?: LivePlace,
  onEvent?: (event: LiveEvent) => void,
): Promise<LiveListener> {
  const query = place
    ? `?input=${encodeURIComponent(JSON.stringify(place))}`
    : "";
  const get: typeof https.get = server.url.startsWith("https:")
    ? https.get
    : http.get;
  return new Promise((resolve, reject) => {
    const request = get(`${server.url}/api/trpc/live.events${query}`, {
      headers,
      agent: false,
      ca: https.globalAgent.options.ca,
    });
    const events: LiveEvent[] = [];
    const listener: LiveListener = {
      events,
      topics: () =>
        events.flatMap((event) =>
          event.type === "changed" ? event.topics : [],
        ),
      ended: new Promise((end) => request.on("close", end)),
      close: () => void request.destroy(),
    };
    const parser = createParser({
      onEvent({ event: name, data }) {
        if (name === "serialized-error") reject(new Error(data));
        if (name) return;
        const event = JSON.parse(data) as LiveEvent;
        events.push(event);
        onEvent?.(event);
        if (event.type === "ready") resolve(listener);
      },
    });
    request
      .on("error", reject)
      .on("response", (response) =>
        response
          .setEncoding("utf8")
          .on("data", (text: string) => parser.feed(text)),
      );
  });
}
