import type { IncomingMessage } from "node:http";

import { refuse } from "../errors";

export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Reads a whole request body, refusing one over the limit before reading it. Files go through `receiveUpload` instead. */
export async function readBody(request: IncomingMessage): Promise<Buffer> {
  const tooLarge = () =>
    refuse("PAYLOAD_TOO_LARGE", "The request is over the limit of 4 MB.");
  if (Number(request.headers["content-length"]) > MAX_BODY_BYTES)
    throw tooLarge();
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of request.iterator({
    destroyOnReturn: false,
  }) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MAX_BODY_BYTES) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
