import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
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
import { ID_SOURCES } from "@field/validators/voters/import-fields";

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
    /** The id that is shown: the first that the voter had. Files find them by those below. */
    externalId: text(),
    stateId: text(),
    countyId: text(),
    vanId: text(),
    vendorId: text(),
    /** An id whose source nobody named. */
    otherId: text(),
    /** Set with `vanId`. A column named only VANID may be of either VAN database. */
    idKind: text({ enum: ["van_my_voters", "van"] }),
    /** A hash of name and address as the file had them, by which a row without an id finds its voter. */
    matchKey: uuid(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    suffix: text(),
    dob: date(),
    /** Set whenever the year is known, with or without a full date. */
    birthYear: smallint(),
    /** The file gave only an age, so the true year may be the one before. */
    isYearFromAge: boolean().notNull().default(false),
    gender: text(),
    party: text(),
    /** A BCP 47 tag. */
    language: text(),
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
    /** No file or admin gave the precinct, so it follows the pin and the precinct layers. */
    isPrecinctFromMap: boolean().notNull().default(false),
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
    /** The source whose file no longer listed them, so that they were made inactive. They return if it does again. */
    missingFrom: text(),
    /** Follows the attempts that stand. A departed voter leaves every queue and turf. */
    departed: text({ enum: outcomesWith("removesVoter") }),
    /** Their own word, given since the election before the current one. It too ends calls and knocks. */
    saysVoted: boolean().notNull().default(false),
    /** Fields that an admin corrected, which a re-import leaves alone. */
    correctedFields: textList(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    unique("voter_ordinal").on(table.campaignId, table.ordinal),
    ...ID_SOURCES.map((source) =>
      index(`voter_${toSnakeCase(source)}`)
        .on(table.campaignId, table[source])
        .where(sql.raw(`${toSnakeCase(source)} is not null`)),
    ),
    index("voter_born")
      .on(table.campaignId, table.dob, table.lastName)
      .where(sql`dob is not null`),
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

/** What lets a file's row be known as a voter who was deleted, or merged into another. */
export const formerVoter = pgTable(
  "former_voter",
  {
    campaignId: uuid().notNull(),
    /** A hash of one of their ids, or of their name with their address or birth date. */
    key: text().notNull(),
    ordinal: integer().notNull(),
    mergedInto: integer(),
    birthYear: smallint(),
    idSources: textList(),
  },
  (table) => keyedByCampaign(table, table.key, table.ordinal),
);

/** Per-campaign sequences. The row stays locked until commit, so values appear in order and without gaps. */
export const counter = pgTable(
  "counter",
  {
    campaignId: uuid().notNull(),
    name: text({
      enum: [
        "voter_ordinal",
        "voter_change",
        "layer",
        "do_not_call",
        "donor",
        "import",
        "kept_slot",
      ],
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

/** Two voters who look alike, and whom an admin has told apart. */
export const distinctPair = pgTable(
  "distinct_pair",
  {
    campaignId: uuid().notNull(),
    lowerOrdinal: integer().notNull(),
    higherOrdinal: integer().notNull(),
  },
  (table) => keyedByCampaign(table, table.lowerOrdinal, table.higherOrdinal),
);
