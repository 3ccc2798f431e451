import { z } from "zod";

import { AUDIT_KINDS } from "../platform/enums";

export const auditPageSchema = z.object({
  entries: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(AUDIT_KINDS),
      summary: z.string(),
      createdAt: z.date(),
      memberName: z.string(),
    }),
  ),
  nextCursor: z.number().nullable(),
});
