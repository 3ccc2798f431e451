import type { Point } from "@field/geo/point";

import type { Mover, VoterAreas, VoterRow } from "../../voters";
import { both, ordinalsOf } from "../voter-index/columns/bitset";
import { openIndex } from "../voter-index/open-index";
import { inBounds } from "../voter-index/reading/select-areas";
import type { VoterIndex } from "../voter-index/voter-index";
import { openAreaNamer } from "./area-namer";

/** About two kilometres. */
const NEARBY_DEGREES = 0.02;
const NEIGHBOURS = 100;

/** The precinct and district of a voter's new home: by the boundaries, or else those of the nearest door. */
export async function areasOfHome(
  { services, transact }: Mover,
  row: VoterRow,
  home: Point,
): Promise<VoterAreas> {
  const index = await openIndex(services, row.campaignId);
  const neighbours = findNeighbours(index, home);
  const areas: VoterAreas = {};
  for (const kind of ["precinct", "district"] as const) {
    const namer = await openAreaNamer(transact, kind, {
      point: home,
      votersWhose: (isWanted) => {
        const column = index.voters[kind];
        return ordinalsOf(
          column.oneOf(
            column.values.filter((value) => value !== null).filter(isWanted),
          ),
        );
      },
    });
    const area = namer?.(home);
    const nearest = neighbours.find(
      (other) => other[kind] !== null && namer?.(other) === area,
    );
    const value = area?.inFiles ?? nearest?.[kind] ?? area?.label;
    const hasLeftEveryArea = !area && namer?.(row);
    if (value === undefined && !hasLeftEveryArea) continue;
    areas[kind] = value ?? null;
    if (kind === "precinct")
      areas.isPrecinctFromMap =
        !!area && (row.precinct === null || row.isPrecinctFromMap);
  }
  return areas;
}

/** Nearest first. The voter's own old door is among them, so a small correction changes nothing. */
function findNeighbours(
  index: VoterIndex,
  { lat, lng }: Point,
): Pick<VoterRow, "lat" | "lng" | "precinct" | "district">[] {
  const { voters } = index;
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const nearby = inBounds(index, [
    lng - NEARBY_DEGREES,
    lat - NEARBY_DEGREES,
    lng + NEARBY_DEGREES,
    lat + NEARBY_DEGREES,
  ]);
  const doors = Array.from(
    ordinalsOf(both(nearby, voters.active.bits)),
    (ordinal) => ({
      ordinal,
      distance:
        (voters.lat[ordinal]! - lat) ** 2 +
        ((voters.lng[ordinal]! - lng) * narrowing) ** 2,
    }),
  );
  return doors
    .sort((a, b) => a.distance - b.distance)
    .slice(0, NEIGHBOURS)
    .map(({ ordinal }) => ({
      lat: voters.lat[ordinal]!,
      lng: voters.lng[ordinal]!,
      precinct: voters.precinct.get(ordinal),
      district: voters.district.get(ordinal),
    }));
}
