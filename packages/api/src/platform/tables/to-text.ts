import { isUtf8 } from "node:buffer";
import { detect } from "chardet";
import iconv from "iconv-lite";

import { lengthAtLeast, peek } from "./peek";

const SNIFF_BYTES = 512;
const MAX_CARRIED_BYTES = 64 * 1024;

/** UTF-8, UTF-16 or Windows-1252 as UTF-8. */
export async function* toUtf8(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Buffer> {
  const { head, all } = await peek(source, lengthAtLeast(SNIFF_BYTES));
  const found = detect(Buffer.concat(head).subarray(0, SNIFF_BYTES));
  const wide = found?.startsWith("UTF-16") ? iconv.getDecoder(found) : null;
  let carried: Buffer = Buffer.alloc(0);

  for await (const chunk of all) {
    const piece = Buffer.concat([carried, chunk]);
    if (wide) {
      yield Buffer.from(wide.write(piece));
      continue;
    }
    // Cut after an ASCII byte, so that no character is split.
    const whole = piece.findLastIndex((byte) => byte < 0x80) + 1;
    const end = piece.length - whole > MAX_CARRIED_BYTES ? piece.length : whole;
    carried = piece.subarray(end);
    yield narrowToUtf8(piece.subarray(0, end));
  }
  yield wide ? Buffer.from(wide.end() ?? "") : narrowToUtf8(carried);
}

/** Decided piece by piece, because a state's first accented name may be a million rows down. */
function narrowToUtf8(piece: Buffer): Buffer {
  return isUtf8(piece)
    ? piece
    : Buffer.from(iconv.decode(piece, "windows-1252"));
}
