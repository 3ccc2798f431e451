import type { CampaignScope } from "@field/db";

import type { Services } from "../../../platform/services";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { recomputeTotals } from "../../donors/ledger/recompute-totals";
import { readActBlue, saveActBlue } from "./connection";
import { startActBlueSync } from "./start-sync";

/** Says which recipient is the campaign. Gifts already stored for any other stop counting, and count again if it is changed back. */
export async function setEntity(
  services: Services,
  scope: CampaignScope,
  entityId: string | null,
): Promise<void> {
  const locked = await lockDonors(scope);
  await saveActBlue(scope, { entityId, hasHistory: false, syncId: null });
  const changed = await scope.sql<{ donorId: string }>(
    `update donation set other_committee = not other_committee
     where campaign_id = $1 and other_committee <> coalesce(recipient_id <> $2, false) returning donor_id as "donorId"`,
    [scope.campaignId, entityId],
  );
  await recomputeTotals(
    locked,
    changed.map(({ donorId }) => donorId),
  );
  // A wrong id may have turned gifts away.
  if ((await readActBlue(scope))?.sealedKeys)
    await startActBlueSync(services, scope);
}
