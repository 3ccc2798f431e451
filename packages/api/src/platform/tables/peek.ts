import { sumBy } from "es-toolkit";

/** Reads the start of a stream until `enough` says so, and gives a stream that still has all of it. */
export async function peek<Item>(
  source: AsyncIterable<Item> | Iterable<Item>,
  enough: (head: Item[]) => boolean,
): Promise<{ head: Item[]; all: AsyncIterable<Item> }> {
  const rest = (async function* () {
    yield* source;
  })();
  const head: Item[] = [];
  while (!enough(head)) {
    const next = await rest.next();
    if (next.done) break;
    head.push(next.value);
  }
  async function* all(): AsyncGenerator<Item> {
    try {
      yield* head;
      yield* rest;
    } finally {
      await rest.return();
    }
  }
  return { head, all: all() };
}

/** For `peek`: true once the pieces are this long together. */
export function lengthAtLeast(
  length: number,
): (head: { length: number }[]) => boolean {
  return (head) => sumBy(head, (piece) => piece.length) >= length;
}
