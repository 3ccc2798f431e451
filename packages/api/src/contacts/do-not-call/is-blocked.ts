import { traitSql } from "@field/validators/platform/outcomes";

/** SQL: this number is on the do-not-call list, or this voter asked for no calls on another. `$1` is the campaign. */
export function isBlocked(phone: string, voterId: string): string {
  return `(exists (select from do_not_call listed where listed.campaign_id = $1 and listed.phone = ${phone} offset 0)
    or exists (select from (select * from attempt own where own.campaign_id = $1 and own.voter_id = ${voterId} offset 0) asked
               where asked.stands and ${traitSql("blocks", "asked.outcome")} and not asked.block_lifted))`;
}
