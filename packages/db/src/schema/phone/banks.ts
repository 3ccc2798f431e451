import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { DO_NOT_CALL_SOURCES } from "@field/validators/contacts/contact-options";
import type { CallingHours, OrderBy } from "@field/validators/phone/banks";
import type { StandingReason } from "@field/validators/phone/phone-options";
import {
  LEAVE_OUT_GROUPS,
  PHONE_STATUSES,
  QUEUE_ORDERS,
} from "@field/validators/phone/phone-options";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { script } from "../contacts/scripts";

export const phoneAssignment = pgTable(
  "phone_assignment",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** No foreign key: an assignment outlives its list. */
    listId: uuid().notNull(),
    scriptId: uuid().notNull(),
    status: text({ enum: PHONE_STATUSES }).notNull(),
    queueOrder: text({ enum: QUEUE_ORDERS }).notNull(),
    orderBy: jsonb().$type<OrderBy>(),
    /** Where that column is among a voter's kept cells. */
    orderSlot: integer(),
    /** Its voters are called before the others. */
    firstListId: uuid(),
    /** Rises each time that the queue is put in order. */
    orderVersion: integer().notNull().default(0),
    /** Judged as each voter is added. */
    leaveOut: text({ enum: LEAVE_OUT_GROUPS })
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Keeps out those who are merely invited to every phone bank. */
    onlyAssignees: boolean().notNull().default(false),
    followList: boolean().notNull().default(false),
    /** The list's filters are not run again before then. */
    followAfter: instant(),
    /** The change log's version plus the list's revision, when they were last run. */
    followedVersion: bigint({ mode: "number" }),
    restHours: doublePrecision().notNull(),
    maxTries: smallint().notNull(),
    hourlyCap: integer().notNull(),
    callingHours: jsonb().$type<CallingHours>(),
    /** Why we are calling, and who to ask for help. */
    briefing: text().notNull().default(""),
    /** This assignment's own dials up to then no longer rest a number. */
    passStartedAt: instant(),
    voterCount: integer().notNull().default(0),
    /** Those of them with a phone, whom progress is out of. */
    phoneCount: integer().notNull().default(0),
    /** Rises when entries change in bulk, which the change log does not hear of. */
    revision: integer().notNull().default(0),
    /** Every zone that its voters are or were in. A claim looks only in those where it is calling time. */
    timeZones: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Likewise, every language. */
    languages: text()
      .array()
      .notNull()
      .default(sql`'{en}'`),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.scriptId, script),
  ],
);

const inAssignment = () => ({
  campaignId: uuid().notNull(),
  assignmentId: uuid().notNull(),
});

/** A voter's place in one assignment. All of it is derived from voters, attempts, holds and do-not-call. */
export const queueEntry = pgTable(
  "queue_entry",
  {
    ...inAssignment(),
    voterOrdinal: integer().notNull(),
    /** The one thing that is given and not derived. */
    onFirstList: boolean().notNull().default(false),
    /** The lowest tier is called first; within it the lowest sort value, and then the lowest priority. */
    tier: integer().notNull().default(0),
    sortValue: doublePrecision().notNull().default(0),
    priority: integer().notNull(),
    /** The voter's first number that has not proved bad. */
    phone: text(),
    timeZone: text().notNull(),
    /** Without a region: "es". */
    language: text().notNull().default("en"),
    /** A call has shown that only a caller who speaks it will do. */
    needsSpeaker: boolean().notNull().default(false),
    /** Why the voter has left the queue; null while they are in it. */
    finished: text().$type<StandingReason<"done" | "excluded">>(),
    /** When the number's rest ends, or the call-back falls due. */
    dueAt: instant(),
    /** The later of `dueAt` and a hold's end. Null once ready, so that a claim reads past no one. */
    wakesAt: instant(),
    /** Who promised the pending call-back. */
    callBackBy: uuid(),
    tries: smallint().notNull().default(0),
    scored: boolean().notNull(),
    /** Or had one when they were called. */
    hasPhone: boolean().notNull().default(true),
    attempted: boolean().notNull().default(false),
    contacted: boolean().notNull().default(false),
  },
  (table) => {
    const { campaignId, assignmentId, voterOrdinal, timeZone } = table;
    return [
      ...keyedByCampaign(table, assignmentId, voterOrdinal),
      // These two take every new row, and fill faster without the campaign in front.
      index("queue_entry_phone")
        .on(table.phone, campaignId, assignmentId)
        .where(sql`phone is not null`),
      index("queue_entry_ready")
        .on(
          assignmentId,
          timeZone,
          table.language,
          table.needsSpeaker,
          table.tier,
          table.sortValue,
          table.priority,
          voterOrdinal,
        )
        .where(sql`finished is null and wakes_at is null`),
      index("queue_entry_waiting")
        .on(campaignId, assignmentId, timeZone, table.wakesAt)
        .where(sql`finished is null and wakes_at is not null`),
      index("queue_entry_progress")
        .on(campaignId, assignmentId, table.contacted)
        .where(sql`attempted`),
    ];
  },
);

/** The voters whose entries are still to be written, for the first time or under new settings, in batches in calling order. */
export const queueTail = pgTable(
  "queue_tail",
  {
    ...inAssignment(),
    position: integer().notNull(),
    voterOrdinals: integer().array().notNull(),
    /** Those of them who are on the list that goes first. */
    firstOrdinals: integer()
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => keyedByCampaign(table, table.assignmentId, table.position),
);

/** Keyed by number, so that the database itself lets one caller hold it across every assignment. */
export const phoneHold = pgTable(
  "phone_hold",
  {
    ...inAssignment(),
    phone: text().notNull(),
    callId: uuid().notNull().defaultRandom(),
    memberId: uuid().notNull(),
    heldUntil: instant().notNull(),
    dialled: boolean().notNull().default(false),
    /** The assignment's, when the number was drawn. */
    orderVersion: integer().notNull().default(0),
    drawnAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.phone),
    index("phone_hold_caller").on(
      table.campaignId,
      table.assignmentId,
      table.memberId,
    ),
  ],
);

/** One caller in one assignment. Locking the row puts their requests in single file. */
export const phoneCaller = pgTable(
  "phone_caller",
  {
    ...inAssignment(),
    memberId: uuid().notNull(),
    lastSeenAt: instant().notNull(),
    activeUntil: instant().notNull(),
    hourEndsAt: instant().notNull(),
    drawnThisHour: integer().notNull().default(0),
    /** What the member speaks besides English, so that a claim finds a speaker without reading every caller. */
    languages: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => [
    ...keyedByCampaign(table, table.assignmentId, table.memberId),
    index("phone_caller_speaker")
      .on(table.campaignId, table.assignmentId)
      .where(sql`languages <> '{}'`),
  ],
);

/** A voter and number that a caller was shown. It outlasts the hold, so that a late result is kept. */
export const handout = pgTable(
  "handout",
  {
    ...inAssignment(),
    memberId: uuid().notNull(),
    voterOrdinal: integer().notNull(),
    phone: text().notNull(),
    callId: uuid().notNull(),
    scriptVersionId: uuid().notNull(),
    handedAt: instant().notNull(),
    skippedUntil: instant(),
  },
  (table) =>
    keyedByCampaign(
      table,
      table.assignmentId,
      table.memberId,
      table.voterOrdinal,
      table.phone,
    ),
);

/** By number rather than by voter, so that it holds through re-imports. */
export const doNotCall = pgTable(
  "do_not_call",
  {
    campaignId: uuid().notNull(),
    phone: text().notNull(),
    source: text({ enum: DO_NOT_CALL_SOURCES }).notNull(),
    note: text().notNull().default(""),
    memberId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.phone),
);
