import type { Filters } from "@field/validators/map/filters";

import { filtersAsSql } from "./filters-as-sql";

/** The area table's oracle: for each active voter of campaign `$1`, whether each column counts them. */
export function areaTableAsSql(
  chips: Filters,
  today: string,
  pastElectionId?: string,
): string {
  const is = (filters: Filters): string =>
    `(${filtersAsSql(filters, today)}) is true`;
  const turnout = pastElectionId
    ? `(${is({ ballots: [{ electionId: pastElectionId, statuses: ["accepted"] }] })})::int`
    : "coalesce(vote_history_count, avg(vote_history_count) over ())";
  return `
    select lng, lat, placement, district, true as voters, matching, (${turnout})::float8 as turnout,
      ${is({ statedSupport: [4, 5] })} as supporters,
      matching and not ${is({ lastOutcomes: [null] })} as attempted,
      matching and ${is({ contact: { contacted: true } })} as contacted,
      matching and ${is({ quality: true })} as quality,
      matching and already_voted as ballots,
      (select split_part(cells, chr(127), 1) from kept_row where campaign_id = $1 and ordinal = voter.ordinal) as ward
    from (select *, ${is(chips)} as matching from voter where campaign_id = $1 and active offset 0) voter`;
}
