import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { keptField } from "@field/db/schema/voters/kept";
import { formatCount } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import { refuse } from "../../platform/errors";
import { findField, openField } from "../voter-index/on-demand-columns";
import { columnLayerId } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";

/** Makes a kept column a layer of approximate outlines, or no longer one. Its id and its areas' ids stay the same. */
export async function setColumnLayer(
  index: VoterIndex,
  key: string,
  isLayer: boolean,
): Promise<{ id: string }> {
  const field = findField(index, key);
  const values = isLayer ? (await openField(index, key)).codesInUse() : [];
  if (values.length > MAP_LIMITS.columnAreas)
    throw refuse(
      "BAD_REQUEST",
      `"${field.label}" has ${formatCount(values.length)} different values, so it is not a column of districts.`,
    );
  await index.transact((scope) =>
    scope.db
      .update(keptField)
      .set({ isLayer })
      .where(ofCampaign(scope, keptField, eq(keptField.key, key))),
  );
  return { id: columnLayerId(field) };
}
