import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { AssistantAction } from "@field/validators/assistant/assistant";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { member } from "../team/campaigns";

export const assistantMessage = pgTable(
  "assistant_message",
  {
    ...campaignRow(),
    memberId: uuid().notNull(),
    /** Its place in this member's conversation. */
    position: integer().notNull(),
    role: text({ enum: ["user", "assistant"] }).notNull(),
    text: text().notNull(),
    actions: jsonb().$type<AssistantAction[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.memberId, member),
    index("assistant_message_member").on(
      table.campaignId,
      table.memberId,
      table.position,
    ),
  ],
);
