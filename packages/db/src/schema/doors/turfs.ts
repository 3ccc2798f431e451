import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { TurfPolygon } from "@field/validators/doors/turfs";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { script } from "../contacts/scripts";

/** Its status and progress are not stored: they follow the attempts that stand. */
export const turf = pgTable(
  "turf",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** No foreign key: a turf outlives its list. */
    listId: uuid().notNull(),
    scriptId: uuid(),
    polygon: jsonb().$type<TurfPolygon>().notNull(),
    voterOrdinals: integer().array().notNull(),
    createdAt: instant().notNull(),
    dispatchedAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.scriptId, script),
  ],
);

/** Someone who has opened a dispatched turf or was taken off it. Their doors count, whenever they arrive. */
export const turfHolder = pgTable(
  "turf_holder",
  {
    campaignId: uuid().notNull(),
    turfId: uuid().notNull(),
    memberId: uuid().notNull(),
    openedAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.turfId, table.memberId),
    belongsTo(table, table.turfId, turf),
  ],
);
