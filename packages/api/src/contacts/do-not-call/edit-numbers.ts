import { eq, inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { doNotCall } from "@field/db/schema/phone/banks";
import { formatPhone } from "@field/rules/platform/format-phone";
import { outcomesWith } from "@field/validators/platform/outcomes";

import { domainEvent } from "../../platform/domain-event";
import { found, refuse } from "../../platform/errors";
import { recordAction } from "../../team";
import { toE164 } from "../../voters";

/** These numbers were blocked, or their block was lifted. */
export const blocksChanged =
  domainEvent<[scope: CampaignScope, phones: string[]]>();

interface Block {
  source: "admin" | "file";
  note: string;
  memberId: string;
}

/** Blocks these numbers, and returns how many were new. One that a caller had blocked can no longer be undone by them. */
export async function blockNumbers(
  scope: CampaignScope,
  phones: string[],
  { source, note, memberId }: Block,
): Promise<number> {
  const [counts] = await scope.prepared<{ listed: number }>(
    "select count(*) as listed from do_not_call where campaign_id = $1 and phone = any ($2)",
    [scope.campaignId, phones],
  );
  await scope.prepared(
    `insert into do_not_call (campaign_id, phone, source, note, member_id, created_at)
     select $1, phone, $3, $4, $5, $6 from unnest($2::text[]) as phone
     on conflict (campaign_id, phone) do update
     set source = excluded.source, note = excluded.note, member_id = excluded.member_id
     where do_not_call.source = 'call'`,
    [scope.campaignId, phones, source, note, memberId, scope.now],
  );
  scope.touchDoNotCall();
  await blocksChanged.announce(scope, phones);
  return phones.length - counts!.listed;
}

export async function addNumber(
  scope: CampaignScope,
  memberId: string,
  given: { phone: string; note?: string },
): Promise<{ phone: string }> {
  const phone = toE164(given.phone);
  if (!phone)
    throw refuse("BAD_REQUEST", "Enter a phone number with its area code.");
  const note = given.note ?? "";
  await blockNumbers(scope, [phone], { source: "admin", note, memberId });
  return { phone };
}

/** Lets a number be called again, and records who decided so. */
export async function removeNumber(
  scope: CampaignScope,
  memberId: string,
  typed: string,
): Promise<void> {
  const [removed] = await scope.db
    .delete(doNotCall)
    .where(
      ofCampaign(scope, doNotCall, eq(doNotCall.phone, toE164(typed) ?? typed)),
    )
    .returning({ phone: doNotCall.phone });
  const { phone } = found(removed, "number");
  await scope.db
    .update(attempt)
    .set({ blockLifted: true })
    .where(
      ofCampaign(
        scope,
        attempt,
        eq(attempt.phoneDialled, phone),
        inArray(attempt.outcome, outcomesWith("blocks")),
      ),
    );
  scope.touchDoNotCall();
  await blocksChanged.announce(scope, [phone]);
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Took ${formatPhone(phone)} off the do-not-call list`,
  );
}
