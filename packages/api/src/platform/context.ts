import type { IncomingMessage } from "node:http";

import type { Services } from "./services";

/** A reply that is not JSON: a download, an image or a redirect. Only REST sends it. */
export interface RawReply {
  status?: number;
  headers: Record<string, string>;
  body?: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
}

export interface RequestContext {
  services: Services;
  request: IncomingMessage;
  /** The client's IP address. Forwarded headers count only from TRUSTED_PROXIES. */
  clientAddress: () => string;
  setHeader: (name: string, value: string) => void;
  /** The body exactly as a REST client sent it, for checking a webhook's signature. */
  rawBody: () => Promise<Buffer>;
  replyRaw: (reply: RawReply) => void;
}
