import type { IncomingMessage } from "node:http";

import { bodyTooLarge } from "../errors";

export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Reads a whole request body, refusing one over the limit before reading it. Files go through `receiveUpload` instead. */
export async function readBody(request: IncomingMessage): Promise<Buffer> {
  if (Number(request.headers["content-length"]) > MAX_BODY_BYTES)
    throw bodyTooLarge();
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of request.iterator({
    destroyOnReturn: false,
  }) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MAX_BODY_BYTES) throw bodyTooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
