import { buffer } from "node:stream/consumers";
import { sumBy } from "es-toolkit";
import { fromBufferPromise } from "yauzl";
import type { Entry } from "yauzl";

import { GeoFileError } from "./geo-file-error";

const HIDDEN = /(^|\/)(__macosx\/|\._)/;

/** The wanted files of a zip, by lower-cased path. None grows past the size that the zip declares for it. */
export async function unzipWithin(
  bytes: Uint8Array,
  { maxBytes, wanted }: { maxBytes: number; wanted: RegExp },
): Promise<Map<string, Uint8Array>> {
  try {
    const zip = await fromBufferPromise(Buffer.from(bytes));
    const entries = new Map<string, Entry>();
    for await (const entry of zip.eachEntry()) {
      const path = entry.fileName.toLowerCase();
      if (wanted.test(path) && !HIDDEN.test(path)) entries.set(path, entry);
    }
    if (
      sumBy([...entries.values()], (entry) => entry.uncompressedSize) > maxBytes
    )
      throw new GeoFileError(
        `This zip unpacks to more than ${maxBytes / 1e6} MB, which is the limit.`,
      );
    const files = new Map<string, Uint8Array>();
    for (const [path, entry] of entries)
      files.set(path, await buffer(await zip.openReadStreamPromise(entry)));
    return files;
  } catch (error) {
    if (error instanceof GeoFileError) throw error;
    throw new GeoFileError(
      "This zip is damaged or has a password. Download it again and retry.",
    );
  }
}
