import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../columns";
import { user } from "./accounts";

/** Global. It ties a removed member to their account for a while, so that they are told and can hand in earlier work. */
export const removal = pgTable(
  "removal",
  {
    memberId: uuid().primaryKey(),
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    campaignId: uuid().notNull(),
    /** The work that they had. */
    assignmentIds: uuid().array().notNull(),
    removedAt: instant().notNull(),
    /** When the earliest capture that has come in since was made. */
    lateSince: instant(),
  },
  (table) => [index().on(table.userId)],
);
