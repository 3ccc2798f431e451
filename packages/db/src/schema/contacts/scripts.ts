import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type {
  Question,
  ScriptTranslation,
  TalkingPoint,
} from "@field/validators/contacts/scripts";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

export const script = pgTable(
  "script",
  {
    ...campaignRow(),
    currentVersionId: uuid().notNull(),
    /** A deleted script leaves the list. Work that uses it, and its old answers, still read it. */
    deletedAt: instant(),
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
    version: integer().notNull().default(1),
    title: text().notNull(),
    body: text().notNull(),
    questions: jsonb().$type<Question[]>().notNull(),
    closing: text().notNull().default(""),
    voicemail: text().notNull().default(""),
    paidForBy: text().notNull().default(""),
    talkingPoints: jsonb().$type<TalkingPoint[]>().notNull().default([]),
    textMessage: text().notNull().default(""),
    translations: jsonb().$type<ScriptTranslation[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.scriptId, script),
  ],
);
