import { getTableColumns } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { voter } from "./schema/voters/voters";

/** A select list that gives plain SQL the same row as Drizzle's `select().from(voter)`, which is much slower to read. */
export const VOTER_COLUMNS = Object.keys(getTableColumns(voter))
  .map((key) => `${toSnakeCase(key)} as "${key}"`)
  .join(", ");
