import { index, integer, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";

import type { PhoneOutcome } from "@field/validators/platform/outcomes";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

/** One file made for VAN's bulk upload. */
export const vanExport = pgTable(
  "van_export",
  {
    ...campaignRow(),
    assignmentId: uuid().notNull(),
    resultNames: jsonb().$type<Record<PhoneOutcome, string>>().notNull(),
    count: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** Keyed by a call's first capture, so that neither it nor a correction of it can be in a second file. */
export const vanExportRow = pgTable(
  "van_export_row",
  {
    campaignId: uuid().notNull(),
    callId: uuid().notNull(),
    attemptId: uuid().notNull(),
    exportId: uuid().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.callId),
    belongsTo(table, table.exportId, vanExport),
    index("van_export_row_attempt").on(table.campaignId, table.attemptId),
  ],
);
