import { z } from "zod";

const id = z.guid().toLowerCase();

/** A member's results from `since` on; left out, all of them. */
export const memberResultsSchema = z.object({
  id,
  since: z.iso.datetime({ offset: true }).nullish(),
});

/** A call's, a door's or a signature's. */
export const resultIdSchema = z.object({ id });

export const voidIdSchema = z.object({ id });

export const voidQuerySchema = z.object({ cursor: z.int().min(0).nullish() });

export const resultCountsSchema = z.object({
  calls: z.number(),
  doors: z.number(),
  signatures: z.number(),
});
export type ResultCounts = z.infer<typeof resultCountsSchema>;

export const madeVoidSchema = z.object({ id: z.string(), voided: z.number() });
export type MadeVoid = z.infer<typeof madeVoidSchema>;

const listedVoidSchema = resultCountsSchema.extend({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  since: z.date().nullable(),
  /** The voter or signer, where one result was voided. */
  about: z.string().nullable(),
  createdByName: z.string(),
  createdAt: z.date(),
  undoneAt: z.date().nullable(),
});

export const voidPageSchema = z.object({
  voids: z.array(listedVoidSchema),
  nextCursor: z.number().nullable(),
});
export type VoidPage = z.infer<typeof voidPageSchema>;

export const voidableMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  joinedAt: z.date(),
  removedAt: z.date().nullable(),
});
export type VoidableMember = z.infer<typeof voidableMemberSchema>;
