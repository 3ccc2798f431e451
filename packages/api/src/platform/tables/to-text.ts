import { isUtf8 } from "node:buffer";
import { detect } from "chardet";
import iconv from "iconv-lite";

import { lengthAtLeast, peek } from "./peek";

const SNIFF_BYTES = 512;
const MAX_CARRIED_BYTES = 64 * 1024;

/** UTF-8, UTF-16 or Windows-1252 as text. */
export async function* toText(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  const { head, all } = await peek(source, lengthAtLeast(SNIFF_BYTES));
  const found = detect(Buffer.concat(head).subarray(0, SNIFF_BYTES));
  const wide = found?.startsWith("UTF-16") ? iconv.getDecoder(found) : null;
  let carried: Buffer = Buffer.alloc(0);

  for await (const chunk of all) {
    const piece = Buffer.concat([carried, chunk]);
    if (wide) {
      yield wide.write(piece);
      continue;
    }
    // Cut after an ASCII byte, so that no character is split.
    const whole = piece.findLastIndex((byte) => byte < 0x80) + 1;
    const end = piece.length - whole > MAX_CARRIED_BYTES ? piece.length : whole;
    carried = piece.subarray(end);
    yield narrowToText(piece.subarray(0, end));
  }
  yield wide ? (wide.end() ?? "") : narrowToText(carried);
}

/** Decided piece by piece, because a state's first accented name may be a million rows down. */
function narrowToText(piece: Buffer): string {
  return isUtf8(piece) ? piece.toString() : iconv.decode(piece, "windows-1252");
}
