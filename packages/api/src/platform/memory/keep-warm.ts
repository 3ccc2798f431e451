import { DAY_MS } from "@field/rules/platform/durations";
import type { Role } from "@field/validators/platform/enums";

import type { Chore } from "../jobs/job";
import { transactIn } from "../services";
import type { Transact } from "../services";
import type { IndexKind } from "./in-memory";

const ACTIVE_MS = 14 * DAY_MS;

// An import would have every voter read as it is written, and slow it down. They are read once it is over.
const ACTIVE_CAMPAIGNS = `
  select campaign_id as id from member
  where role = any ($1) and last_seen_at > $2 and removed_at is null and not exists (
    select from voter_import where voter_import.campaign_id = member.campaign_id and status = 'running')
  group by campaign_id order by max(last_seen_at) desc`;

interface Warming<Index> {
  /** Works out what its first reader would otherwise wait for. */
  prepare?: (index: Index) => unknown;
  partsOf?: (transact: Transact) => Promise<string[]>;
  everyMs?: number;
}

/** Builds and follows the index of each campaign where one of its readers lately opened the app, so that none waits for it. */
export function keepWarm<Index>(
  name: string,
  kind: IndexKind<Index>,
  readers: Role[],
  {
    prepare,
    partsOf = () => Promise.resolve([""]),
    everyMs = 15_000,
  }: Warming<Index> = {},
): Chore {
  return {
    name,
    everyMs,
    atStart: true,
    async run(services, stopping) {
      const campaigns = await services.database.sql<{ id: string }>(
        ACTIVE_CAMPAIGNS,
        [readers, new Date(services.now().getTime() - ACTIVE_MS)],
      );
      for (const { id } of campaigns)
        for (const partId of await partsOf(transactIn(services, id))) {
          if (stopping?.aborted || !kind.hasRoom(services, id, partId))
            continue;
          const index = await kind.open(services, id, partId);
          await prepare?.(index);
        }
    },
  };
}
