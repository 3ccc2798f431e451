/** SQL: the number in this column is one that may be dialled. `$1` is the campaign. */
export function isDialable(column: string): string {
  return `${column} is not null and not exists (select from do_not_call b where b.campaign_id = $1 and b.phone = ${column})`;
}

/** SQL: the donor `d` may be called. */
export const IS_CALLABLE = `d.contact_preference <> 'none' and ${isDialable("d.phone")}`;

/** SQL: when the donor `d` is to be called back, if their latest call asked for that. */
export const CALLBACK_AT =
  "(select callback_at from call_log c where c.campaign_id = $1 and c.donor_id = d.id order by logged_at desc limit 1)";

/** SQL: 0 for a donor `d` whose call-back is due at this time, 1 for one never called, and 2 for the rest. */
export function callingTurn(now: string): string {
  return `case when ${CALLBACK_AT} <= ${now} then 0
    when exists (select from call_log l where l.campaign_id = $1 and l.donor_id = d.id) then 2 else 1 end`;
}
