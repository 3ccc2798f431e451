import { and, eq, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

/** The campaign's rows of a table that meet these conditions. */
export function ofCampaign(
  { campaignId }: { campaignId: string },
  table: { campaignId: AnyPgColumn },
  ...conditions: (SQLWrapper | undefined)[]
): SQL {
  return and(eq(table.campaignId, campaignId), ...conditions)!;
}

/** Like `inArray`, but with one parameter, so that the list may be of any length. */
export function isAnyOf(column: AnyPgColumn, values: unknown[]): SQL {
  return sql`${column} = any (${sql.param(values)})`;
}
