const FIRST_MS = 2000;
const LONGEST_MS = 5 * 60_000;

/** Doubles to five minutes, less up to a fifth at random, so that a roomful does not retry as one. */
export function retryDelay(failures: number, random = Math.random()): number {
  return (
    Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (1 - random / 5)
  );
}
