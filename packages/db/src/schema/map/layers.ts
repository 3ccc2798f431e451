import { integer, json, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { AreaTopology } from "@field/validators/map/layers";
import { LAYER_KINDS } from "@field/validators/platform/enums";

import { campaignRow, instant, keyedByCampaign } from "../../columns";

/** A boundary file. Which voter is in which area is worked out in the voter index, not stored. */
export const layer = pgTable(
  "layer",
  {
    ...campaignRow(),
    /** Opens the ids of its areas. Never reused, so an old filter cannot pick another layer's areas. */
    number: integer().notNull(),
    name: text().notNull(),
    kind: text({ enum: LAYER_KINDS }).notNull(),
    labelField: text(),
    linkedTo: text({ enum: LAYER_KINDS }),
    /** The file as uploaded, which holds the full shapes and every field. */
    fileId: uuid().notNull(),
    /** The shapes, simplified for drawing. */
    topology: json().$type<AreaTopology>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.id),
);
