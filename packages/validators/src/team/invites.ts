import { z } from "zod";

import { ROLES } from "../platform/enums";
import {
  DEFAULT_INVITE_USES,
  INVITE_STATUSES,
  INVITE_USES_MESSAGE,
  MAX_INVITE_USES,
} from "./account-options";
import { displayNameSchema } from "./accounts";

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
  /** Needed with a return code when signed in: its member and this account are one person. */
  samePerson: z.boolean().optional(),
  /** From opening the link or the form, by the device's clock. A bad figure never stops a join. */
  secondsTaken: z.number().min(0).max(86_400).optional().catch(undefined),
});
export type JoinRequest = z.output<typeof joinSchema>;

export const sharedInviteSchema = z.object({
  id: z.string(),
  code: z.string(),
  url: z.string(),
  role: z.enum(ROLES),
  maxUses: z.number(),
  expiresAt: z.string(),
  /** Set where the typed code lapses before the link. */
  codeExpiresAt: z.string().optional(),
});
export type SharedInvite = z.infer<typeof sharedInviteSchema>;

export const inviteFiguresSchema = z.object({
  /** How many of those who joined went on to a first call, door or signature. */
  started: z.number(),
  /** How many worked again, 12 hours or more after their first. */
  cameBack: z.number(),
  /** From opening the link or form to joining. Null until someone has joined through the app. */
  medianSeconds: z.number().nullable(),
});
export type InviteFigures = z.infer<typeof inviteFiguresSchema>;

export const listedInviteSchema = sharedInviteSchema
  .extend(inviteFiguresSchema.shape)
  .extend({
    status: z.enum(INVITE_STATUSES),
    joined: z.number(),
    shiftName: z.string().nullable(),
    everyPhoneBank: z.boolean(),
    /** The names of the open assignments that a newcomer would get now. */
    work: z.array(z.string()),
  });
export type ListedInvite = z.infer<typeof listedInviteSchema>;

export const inviteListSchema = z.object({
  invites: z.array(listedInviteSchema),
  reach: z.enum(["this_machine", "plain_http", "https"]),
});

export const arrivalsSchema = z.object({
  joined: z.number(),
  newest: z.array(z.object({ id: z.string(), displayName: z.string() })),
});
export type Arrivals = z.infer<typeof arrivalsSchema>;

export const shiftSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for from home. */
  place: z.string().nullable(),
  start: z.string(),
  end: z.string(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const invitePreviewSchema = z.object({
  campaignName: z.string(),
  role: z.enum(ROLES),
  /** Set for a return code or a current member, who need not be asked their name. */
  returningName: z.string().nullable(),
  /** It reopens a membership other than that of whoever is signed in. */
  isReturnCode: z.boolean(),
  /** What joining signs up for. */
  shift: shiftSchema.optional(),
  /** On the day, where a member who has signed up goes instead. */
  work: z.object({ campaignId: z.string(), path: z.string() }).optional(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const flyerWordsSchema = z.object({
  campaignName: z.string(),
  code: z.string(),
  url: z.string(),
  expiresAt: z.string(),
});
export type FlyerWords = z.infer<typeof flyerWordsSchema>;

export const joinedSchema = z.object({
  token: z.string(),
  campaignId: z.string(),
  memberId: z.string(),
  role: z.enum(ROLES),
});
export type Joined = z.infer<typeof joinedSchema>;
