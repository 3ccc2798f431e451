import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { savedList } from "@field/db/schema/map/lists";
import type { Bounds } from "@field/rules/platform/bounds";
import type { TurfPolygon } from "@field/validators/doors/turfs";

import { reachOf } from "./still-in-turf";

export interface ListTurf {
  id: string;
  reach: Bounds;
  ordinals: number[];
}

/** The turfs that were cut from a list, oldest first. */
export async function turfsOfList(
  scope: CampaignScope,
  listId: string,
): Promise<ListTurf[]> {
  const rows = await scope.sql<
    Omit<ListTurf, "reach"> & { polygon: TurfPolygon }
  >(
    `select id, polygon, to_json(voter_ordinals) as ordinals from turf
     where campaign_id = $1 and list_id = $2 order by created_at, id`,
    [scope.campaignId, listId],
  );
  return rows.map(({ polygon, ...row }) => ({
    ...row,
    reach: reachOf(polygon),
  }));
}

/** Changes to one list's turfs go in single file, so that two at once cannot both take the same doors. */
export async function lockTurfsOfList(
  scope: CampaignScope,
  listId: string,
): Promise<ListTurf[]> {
  await scope.db
    .select({ id: savedList.id })
    .from(savedList)
    .where(ofCampaign(scope, savedList, eq(savedList.id, listId)))
    .for("no key update");
  return turfsOfList(scope, listId);
}
