import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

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

/** A refresh that changed a list. */
export const listRefresh = pgTable(
  "list_refresh",
  {
    ...campaignRow(),
    listId: uuid().notNull(),
    /** The list's revision that it replaced, which orders the refreshes. */
    revision: integer().notNull(),
    came: integer().array().notNull(),
    went: integer().array().notNull(),
    count: integer().notNull(),
    refreshedAt: instant().notNull(),
    /** What Undo puts back. Only a list's latest refresh keeps it. */
    earlierOrdinals: integer().array(),
    earlierRefreshedAt: instant(),
    undoneAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.listId, savedList),
    index("list_refresh_list").on(table.campaignId, table.listId),
  ],
);
