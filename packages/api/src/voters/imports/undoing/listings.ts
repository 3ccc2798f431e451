import { hash } from "node:crypto";

import type { ImportChoices } from "@field/validators/voters/imports";

/** Raise it when a release reads the same cells differently, so that the next import reads every row again. */
const READING_VERSION = 1;

/** Where each value starts in a listing's bytes. */
const AT = { ordinal: 0, hash: 4, phone: 12, parts: 14, kept: 18 };
const HASH_BYTES = AT.phone - AT.hash;

/** One character for each byte. */
export const rowHash = (cells: string[]): string =>
  hash("md5", READING_VERSION + cells.join("\0"), "binary").slice(
    0,
    HASH_BYTES,
  );

/** Enough of a number to tell it from a voter's others. */
const phoneMark = (phone: string): number => (Number(phone) % 65_521) + 1;

export interface Listing {
  ordinal: number;
  /** Empty for a row that must be read again each time. */
  hash: string;
  phone: string | undefined;
  /** As `statedParts` gives them. */
  parts: number;
  /** The row's value for each of the import's kept columns. */
  kept: string[];
}

/**
 * What a batch's rows said of whom, packed into a few bytes each. It tells a later import which rows it has
 * seen and who has gone missing, and tells an undo which values a later file vouches for.
 */
export class Listings {
  readonly bytes: Buffer;
  readonly count: number;
  private readonly width: number;

  constructor(choices: ImportChoices, content: Buffer | Listing[]) {
    this.width = AT.kept + Math.ceil((choices.kept?.length ?? 0) / 8);
    this.bytes = Array.isArray(content)
      ? Buffer.alloc(content.length * this.width)
      : content;
    this.count = this.bytes.length / this.width;
    if (Array.isArray(content))
      content.forEach((listing, at) => this.write(listing, at * this.width));
  }

  ordinal(at: number): number {
    return this.bytes.readInt32LE(at * this.width + AT.ordinal);
  }

  ordinals(): number[] {
    return Array.from({ length: this.count }, (_, at) => this.ordinal(at));
  }

  hash(at: number): string {
    const start = at * this.width + AT.hash;
    return this.bytes.toString("binary", start, start + HASH_BYTES);
  }

  statesPhone(at: number, phone: string): boolean {
    return (
      this.bytes.readUInt16LE(at * this.width + AT.phone) === phoneMark(phone)
    );
  }

  parts(at: number): number {
    return this.bytes.readInt32LE(at * this.width + AT.parts);
  }

  statesKept(at: number, column: number): boolean {
    return !!(
      this.bytes[at * this.width + AT.kept + (column >> 3)]! &
      (1 << (column & 7))
    );
  }

  /** The bytes of some of these listings. */
  pick(places: number[]): Buffer {
    const picked = Buffer.allocUnsafe(places.length * this.width);
    let to = 0;
    // A call to `copy` costs more than these few bytes do.
    for (const at of places)
      for (let from = at * this.width; from < (at + 1) * this.width; from++)
        picked[to++] = this.bytes[from]!;
    return picked;
  }

  private write(
    { ordinal, hash, phone, parts, kept }: Listing,
    start: number,
  ): void {
    const { bytes } = this;
    bytes.writeInt32LE(ordinal, start + AT.ordinal);
    bytes.write(hash, start + AT.hash, "binary");
    if (phone) bytes.writeUInt16LE(phoneMark(phone), start + AT.phone);
    bytes.writeInt32LE(parts, start + AT.parts);
    kept.forEach((value, column) => {
      if (value) bytes[start + AT.kept + (column >> 3)]! |= 1 << (column & 7);
    });
  }
}
