// Conditions on attempt `a`, in a query whose $1 is the campaign.
import { CALL_ID } from "../../../contacts";

/** A condition on `voter`. */
export const IS_VAN_ID = "van_id is not null";

// As `exists`, it would be planned as a read of every voter.
export const HAS_VAN_ID = `(
  select ${IS_VAN_ID} from voter where campaign_id = $1 and id = a.voter_id)`;

const NOT_EXPORTED = `not exists (
  select from van_export_row where campaign_id = $1 and call_id = ${CALL_ID})`;

const WAS_EXPORTED =
  "exists (select from van_export_row where campaign_id = $1 and attempt_id = a.id)";

export const READY = `a.stands and ${NOT_EXPORTED} and ${HAS_VAN_ID}`;
export const WITHOUT_VAN_ID = `a.stands and ${NOT_EXPORTED} and not ${HAS_VAN_ID}`;
export const WITHDRAWN = `not a.stands and ${WAS_EXPORTED}`;
export const CORRECTED = `a.stands and not ${WAS_EXPORTED} and not ${NOT_EXPORTED}`;
