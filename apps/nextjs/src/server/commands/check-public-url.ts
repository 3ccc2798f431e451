// Goes to PUBLIC_URL as a phone would, and says what a phone would run into.
import { EventSourceParserStream } from "eventsource-parser/stream";

import { PROBE_MS } from "@field/api";
import type { Probe } from "@field/api";
import { isPrivateToThisMachine } from "@field/env";
import type { Settings } from "@field/env";

export type Finding = [level: "ok" | "note" | "FAIL", text: string];
type Arrival = Probe & { isBuffered: boolean };

const isHttps = (url: string): boolean => url.startsWith("https:");

export async function checkPublicUrl(settings: Settings): Promise<Finding[]> {
  if (isPrivateToThisMachine(settings) && !isHttps(settings.PUBLIC_URL))
    return [
      [
        "note",
        "Only this computer can reach the server. Use --lan, or set PUBLIC_URL behind a proxy.",
      ],
    ];
  return probe(settings.PUBLIC_URL).then(
    (arrival) => findingsOf(arrival, settings.PUBLIC_URL),
    (error: Error) => [["FAIL", whyUnreachable(error)]],
  );
}

async function probe(publicUrl: string): Promise<Arrival> {
  const started = performance.now();
  const response = await fetch(`${publicUrl}/api/trpc/probe`, {
    // No address, so that a proxy which only passes on a visitor's own claim is found out.
    headers: { accept: "text/event-stream", "x-forwarded-for": "unknown" },
    redirect: "manual",
    signal: AbortSignal.timeout(5 * PROBE_MS),
  });
  if (!response.ok || !response.body)
    throw new Error(`status ${response.status}`);
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { event, data } of events)
    if (!event)
      return {
        ...(JSON.parse(data) as Probe),
        isBuffered: performance.now() - started >= PROBE_MS,
      };
  throw new Error("another site answers there");
}

function whyUnreachable(error: Error): string {
  const { code, message } = (error.cause ?? error) as NodeJS.ErrnoException;
  const cause = typeof code === "string" ? code : message;
  return /CERT|TLS|SSL|SIGNATURE/.test(cause)
    ? `PUBLIC_URL has no valid certificate (${cause}). To get one, the name must point here, with ports 80 and 443 open.`
    : `PUBLIC_URL does not reach the server (${cause}). Check that the name points here, and that the server and its proxy are running.`;
}

function findingsOf(arrival: Arrival, publicUrl: string): Finding[] {
  if (arrival.publicUrl !== publicUrl)
    return [
      [
        "FAIL",
        "The server at PUBLIC_URL was started with another PUBLIC_URL, so its links lead elsewhere. Restart it.",
      ],
    ];
  return [
    isHttps(publicUrl)
      ? ["ok", "PUBLIC_URL reaches the server over HTTPS."]
      : [
          "note",
          "PUBLIC_URL reaches the server over plain HTTP: GPS and reopening offline need HTTPS.",
        ],
    ...(isHttps(publicUrl) || arrival.namesVisitor
      ? [proxyTrust(arrival)]
      : []),
    arrival.isBuffered
      ? [
          "FAIL",
          "Live updates are held back. Turn off the proxy's buffering and compression of text/event-stream.",
        ]
      : ["ok", "Live updates arrive at once."],
  ];
}

function proxyTrust({ namesVisitor, isFromTrustedProxy }: Probe): Finding {
  if (!namesVisitor)
    return [
      "FAIL",
      "The proxy does not set X-Forwarded-For, so rate limits cannot tell visitors apart.",
    ];
  return isFromTrustedProxy
    ? ["ok", "The proxy is trusted, and names each visitor."]
    : [
        "FAIL",
        "The proxy is not in TRUSTED_PROXIES, so every visitor shares its rate limits. Add it, and restart the server.",
      ];
}
