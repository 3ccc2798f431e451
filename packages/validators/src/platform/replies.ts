// A reply's schema gives its shape and no limits: what an earlier release stored must still be read.
import { z } from "zod";

export const createdSchema = z.object({ id: z.string() });

/** For a procedure that sends a file with `replyRaw`. */
export function fileReply(contentMediaType: string): z.ZodVoid {
  return z.void().meta({ contentMediaType });
}

/**
 * Described in OpenAPI, but sent as it is. Only for what has nothing to strip: numbers in bulk,
 * which cost more to check than to send, and stored input, which met the limits of its day.
 */
export function unchecked<Schema extends z.ZodType>(schema: Schema): Schema {
  return z.withParser(schema, (value) => value as z.output<Schema>);
}
