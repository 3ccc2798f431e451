import {
  doublePrecision,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { Candidate } from "@field/validators/map/contests";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

export const voteGoal = pgTable(
  "vote_goal",
  {
    campaignId: uuid().notNull(),
    /** All zeros for a goal that was set before the campaign had an election. */
    electionId: uuid().notNull(),
    votes: integer().notNull(),
    /** With `percent`, how it was worked out. Null where it was typed in. */
    turnout: integer(),
    percent: doublePrecision(),
    /** The election or contest by whose turnout it is shared out. It may have been deleted since. */
    pastId: uuid(),
    setAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.electionId),
);

export interface AreaResult {
  /** In the order of the contest's candidates. */
  votes: number[];
  /** With overvotes and undervotes. */
  ballots: number;
  registered: number | null;
}

/** One race of a past election, as a results file gave it for a layer's areas. */
export const contest = pgTable(
  "contest",
  {
    ...campaignRow(),
    /** Text, since a layer of approximate outlines has no row. */
    layerId: text().notNull(),
    office: text().notNull(),
    /** The election, as the file's name gives it. */
    source: text().notNull(),
    /** Its place in the file. */
    position: integer().notNull(),
    candidates: json().$type<Candidate[]>().notNull(),
    byArea: json().$type<Record<string, AreaResult>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);
