import { z } from "zod";

import { assigneesSeenSchema } from "./assignees";
import type { DoorOutcome } from "./enums";
import { drawnShapeSchema } from "./filters";
import type { Answers, ScriptVersion } from "./script-content";
import type { TurfStatus } from "./turf-options";
import { DOORS_PER_TURF_MESSAGE, TURF_LIMITS } from "./turf-options";

const name = z
  .string()
  .trim()
  .min(1, "Give the turf a name.")
  .max(TURF_LIMITS.nameLength);
const assigneeIds = z.array(z.uuid()).max(TURF_LIMITS.assignees);
const scriptId = z.uuid().nullish();

const polygonSchema = z.discriminatedUnion(
  "type",
  [
    drawnShapeSchema,
    z.object({
      type: z.literal("MultiPolygon"),
      coordinates: z.array(drawnShapeSchema.shape.coordinates).min(1).max(20),
    }),
  ],
  "Give a GeoJSON Polygon or MultiPolygon.",
);
export type TurfPolygon = z.infer<typeof polygonSchema>;

export const turfIdSchema = z.object({ id: z.uuid() });
export const turfListSchema = z.object({ listId: z.uuid() });

export const drawTurfSchema = turfListSchema.extend({
  name,
  polygon: polygonSchema,
  assigneeIds: assigneeIds.default([]),
  scriptId,
});
export type DrawnTurf = z.infer<typeof drawTurfSchema>;

export const splitListSchema = turfListSchema.extend({
  /** Each turf gets this name and a number. */
  name,
  doorsPerTurf: z
    .int(DOORS_PER_TURF_MESSAGE)
    .min(1, DOORS_PER_TURF_MESSAGE)
    .max(TURF_LIMITS.doorsPerTurf, DOORS_PER_TURF_MESSAGE),
  scriptId,
});
export type ListSplit = z.infer<typeof splitListSchema>;

export interface SplitResult {
  /** The new drafts. */
  ids: string[];
  /** Voters who went to an earlier turf, because it has their building. */
  joinedTurfs: number;
}

export const changeTurfSchema = turfIdSchema.extend({
  name: name.optional(),
  assigneeIds: assigneeIds.optional(),
  assigneesSeen: assigneesSeenSchema,
  scriptId,
});
export type TurfChange = z.infer<typeof changeTurfSchema>;

export interface TurfProgress {
  voters: number;
  contacted: number;
  attempted: number;
  doors: number;
  /** With any result. */
  doorsKnocked: number;
  /** With a result other than Not home. */
  doorsDone: number;
}

export interface TurfSummary {
  id: string;
  name: string;
  listId: string;
  scriptId: string | null;
  status: TurfStatus;
  progress: TurfProgress;
  assignees: { id: string; displayName: string; hasOpened: boolean }[];
}

export interface ListCoverage {
  name: string;
  /** Voters with a door that none of this list's turfs holds. */
  inNoTurf: number;
  /** The doors of those voters, other than any at which a turf holds someone. */
  doorsInNoTurf: number;
  /** Voters placed by ZIP area only. */
  withoutDoor: number;
}

export type BuildingDot = [
  lng: number,
  lat: number,
  doors: number,
  voters: number,
  votersInTurfs: number,
];

export interface DoorVoter {
  id: string;
  firstName: string;
  lastName: string;
  age: number | null;
  party: string | null;
  city: string | null;
  precinct: string | null;
}

/** One household. */
export interface Door {
  id: string;
  unit: string | null;
  voters: DoorVoter[];
}

/** One building, which is one pin. */
export interface Stop {
  id: string;
  address: string;
  at: [lng: number, lat: number];
  doors: Door[];
}

export interface DoorResult {
  id: string;
  voterId: string;
  memberId: string;
  outcome: DoorOutcome;
  answers: Answers;
  support: number | null;
  notes: string;
  capturedAt: string;
}

/** All that a canvasser needs, with or without a connection. */
export interface TurfPacket extends TurfSummary {
  polygon: TurfPolygon;
  stops: Stop[];
  /** Those that stand, oldest first. */
  results: DoorResult[];
  script: ScriptVersion | null;
  streets: { name: string; major: boolean; line: [number, number][] }[];
  /** Opens the turf for anyone assigned to it. */
  link: string;
  weatherUrl: string;
}
