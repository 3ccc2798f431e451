import { groupBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { Bounds, LngLat } from "@field/rules/platform/bounds";
import type { DrawnStreet } from "@field/validators/voters/streets";

import { streetsInBounds } from "../../voters";

export const MOST_STREETS = 6_000;
const MOST_MAIN_BLOCKS = 20_000;
/** Corners closer than this share of the view are under a pixel apart. */
const FINEST_DETAIL = 1 / 4_000;

/** The Census leaves out blocks with no addresses. A main road is drawn across such a gap, up to this share of the view or about a mile. */
const WIDEST_GAP = { share: 1 / 30, degrees: 0.015 };

const apart = (a: LngLat, b: LngLat): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

/** Adds the nearest of the unused lines to this one's end, for as long as one is within reach. */
function extend(
  line: LngLat[],
  unused: Set<LngLat[]>,
  reach: number,
): LngLat[] {
  for (;;) {
    const end = line.at(-1)!;
    let next: LngLat[] | undefined;
    let least = reach;
    for (const other of unused) {
      const gap = Math.min(apart(end, other[0]!), apart(end, other.at(-1)!));
      if (gap <= least) [next, least] = [other, gap];
      if (gap === 0) break;
    }
    if (!next) return line;
    unused.delete(next);
    const onward = apart(end, next[0]!) === least ? next : next.reverse();
    line.push(...onward.slice(least === 0 ? 1 : 0));
  }
}

/** Joins a street's blocks end to end, since one block is too short to carry its name from afar. */
function joinBlocks(blocks: DrawnStreet[], widestGap: number): DrawnStreet[] {
  const streets = groupBy(blocks, ({ name, major }) => `${major} ${name}`);
  return Object.values(streets).flatMap((street) => {
    const { name, major } = street[0]!;
    const reach = major ? widestGap : 0;
    const unused = new Set(street.map(({ line }) => line));
    const joined = [];
    for (const first of unused) {
      unused.delete(first);
      const back = extend(first.reverse(), unused, reach);
      joined.push({ name, major, line: extend(back.reverse(), unused, reach) });
    }
    return joined;
  });
}

function thinned(line: LngLat[], least: number): LngLat[] {
  let kept: LngLat | undefined;
  return line.filter((corner, at) => {
    const isNear = kept && apart(corner, kept) < least;
    if (isNear && at < line.length - 1) return false;
    kept = corner;
    return true;
  });
}

/** Where the view holds too many streets to draw, it gets the main roads alone, or none: never a patchy sample. */
export async function streetsInView(
  scope: CampaignScope,
  { bounds, majorOnly }: { bounds: Bounds; majorOnly?: boolean },
): Promise<DrawnStreet[]> {
  const limit = majorOnly ? MOST_MAIN_BLOCKS : MOST_STREETS;
  const blocks = await streetsInBounds(scope, bounds, { majorOnly, limit });
  if (blocks.length === limit)
    return majorOnly ? [] : streetsInView(scope, { bounds, majorOnly: true });
  const width = bounds[2] - bounds[0];
  const widestGap = Math.min(width * WIDEST_GAP.share, WIDEST_GAP.degrees);
  return joinBlocks(blocks, widestGap).map((street) => ({
    ...street,
    line: thinned(street.line, width * FINEST_DETAIL),
  }));
}
