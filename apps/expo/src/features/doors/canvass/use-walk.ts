import { useMemo, useState } from "react";

import type { MarkedStop } from "@field/rules/doors/door-status";
import { markStops } from "@field/rules/doors/door-status";
import { turfProgress } from "@field/rules/doors/turf-progress";
import { walkingRoute } from "@field/rules/doors/walking-route";
import type { LngLat } from "@field/rules/platform/bounds";
import type {
  DoorResult,
  Stop,
  TurfProgress,
} from "@field/validators/doors/turfs";

import { useMember } from "~/lib/session";

export type WalkOrder = "nearest" | "street";

export interface Walk {
  order: WalkOrder;
  /** By street, side and number. */
  stops: MarkedStop[];
  /** The stops that have a door nobody has knocked, in walking order. */
  route: MarkedStop[];
  /** Where the route sets out from. */
  start: LngLat | undefined;
  progress: TurfProgress;
}

/** The route starts at the door just logged; before that, where the member stands, or else where they left off. */
export function useWalk(
  turfStops: Stop[],
  results: DoorResult[],
  standingAt: LngLat | undefined,
  order: WalkOrder,
): Walk {
  const { memberId } = useMember();
  const lastOwn = results.findLast((result) => result.memberId === memberId);
  const [leftOffId] = useState(lastOwn?.id);
  const from = lastOwn?.id === leftOffId ? standingAt : undefined;

  return useMemo(() => {
    const stops = markStops(turfStops, results);
    const lastStop = stops.find(({ doors }) =>
      doors.some((door) => door.results.some((result) => result === lastOwn)),
    );
    const start = from ?? lastStop?.at;
    const doors = stops.flatMap((stop) =>
      stop.doors.map(({ voters }) => voters.map(({ id }) => id)),
    );
    const place = lastStop ? stops.indexOf(lastStop) : 0;
    const onward = [...stops.slice(place), ...stops.slice(0, place)].filter(
      ({ status }) => status === "unknocked",
    );
    return {
      order,
      stops,
      start,
      route: order === "street" ? onward : walkingRoute(onward, start),
      progress: turfProgress(doors, results),
    };
  }, [turfStops, results, lastOwn, from, order]);
}
