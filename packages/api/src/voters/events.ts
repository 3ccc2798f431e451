import type { CampaignScope } from "@field/db";
import type { Point } from "@field/geo/point";

import { domainEvent } from "../platform/domain-event";
import type { Services, Transact } from "../platform/services";
import type { VoterAreas, VoterRow } from "./records/to-voter";

/** These voters were edited, made inactive or deleted. */
export const votersChanged =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

/** An admin has corrected, restored or merged this voter. */
export const voterCorrected = domainEvent<[scope: CampaignScope, id: string]>();

export const votersDeleted =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

/** An import's undo is about to delete these voters. */
export const votersUndone =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

/** An import, its undo or a county's streets have put voters on the map. */
export const votersPlaced = domainEvent<[transact: Transact]>();

export interface Mover {
  services: Services;
  transact: Transact;
}

/** An admin is moving a voter's home. The answer is the precinct and district there, as far as they are known. */
export const voterMoving = domainEvent<
  [mover: Mover, row: VoterRow, to: Point],
  VoterAreas
>();

/** Another election is current. It is announced again if a crash cuts the move short. */
export const electionChanged = domainEvent<[transact: Transact]>();
export interface VoterMerge {
  kept: { id: string; ordinal: number };
  gone: { id: string; ordinal: number };
  isSameHome: boolean;
  /** The admin who asked. */
  memberId: string;
}

/** Whatever names the voter who is about to go must name the kept one. */
export const votersMerged =
  domainEvent<[scope: CampaignScope, merge: VoterMerge]>();
