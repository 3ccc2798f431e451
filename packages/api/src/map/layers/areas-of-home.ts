import { between, eq, ne, sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import type { Point } from "@field/geo/point";

import type { Transact } from "../../platform/services";
import type { VoterAreas, VoterRow } from "../../voters";
import { openAreaNamer } from "./area-namer";

/** About two kilometres. */
const NEARBY_DEGREES = 0.02;
const NEIGHBOURS = 100;

/** The precinct and district of a voter's new home: by the boundaries, or else those of the nearest door. */
export async function areasOfHome(
  transact: Transact,
  row: VoterRow,
  home: Point,
): Promise<VoterAreas> {
  const neighbours = await transact((scope) => readNeighbours(scope, home));
  const areas: VoterAreas = {};
  for (const kind of ["precinct", "district"] as const) {
    const namer = await openAreaNamer(transact, kind);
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
function readNeighbours(
  scope: CampaignScope,
  { lat, lng }: Point,
): Promise<Pick<VoterRow, "lat" | "lng" | "precinct" | "district">[]> {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  return scope.db
    .select({
      lat: voter.lat,
      lng: voter.lng,
      precinct: voter.precinct,
      district: voter.district,
    })
    .from(voter)
    .where(
      ofCampaign(
        scope,
        voter,
        eq(voter.active, true),
        ne(voter.placement, "zip"),
        between(voter.lat, lat - NEARBY_DEGREES, lat + NEARBY_DEGREES),
        between(voter.lng, lng - NEARBY_DEGREES, lng + NEARBY_DEGREES),
      ),
    )
    .orderBy(
      sql`(${voter.lat} - ${lat}) ^ 2 + ((${voter.lng} - ${lng}) * ${narrowing}) ^ 2`,
      voter.ordinal,
    )
    .limit(NEIGHBOURS);
}
