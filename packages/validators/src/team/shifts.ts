import { z } from "zod";

import { timeZoneSchema } from "../platform/time-zone";
import { MAX_SHIFT_WEEKS } from "./account-options";
import { oneLine } from "./accounts";
import {
  createInviteSchema,
  inviteListSchema,
  listedInviteSchema,
  sharedInviteSchema,
  shiftSchema,
} from "./invites";

const LONGEST_MS = 24 * 3_600_000;
const instant = z.iso.datetime({ offset: true });

export const shiftIdSchema = z.object({ id: z.uuid() });

const shiftTermsSchema = z
  .object({
    name: oneLine("Enter the shift's name."),
    start: instant,
    end: instant,
    /** Left out or empty: from home. */
    place: z.string().trim().max(200, "Use at most 200 characters.").nullish(),
    assignmentIds: createInviteSchema.shape.assignmentIds,
  })
  .refine(
    ({ start, end }) => {
      const length = Date.parse(end) - Date.parse(start);
      return length > 0 && length <= LONGEST_MS;
    },
    { path: ["end"], error: "A shift ends after it starts, within 24 hours." },
  );

export const createShiftSchema = shiftTermsSchema.safeExtend({
  /** How many weeks in a row, counting the first. */
  weeks: z.int().min(1).max(MAX_SHIFT_WEEKS).default(1),
  /** Whose clock repeats and mail follow. Left out: the voters'. */
  timeZone: timeZoneSchema.optional(),
});
export type NewShift = z.output<typeof createShiftSchema>;

export const changeShiftSchema = shiftTermsSchema.safeExtend(
  shiftIdSchema.shape,
);
export type ShiftChange = z.output<typeof changeShiftSchema>;

export const cancelShiftSchema = shiftIdSchema.extend({
  laterWeeks: z.boolean().default(false),
});
export type ShiftCancellation = z.output<typeof cancelShiftSchema>;

export const createdShiftSchema = sharedInviteSchema.pick({
  id: true,
  code: true,
  url: true,
});
export type CreatedShift = z.infer<typeof createdShiftSchema>;

export const offeredShiftSchema = shiftSchema.extend({ signedUp: z.boolean() });
export type OfferedShift = z.infer<typeof offeredShiftSchema>;

export const listedShiftSchema = shiftSchema.extend({
  isOver: z.boolean(),
  /** The link, if it works and opens nothing that is for chosen callers. */
  openUrl: z.string().nullable(),
  signUps: z.number(),
  /** How many of those who signed up came. */
  kept: z.number(),
});
export type ListedShift = z.infer<typeof listedShiftSchema>;

export const shiftDetailSchema = shiftSchema.extend({
  isOver: z.boolean(),
  laterWeeks: z.number(),
  /** Null for every open phone bank. */
  assignmentIds: z.array(z.string()).nullable(),
  work: listedInviteSchema.shape.work,
  invite: sharedInviteSchema.extend({
    status: listedInviteSchema.shape.status,
  }),
  reach: inviteListSchema.shape.reach,
  people: z.array(
    z.object({
      memberId: z.string(),
      displayName: z.string(),
      signedUp: z.boolean(),
      came: z.boolean(),
    }),
  ),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;
