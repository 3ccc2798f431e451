import { isBlocked } from "../../contacts";

/** SQL: this number may be dialled for someone who is this voter, or no voter. `$1` is the campaign. */
export function isDialable(phone: string, voterId: string): string {
  return `${phone} is not null and not ${isBlocked(phone, voterId)}`;
}

/** SQL: the donor `d` may be called. */
export const IS_CALLABLE = `d.contact_preference <> 'none' and ${isDialable("d.phone", "d.voter_id")}`;

/** SQL: when the donor `d` is to be called back, if their latest call asked for that. */
export const CALLBACK_AT =
  "(select callback_at from call_log c where c.campaign_id = $1 and c.donor_id = d.id order by logged_at desc limit 1)";

/** SQL: 0 for a donor `d` whose call-back is due at this time, 1 for one never called, and 2 for the rest. */
export function callingTurn(now: string): string {
  return `case when ${CALLBACK_AT} <= ${now} then 0
    when exists (select from call_log l where l.campaign_id = $1 and l.donor_id = d.id) then 2 else 1 end`;
}
