// What an assignment knows of its entries as a whole.
import { uniq } from "es-toolkit";

import type { CampaignScope } from "@field/db";

import type { EntryFacts } from "./derive-entries";

const NOTE = `
  update phone_assignment set phone_count = phone_count + $5,
    time_zones = array(select distinct unnest(time_zones || $3::text[])),
    languages = array(select distinct unnest(languages || $4::text[]))
  where campaign_id = $1 and id = $2 and not (time_zones @> $3 and languages @> $4 and $5 = 0)`;

const RECOUNT = `
  update phone_assignment set voter_count = entries.voters, phone_count = entries.phones
  from (select count(*) as voters, count(*) filter (where has_phone) as phones
        from queue_entry where campaign_id = $1 and assignment_id = $2) entries
  where campaign_id = $1 and id = $2`;

/** Adds these entries' zones and languages to those that the assignment draws from. */
export async function noteEntries(
  scope: CampaignScope,
  assignmentId: string,
  entries: Pick<EntryFacts, "timeZone" | "language">[],
  phonesGained = 0,
): Promise<void> {
  await scope.prepared(NOTE, [
    scope.campaignId,
    assignmentId,
    uniq(entries.map(({ timeZone }) => timeZone)),
    uniq(entries.map(({ language }) => language)),
    phonesGained,
  ]);
}

export async function noteDroppedEntry(
  scope: CampaignScope,
  assignmentId: string,
  hadPhone: boolean,
): Promise<void> {
  await scope.sql(
    "update phone_assignment set voter_count = voter_count - 1, phone_count = phone_count - $3 where campaign_id = $1 and id = $2",
    [scope.campaignId, assignmentId, Number(hadPhone)],
  );
}

export async function recountEntries(
  scope: CampaignScope,
  assignmentId: string,
): Promise<void> {
  await scope.sql(RECOUNT, [scope.campaignId, assignmentId]);
}

/** Tells the standings of every server process to read the whole queue again. It locks the assignment. */
export async function reviseQueue(
  scope: CampaignScope,
  assignmentId: string,
): Promise<void> {
  await scope.prepared(
    "update phone_assignment set revision = revision + 1 where campaign_id = $1 and id = $2",
    [scope.campaignId, assignmentId],
  );
}
