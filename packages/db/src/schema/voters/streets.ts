import {
  boolean,
  char,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant, keyedByCampaign } from "../../columns";

interface HouseRange {
  from: string;
  to: string;
  zip: string;
}

/** A county whose streets are loaded. Only the edges of its `loadId` count, so a reload replaces them at one stroke. */
export const streetCounty = pgTable(
  "street_county",
  {
    campaignId: uuid().notNull(),
    fips: char({ length: 5 }).notNull(),
    loadId: uuid().notNull(),
    edgeCount: integer().notNull(),
    loadedAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.fips),
);

/** One block of a street under one of its names, with the house numbers on each side. */
export const streetEdge = pgTable(
  "street_edge",
  {
    campaignId: uuid().notNull(),
    loadId: uuid().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    /** What every spelling of the name shares. */
    root: text().notNull(),
    line: jsonb().$type<[number, number][]>().notNull(),
    leftRange: jsonb().$type<HouseRange>(),
    rightRange: jsonb().$type<HouseRange>(),
    /** False for a block's further names and ranges, so that a map draws it once. */
    drawn: boolean().notNull(),
    major: boolean().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    east: real().notNull(),
    north: real().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.loadId, table.position),
    index("street_edge_root").on(table.campaignId, table.root),
    index("street_edge_bounds").on(
      table.campaignId,
      table.south,
      table.north,
      table.west,
      table.east,
    ),
  ],
);
