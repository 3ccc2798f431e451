import { pgTable, uuid } from "drizzle-orm/pg-core";

import { instant, keyedByCampaign } from "../../columns";

/** Who follows up a conversation, and whether they have. */
export const followUp = pgTable(
  "follow_up",
  {
    campaignId: uuid().notNull(),
    /** The first capture of the call, so that corrections keep the follow-up. */
    callId: uuid().notNull(),
    ownerId: uuid(),
    doneAt: instant(),
  },
  (table) => keyedByCampaign(table, table.callId),
);
