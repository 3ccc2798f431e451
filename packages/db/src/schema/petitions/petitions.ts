import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { SIGNATURE_VERDICTS } from "@field/validators/petitions/petition-options";

import {
  belongsTo,
  bytes,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";
import { voidIds } from "../contacts/voids";
import { member } from "../team/campaigns";
import { voter } from "../voters/voters";

export const petition = pgTable(
  "petition",
  {
    ...campaignRow(),
    title: text().notNull(),
    threshold: integer().notNull(),
    jurisdiction: text().notNull(),
    /** Raised in the transaction that stores a valid signature, so that no reply has to count them. */
    validCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** The id is the device's. A signature is pending only there: the server judges each as it arrives. */
export const signature = pgTable(
  "signature",
  {
    ...campaignRow(),
    petitionId: uuid().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    dob: date().notNull(),
    /** A PNG. */
    image: bytes().notNull(),
    matchedVoterId: uuid(),
    matchedVoterOrdinal: integer(),
    status: text({ enum: SIGNATURE_VERDICTS }).notNull(),
    /** How many of this voter's signatures had reached the petition before. The first that is not voided is the valid one. */
    turn: integer().notNull().default(0),
    /** The first name or street differs from the voter's. Null until that has been looked at. */
    isDoubtful: boolean(),
    /** The admin who matched or unmatched it. */
    decidedBy: uuid(),
    decidedAt: instant(),
    voidIds: voidIds(),
    capturedBy: uuid().notNull(),
    capturedAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.petitionId, petition),
    belongsTo(table, table.matchedVoterId, voter),
    belongsTo(table, table.capturedBy, member),
    uniqueIndex("signature_counts_once")
      .on(table.campaignId, table.petitionId, table.matchedVoterId)
      .where(sql`status = 'valid' and void_ids = '{}'`),
    index("signature_in_order").on(
      table.campaignId,
      table.petitionId,
      table.capturedAt,
      table.id,
    ),
    index("signature_collector").on(
      table.campaignId,
      table.capturedBy,
      table.capturedAt,
    ),
    index("signature_voter").on(table.campaignId, table.matchedVoterId),
  ],
);
