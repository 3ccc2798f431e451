import { LRUCache } from "lru-cache";

// Swedish is written in ISO order. A formatter is slow to build, so each zone's is kept.
const clocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    }),
});

/** What a clock in that zone shows: "2026-10-03 18:30". */
export function wallClock(instant: Date, timeZone: string): string {
  return clocks.memo(timeZone).format(instant);
}
