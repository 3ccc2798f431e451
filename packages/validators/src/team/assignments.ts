import { z } from "zod";

import { WORK_KINDS } from "../platform/enums";

export const openWorkSchema = z.object({
  id: z.string(),
  kind: z.enum(WORK_KINDS),
  name: z.string(),
  /** A phone bank that an invite to every phone bank does not open. */
  onlyAssignees: z.boolean().optional(),
});
export type OpenWork = z.infer<typeof openWorkSchema>;

export const assignmentSchema = openWorkSchema.extend({
  /** Distinct voters contacted; for a petition, valid signatures. */
  done: z.number(),
  /** Distinct voters with any result, shown as a lighter segment. */
  attempted: z.number().optional(),
  total: z.number(),
  /** Only a phone bank can be. */
  isPaused: z.boolean().optional(),
  /** Only a turf can be. */
  isComplete: z.boolean().optional(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const setupProgressSchema = z.object({
  hasVoters: z.boolean(),
  hasList: z.boolean(),
  hasScript: z.boolean(),
  hasAssignment: z.boolean(),
  hasVolunteers: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;
