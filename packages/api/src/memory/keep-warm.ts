import { DAY_MS } from "@field/rules/durations";
import type { Role } from "@field/validators/enums";

import type { Chore } from "../jobs";
import type { IndexKind } from "./in-memory";

const ACTIVE_MS = 14 * DAY_MS;

// An import would have every voter read as it is written, and slow it down. They are read once it is over.
const ACTIVE_CAMPAIGNS = `
  select campaign_id as id from member
  where role = any ($1) and last_seen_at > $2 and removed_at is null and not exists (
    select from voter_import where voter_import.campaign_id = member.campaign_id and status = 'running')
  group by campaign_id order by max(last_seen_at) desc`;

/** Builds and follows the index of each campaign where one of its readers lately opened the app, so that none waits for it. */
export function keepWarm<Index>(
  name: string,
  kind: IndexKind<Index>,
  readers: Role[],
  prepare: (index: Index) => unknown,
): Chore {
  return {
    name,
    everyMs: 15_000,
    atStart: true,
    async run(services, stopping) {
      const campaigns = await services.database.sql<{ id: string }>(
        ACTIVE_CAMPAIGNS,
        [readers, new Date(services.now().getTime() - ACTIVE_MS)],
      );
      for (const { id } of campaigns) {
        if (!stopping?.aborted && kind.hasRoom(services, id))
          await prepare(await kind.open(services, id));
      }
    },
  };
}
