import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../columns";

/** Global, since a request may create its campaign. Without the request's id, which is never stored, a row says nothing. */
export const requestReceipt = pgTable("request_receipt", {
  digest: text().primaryKey(),
  /** So that the row is erased with its campaign. */
  campaignId: uuid(),
  /** What the creating transaction returned, written in that transaction. Encrypted. */
  made: text(),
  /** The first reply. Encrypted. */
  reply: text(),
  createdAt: instant().notNull(),
});
