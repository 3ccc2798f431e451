import { ne, not, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";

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
  const changed = await scope.db
    .update(donation)
    .set({ otherCommittee: not(donation.otherCommittee) })
    .where(
      ofCampaign(
        scope,
        donation,
        ne(
          donation.otherCommittee,
          sql`coalesce(${donation.recipientId} <> ${entityId}, false)`,
        ),
      ),
    )
    .returning({ donorId: donation.donorId });
  await recomputeTotals(
    locked,
    changed.map(({ donorId }) => donorId),
  );
  // A wrong id may have turned gifts away.
  if ((await readActBlue(scope))?.sealedKeys)
    await startActBlueSync(services, scope);
}
