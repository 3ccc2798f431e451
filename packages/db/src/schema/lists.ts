import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { campaignRow, instant, keyedByCampaign } from "../columns";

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
  },
  (table) => keyedByCampaign(table, table.id),
);
