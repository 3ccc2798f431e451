import type {
  BankStatus,
  Connections,
  Deposit,
  DepositPage,
} from "@field/validators/fundraising/integrations";

import { eventually } from "./eventually";
import type { PlaidStandIn, TestItem } from "./plaid-stand-in";
import type { TestCampaign } from "./test-campaign";
import { newCampaign } from "./test-campaign";
import type { TestServer } from "./test-server";

interface LinkedBank extends TestCampaign {
  item: TestItem;
  /** As it stood after its first sync. */
  bank: BankStatus;
  /** Waits for the running sync to end. */
  settled: () => Promise<BankStatus>;
  hook: (
    code: string,
    faults?: Parameters<PlaidStandIn["deliver"]>[2],
  ) => Promise<number>;
  deposits: (query?: string) => Promise<Deposit[]>;
  amounts: () => Promise<string[]>;
}

/** A new campaign that has linked a bank with this history. */
export async function linkedBank(
  server: TestServer,
  plaid: PlaidStandIn,
  changes?: TestItem["changes"],
): Promise<LinkedBank> {
  const campaign = await newCampaign(server);
  const { ok } = campaign.admin;
  const item = plaid.signIn(
    (await ok<{ url: string }>("POST", "/integrations/plaid/link")).url,
    changes,
  );
  await ok("POST", "/integrations/plaid/finish");
  const settled = () =>
    eventually(async () =>
      (await ok<Connections>("GET", "/integrations")).banks.find(
        ({ syncing }) => !syncing,
      ),
    );
  const deposits = async (query = "") =>
    (await ok<DepositPage>("GET", `/deposits${query}`)).deposits;
  return {
    ...campaign,
    item,
    settled,
    deposits,
    bank: await settled(),
    hook: (webhook_code, faults) =>
      plaid.deliver(
        `${server.url}/webhooks/plaid/${campaign.id}`,
        { webhook_code, item_id: item.id },
        faults,
      ),
    amounts: async () => (await deposits()).map(({ amount }) => amount).sort(),
  };
}
