import type { CampaignScope } from "@field/db";
import type {
  LivePlace,
  PublishedEvent,
} from "@field/validators/platform/live";

import { domainEvent } from "../platform/domain-event";
import type { Membership } from "../platform/identify";
import type { JobQueue } from "../platform/jobs/job-queue";
import type { LiveWindow } from "../platform/live";
import type { Services } from "../platform/services";

/** A member was removed, or given a role that sees less. */
export const memberLostAccess =
  domainEvent<[scope: CampaignScope, memberId: string]>();

export const memberRetired =
  domainEvent<[scope: CampaignScope, memberId: string]>();

export const membersMerged =
  domainEvent<[scope: CampaignScope, twinId: string, keptId: string]>();

/** A campaign is about to be erased, and its rows can still be read. */
export const campaignEnding =
  domainEvent<[jobs: JobQueue, scope: CampaignScope]>();

export interface Arrival extends LivePlace {
  services: Services;
  member: Membership;
  window: LiveWindow;
  /** Aborts when the window's client has gone. */
  signal: AbortSignal | undefined;
}

/** A window asks to follow an assignment. The listener that lets it in answers with its first events. */
export const windowArrived = domainEvent<
  [scope: CampaignScope, arrival: Arrival],
  PublishedEvent[] | undefined
>();
