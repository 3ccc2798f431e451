import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

export const savedList = pgTable(
  "saved_list",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** Null for a list made from chosen voters, which has nothing to re-run. */
    filters: jsonb(),
    voterOrdinals: integer().array().notNull(),
    count: integer().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    refreshedAt: instant(),
    /** Rises whenever the voters change, so that an index knows to read them again. */
    revision: integer().notNull().default(0),
  },
  (table) => keyedByCampaign(table, table.id),
);
