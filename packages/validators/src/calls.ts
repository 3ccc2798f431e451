// What a caller sends and sees.
import { z } from "zod";

import type { AttemptCapture } from "./attempts";
import type { Channel, Outcome, PhoneOutcome, QualityReason } from "./enums";
import type { PhoneProgress } from "./phone";
import { phoneAssignmentIdSchema } from "./phone";
import type {
  CallingHours,
  DialRefusal,
  QueueOrder,
  WaitReason,
} from "./phone-options";
import type { ScriptVersion } from "./script-content";
import type { Voter } from "./voters";

export const claimSchema = phoneAssignmentIdSchema.extend({
  /** Calls whose results are still in the device's outbox. They stay held, but are not returned or counted among the three. */
  finished: z.array(z.uuid()).max(100).optional(),
  /** Asks for the script too, so that the first screen needs one round trip. */
  withScript: z.boolean().optional(),
});

export type ClaimRequest = z.infer<typeof claimSchema>;

export const heldNumberSchema = phoneAssignmentIdSchema.extend({
  phone: z.string().regex(/^\+\d{6,15}$/, "Give the number in E.164."),
});

export const recentCallsSchema = phoneAssignmentIdSchema.extend({
  /** Part of a name, or a number's last digits. */
  search: z.string().trim().max(100).optional(),
});

export interface EarlierContact {
  id: string;
  channel: Channel;
  outcome: Outcome;
  support: number | null;
  quality: boolean;
  qualityReasons: QualityReason[];
  notes: string;
  memberName: string;
  capturedAt: string;
}

export interface CallVoter extends Voter {
  /** The latest five, newest first, and any earlier quality conversation. */
  history: EarlierContact[];
}

export interface Call {
  /** Stays the same while the hold does. A number drawn again gets a new one. */
  id: string;
  phone: string;
  /** Everyone still to be reached on this number, the one it was drawn for first. */
  voters: CallVoter[];
  timeZone: string;
  /** Why this voter is next, ready to show. */
  why: string;
  callBackAt: string | null;
  heldUntil: string;
  /** Null where the assignment allows any time. */
  hoursEndAt: string | null;
}

export interface Wait {
  reason: WaitReason;
  resumesAt: string | null;
}

export interface Claim {
  calls: Call[];
  /** Set exactly when `calls` is empty. */
  wait: Wait | null;
  assignment: {
    id: string;
    name: string;
    order: QueueOrder;
    callingHours: CallingHours | null;
    scriptId: string;
    scriptVersionId: string;
  };
  /** Only where it was asked for. */
  script?: ScriptVersion;
  serverTime: string;
}

export type DialAnswer =
  | { allowed: true; heldUntil: string; hoursEndAt: string | null }
  | { allowed: false; reason: DialRefusal };

export interface RecentCall extends Pick<
  EarlierContact,
  "id" | "support" | "quality" | "qualityReasons" | "notes" | "capturedAt"
> {
  voter: Voter;
  phone: string;
  timeZone: string;
  outcome: PhoneOutcome;
  answers: NonNullable<AttemptCapture["answers"]>;
  scriptVersionId: string | null;
  callBackAt: string | null;
}

export interface Tally {
  /** The caller's own results in this assignment. A conversation is a Talked. */
  mine: { dials: number; conversations: number; qualityConversations: number };
  team: PhoneProgress;
}
