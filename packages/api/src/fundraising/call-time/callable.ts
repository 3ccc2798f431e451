/** SQL: the number in this column is one that may be dialled. `$1` is the campaign. */
export function isDialable(column: string): string {
  return `${column} is not null and not exists (select from do_not_call b where b.campaign_id = $1 and b.phone = ${column})`;
}

/** SQL: the donor `d` may be called. */
export const IS_CALLABLE = `d.contact_preference <> 'none' and ${isDialable("d.phone")}`;

/** SQL: the donor `d` has a result in some block. */
export const WAS_CALLED =
  "exists (select from call_log l where l.campaign_id = $1 and l.donor_id = d.id)";
