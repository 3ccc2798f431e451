import type { z } from "zod";

import { describeZodError, refuse } from "../../platform/errors";

/** A webhook's JSON body, or a 400 that says what is wrong with it. */
export function readWebhook<Schema extends z.ZodType>(
  schema: Schema,
  body: Buffer,
): z.infer<Schema> {
  let json: unknown;
  try {
    json = JSON.parse(body.toString());
  } catch {
    throw refuse("BAD_REQUEST", "The request's body is not valid JSON.");
  }
  const result = schema.safeParse(json);
  if (!result.success)
    throw refuse("BAD_REQUEST", describeZodError(result.error));
  return result.data;
}
