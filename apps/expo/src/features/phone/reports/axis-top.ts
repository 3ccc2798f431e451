/** The least round number that holds the value and halves into a whole one. */
export function axisTop(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  const tops = [10, 12, 16, 20, 30, 40, 60, 80, 100].map(
    (tenths) => (tenths * magnitude) / 10,
  );
  return tops.find((top) => top >= value && top % 2 === 0)!;
}
