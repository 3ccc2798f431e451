import { z } from "zod";

import { answersSchema, scriptVersionSchema } from "../contacts/scripts";
import { drawnShapeSchema } from "../map/filters";
import { DOOR_OUTCOMES } from "../platform/outcomes";
import { unchecked } from "../platform/replies";
import { assigneesSeenSchema } from "../team/assignees";
import { drawnStreetSchema } from "../voters/streets";
import {
  cardBallotSchema,
  voterCardSchema,
  voterSchema,
} from "../voters/voters";
import {
  DOORS_PER_TURF_MESSAGE,
  TURF_LIMITS,
  TURF_STATUSES,
} from "./turf-options";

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

/** A turf about to be drawn or, with no shape, a list about to be split. */
export const plannedCutSchema = turfListSchema.extend({
  polygon: polygonSchema.optional(),
});
export type PlannedCut = z.infer<typeof plannedCutSchema>;

/** An unfinished turf from another list, and how many doors it would share. */
export const turfOverlapSchema = z.object({
  id: z.string(),
  name: z.string(),
  doors: z.number(),
});
export type TurfOverlap = z.infer<typeof turfOverlapSchema>;

export const turfOutlineSchema = z.object({
  id: z.string(),
  polygon: unchecked(polygonSchema),
});
export type TurfOutline = z.infer<typeof turfOutlineSchema>;

export const splitResultSchema = z.object({
  /** The new drafts. */
  ids: z.array(z.string()),
  /** Voters who went to an earlier turf, because it has their building. */
  joinedTurfs: z.number(),
});
export type SplitResult = z.infer<typeof splitResultSchema>;

export const changeTurfSchema = turfIdSchema.extend({
  name: name.optional(),
  assigneeIds: assigneeIds.optional(),
  assigneesSeen: assigneesSeenSchema,
  scriptId,
});
export type TurfChange = z.infer<typeof changeTurfSchema>;

export const turfProgressSchema = z.object({
  voters: z.number(),
  contacted: z.number(),
  attempted: z.number(),
  doors: z.number(),
  /** With any result, other than that some of its voters have moved. */
  doorsKnocked: z.number(),
  /** That need no further knock. */
  doorsDone: z.number(),
});
export type TurfProgress = z.infer<typeof turfProgressSchema>;

export const turfSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  listId: z.string(),
  scriptId: z.string().nullable(),
  status: z.enum(TURF_STATUSES),
  progress: turfProgressSchema,
  assignees: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      hasOpened: z.boolean(),
    }),
  ),
});
export type TurfSummary = z.infer<typeof turfSummarySchema>;

export const listCoverageSchema = z.object({
  name: z.string(),
  /** Voters with a door that none of this list's turfs holds. */
  inNoTurf: z.number(),
  /** The doors of those voters, other than any at which a turf holds someone. */
  doorsInNoTurf: z.number(),
  /** Voters placed by ZIP area only. */
  withoutDoor: z.number(),
});
export type ListCoverage = z.infer<typeof listCoverageSchema>;

/** Longitude, latitude, doors, voters, and voters who are in a turf. */
export const buildingDotSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
  z.number(),
]);
export type BuildingDot = z.infer<typeof buildingDotSchema>;

/** One household. */
export const doorSchema = z.object({
  id: z.string(),
  unit: z.string().nullable(),
  voters: z.array(
    voterCardSchema.extend({
      ballot: cardBallotSchema,
      /** Their language, if the turf's script has it. */
      scriptLanguage: z.string().optional(),
    }),
  ),
});
export type Door = z.infer<typeof doorSchema>;

/** One building, which is one pin. */
export const stopSchema = z.object({
  id: z.string(),
  address: z.string(),
  /** "Oak St, odd side". A turf that an earlier release stored on a device lacks it. */
  side: z.string().optional(),
  /** Longitude, latitude. */
  at: unchecked(z.tuple([z.number(), z.number()])),
  doors: z.array(doorSchema),
});
export type Stop = z.infer<typeof stopSchema>;

const loggedSchema = z.object({
  voterId: z.string(),
  outcome: z.enum(DOOR_OUTCOMES),
  /** Only of the reader's own results, which they may correct. */
  answers: answersSchema,
  support: z.number().nullable(),
  notes: z.string(),
});

export const doorResultSchema = loggedSchema.extend({
  id: z.string(),
  memberId: z.string(),
  capturedAt: z.string(),
  /** For the reader's own corrections: what Undo returns to. */
  firstLogged: loggedSchema.nullish(),
});
export type DoorResult = z.infer<typeof doorResultSchema>;

/** All that a canvasser needs, with or without a connection. */
export const turfPacketSchema = turfSummarySchema.extend({
  polygon: unchecked(polygonSchema),
  /** By street, side and number. */
  stops: z.array(stopSchema),
  /** Those that stand, oldest first. */
  results: z.array(doorResultSchema),
  script: scriptVersionSchema.nullable(),
  streets: z.array(drawnStreetSchema),
  /** Opens the turf for anyone assigned to it. */
  link: z.string(),
  weatherUrl: z.string(),
});
export type TurfPacket = z.infer<typeof turfPacketSchema>;

export const turfDetailSchema = turfSummarySchema.extend({
  campaignId: z.string(),
  polygon: unchecked(polygonSchema),
  assigneeIds: z.array(z.string()),
  voters: z.array(
    voterSchema
      .pick({ address: true, unit: true, lat: true, lng: true })
      .extend(voterCardSchema.shape),
  ),
});

export const adminTurfDetailSchema = turfDetailSchema.extend({
  voters: z.array(voterSchema),
});
export type TurfDetail = z.infer<typeof turfDetailSchema>;
