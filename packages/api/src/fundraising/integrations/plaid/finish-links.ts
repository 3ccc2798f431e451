import { subHours } from "date-fns/subHours";
import { and, eq, lt } from "drizzle-orm";

import { pendingBankConnection as pending } from "@field/db/schema/fundraising/integrations";

import type { Services } from "../../../platform/services";
import { transactIn } from "../../../platform/services";
import { unseal } from "../sealed";
import { addBank } from "./add-bank";
import { askPlaid } from "./client";

/** Plaid's page lasts half an hour, and so does the token that it leaves. */
const LINK_HOURS = 1;

/** Adds the bank of every visit to Plaid's page that has ended well, and returns how many. Plaid's webhook and the user both ask for this. */
export async function finishLinks(
  services: Services,
  campaignId: string,
  jobSignal?: AbortSignal,
): Promise<number> {
  const transact = transactIn(services, campaignId);
  const ours = eq(pending.campaignId, campaignId);
  const links = await transact(async ({ db, now }) => {
    await db
      .delete(pending)
      .where(and(ours, lt(pending.createdAt, subHours(now, LINK_HOURS))));
    return db.select().from(pending).where(ours);
  });
  let added = 0;
  for (const link of links) {
    const link_token = await unseal(services, campaignId, link.sealedLinkToken);
    const { link_sessions = [] } = await askPlaid(
      services.settings,
      (plaid, options) => plaid.linkTokenGet({ link_token }, options),
      jobSignal,
    );
    const [result] = link_sessions.flatMap(
      ({ results }) => results?.item_add_results ?? [],
    );
    if (!result) continue;
    // Whoever deletes the row makes the one exchange.
    const claimed = await transact(({ db }) =>
      db
        .delete(pending)
        .where(and(ours, eq(pending.id, link.id)))
        .returning(),
    );
    if (!claimed.length) continue;
    const { public_token } = result;
    const item = await askPlaid(
      services.settings,
      (plaid, options) =>
        plaid.itemPublicTokenExchange({ public_token }, options),
      jobSignal,
    ).catch(async (error: unknown) => {
      await transact(({ db }) => db.insert(pending).values(link));
      throw error;
    });
    await addBank(services, campaignId, item, result);
    added++;
  }
  return added;
}
