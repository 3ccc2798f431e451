import pRetry from "p-retry";
import type { AccountBase, AccountType, Transaction } from "plaid";

import type { Settings } from "@field/env";
import { cutText } from "@field/rules/platform/wording";

import { refuse } from "../../../platform/errors";
import { askPlaid, plaidCodeOf } from "./client";

const PAGE_SIZE = 500;
const MAX_PAGES = 400;
const RESTARTS = 3;
const DEBTS = ["credit", "loan"] as AccountType[];

export interface BankChanges {
  /** By `sourceRef`. Null for a transaction that is gone, or is not a deposit. */
  deposits: Map<
    string,
    { cents: number; date: string; description: string } | null
  >;
  cursor: string;
}

// Money in is negative. A pending row comes again, under a new id, once it posts.
// On a card or a loan, money in is the campaign's own repayment.
const isDeposit = (
  { account_id, amount, pending, iso_currency_code }: Transaction,
  accounts: AccountBase[],
): boolean =>
  amount < 0 &&
  !pending &&
  (iso_currency_code ?? "USD") === "USD" &&
  !accounts.some(
    (account) =>
      account.account_id === account_id && DEBTS.includes(account.type),
  );

async function readPages(
  settings: Settings,
  access_token: string,
  cursor: string,
  signal: AbortSignal,
): Promise<BankChanges> {
  const deposits: BankChanges["deposits"] = new Map();
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const request = {
      access_token,
      count: PAGE_SIZE,
      ...(cursor && { cursor }),
    };
    const page = await askPlaid(
      settings,
      (plaid, options) => plaid.transactionsSync(request, options),
      signal,
    );
    for (const row of [...page.added, ...page.modified])
      deposits.set(
        `plaid:${row.transaction_id}`,
        isDeposit(row, page.accounts)
          ? {
              cents: Math.round(-row.amount * 100),
              date: row.date,
              description: cutText(row.name, 200),
            }
          : null,
      );
    for (const { transaction_id } of page.removed)
      deposits.set(`plaid:${transaction_id}`, null);
    cursor = page.next_cursor || cursor;
    if (!page.has_more) return { deposits, cursor };
  }
  throw refuse(
    "BAD_GATEWAY",
    "The bank sent more transactions than one sync can take.",
  );
}

/** Everything since the cursor. If the bank's data changes between pages, it starts again from that cursor. */
export function fetchChanges(
  settings: Settings,
  accessToken: string,
  cursor: string,
  signal: AbortSignal,
): Promise<BankChanges> {
  return pRetry(() => readPages(settings, accessToken, cursor, signal), {
    retries: RESTARTS,
    minTimeout: settings.DONOR_SYNC_PAUSE_MS,
    signal,
    shouldRetry: (error) =>
      plaidCodeOf(error) === "TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION",
  });
}
