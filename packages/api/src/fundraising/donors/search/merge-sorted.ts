/** Merges two sorted lists, with few comparisons when the second is short. */
export function mergeSorted<Item>(
  many: Item[],
  few: Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let next = 0;
  for (const item of few) {
    let [low, high] = [next, many.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(many[middle]!, item) < 0) low = middle + 1;
      else high = middle;
    }
    while (next < low) merged.push(many[next++]!);
    merged.push(item);
  }
  return merged.concat(many.slice(next));
}
