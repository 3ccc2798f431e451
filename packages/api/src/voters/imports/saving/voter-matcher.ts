import { toSnakeCase } from "drizzle-orm/casing";

import { VOTER_COLUMNS } from "@field/db";
import type { CampaignScope } from "@field/db";
import { ID_SOURCES } from "@field/validators/voters/import-fields";

import { shownId } from "../rows/person";
import type { Person, Voter } from "../rows/person";

export interface VoterMatcher {
  find(person: Person): Voter | undefined;
  /** Lets a later row of the same batch find this voter. */
  add(voter: Voter): void;
}

/**
 * The ordering is what makes the planner use the column's own index. In a campaign's first import
 * the statistics say that it has no voters, so an index on the campaign alone looks as good.
 */
const lookUpBy = (column: string, type: string): string => `
  select found.* from unnest($2::${type}[]) as wanted (key), lateral (
    select ${VOTER_COLUMNS} from voter
    where campaign_id = $1 and ${column} >= wanted.key and ${column} <= wanted.key
    order by ${column} for no key update) as found`;

const BY_MATCH_KEY = lookUpBy("match_key", "uuid");
/** Only those with a match key can be found. A plain `is not null` could make the planner walk that whole index. */
const ANY_WITHOUT_ID = `
  select 1 from voter where campaign_id = $1 and external_id is null and num_nonnulls(match_key) <> 0
  order by external_id limit 1`;

/** Locks the voters that a batch's people may be. They match by id, and without one by name, birth and address. */
export async function lockMatches(
  { sql, campaignId }: CampaignScope,
  people: Person[],
): Promise<VoterMatcher> {
  const byId = new Map<string, Voter>();
  const byMatchKey = new Map<string, Voter[]>();
  const add = (one: Voter): void => {
    if (one.externalId) byId.set(one.externalId, one);
    if (one.matchKey)
      byMatchKey.set(one.matchKey, [
        ...(byMatchKey.get(one.matchKey) ?? []),
        one,
      ]);
  };
  const lookUp = async (
    query: string,
    keys: (string | null)[],
  ): Promise<void> => {
    const wanted = [...new Set(keys)].filter((key) => key !== null);
    if (wanted.length === 0) return;
    for (const one of await sql<Voter>(query, [campaignId, wanted])) {
      // Rows carry their key as a bare hash, without a uuid's hyphens.
      one.matchKey &&= one.matchKey.replaceAll("-", "");
      if (!one.externalId || !byId.has(one.externalId)) add(one);
    }
  };

  for (const source of ID_SOURCES)
    await lookUp(
      lookUpBy(toSnakeCase(source), "text"),
      people.map(({ ids }) => ids[source]),
    );
  const unmatched = people.filter(
    ({ ids, matchKey }) => matchKey && !byId.has(shownId(ids) ?? ""),
  );
  const anyLacksId =
    unmatched.length > 0 &&
    (await sql(ANY_WITHOUT_ID, [campaignId])).length > 0;
  await lookUp(
    BY_MATCH_KEY,
    unmatched.map(({ ids, matchKey }) =>
      anyLacksId || !shownId(ids) ? matchKey : null,
    ),
  );

  return {
    add,
    find: (person) =>
      byId.get(shownId(person.ids) ?? "") ??
      byMatchKey
        .get(person.matchKey ?? "")
        ?.find((known) => couldBe(known, person)),
  };
}

/** Two ids are two people, however alike. So are a parent and child of one name. */
function couldBe(known: Voter, { ids, birth, home }: Person): boolean {
  const corrected = (field: string): boolean =>
    known.correctedFields.includes(field);
  if (shownId(ids) && known.externalId) return false;
  if (home.zip && known.zip && home.zip !== known.zip && !corrected("zip"))
    return false;
  if (!birth || known.birthYear === null || corrected("dob")) return true;
  if (birth.dob && known.dob) return birth.dob === known.dob;
  return Math.abs(birth.birthYear - known.birthYear) <= 1;
}
