import type { CountryCode, LinkTokenCreateRequest, Products } from "plaid";

import { pendingBankConnection } from "@field/db/schema/fundraising/integrations";

import { found } from "../../../platform/errors";
import type { Services } from "../../../platform/services";
import { transactIn } from "../../../platform/services";
import { seal, unseal } from "../sealed";
import { readBank } from "./banks";
import { askPlaid } from "./client";

/** The most that Plaid gives, since it cannot be raised later. */
const HISTORY_DAYS = 730;

/** The address of Plaid's own page, where someone links a new bank or signs in again to a linked one. */
export async function startLink(
  services: Services,
  campaignId: string,
  bankId?: string,
): Promise<{ url: string }> {
  const transact = transactIn(services, campaignId);
  const bank = bankId
    ? await transact((scope) => readBank(scope, bankId))
    : undefined;
  const request: LinkTokenCreateRequest = {
    client_name: "Campaign Field",
    language: "en",
    country_codes: ["US" as CountryCode],
    user: { client_user_id: campaignId },
    webhook: `${services.settings.PUBLIC_URL}/webhooks/plaid/${campaignId}`,
    hosted_link: {},
    ...(bank
      ? { access_token: await unseal(services, campaignId, bank.sealedToken) }
      : {
          products: ["transactions" as Products],
          transactions: { days_requested: HISTORY_DAYS },
        }),
  };
  const link = await askPlaid(services.settings, (plaid, options) =>
    plaid.linkTokenCreate(request, options),
  );
  if (!bank) {
    const sealedLinkToken = await seal(services, campaignId, link.link_token);
    await transact(({ db, now }) =>
      db
        .insert(pendingBankConnection)
        .values({ campaignId, sealedLinkToken, createdAt: now }),
    );
  }
  return { url: found(link.hosted_link_url, "page at Plaid") };
}
