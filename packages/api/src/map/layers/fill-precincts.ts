import {
  and,
  arrayContains,
  between,
  eq,
  isNotNull,
  isNull,
  max,
  min,
  ne,
  not,
  or,
  sql,
} from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { layer } from "@field/db/schema/map/layers";
import { voter } from "@field/db/schema/voters/voters";

import type { Transact } from "../../platform/services";
import type { AreaNamer } from "./area-namer";
import { openAreaNamer } from "./area-namer";

const ORDINALS_AT_ONCE = 2_000;

const FOLLOWS_MAP = or(
  eq(voter.isPrecinctFromMap, true),
  and(
    isNull(voter.precinct),
    ne(voter.placement, "zip"),
    not(arrayContains(voter.correctedFields, ["precinct"])),
  ),
);

/** Gives each voter whose file named no precinct the one that their pin is in. It may be repeated. */
export async function fillPrecincts(transact: Transact): Promise<void> {
  const [span] = await transact((scope) =>
    scope.db
      .select({ first: min(voter.ordinal), last: max(voter.ordinal) })
      .from(voter)
      .where(ofCampaign(scope, voter, FOLLOWS_MAP)),
  );
  const { first, last } = span!;
  if (first === null || last === null) return;
  const namer = await openAreaNamer(transact, "precinct");
  for (let from = first; from <= last; from += ORDINALS_AT_ONCE)
    await transact((scope) =>
      fillPage(
        scope,
        between(voter.ordinal, from, from + ORDINALS_AT_ONCE - 1),
        namer,
      ),
    );
}

/** A campaign with no layer is spared the search through its voters. */
export async function fillNewPrecincts(transact: Transact): Promise<void> {
  const layers = await transact(async (scope) =>
    scope.db.$count(layer, ofCampaign(scope, layer)),
  );
  if (layers > 0) await fillPrecincts(transact);
}

async function fillPage(
  scope: CampaignScope,
  page: SQL,
  namer: AreaNamer | undefined,
): Promise<void> {
  const { ordinal, lat, lng, placement, precinct } = voter;
  const voters = await scope.db
    .select({ ordinal, lat, lng, placement, precinct })
    .from(voter)
    .where(ofCampaign(scope, voter, page, FOLLOWS_MAP))
    .orderBy(ordinal)
    .for("no key update");
  const changes = new Map<number, string | null>();
  for (const each of voters) {
    const area = each.placement === "zip" ? undefined : namer?.(each);
    const name = area?.inFiles ?? area?.label ?? null;
    if (name !== each.precinct) changes.set(each.ordinal, name);
  }
  if (changes.size === 0) return;
  const given = sql`${JSON.stringify(Object.fromEntries(changes))}::jsonb`;
  const name = sql`(${given} ->> ${ordinal}::text)`;
  await scope.db
    .update(voter)
    .set({ precinct: name, isPrecinctFromMap: isNotNull(name) })
    .where(ofCampaign(scope, voter, page, sql`${given} ? ${ordinal}::text`));
  scope.touchVoters(changes.keys());
}
