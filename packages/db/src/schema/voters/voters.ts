import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { PLACEMENTS } from "@field/validators/platform/enums";
import { outcomesWith } from "@field/validators/platform/outcomes";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

export const voter = pgTable(
  "voter",
  {
    ...campaignRow(),
    /** Dense within the campaign and never reused: the voter's place in lists and in the index. */
    ordinal: integer().notNull(),
    externalId: text(),
    /** Set where `externalId` is a VANID. A column named only VANID may be of either VAN database. */
    idKind: text({ enum: ["van_my_voters", "van"] }),
    /** A hash of name and address as the file had them, by which a row without an id finds its voter. */
    matchKey: uuid(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    dob: date(),
    /** Set whenever the year is known, with or without a full date. */
    birthYear: smallint(),
    /** The file gave only an age, so the true year may be the one before. */
    isYearFromAge: boolean().notNull().default(false),
    gender: text(),
    party: text(),
    address: text().notNull(),
    unit: text(),
    city: text(),
    state: text(),
    zip: text(),
    /** The normalized address without its unit; equal for everyone in one building. */
    buildingKey: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    placement: text({ enum: PLACEMENTS }).notNull(),
    timeZone: text().notNull(),
    precinct: text(),
    district: text(),
    /** E.164. */
    phone: text(),
    sparePhones: textList(),
    voteHistoryCount: smallint(),
    /** The elections read from vote history files, which may come in parts. */
    votedIn: text().array(),
    supportScore: smallint(),
    /** Follows the ballots: accepted in the current election. */
    alreadyVoted: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    /** Follows the attempts that stand. A departed voter leaves every queue and turf. */
    departed: text({ enum: outcomesWith("removesVoter") }),
    /** Fields that an admin corrected, which a re-import leaves alone. */
    correctedFields: textList(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    unique("voter_ordinal").on(table.campaignId, table.ordinal),
    unique("voter_external_id").on(table.campaignId, table.externalId),
    index("voter_match_key").on(table.campaignId, table.matchKey),
    // A range over the key's opening street number. Row-level security rules out an index on an expression.
    index("voter_signer").on(
      table.campaignId,
      table.birthYear,
      table.buildingKey.op("text_pattern_ops"),
    ),
    index("voter_inactive")
      .on(table.campaignId)
      .where(sql`not active`),
    index("voter_zip_only")
      .on(table.campaignId, table.zip)
      .where(sql`placement = 'zip' and active`),
  ],
);

/** Per-campaign sequences. The row stays locked until commit, so values appear in order and without gaps. */
export const counter = pgTable(
  "counter",
  {
    campaignId: uuid().notNull(),
    name: text({
      enum: ["voter_ordinal", "voter_change", "layer", "do_not_call", "donor"],
    }).notNull(),
    value: bigint({ mode: "number" }).notNull(),
  },
  (table) => keyedByCampaign(table, table.name),
);

/** Which voters each commit changed. Versions count from 1; a missing one was pruned, so reload. */
export const voterChange = pgTable(
  "voter_change",
  {
    campaignId: uuid().notNull(),
    version: bigint({ mode: "number" }).notNull(),
    ordinals: integer().array().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => keyedByCampaign(table, table.version),
);
