import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import {
  CALLER_ACTIVITIES,
  GOAL_MEASURES,
} from "@field/validators/phone/floor-options";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

export const phoneFloor = pgTable(
  "phone_floor",
  {
    campaignId: uuid().notNull(),
    assignmentId: uuid().notNull(),
    captainId: uuid(),
    goalTarget: integer(),
    goalMeasure: text({ enum: GOAL_MEASURES }),
    /** A goal lasts for the day on which it was set. */
    goalSetAt: instant(),
  },
  (table) => keyedByCampaign(table, table.assignmentId),
);

/** What a caller's screen last said. Apart from `phone_caller`, so that it never waits for a claim's lock. */
export const floorPresence = pgTable(
  "floor_presence",
  {
    campaignId: uuid().notNull(),
    assignmentId: uuid().notNull(),
    memberId: uuid().notNull(),
    activity: text({ enum: CALLER_ACTIVITIES }).notNull().default("idle"),
    /** The activity ends with this call's hold. */
    callId: uuid(),
    reportedAt: instant().notNull(),
    /** Their latest live connection, and when it closed. */
    windowId: uuid(),
    leftAt: instant(),
    handRaisedAt: instant(),
  },
  (table) => keyedByCampaign(table, table.assignmentId, table.memberId),
);

export const floorMessage = pgTable(
  "floor_message",
  {
    ...campaignRow(),
    assignmentId: uuid().notNull(),
    senderId: uuid().notNull(),
    /** Null for every caller. */
    recipientId: uuid(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    index("floor_message_latest").on(
      table.campaignId,
      table.assignmentId,
      table.createdAt,
    ),
  ],
);
