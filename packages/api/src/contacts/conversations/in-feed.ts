import { traitSql } from "@field/validators/platform/outcomes";

/** A condition on attempt `a`. It is worded exactly as the partial index is, so that the feed never reads other calls. */
export const IN_FEED = `a.campaign_id = $1 and a.stands and (a.quality or ${traitSql("opensFollowUp", "a.outcome")})`;
