import {
  char,
  index,
  integer,
  pgTable,
  real,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { ROLES } from "@field/validators/platform/enums";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { member } from "./campaigns";

export const invite = pgTable(
  "invite",
  {
    ...campaignRow(),
    /** Null while it would let a reader of the database in as staff, or as someone else. */
    code: char({ length: 6 }),
    role: text({ enum: ROLES }).notNull(),
    /** Null for every open phone assignment, later ones too. */
    assignmentIds: uuid().array(),
    /** Set on a return code, which reopens this membership and makes no new one. */
    returningMemberId: uuid(),
    maxUses: integer().notNull(),
    uses: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => keyedByCampaign(table, table.id),
);

export const inviteUse = pgTable(
  "invite_use",
  {
    campaignId: uuid().notNull(),
    inviteId: uuid().notNull(),
    memberId: uuid().notNull(),
    secondsTaken: real(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.inviteId, table.memberId),
    belongsTo(table, table.inviteId, invite),
    belongsTo(table, table.memberId, member),
    index("invite_use_member").on(table.campaignId, table.memberId),
  ],
);

/** Global: leads from a code to its campaign. Spent codes stay, so that they can say why they stopped working. */
export const inviteCode = pgTable("invite_code", {
  /** The code, or a keyed digest of one that `invite` withholds. */
  code: text().primaryKey(),
  campaignId: uuid().notNull(),
  inviteId: uuid().notNull(),
});
