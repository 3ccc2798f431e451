import { sql } from "drizzle-orm";
import {
  bigint,
  customType,
  foreignKey,
  pgPolicy,
  primaryKey,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { AnyPgColumn, PgTableExtraConfigValue } from "drizzle-orm/pg-core";

interface CampaignColumns {
  campaignId: AnyPgColumn;
}

export const instant = () => timestamp({ withTimezone: true });

export const cents = () => bigint({ mode: "number" });

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The two columns that open a campaign's table. */
export const campaignRow = () => ({
  campaignId: uuid().notNull(),
  id: uuid().notNull().defaultRandom(),
});

const isCurrentCampaign = sql`campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid`;

/** A campaign table's primary key, led by the campaign so that it can be sharded, and its row-level security. */
export function keyedByCampaign(
  table: CampaignColumns,
  ...key: AnyPgColumn[]
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.campaignId, ...key] }),
    pgPolicy("own_campaign", {
      using: isCurrentCampaign,
      withCheck: isCurrentCampaign,
    }),
  ];
}

/** A foreign key that stays inside the campaign. */
export function belongsTo(
  table: CampaignColumns,
  column: AnyPgColumn,
  parent: CampaignColumns & { id: AnyPgColumn },
): ReturnType<typeof foreignKey> {
  return foreignKey({
    columns: [table.campaignId, column],
    foreignColumns: [parent.campaignId, parent.id],
  });
}
