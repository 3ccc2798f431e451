import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { GIFT_ANSWERS } from "@field/validators/fundraising/donor-options";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

export const donorImport = pgTable(
  "donor_import",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** The imports whose gifts this file repeated or corrected. They cannot be undone before it. */
    buildsOn: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** The fields that an import changed in a donor or a gift. */
export const donorImportChange = pgTable(
  "donor_import_change",
  {
    ...campaignRow(),
    importId: uuid().notNull(),
    of: text({ enum: ["donor", "donation"] }).notNull(),
    rowId: uuid().notNull(),
    before: jsonb().$type<Record<string, unknown>>().notNull(),
    after: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.importId, table.id),
    belongsTo(table, table.importId, donorImport),
  ],
);

/** A file's row that may be a gift already on file. It counts only once someone says that it is another. */
export const giftQuestion = pgTable(
  "gift_question",
  {
    ...campaignRow(),
    importId: uuid().notNull(),
    sourceRef: text().notNull(),
    gift: jsonb().notNull(),
    /** The gift on file that it resembles. */
    likeId: uuid().notNull(),
    answer: text({ enum: GIFT_ANSWERS }),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.importId, donorImport),
    index("gift_question_import").on(table.campaignId, table.importId),
  ],
);

/** An imported gift that someone removed, so that its file does not bring it back. */
export const removedGift = pgTable(
  "removed_gift",
  {
    campaignId: uuid().notNull(),
    sourceRef: text().notNull(),
    importId: uuid(),
  },
  (table) => keyedByCampaign(table, table.sourceRef),
);
