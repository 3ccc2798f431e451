// Global tables, in better-auth's shape. No foreign key joins them to a campaign's tables.
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { ROLES } from "@field/validators/platform/enums";

import { instant } from "../../columns";

const stamps = () => ({
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
});

export const user = pgTable("auth_user", {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  isAnonymous: boolean().notNull().default(false),
  ...stamps(),
});

const userId = () =>
  text()
    .notNull()
    .references(() => user.id, { onDelete: "cascade" });

export const session = pgTable(
  "auth_session",
  {
    id: text().primaryKey(),
    userId: userId(),
    /** Only the device holds the token, so that a copy of the database opens no session. */
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
    /** A digest of the join request that opened it, so that a repeat of that request gets the same session. */
    joinRequest: text(),
    ...stamps(),
  },
  (table) => [index().on(table.userId), index().on(table.joinRequest)],
);

export const account = pgTable(
  "auth_account",
  {
    id: text().primaryKey(),
    userId: userId(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    password: text(),
    ...stamps(),
  },
  (table) => [
    index().on(table.userId),
    unique("account_subject").on(table.providerId, table.accountId),
  ],
);

export const verification = pgTable(
  "auth_verification",
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
    ...stamps(),
  },
  (table) => [index().on(table.identifier)],
);

/** The global mirror of `member`, written in the same transaction, so that one query authorizes a request. */
export const userCampaign = pgTable(
  "user_campaign",
  {
    userId: userId(),
    campaignId: uuid().notNull(),
    memberId: uuid().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.campaignId] })],
);
