// Scan once: a phone that dials for a caller's computer.
import { z } from "zod";

import type { pairedCallSchema } from "../platform/live";
import { heldNumberSchema } from "./calling";

export const pairingLinkSchema = z.object({
  id: z.string(),
  url: z.string(),
  expiresAt: z.string(),
  /** False where the server's address works only on its own machine. */
  isReachable: z.boolean(),
});
export type PairingLink = z.infer<typeof pairingLinkSchema>;

export type PairedCall = z.infer<typeof pairedCallSchema>;

export const pairedDialSchema = heldNumberSchema.extend({
  key: z.string().max(100),
});
