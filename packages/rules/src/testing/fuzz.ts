// For the tests of parsers. To search further, change the seed and raise the scale.
import fc from "fast-check";

const SEED = 13;
const SCALE = 1;

export function runs(count: number): { seed: number; numRuns: number } {
  return { seed: SEED, numRuns: count * SCALE };
}

const PIECES = [
  ..."  ,,..--//#()+$%'\"{}[]<>&:;@=_\\\n\t0019aTé½ßİ🙂\u0301\u00A0０",
  ...["00", "12", "1980", "e9", "0x", "constructor", "__proto__", "null"],
];

/** Text made of what trips parsers, and of the words that this one looks for. */
export function awkwardText(...words: string[]): fc.Arbitrary<string> {
  const unit = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...PIECES) },
    { weight: 4, arbitrary: fc.constantFrom(" ", ...words) },
    { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 1 }) },
  );
  return fc.oneof(
    fc.string({ unit, maxLength: 4 }),
    fc.string({ unit, maxLength: 16, size: "max" }),
  );
}

/** Long runs of one piece. A pattern that backtracks over them outlasts any test. */
export function longRuns(...words: string[]): string[] {
  return [..." ,(10aT#", " (", "a, ", ...words].map(
    (piece) => `1 ${piece.repeat(300_000 / piece.length)}\n!`,
  );
}

/** A file with a few bytes changed, dropped or added. Headers are at the start, so half the damage is there. */
export function damagedBytes(file: Uint8Array): fc.Arbitrary<Uint8Array> {
  const byte = fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(0xff));
  const edit = fc.record({
    at: fc.oneof(fc.nat(160), fc.nat(file.length)),
    bytes: fc.array(byte, { maxLength: 4 }),
    dropped: fc.option(fc.constantFrom(0, 1, 9, Infinity), { freq: 2 }),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const damaged = [...file];
    for (const { at, bytes, dropped } of edits)
      damaged.splice(at, dropped ?? bytes.length, ...bytes);
    return Uint8Array.from(damaged);
  });
}

/** JSON in which one value, at any depth, has become another. */
export function damagedJson(value: unknown): fc.Arbitrary<string> {
  let count = 0;
  JSON.stringify(value, (_, each: unknown) => (count++, each));
  const other = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom<unknown>(
      null,
      [],
      [[]],
      {},
      -1,
      1e9,
      { length: 4e9 },
      JSON.parse(JSON.stringify(value)),
    ),
  );
  return fc.tuple(fc.nat(count - 1), other).map(([place, replacement]) => {
    let at = 0;
    return JSON.stringify(value, (_, each: unknown) =>
      at++ === place ? replacement : each,
    );
  });
}
