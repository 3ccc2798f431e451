import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import {
  belongsTo,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { member } from "./campaigns";
import { invite } from "./invites";

/** One date. Weekly repeats share an invite, which holds their link and their work. */
export const shift = pgTable(
  "shift",
  {
    ...campaignRow(),
    inviteId: uuid().notNull(),
    name: text().notNull(),
    /** Null for from home. */
    place: text(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    timeZone: text().notNull(),
    /** Raised when it is moved or canceled. */
    revision: integer().notNull().default(0),
    canceledAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.inviteId, invite),
    index("shift_invite").on(table.campaignId, table.inviteId),
  ],
);

export const shiftSignUp = pgTable(
  "shift_sign_up",
  {
    campaignId: uuid().notNull(),
    shiftId: uuid().notNull(),
    memberId: uuid().notNull(),
    /** The language that they signed up in, which their mail is written in. */
    language: text().notNull(),
    /** The last revision of the shift that they know of. */
    knownRevision: integer().notNull(),
    remindedAt: instant(),
  },
  (table) => [
    ...keyedByCampaign(table, table.shiftId, table.memberId),
    belongsTo(table, table.shiftId, shift),
    belongsTo(table, table.memberId, member),
    index("shift_sign_up_member").on(table.campaignId, table.memberId),
  ],
);
