import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  bankConnection,
  bankDeposit,
} from "@field/db/schema/fundraising/integrations";

import type { Services } from "../../../platform/services";
import { recordAction } from "../../../team";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { isBank, readBank } from "./banks";
import { unlinkLater } from "./unlink-job";

/** Unlinks a bank and forgets its deposits. Gifts that were made from them stay. */
export async function removeBank(
  { jobs }: Services,
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  await lockDonors(scope);
  const { name, sealedToken } = await readBank(scope, id);
  await scope.db
    .delete(bankDeposit)
    .where(ofCampaign(scope, bankDeposit, eq(bankDeposit.connectionId, id)));
  await scope.db.delete(bankConnection).where(isBank(scope, id));
  await unlinkLater(jobs, scope, sealedToken);
  await recordAction(scope, memberId, "deletion", `Unlinked ${name}`);
}
