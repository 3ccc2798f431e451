import { groupBy } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { CampaignScope } from "@field/db";
import { columnsNamedIn } from "@field/rules/contacts/merge-fields";
import {
  languagesOf,
  scriptIn,
} from "@field/rules/contacts/script-translation";
import type { KeptValue } from "@field/validators/voters/voters";

import { keptCellSql } from "../../voters";
import { loadScriptVersions } from "./load-script";

/** By script version, which never changes. */
const namedColumns = new LRUCache<string, string[]>({ max: 5_000 });

const VALUES = `
  select ordinal, key, label, kind, is_shown as "isShown", ${keptCellSql("slot")} as value
  from kept_field f, kept_row r
  where f.campaign_id = $1 and r.campaign_id = $1 and ordinal = any ($2)
    and (is_shown or replace(key, '_', '') = any ($3))
  order by slot`;

/** All that a volunteer is told of these voters' kept columns: those that the script names, and those that an admin shows. */
export async function keptOnCards(
  scope: CampaignScope,
  scriptVersionIds: string[],
  ordinals: number[],
): Promise<(ordinal: number) => KeptValue[] | undefined> {
  const named: string[] = [];
  for (const id of new Set(scriptVersionIds)) {
    const columns =
      namedColumns.get(id) ??
      columnsNamedIn(
        (await loadScriptVersions(scope, [id])).flatMap((script) =>
          languagesOf(script).map((language) => scriptIn(script, language)),
        ),
      );
    namedColumns.set(id, columns);
    named.push(...columns);
  }
  const rows = await scope.prepared<KeptValue & { ordinal: number }>(VALUES, [
    scope.campaignId,
    ordinals,
    named,
  ]);
  const byVoter = groupBy(
    rows.filter(({ value }) => value),
    ({ ordinal }) => ordinal,
  );
  return (ordinal) => byVoter[ordinal];
}
