import { z } from "zod";

import { unchecked } from "../platform/replies";

export const contestIdSchema = z.object({ id: z.uuid() });

/** One candidate in one past contest. */
export const candidacySchema = z.object({
  contestId: z.uuid(),
  candidate: z.string().max(2_000),
});
export type Candidacy = z.infer<typeof candidacySchema>;

export const candidateSchema = z.object({
  name: z.string(),
  party: z.string().nullable(),
  /** In the layer's areas. */
  votes: z.number(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const contestSchema = z.object({
  id: z.string(),
  layerId: z.string(),
  /** The office, then the source. */
  name: z.string(),
  office: z.string(),
  /** The election, as the file's name gives it. */
  source: z.string(),
  candidates: z.array(candidateSchema),
});
export type Contest = z.infer<typeof contestSchema>;

export const contestDetailSchema = contestSchema.extend({
  /** Votes by area id and candidate. */
  byArea: unchecked(z.record(z.string(), z.record(z.string(), z.number()))),
});
export type ContestDetail = z.infer<typeof contestDetailSchema>;

export const addedResultsSchema = z.object({
  contests: z.array(contestSchema.pick({ id: true, name: true })),
  /** The file's precincts that name no one area. Their votes are left out. */
  unmatched: z.array(z.string()),
  /** The labels of the layer's areas that have voters, but nothing in the file. */
  areasWithout: z.array(z.string()),
});
export type AddedResults = z.infer<typeof addedResultsSchema>;
