import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { WORK_KINDS } from "@field/validators/platform/enums";

import { belongsTo, keyedByCampaign } from "../../columns";
import { member } from "./campaigns";

/** Who works on which phone assignment, turf or petition. */
export const assignee = pgTable(
  "assignee",
  {
    campaignId: uuid().notNull(),
    memberId: uuid().notNull(),
    assignmentId: uuid().notNull(),
    kind: text({ enum: WORK_KINDS }).notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.memberId, table.assignmentId),
    belongsTo(table, table.memberId, member),
    index("assignee_assignment").on(table.campaignId, table.assignmentId),
  ],
);
