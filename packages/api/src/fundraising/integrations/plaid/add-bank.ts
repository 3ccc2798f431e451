import type {
  ItemPublicTokenExchangeResponse,
  LinkSessionItemAddResult,
} from "plaid";

import { bankConnection } from "@field/db/schema/fundraising/integrations";

import { refuse } from "../../../platform/errors";
import type { Services } from "../../../platform/services";
import { transactIn } from "../../../platform/services";
import { whileCampaignLasts } from "../../../platform/while-campaign-lasts";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { seal } from "../sealed";
import { readBanks } from "./banks";
import { startBankSync } from "./sync-job";
import { unlinkLater } from "./unlink-job";

/** Keeps a new Item and starts its first sync. One that cannot be kept is removed at Plaid, which would bill for it. */
export async function addBank(
  services: Services,
  campaignId: string,
  { item_id: itemId, access_token }: ItemPublicTokenExchangeResponse,
  { institution, accounts }: LinkSessionItemAddResult,
): Promise<void> {
  const transact = transactIn(services, campaignId);
  const sealedToken = await seal(services, campaignId, access_token);
  const accountKeys = accounts.map(({ name, mask }) =>
    [institution?.institution_id, name, mask].join("/"),
  );
  const name = [
    institution?.name ?? "Bank",
    ...accounts.flatMap(({ mask }) => (mask ? `••${mask}` : [])),
  ].join(" ");
  try {
    await whileCampaignLasts(transact)(async (scope) => {
      await lockDonors(scope);
      const twin = (await readBanks(scope)).find((bank) =>
        bank.accountKeys.some((key) => accountKeys.includes(key)),
      );
      if (twin)
        throw refuse(
          "CONFLICT",
          `${twin.name} is already linked. A second link would show each deposit twice.`,
        );
      const [bank] = await scope.db
        .insert(bankConnection)
        .values({ campaignId, itemId, sealedToken, name, accountKeys })
        .returning();
      await startBankSync(services, scope, bank!.id);
    });
  } catch (error) {
    await transact(async (scope) => {
      // A commit that seemed to fail may have been made.
      if (!(await readBanks(scope)).some((bank) => bank.itemId === itemId))
        await unlinkLater(services.jobs, scope, sealedToken);
    });
    throw error;
  }
}
