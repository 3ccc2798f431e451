import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import {
  MAP_APPEARANCES,
  OFFICE_LEVELS,
  ROLES,
} from "@field/validators/platform/enums";

import {
  belongsTo,
  bytes,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

export const campaign = pgTable(
  "campaign",
  {
    campaignId: uuid().notNull(),
    name: text().notNull(),
    level: text({ enum: OFFICE_LEVELS }).notNull(),
    state: char({ length: 2 }).notNull(),
    isSample: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table),
);

/** A removed member keeps their row, so that history still names them, and loses `userId`. */
export const member = pgTable(
  "member",
  {
    ...campaignRow(),
    userId: text(),
    role: text({ enum: ROLES }).notNull(),
    displayName: text().notNull(),
    mapAppearance: text({ enum: MAP_APPEARANCES }).notNull().default("auto"),
    /** Spoken, as BCP 47 tags. Null until they have said. */
    languages: text().array(),
    /** How organizers may reach them. Neither is verified, so neither signs anyone in. */
    mobile: text(),
    contactEmail: text(),
    contactAskedAt: instant(),
    /** Members who look like this one, and whom an admin has said are other people. */
    notTwinOf: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Set by an invite that carries every open phone assignment, later ones too. */
    joinsEveryPhoneBank: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When the app was last opened, to within a few minutes. */
    lastSeenAt: instant(),
    removedAt: instant(),
    /** The member that this one became in a merge, who uploads what devices still hold under this id. */
    mergedInto: uuid(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    unique("member_user").on(table.campaignId, table.userId),
    index().on(table.campaignId, table.mergedInto),
  ],
);

export const memberPhoto = pgTable(
  "member_photo",
  {
    ...campaignRow(),
    memberId: uuid().notNull(),
    type: text().notNull(),
    content: bytes().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.memberId),
    belongsTo(table, table.memberId, member),
    unique("member_photo_address").on(table.campaignId, table.id),
  ],
);
