import { withFileParts } from "./file-parts";
import type { Bytes } from "./file-parts";
import { plainCharacters } from "./read-table";

const LONGEST_MATCH = 40;

/** Whether a short pattern is anywhere in any table of a file. Far quicker than reading the rows. */
export function searchTables(bytes: Bytes, pattern: RegExp): Promise<boolean> {
  return withFileParts(bytes, async (parts) => {
    for (const part of parts) {
      let text = "";
      for await (const piece of part.text()) {
        const isAscii = Buffer.byteLength(piece) === piece.length;
        text =
          text.slice(-LONGEST_MATCH) +
          (isAscii ? piece : plainCharacters(piece));
        if (text.search(pattern) >= 0) return true;
      }
    }
    return false;
  });
}
