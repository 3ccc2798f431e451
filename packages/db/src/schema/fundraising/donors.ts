import {
  bigint,
  boolean,
  date,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import {
  CALL_TIME_OUTCOMES,
  CAPACITY_BANDS,
  CONTACT_PREFERENCES,
  GIFT_SOURCES,
} from "@field/validators/fundraising/donor-options";

import {
  belongsTo,
  campaignRow,
  cents,
  instant,
  keyedByCampaign,
} from "../../columns";

export const donor = pgTable(
  "donor",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** The name without case, accents or punctuation, for matching and search. */
    nameKey: text().notNull(),
    /** Lower case. */
    email: text(),
    /** E.164. */
    phone: text(),
    bandByHand: text({ enum: CAPACITY_BANDS }),
    contactPreference: text({ enum: CONTACT_PREFERENCES }).notNull(),
    totalCents: cents().notNull().default(0),
    /** Set once a call block has found this donor in a saved list. */
    voterId: uuid(),
    /** The import that added them, until someone edits them. */
    importId: uuid(),
    /** The `donor` counter at the last change, by which each process's search index follows. */
    version: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    index("donor_by_email").on(table.campaignId, table.email),
    index("donor_name").on(table.campaignId, table.nameKey),
    index("donor_phone").on(table.campaignId, table.phone),
    index("donor_voter").on(table.campaignId, table.voterId),
    index("donor_version").on(table.campaignId, table.version, table.id),
  ],
);

/** Another name on a donor's record: someone who shares their email, or a record that was merged in. */
export const donorAlias = pgTable(
  "donor_alias",
  {
    ...campaignRow(),
    donorId: uuid().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    email: text(),
    phone: text(),
    /** The details that the donor has only from this alias. */
    lent: text({ enum: ["email", "phone"] })
      .array()
      .notNull(),
    importId: uuid(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.donorId, donor),
    index("donor_alias_donor").on(table.campaignId, table.donorId),
    index("donor_alias_email").on(table.campaignId, table.email),
    index("donor_alias_name").on(table.campaignId, table.nameKey),
  ],
);

/** Tells each process's search index of a deletion. */
export const removedDonor = pgTable(
  "removed_donor",
  { ...campaignRow(), version: bigint({ mode: "number" }).notNull() },
  (table) => keyedByCampaign(table, table.version, table.id),
);

export const donation = pgTable(
  "donation",
  {
    ...campaignRow(),
    donorId: uuid().notNull(),
    /** The alias that it was given under, and the import that added it. */
    aliasId: uuid(),
    importId: uuid(),
    cents: cents().notNull(),
    date: date().notNull(),
    source: text({ enum: GIFT_SOURCES }).notNull(),
    /** Where the gift came from and its id there, such as `actblue:700000001`. */
    sourceRef: text().notNull(),
    refunded: boolean().notNull().default(false),
    /** The ActBlue entity that was paid, and whether that has turned out not to be the campaign. */
    recipientId: text(),
    otherCommittee: boolean().notNull().default(false),
    /** The ActBlue disbursement that carried this gift, and its share of it after fees. */
    payoutId: text(),
    payoutCents: cents(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.donorId, donor),
    unique("donation_source_ref").on(table.campaignId, table.sourceRef),
    index("donation_donor").on(table.campaignId, table.donorId),
  ],
);

export const callBlock = pgTable(
  "call_block",
  {
    ...campaignRow(),
    ownerId: uuid().notNull(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** Donors, in calling order. */
    prospectIds: uuid().array().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** A call in a block. Of a prospect's pledges there, the latest counts. */
export const callLog = pgTable(
  "call_log",
  {
    ...campaignRow(),
    blockId: uuid().notNull(),
    donorId: uuid().notNull(),
    outcome: text({ enum: CALL_TIME_OUTCOMES }).notNull(),
    pledgeCents: cents(),
    callbackAt: instant(),
    memberId: uuid(),
    loggedAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    belongsTo(table, table.blockId, callBlock),
    belongsTo(table, table.donorId, donor),
    index("call_log_donor").on(table.campaignId, table.donorId),
  ],
);
