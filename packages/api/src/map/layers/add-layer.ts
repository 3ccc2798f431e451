import { advanceCounter } from "@field/db";
import { layer } from "@field/db/schema/map/layers";
import type { Area, NewLayer } from "@field/validators/map/layers";

import { storeFile } from "../../platform/files/stored-files";
import { parseInWorker } from "../../platform/parsing/parse-in-worker";
import { everyTime } from "../../platform/repeats/once";
import type { Once } from "../../platform/repeats/once";
import type { Services } from "../../platform/services";
import { transactIn } from "../../platform/services";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { recordAction } from "../../team";
import { collectGeometry, geometryCache } from "../voter-index/layer-geometry";
import { openIndex } from "../voter-index/open-index";
import { findLayer } from "../voter-index/reading/area-layers";
import { checkLabelField, describeFields } from "./describe-fields";
import { fillPrecincts } from "./fill-precincts";

/** Adds a boundary file as a layer, and returns once every voter is placed in it. A bad file changes nothing. */
export async function addLayer(
  {
    services,
    member,
  }: { services: Services; member: { id: string; campaignId: string } },
  file: Buffer,
  given: NewLayer,
  once: Once = everyTime,
): Promise<{ id: string; areas: Area[] }> {
  const { campaignId } = member;
  const parsing = parseInWorker("boundariesAndTopology", file);
  const geometry = await collectGeometry(parsing.batches);
  if (given.labelField) checkLabelField(geometry.fields, given.labelField);
  const labelField =
    given.labelField ??
    describeFields(await openIndex(services, campaignId), geometry.fields)[0]
      ?.name;

  const topology = await parsing.summary;
  const transact = transactIn(services, campaignId);
  const { fileId } = await storeFile(transact, [file]);
  // A commit that seems to fail may have been made, so the file is then left to `deleteUnownedFiles`.
  const id = await whileCampaignLasts(transact)(
    once(async (scope) => {
      const number = await advanceCounter(scope, "layer");
      const [added] = await scope.db
        .insert(layer)
        .values({
          ...given,
          campaignId,
          number,
          labelField,
          fileId,
          topology,
          createdAt: scope.now,
        })
        .returning({ id: layer.id });
      await recordAction(
        scope,
        member.id,
        "import",
        `Added the map layer "${given.name}"`,
      );
      return added!.id;
    }),
  );

  geometryCache.set(fileId, geometry);
  await fillPrecincts(transact);
  return {
    id,
    areas: findLayer(await openIndex(services, campaignId), id).areas(),
  };
}
