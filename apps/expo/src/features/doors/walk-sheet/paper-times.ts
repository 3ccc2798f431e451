/** Paper has a day but no times. At one instant, a sheet's doors would be reported as logged too fast. */
const STEP_MS = 10_000;

/** Dates a sheet's results up to noon on the day of the walk or, if that is today, up to now. */
export function withPaperTimes<Entry>(
  entries: Entry[],
  walkedOn: string,
  now = new Date(),
): (Entry & { capturedAt: string })[] {
  const noon = new Date(`${walkedOn}T12:00:00`);
  const end = noon.toDateString() === now.toDateString() ? now : noon;
  return entries.map((entry, position) => ({
    ...entry,
    capturedAt: new Date(
      end.getTime() - (entries.length - 1 - position) * STEP_MS,
    ).toISOString(),
  }));
}
