import type { IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { Busboy } from "@fastify/busboy";
import type { BusboyFileStream, BusboyHeaders } from "@fastify/busboy";
import { attempt } from "es-toolkit";

import { cutText } from "@field/rules/platform/wording";

import { refuse } from "../errors";

export interface Upload<File> {
  /** Fit to store; empty where none was sent. */
  name: string;
  file: File;
  /** The form's other fields. */
  fields: Record<string, string>;
}

const FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_NAME_LENGTH = 200;

/** Streams the `file` field of a multipart request into `consume`, which must read it to its end. */
export async function receiveUpload<File>(
  request: IncomingMessage,
  maxBytes: number,
  consume: (chunks: AsyncIterable<Buffer>) => Promise<File>,
): Promise<Upload<File>> {
  const tooLarge = refuse(
    "PAYLOAD_TOO_LARGE",
    /* i18n */ `The file is over the limit of ${(maxBytes / 2 ** 20).toLocaleString("en-US")} MB.`,
  );
  const noFile = refuse(
    "BAD_REQUEST",
    'Send the file as multipart/form-data, in a field named "file".',
  );
  const cutShort = refuse(
    "BAD_REQUEST",
    /* i18n */ "The upload was cut short. Try again.",
  );
  if (
    Number(request.headers["content-length"]) >
    maxBytes + FORM_OVERHEAD_BYTES
  )
    throw tooLarge;
  // Busboy throws where the boundary is missing or too long.
  const [, form] = attempt(() =>
    Busboy({
      headers: request.headers as BusboyHeaders,
      limits: {
        files: 1,
        fileSize: maxBytes,
        fields: 50,
        fieldSize: FORM_OVERHEAD_BYTES,
      },
    }),
  );
  if (!form || !/^multipart/i.test(request.headers["content-type"] ?? ""))
    throw noFile;

  const fields: Record<string, string> = {};
  return new Promise((resolve, reject) => {
    let open: BusboyFileStream | undefined;
    let received: Promise<Omit<Upload<File>, "fields">> | undefined;
    const fail = (error: Error): void => {
      open?.destroy(error);
      reject(error);
    };
    form.on("field", (name, value) => (fields[name] = value));
    form.on("file", (field, stream, sentName = "") => {
      // Its cause is reported by the form or by `consume`, whichever failed.
      stream.on("error", () => undefined);
      if (field !== "file") return void stream.resume();
      open = stream.on("limit", () => fail(tooLarge));
      const name = cutText(sentName.replace(/\p{Cc}/gu, ""), MAX_NAME_LENGTH);
      received = consume(stream).then((file) => ({ name, file }));
      received.catch(reject);
    });
    form.on("error", () => fail(cutShort));
    form.on("finish", () =>
      received
        ? resolve(received.then((upload) => ({ ...upload, fields })))
        : reject(noFile),
    );
    request.on("error", () => fail(cutShort)).pipe(form);
  });
}

/** For files small enough to hold in memory. */
export function receiveWholeUpload(
  request: IncomingMessage,
  maxBytes: number,
): Promise<Upload<Buffer>> {
  return receiveUpload(request, maxBytes, buffer);
}
