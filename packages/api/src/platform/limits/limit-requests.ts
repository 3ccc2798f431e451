import { LRUCache } from "lru-cache";

import { isOutage } from "@field/db";
import { MINUTE_MS } from "@field/rules/platform/durations";
import { counted, formatCount } from "@field/rules/platform/wording";

import type { RequestContext } from "../context";
import { refuse } from "../errors";
import { perServer } from "../services";
import { countUse } from "./count-use";

/** A process adds to the shared count once in this many requests, so that the rest write nothing. */
const STEP = 100;

interface Tally {
  minute: number;
  unreported: number;
  isSpent: boolean;
}

const talliesOf = perServer(() => new LRUCache<string, Tally>({ max: 50_000 }));

/** Counts a signed-in request, and refuses it once the account has spent this minute's allowance across all processes. */
export async function limitRequests(
  { services, setHeader }: RequestContext,
  userId: string,
): Promise<void> {
  const now = services.now();
  const allowed = services.settings.REQUESTS_PER_MINUTE;
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const tallies = talliesOf(services);
  let tally = tallies.get(userId);
  if (tally?.minute !== minute) {
    tally = { minute, unreported: 0, isSpent: false };
    tallies.set(userId, tally);
  }
  if (tally.isSpent) {
    const seconds = 60 - now.getUTCSeconds();
    setHeader("retry-after", `${seconds}`);
    throw refuse(
      "TOO_MANY_REQUESTS",
      /* i18n */ `This account is past its limit of ${formatCount(allowed)} requests a minute. Try again in ${counted(seconds, "second", "seconds")}.`,
    );
  }
  if (++tally.unreported < STEP) return;
  tally.unreported = 0;
  const limit = { key: `requests:${userId}:${minute}`, windowSeconds: 60 };
  try {
    if ((await countUse(services.database, now, limit, STEP)) >= allowed)
      tally.isSpent = true;
  } catch (error) {
    // A full disk refuses writes, and reading must go on.
    if (!isOutage(error)) throw error;
  }
}
