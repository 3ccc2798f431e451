import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { ResultEffects } from "@field/validators/contacts/scripts";
import { CHANNELS, QUALITY_REASONS } from "@field/validators/platform/enums";
import { OUTCOMES } from "@field/validators/platform/outcomes";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { voter } from "../voters/voters";
import { voidIds } from "./voids";

/** A capture from a call or a door. Its id comes from the device, and what it says never changes. */
export const attempt = pgTable(
  "attempt",
  {
    ...campaignRow(),
    voterId: uuid().notNull(),
    voterOrdinal: integer().notNull(),
    memberId: uuid().notNull(),
    /** The phone assignment or turf. */
    assignmentId: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    /** Null for an undo, which only supersedes. */
    outcome: text({ enum: OUTCOMES }),
    supersedes: uuid(),
    /** False for an undo and for a superseded or voided capture. Every count reads only those that stand. */
    stands: boolean().notNull().default(true),
    voidIds: voidIds(),
    phoneDialled: text(),
    /** For Do not call: an admin has since taken the number off the list. */
    blockLifted: boolean().notNull().default(false),
    /** For Moved: it was logged for a duplicate record at another address, so the voter stays. */
    isOfOtherHome: boolean().notNull().default(false),
    scriptVersionId: uuid(),
    answers: jsonb()
      .$type<Record<string, string | string[]>>()
      .notNull()
      .default({}),
    /** What the answers do while the capture stands. */
    effects: jsonb().$type<ResultEffects>(),
    support: smallint(),
    quality: boolean().notNull().default(false),
    qualityReasons: text({ enum: QUALITY_REASONS })
      .array()
      .notNull()
      .default(sql`'{}'`),
    notes: text().notNull().default(""),
    callBackAt: instant(),
    /** For Other language: which one, as a BCP 47 tag. */
    language: text(),
    /** The device's time, kept within what the server knows to be possible. A correction takes that of the capture that it corrects. */
    capturedAt: instant().notNull(),
    /** A correction's or an undo's own time. Those stored by 0.2.0 have it in `capturedAt`. */
    correctedAt: instant(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.voterId, voter),
    index("attempt_voter").on(table.campaignId, table.voterId),
    index("attempt_number")
      .on(table.campaignId, table.phoneDialled)
      .where(sql`phone_dialled is not null`),
    index("attempt_member").on(
      table.campaignId,
      table.memberId,
      table.assignmentId,
    ),
    index("attempt_member_time")
      .on(table.campaignId, table.memberId, table.capturedAt)
      .where(sql`stands`),
    index("attempt_supersedes")
      .on(table.campaignId, table.supersedes)
      .where(sql`supersedes is not null`),
    index("attempt_voided")
      .on(table.campaignId, table.assignmentId)
      .where(sql`void_ids <> '{}'`),
    index("attempt_assignment").on(
      table.campaignId,
      table.assignmentId,
      table.capturedAt,
    ),
    index("attempt_synced").on(
      table.campaignId,
      table.assignmentId,
      table.syncedAt,
    ),
    index("attempt_latest")
      .on(table.campaignId, table.capturedAt, table.channel)
      .where(sql`stands`),
  ],
);

/** A member's standing attempts, counted in the transaction that changes them, so that no reader has to go through the history. */
export const memberTotal = pgTable(
  "member_total",
  {
    campaignId: uuid().notNull(),
    memberId: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    results: integer().notNull(),
    quality: integer().notNull(),
    /** The latest capture, even one that was undone. */
    latestAt: instant().notNull(),
  },
  (table) =>
    keyedByCampaign(table, table.memberId, table.channel, table.outcome),
);
