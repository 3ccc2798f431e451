import { getTableColumns } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { voter } from "@field/db/schema/voters";

/** A select list that gives plain SQL the same row as Drizzle's `select().from(voter)`. */
export const VOTER_COLUMNS = Object.keys(getTableColumns(voter))
  .map((key) => `${toSnakeCase(key)} as "${key}"`)
  .join(", ");
