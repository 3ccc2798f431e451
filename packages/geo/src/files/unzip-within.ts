import { unzipSync } from "fflate";

import { GeoFileError } from "./geo-file-error";

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** The wanted files of a zip, by lower-cased path. None grows past the size that the zip declares for it. */
export function unzipWithin(
  bytes: Uint8Array,
  { maxBytes, wanted }: { maxBytes: number; wanted: RegExp },
): Map<string, Uint8Array> {
  let total = 0;
  try {
    const files = unzipSync(bytes, {
      filter: ({ name, originalSize, size }) => {
        const hidden = /(^|\/)(__MACOSX\/|\._)/.test(name);
        if (hidden || !wanted.test(name.toLowerCase())) return false;
        total += Math.max(originalSize, size);
        if (total <= maxBytes) return true;
        throw new GeoFileError(
          `This zip unpacks to more than ${maxBytes / 1e6} MB, which is the limit.`,
        );
      },
    });
    return new Map(
      Object.entries(files).map(([path, file]) => [path.toLowerCase(), file]),
    );
  } catch (error) {
    if (error instanceof GeoFileError) throw error;
    throw new GeoFileError(
      "This zip is damaged or has a password. Download it again and retry.",
    );
  }
}
