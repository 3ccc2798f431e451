import type { SQL } from "drizzle-orm";
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { layer } from "@field/db/schema/map/layers";
import { contest } from "@field/db/schema/map/plan";
import type { AreaTopology, LayerChanges } from "@field/validators/map/layers";

import { found } from "../../platform/errors";
import { deleteFile } from "../../platform/files/stored-files";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import { layerGeometry } from "../voter-index/layer-geometry";
import { checkLabelField } from "./describe-fields";

function isLayer({ campaignId }: CampaignScope, id: string): SQL | undefined {
  return and(eq(layer.campaignId, campaignId), eq(layer.id, id));
}

export async function readTopology(
  scope: CampaignScope,
  id: string,
): Promise<AreaTopology> {
  const [row] = await scope.db
    .select({ topology: layer.topology })
    .from(layer)
    .where(isLayer(scope, id));
  return found(row, "layer").topology;
}

/** Area ids stay the same, so lists and selections survive a new label field. */
export async function updateLayer(
  transact: Transact,
  { id, ...changes }: LayerChanges,
): Promise<void> {
  const [row] = await transact((scope) =>
    scope.db
      .select({ fileId: layer.fileId })
      .from(layer)
      .where(isLayer(scope, id)),
  );
  const { fileId } = found(row, "layer");
  if (changes.labelField)
    checkLabelField(
      (await layerGeometry(transact, fileId)).fields,
      changes.labelField,
    );
  await transact((scope) =>
    scope.db
      .update(layer)
      .set({ ...changes, fileId })
      .where(isLayer(scope, id)),
  );
}

export async function removeLayer(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const [row] = await scope.db
    .delete(layer)
    .where(isLayer(scope, id))
    .returning({ name: layer.name, fileId: layer.fileId });
  const { name, fileId } = found(row, "layer");
  await deleteFile(scope, fileId);
  await scope.db
    .delete(contest)
    .where(ofCampaign(scope, contest, eq(contest.layerId, id)));
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Deleted the map layer "${name}"`,
  );
}
