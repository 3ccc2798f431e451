import { z } from "zod";

export const BAD_CURSOR = "This is not a cursor from an earlier page.";

const limit = z.int().max(1000);

/** For a page of voters. The cursor is the `nextCursor` of the page before. */
export const pageRequestSchema = z.object({
  limit: limit.min(1).default(100),
  cursor: z.string().nullish(),
});

/** For a record that holds a page of voters' ids. A limit of 0 reads the record alone. */
export const idPageSchema = z.object({
  limit: limit.min(0).default(100),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, BAD_CURSOR)
    .nullish(),
});
export type IdPageRequest = z.infer<typeof idPageSchema>;
