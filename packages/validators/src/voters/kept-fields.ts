import { z } from "zod";

import { KEPT_KINDS } from "./import-fields";

export const keptFieldSchema = z.object({
  key: z.string(),
  /** The column's header. */
  label: z.string(),
  kind: z.enum(KEPT_KINDS),
  /** Volunteers see it. */
  isShown: z.boolean(),
});
export type KeptField = z.infer<typeof keptFieldSchema>;
