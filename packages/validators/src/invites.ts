import { z } from "zod";

import {
  DEFAULT_INVITE_USES,
  INVITE_USES_MESSAGE,
  MAX_INVITE_USES,
} from "./account-options";
import { displayNameSchema } from "./accounts";
import { ROLES } from "./enums";

export const createInviteSchema = z.object({
  role: z.enum(ROLES),
  /** Left out, whoever joins gets every open phone assignment, later ones too. */
  assignmentIds: z.array(z.uuid()).max(1_000).optional(),
  maxUses: z
    .int(INVITE_USES_MESSAGE)
    .min(1, INVITE_USES_MESSAGE)
    .max(MAX_INVITE_USES, INVITE_USES_MESSAGE)
    .default(DEFAULT_INVITE_USES),
});
export type NewInvite = z.output<typeof createInviteSchema>;

export const inviteIdSchema = z.object({ id: z.uuid() });

export const inviteEntrySchema = z.object({
  /** As typed, or a whole pasted link. */
  code: z.string("Enter your invite code.").max(1_000),
  key: z.string().max(200).optional(),
});

export const joinSchema = inviteEntrySchema.extend({
  /** Not needed with a return code, or by someone who is already a member. */
  name: displayNameSchema.optional(),
  requestId: z.uuid().optional(),
  /** From opening the link or the form, by the device's clock. A bad figure never stops a join. */
  secondsTaken: z.number().min(0).max(86_400).optional().catch(undefined),
});
export type JoinRequest = z.output<typeof joinSchema>;
