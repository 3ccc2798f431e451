import { eq, lt, max } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { layer } from "@field/db/schema/map/layers";
import { fileChunk } from "@field/db/schema/platform/files";
import { voterImport } from "@field/db/schema/voters/imports";

import { transactIn } from "../services";
import type { Services } from "../services";
import { deleteFile } from "./stored-files";

/** Deletes the files stored before a time that no layer or import holds, such as an upload that a crash cut short. */
export async function deleteUnownedFiles(
  services: Services,
  storedBefore: Date,
): Promise<void> {
  const files = await services.database.db
    .select({ campaignId: fileChunk.campaignId, fileId: fileChunk.fileId })
    .from(fileChunk)
    .groupBy(fileChunk.campaignId, fileChunk.fileId)
    .having(lt(max(fileChunk.createdAt), storedBefore));
  for (const { campaignId, fileId } of files)
    await transactIn(
      services,
      campaignId,
    )(async (scope) => {
      const owners =
        (await scope.db.$count(
          layer,
          ofCampaign(scope, layer, eq(layer.fileId, fileId)),
        )) +
        (await scope.db.$count(
          voterImport,
          ofCampaign(scope, voterImport, eq(voterImport.fileId, fileId)),
        ));
      if (owners === 0) await deleteFile(scope, fileId);
    });
}
