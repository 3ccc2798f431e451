import type { Filters } from "@field/validators/map/filters";
import type { Bands } from "@field/validators/map/map-options";
import { isValues } from "@field/validators/map/map-options";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";

import { ballotCodeSql } from "../voters";
import { KEPT_COLUMNS } from "./varied-voters";

const quoted = (values: (string | number)[]): string =>
  values.map((value) => `'${value}'`).join();

const latest = (what: string, where = "true"): string =>
  `(select ${what} from attempt where campaign_id = $1 and voter_id = voter.id and stands and ${where} order by captured_at desc limit 1)`;

/** Null among the values chooses the voters who have none. */
const any = <Value>(
  column: string,
  values: (Value | null)[],
  test: (value: Value) => string,
): string[] =>
  values.length > 0
    ? [
        `(${values.map((value) => (value === null ? `${column} is null` : test(value))).join(" or ")})`,
      ]
    : [];

const anyOf = (
  column: string,
  values: (string | number | null)[] = [],
): string[] => any(column, values, (value) => `${column} = '${value}'`);

const within = (column: string, bands: Bands<number | string> = []): string[] =>
  any(
    column,
    [bands]
      .flat()
      .filter((band) => band === null || Object.keys(band).length > 0),
    ({ min = "-infinity", max = "infinity" }) =>
      `${column} between '${min}' and '${max}'`,
  );

const is = (condition: string, wanted: boolean | undefined): string[] =>
  wanted === undefined ? [] : [`(${condition}) = ${wanted}`];

const listed = (wanted: boolean, ids: string[] = []): string[] =>
  ids.length > 0
    ? is(
        `ordinal in (select unnest(voter_ordinals) from saved_list where campaign_id = $1 and id in (${quoted(ids)}))`,
        wanted,
      )
    : [];

const TAGS =
  "(select array_agg(tag) from voter_tag where campaign_id = $1 and ordinal = voter.ordinal)";

function kept(key: string): string {
  const at = KEPT_COLUMNS.findIndex(({ column }) => column === key);
  const type = { number: "float8", date: "date", choice: "text", text: "text" }[
    KEPT_COLUMNS[at]!.kind
  ];
  return `(select nullif(nullif((string_to_array(cells, chr(127)))[${at + 1}], ''), 'n/a')::${type}
    from kept_row where campaign_id = $1 and ordinal = voter.ordinal)`;
}

/** The voter index's oracle: a test's own filters, other than areas and shapes, as a plain condition on `voter` in campaign `$1`. */
export function filtersAsSql(filters: Filters, today: string): string {
  const {
    contact,
    answers = {},
    tags = [],
    fields = {},
    ballots = [],
  } = filters;
  const age = `coalesce(date_part('year', age('${today}'::date, dob)), ${today.slice(0, 4)} - birth_year)`;
  const contacted = `outcome in ('talked', 'refused', 'call_back')
    and captured_at >= '${contact?.since ?? "1900-01-01"}'::timestamp at time zone voter.time_zone`;
  return [
    "campaign_id = $1 and active",
    ...anyOf("party", filters.parties),
    ...anyOf("gender", filters.genders),
    ...anyOf("precinct", filters.precincts),
    ...anyOf("district", filters.districts),
    ...anyOf(latest("support", "support is not null"), filters.statedSupport),
    ...anyOf(latest("outcome"), filters.lastOutcomes),
    ...within(age, filters.age),
    ...within("vote_history_count::float8", filters.voteHistoryCount),
    ...within("support_score::float8", filters.supportScore),
    ...is("phone is not null", filters.hasPhone),
    ...is("already_voted", filters.alreadyVoted),
    ...is(`exists ${latest("1", "quality")}`, filters.quality),
    ...is(`exists ${latest("1", contacted)}`, contact?.contacted),
    ...anyOf("language", filters.languages),
    ...any(TAGS, tags, (tag) => `'${tag}' = any (${TAGS}::text[])`),
    ...Object.entries(fields).flatMap(([key, filter]) =>
      isValues(filter)
        ? anyOf(kept(key), filter.values)
        : within(kept(key), filter),
    ),
    ...ballots.flatMap(({ electionId, statuses }) =>
      anyOf(
        ballotCodeSql(`'${electionId}'`, "voter.ordinal"),
        statuses.map((status) => BALLOT_STATUSES.indexOf(status)),
      ),
    ),
    ...listed(true, filters.inLists),
    ...listed(false, filters.notInLists),
    ...Object.entries(answers).flatMap(([key, options]) => {
      const answer = latest(`answers -> '${key}'`, `answers ? '${key}'`);
      return any(answer, options, (option) => `${answer} ? '${option}'`);
    }),
  ].join(" and ");
}
