import { transactIn } from "../services";
import type { Services } from "../services";
import { deleteFile } from "./stored-files";

const OWNERS = `
  select 1 from layer where campaign_id = $1 and file_id = $2
  union all select 1 from voter_import where campaign_id = $1 and file_id = $2`;

/** Deletes the files stored before a time that no layer or import holds, such as an upload that a crash cut short. */
export async function deleteUnownedFiles(
  services: Services,
  storedBefore: Date,
): Promise<void> {
  const files = await services.database.sql<{
    campaignId: string;
    fileId: string;
  }>(
    `select campaign_id as "campaignId", file_id as "fileId" from file_chunk
     group by campaign_id, file_id having max(created_at) < $1`,
    [storedBefore],
  );
  for (const { campaignId, fileId } of files)
    await transactIn(
      services,
      campaignId,
    )(async (scope) => {
      const owners = await scope.sql(OWNERS, [campaignId, fileId]);
      if (!owners.length) await deleteFile(scope, fileId);
    });
}
