import type { DoorStatus, MarkedStop } from "@field/rules/doors/door-status";
import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOf, boundsOfPoints } from "@field/rules/platform/bounds";
import { addressCase } from "@field/rules/platform/name-case";
import { OUTCOME_WORDS } from "@field/rules/platform/wording";
import type { TurfPacket } from "@field/validators/doors/turfs";

import type { MapPin } from "~/platform/map";
import { palette } from "~/styles";

export const STATUS_LOOKS: Record<
  DoorStatus,
  { color: string; symbol: string }
> = {
  unknocked: { color: "#4F46E5", symbol: "•" },
  not_home: { color: palette.caution, symbol: "?" },
  talked: { color: palette.good, symbol: "✓" },
  refused: { color: palette.error, symbol: "×" },
  moved: { color: palette.muted, symbol: "»" },
  inaccessible: { color: palette.muted, symbol: "!" },
};

export function statusWords(status: DoorStatus): string {
  return status === "unknocked" ? "Not knocked" : OUTCOME_WORDS[status];
}

/** A building's pin also carries its number of doors. */
export function stopPin(stop: MarkedStop, active = false): MapPin {
  const { id, at, address, doors, status } = stop;
  const { color, symbol } = STATUS_LOOKS[status];
  const ofBuilding = `${doors.length}${status === "unknocked" ? "" : symbol}`;
  return {
    id,
    at,
    color,
    active,
    symbol: doors.length > 1 ? ofBuilding : symbol,
    label: `${addressCase(address)}: ${statusWords(status)}`,
  };
}

export function turfBounds({ stops, polygon }: TurfPacket): Bounds {
  return stops.length
    ? boundsOfPoints(stops.map(({ at }) => at))
    : boundsOf(polygon);
}
