import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import type {
  ContactChange,
  ContactDetails,
} from "@field/validators/team/accounts";

import { found, refuse } from "../../platform/errors";
import { changed } from "../../platform/live";
import { toE164 } from "../../platform/to-e164";
import { currentMember, isThisMember } from "./team";

const NO_NUMBER = /* i18n */ "Enter a number with its area code.";

export async function readContactDetails(
  scope: CampaignScope,
  id: string,
): Promise<ContactDetails> {
  const row = found(await currentMember(scope, { id }), "member");
  return {
    mobile: row.mobile,
    email: row.contactEmail,
    asked: row.contactAskedAt !== null,
  };
}

/** With no details, it only notes that they were asked. */
export async function saveContactDetails(
  scope: CampaignScope,
  id: string,
  { mobile, email }: ContactChange,
): Promise<void> {
  const number = mobile === undefined ? undefined : toE164(mobile);
  if (mobile && !number) throw refuse("BAD_REQUEST", `mobile: ${NO_NUMBER}`);
  await scope.db
    .update(member)
    .set({
      mobile: number,
      contactEmail: email === "" ? null : email,
      contactAskedAt: scope.now,
    })
    .where(isThisMember(scope, id));
  changed(scope, "members");
}
