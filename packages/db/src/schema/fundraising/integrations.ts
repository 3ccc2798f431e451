// A table whose name ends in `_connection` holds credentials, and is left out of the campaign's export.
import {
  boolean,
  date,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { campaignRow, cents, instant, keyedByCampaign } from "../../columns";

/** One CSV to ask ActBlue for. `until` is exclusive. */
export interface ActBlueReport {
  type: "paid_contributions" | "refunded_contributions";
  from: string;
  until: string;
}

export const actBlueConnection = pgTable(
  "actblue_connection",
  {
    campaignId: uuid().notNull(),
    /** SHA-256 of the webhooks' `username:password`. */
    webhookDigest: text(),
    lastWebhookAt: instant(),
    sealedKeys: text(),
    entityId: text(),
    /** Names the running sync, and is null when there is none. */
    syncId: uuid(),
    /** What that sync has still to fetch. */
    pendingReports: jsonb().$type<ActBlueReport[]>().notNull().default([]),
    /** False until a sync has read the whole history with the present keys and entity id. */
    hasHistory: boolean().notNull().default(false),
    lastSyncAt: instant(),
    lastError: text(),
  },
  (table) => keyedByCampaign(table),
);

/** A Plaid Item: one login at one bank. */
export const bankConnection = pgTable(
  "bank_connection",
  {
    ...campaignRow(),
    itemId: text().notNull(),
    sealedToken: text().notNull(),
    name: text().notNull(),
    /** Institution, name and last digits of each account, by which a second link to one is noticed. */
    accountKeys: text().array().notNull(),
    cursor: text().notNull().default(""),
    syncing: boolean().notNull().default(false),
    needsReconnect: boolean().notNull().default(false),
    /** Plaid will end the link within a week. Syncs work until then, so they say nothing of it. */
    isEnding: boolean().notNull().default(false),
    lastSyncAt: instant(),
    lastError: text(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** Someone has been sent to Plaid's page to link a bank. */
export const pendingBankConnection = pgTable(
  "pending_bank_connection",
  {
    ...campaignRow(),
    sealedLinkToken: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** Money that reached a linked account. It is a gift once a donation has its `sourceRef`. */
export const bankDeposit = pgTable(
  "bank_deposit",
  {
    ...campaignRow(),
    connectionId: uuid().notNull(),
    sourceRef: text().notNull(),
    cents: cents().notNull(),
    date: date().notNull(),
    description: text().notNull(),
    setAside: boolean().notNull().default(false),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    unique("bank_deposit_source_ref").on(table.campaignId, table.sourceRef),
  ],
);
