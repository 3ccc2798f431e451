import { sql } from "drizzle-orm";
import { date, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

/** Something to do after a call or a knock. It outlives the result, so that one which stands again has its owner still. */
export const followUp = pgTable(
  "follow_up",
  {
    ...campaignRow(),
    /** The first capture of the call, so that corrections keep the follow-up. */
    callId: uuid().notNull(),
    /** As an answer named it. Empty for a quality conversation or an outcome, whose `id` is then the `callId`. */
    title: text().notNull().default(""),
    /** The standing capture that asks for it. Null while there is none. */
    attemptId: uuid(),
    capturedAt: instant(),
    ownerId: uuid(),
    /** Null until someone changes the usual date. */
    dueOn: date(),
    doneAt: instant(),
    inviteId: uuid(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    unique("follow_up_call").on(table.campaignId, table.callId, table.title),
    index("follow_up_attempt").on(table.campaignId, table.attemptId),
    index("follow_up_latest")
      .on(table.campaignId, table.capturedAt, table.callId, table.title)
      .where(sql`attempt_id is not null`),
    index("follow_up_owner")
      .on(table.campaignId, table.ownerId)
      .where(sql`owner_id is not null`),
  ],
);
