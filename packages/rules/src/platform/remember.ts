const MAX_KEPT = 100_000;

/** Remembers what a pure function of text gave, for names and streets that a large file repeats endlessly. */
export function remember<Result>(
  work: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MAX_KEPT) results.clear();
      // A copy, because a slice of a file would keep all the text around it in memory.
      const own = ` ${text}`.slice(1);
      results.set(own, (result = work(own)));
    }
    return result;
  };
}
