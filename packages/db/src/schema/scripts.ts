import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { belongsTo, campaignRow, instant, keyedByCampaign } from "../columns";

export const script = pgTable(
  "script",
  {
    ...campaignRow(),
    currentVersionId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** Never changed once written, so that an old answer keeps its meaning. */
export const scriptVersion = pgTable(
  "script_version",
  {
    ...campaignRow(),
    scriptId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    questions: jsonb().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.scriptId, script),
  ],
);
