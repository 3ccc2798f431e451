import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

export const notice = pgTable(
  "notice",
  {
    ...campaignRow(),
    memberId: uuid().notNull(),
    text: text().notNull(),
    /** The app's route that the notice opens. */
    path: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    index("notice_member").on(table.campaignId, table.memberId),
  ],
);
