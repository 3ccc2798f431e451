import { z } from "zod";

import { CHANNELS, PLACEMENTS } from "../platform/enums";
import { OUTCOMES } from "../platform/outcomes";
import { idPageSchema, pageRequestSchema } from "../platform/pages";
import { BALLOT_STATUSES } from "./ballot-options";
import { keptFieldSchema } from "./kept-fields";

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);

export const voterSchema = z.object({
  id: z.string(),
  campaignId: z.string(),
  externalId: z.string().nullable(),
  stateId: z.string().nullable(),
  countyId: z.string().nullable(),
  vanId: z.string().nullable(),
  vendorId: z.string().nullable(),
  firstName: z.string(),
  lastName: z.string(),
  suffix: z.string().nullable(),
  dob: z.string().nullable(),
  age: z.number().nullable(),
  gender: z.string().nullable(),
  party: z.string().nullable(),
  /** A BCP 47 tag. */
  language: z.string().nullable(),
  address: z.string(),
  unit: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  zip: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  placement: z.enum(PLACEMENTS),
  precinct: z.string().nullable(),
  district: z.string().nullable(),
  phone: z.string().nullable(),
  voteHistoryCount: z.number().nullable(),
  supportScore: z.number().nullable(),
  active: z.boolean(),
});
export type Voter = z.infer<typeof voterSchema>;

const keptValueSchema = keptFieldSchema.extend({ value: z.string() });
export type KeptValue = z.infer<typeof keptValueSchema>;

/** All that a volunteer's device is told of a voter: what a card shows, and what a script may say. */
export const voterCardSchema = voterSchema
  .pick({
    id: true,
    firstName: true,
    lastName: true,
    suffix: true,
    age: true,
    party: true,
    city: true,
    precinct: true,
  })
  .extend({ kept: z.array(keptValueSchema).optional() });
export type VoterCard = z.infer<typeof voterCardSchema>;

/** In the current election. A device may hold cards from before ballots were tracked. */
export const cardBallotSchema = z.enum(BALLOT_STATUSES).optional();

export const voterIdSchema = z.object({ id: z.uuid() });

export const voterDetailSchema = z.object({
  voter: voterSchema,
  /** Latest election first, without those in which they have none. */
  ballots: z.array(
    z.object({
      electionId: z.string(),
      name: z.string(),
      status: z.enum(BALLOT_STATUSES),
    }),
  ),
  /** The kept columns in which the voter has a value. */
  kept: z.array(keptValueSchema),
  tags: z.array(z.string()),
  /** Newest first. */
  history: z.array(
    z.object({
      id: z.string(),
      campaignId: z.string(),
      voterId: z.string(),
      memberId: z.string(),
      channel: z.enum(CHANNELS),
      outcome: z.enum(OUTCOMES),
      support: z.number().nullable(),
      quality: z.boolean(),
      notes: z.string().nullable(),
      answers: z.array(z.object({ question: z.string(), answer: z.string() })),
      memberName: z.string(),
      capturedAt: z.string(),
      syncedAt: z.string(),
    }),
  ),
});
export type VoterDetail = z.infer<typeof voterDetailSchema>;

export const movePinSchema = voterIdSchema.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const inactiveSearchSchema = pageRequestSchema.extend({
  /** Words of a name, address, phone or id. */
  text: z.string().trim().max(200).default(""),
  cursor: idPageSchema.shape.cursor,
});
export type InactiveSearch = z.infer<typeof inactiveSearchSchema>;

export const voterPairSchema = voterIdSchema
  .extend({ otherId: z.uuid() })
  .refine(
    ({ id, otherId }) => id.toLowerCase() !== otherId.toLowerCase(),
    "Choose two different voters.",
  );

export const duplicatePageSchema = z.object({
  pairs: z.array(
    z.object({ reason: z.string(), voters: z.array(voterSchema) }),
  ),
  nextCursor: z.string().nullable(),
});
export type DuplicatePage = z.infer<typeof duplicatePageSchema>;
