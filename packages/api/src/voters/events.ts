import type { CampaignScope } from "@field/db";

import { domainEvent } from "../platform/domain-event";

/** These voters were edited, made inactive or deleted. */
export const votersChanged =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();

export const votersDeleted =
  domainEvent<[scope: CampaignScope, ordinals: number[]]>();
