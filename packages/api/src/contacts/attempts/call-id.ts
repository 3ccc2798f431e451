export const MOST_CORRECTIONS = 100;

/** SQL for the first capture in the line of corrections that ends at attempt `a`: the call's lasting identity. `$1` is the campaign. */
export const CALL_ID = `
  case when a.supersedes is null then a.id else (
    with recursive earlier(id, depth) as (
      select a.supersedes, 1
      union all
      select e.supersedes, depth + 1 from earlier
      join attempt e on e.campaign_id = $1 and e.id = earlier.id
      where e.supersedes is not null and depth < ${MOST_CORRECTIONS})
    select id from earlier order by depth desc limit 1) end`;
