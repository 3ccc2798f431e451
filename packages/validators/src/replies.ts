// A reply's schema gives its shape and no limits: what an earlier release stored must still be read.
import { z } from "zod";

export const createdSchema = z.object({ id: z.string() });

/** A document that was checked when it came in, and goes out whole and unread. */
export function storedDocument<Document extends object>(
  description: string,
): z.ZodType<Document, Document> {
  return z.looseObject({}).describe(description) as z.ZodType as z.ZodType<
    Document,
    Document
  >;
}
