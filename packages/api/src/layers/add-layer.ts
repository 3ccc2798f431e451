import { advanceCounter } from "@field/db";
import { layer } from "@field/db/schema/layers";
import type { Area, NewLayer } from "@field/validators/layers";

import { recordAction } from "../audit";
import { storeFile } from "../files";
import { parseInWorker } from "../parsing";
import { everyTime } from "../repeats";
import type { Once } from "../repeats";
import type { Services } from "../services";
import { transactIn } from "../services";
import {
  collectGeometry,
  findLayer,
  geometryCache,
  openIndex,
} from "../voter-index";
import { whileCampaignLasts } from "../while-campaign-lasts";
import { checkLabelField, describeFields } from "./describe-fields";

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
  return {
    id,
    areas: findLayer(await openIndex(services, campaignId), id).areas(),
  };
}
