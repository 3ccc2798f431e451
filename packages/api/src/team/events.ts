import type { CampaignScope } from "@field/db";

import { domainEvent } from "../platform/domain-event";
import type { JobQueue } from "../platform/jobs/job-queue";

/** A member was removed, or given a role that sees less. */
export const memberLostAccess =
  domainEvent<[scope: CampaignScope, memberId: string]>();

export const membersMerged =
  domainEvent<[scope: CampaignScope, twinId: string, keptId: string]>();

/** A campaign is about to be erased, and its rows can still be read. */
export const campaignEnding =
  domainEvent<[jobs: JobQueue, scope: CampaignScope]>();
