import { z } from "zod";

export const noticeSchema = z.object({
  id: z.string(),
  text: z.string(),
  path: z.string(),
  createdAt: z.date(),
});
