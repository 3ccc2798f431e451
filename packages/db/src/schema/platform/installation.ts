// Global tables that belong to the server rather than to a campaign.
import { integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../../columns";

export const rateLimit = pgTable("rate_limit", {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** Facts that are settled once for the whole installation, such as who its first account is. */
export const installationFact = pgTable("installation_fact", {
  name: text().primaryKey(),
  value: text().notNull(),
});
