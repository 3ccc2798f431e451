import type { DoorStatus, MarkedStop } from "@field/rules/doors/door-status";
import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOf, boundsOfPoints } from "@field/rules/platform/bounds";
import { addressCase } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { TurfPacket } from "@field/validators/doors/turfs";
import {
  OUTCOME_TABLE,
  OUTCOME_WORDS,
} from "@field/validators/platform/outcomes";

import type { MapPin } from "~/platform/map";
import { palette } from "~/styles";

export function statusLook(status: DoorStatus): {
  color: string;
  symbol: string;
} {
  if (status === "unknocked") return { color: "#4F46E5", symbol: "•" };
  const { tone, symbol } = OUTCOME_TABLE[status].door;
  return { color: palette[tone], symbol };
}

export function statusWords(status: DoorStatus): string {
  return status === "unknocked" ? t("Not knocked") : t(OUTCOME_WORDS[status]);
}

/** A building's pin also carries its number of doors. */
export function stopPin(stop: MarkedStop, active = false): MapPin {
  const { id, at, address, doors, status } = stop;
  const { color, symbol } = statusLook(status);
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
