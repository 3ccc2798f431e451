import type { CampaignScope } from "@field/db";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { ResultEffects } from "@field/validators/contacts/scripts";
import type { Channel } from "@field/validators/platform/enums";
import type { Outcome } from "@field/validators/platform/outcomes";

import type { Membership } from "../../platform/identify";

export interface PlacedCapture extends AttemptCapture {
  voterOrdinal: number;
}

export interface Permit {
  /** The earliest that the capture can have been made, whatever the device's clock says. */
  notBefore: Date;
  /** How many captures about the voter the sender has uploaded since then. */
  logged: number;
  phoneDialled: string | null;
  /** Used where the capture names none. */
  scriptVersionId: string | null;
}

interface Refusal {
  reason: string;
}

export interface StoredAttempt {
  id: string;
  voterOrdinal: number;
  assignmentId: string;
  channel: Channel;
  outcome: Outcome | null;
  supersedes: string | null;
  quality: boolean;
  effects: ResultEffects | null;
  phoneDialled: string | null;
}

export interface AttemptChanges {
  /** New in this batch, undos included. */
  added: StoredAttempt[];
  /** Those that stopped standing, stand again, or may have a new date. A new one can be among them. */
  rejudged: StoredAttempt[];
}

/** What phone banks and turfs each add to the one write path for captures. */
export interface AttemptChannel {
  /** Answers for each of this channel's captures, in their order. */
  authorize(
    scope: CampaignScope,
    member: Membership,
    captures: PlacedCapture[],
  ): Promise<(Permit | Refusal)[]>;
  /** Brings the channel's own state up to date. It sees every channel's changes: a move learnt at a door also ends calls. */
  settle?(
    scope: CampaignScope,
    memberId: string,
    changes: AttemptChanges,
  ): Promise<void>;
}

/** Filled in `register.ts`. */
export const attemptChannels = {} as Record<Channel, AttemptChannel>;
