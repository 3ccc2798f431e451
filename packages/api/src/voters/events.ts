import type { CampaignScope } from "@field/db";

import { domainEvent } from "../platform/domain-event";
import type { Transact } from "../platform/services";

/** These voters were edited, made inactive or deleted. */
export const votersChanged =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

export const votersDeleted =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

/** Another election is current. It is announced again if a crash cuts the move short. */
export const electionChanged = domainEvent<[transact: Transact]>();
export interface VoterMerge {
  kept: { id: string; ordinal: number };
  gone: { id: string; ordinal: number };
  /** The admin who asked. */
  memberId: string;
}

/** Whatever names the voter who is about to go must name the kept one. */
export const votersMerged =
  domainEvent<[scope: CampaignScope, merge: VoterMerge]>();
