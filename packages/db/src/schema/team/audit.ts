import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { AUDIT_KINDS } from "@field/validators/platform/enums";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

export const auditEntry = pgTable(
  "audit_entry",
  {
    ...campaignRow(),
    memberId: uuid().notNull(),
    kind: text({ enum: AUDIT_KINDS }).notNull(),
    summary: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    index("audit_entry_time").on(table.campaignId, table.createdAt),
  ],
);
