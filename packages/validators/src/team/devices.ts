import { z } from "zod";

export const deviceSchema = z.object({
  id: z.string(),
  /** Such as "Safari on iPhone". */
  name: z.string(),
  isMobile: z.boolean(),
  isCurrent: z.boolean(),
  signedInAt: z.string(),
  /** When the app was last opened there, to within a few minutes. */
  lastSeenAt: z.string(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceIdSchema = z.object({ id: z.string().max(100) });

export const deviceLinkSchema = z.object({
  url: z.string(),
  expiresAt: z.string(),
  /** False while the server's address leads only to its own machine. */
  isReachable: z.boolean(),
});
