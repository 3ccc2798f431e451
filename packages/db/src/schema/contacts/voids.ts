import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { member } from "../team/campaigns";

/** An admin's order that what a member captured up to `createdAt` shall not count. It also catches what is uploaded later. */
export const resultVoid = pgTable(
  "result_void",
  {
    ...campaignRow(),
    memberId: uuid().notNull(),
    /** Null reaches back to their first capture. */
    since: instant(),
    /** Narrows it to one result: a signature, or an attempt with its corrections. */
    captureIds: uuid().array(),
    calls: integer().notNull(),
    doors: integer().notNull(),
    signatures: integer().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    undoneAt: instant(),
    /** False until every capture has followed the order, or its undoing. */
    settled: boolean().notNull().default(false),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.memberId, member),
    index("result_void_member").on(table.campaignId, table.memberId),
  ],
);

/** The voids that hold a capture. It counts only while there is none. */
export const voidIds = () =>
  uuid()
    .array()
    .notNull()
    .default(sql`'{}'`);
