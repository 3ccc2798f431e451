import { toSnakeCase } from "drizzle-orm/casing";

import { arrayParameter, VOTER_COLUMNS } from "@field/db";
import type { CampaignScope } from "@field/db";
import type { formerVoter } from "@field/db/schema/voters/voters";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import type { Voter } from "../rows/person";
import { IDENTITY_COLUMNS } from "./same-person";
import type { Identity } from "./same-person";

export type FormerVoter = Omit<typeof formerVoter.$inferSelect, "campaignId">;

const KEY_TYPES: Partial<Record<keyof Identity, string>> = {
  matchKey: "uuid",
  ordinal: "int",
};

export interface VoterLookups<Known> {
  scope: CampaignScope;
  by: (column: keyof Identity, keys: (string | number)[]) => Promise<Known[]>;
  byBirth: (people: { dob: string; lastName: string }[]) => Promise<Known[]>;
}

/** Whole voters, held against other writers until the transaction ends. */
export const lockingLookups = (scope: CampaignScope): VoterLookups<Voter> =>
  lookups(scope, VOTER_COLUMNS, "for no key update");

export const readingLookups = (scope: CampaignScope): VoterLookups<Voter> =>
  lookups(scope, VOTER_COLUMNS);

export const identityLookups = (scope: CampaignScope): VoterLookups<Identity> =>
  lookups(
    scope,
    IDENTITY_COLUMNS.map((key) => `${toSnakeCase(key)} as "${key}"`).join(),
  );

function lookups<Known>(
  scope: CampaignScope,
  columns: string,
  lock = "",
): VoterLookups<Known> {
  // The range and its ordering make the planner use the column's own index. In a campaign's first
  // import the statistics say that it has no voters, so an index on the campaign alone looks as good.
  const matching = (column: string, also = "true"): string => `lateral (
    select ${columns} from voter
    where campaign_id = $1 and ${also} and ${column} >= wanted.key and ${column} <= wanted.key
    order by ${column} ${lock}) as found`;
  return {
    scope,
    by: async (column, keys) =>
      keys.length === 0
        ? []
        : scope.sql<Known>(
            `select found.* from unnest($2::${KEY_TYPES[column] ?? "text"}[]) as wanted (key), ${matching(toSnakeCase(column))}`,
            [scope.campaignId, arrayParameter([...new Set(keys)])],
          ),
    byBirth: async (people) =>
      people.length === 0
        ? []
        : scope.sql<Known>(
            `select found.* from unnest($2::date[], $3::text[]) as wanted (born, key), ${matching("last_name", "dob = wanted.born")}`,
            [
              scope.campaignId,
              people.map(({ dob }) => dob),
              people.map(({ lastName }) => lastName),
            ],
          ),
  };
}

/** What the campaign has that is worth looking in: each source's lowest id, or null if no voter has one. */
export type Holdings = Record<IdSource, string | null> & {
  hasFormerVoters: boolean;
};

const lowestId = (source: IdSource, column = toSnakeCase(source)): string =>
  `(select ${column} from voter where campaign_id = $1 and ${column} is not null order by ${column} limit 1) as "${source}"`;

const HOLDINGS = `select ${ID_SOURCES.map((source) => lowestId(source)).join()},
  exists (select from former_voter where campaign_id = $1) as "hasFormerVoters"`;

export async function readHoldings({
  sql,
  campaignId,
}: CampaignScope): Promise<Holdings> {
  return (await sql<Holdings>(HOLDINGS, [campaignId]))[0]!;
}

/** Whether a voter from this ordinal on, whom a name could find, has no id of the source. */
export async function anyoneLacks(
  { sql, campaignId }: CampaignScope,
  source: IdSource,
  from: number,
): Promise<boolean> {
  const found = await sql(
    `select from voter
     where campaign_id = $1 and ordinal >= $2 and ${toSnakeCase(source)} is null and num_nonnulls(match_key, dob) <> 0
     order by ordinal limit 1`,
    [campaignId, from],
  );
  return found.length > 0;
}

export function readFormerVoters(
  { sql, campaignId }: CampaignScope,
  keys: string[],
): Promise<FormerVoter[]> {
  return sql(
    `select key, ordinal, merged_into as "mergedInto", birth_year as "birthYear", id_sources as "idSources"
     from former_voter where campaign_id = $1 and key = any ($2)`,
    [campaignId, keys],
  );
}
