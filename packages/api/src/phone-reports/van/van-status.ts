import { and, desc, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { vanExport } from "@field/db/schema/van-exports";

import { currentResultNames } from "./result-names";
import type { ResultNames } from "./result-names";
import { READY, WITHDRAWN, WITHOUT_VAN_ID } from "./van-conditions";

interface VanStatus {
  /** Calls that no file has held yet. */
  ready: number;
  withoutVanId: number;
  /** Calls undone or corrected after they went into a file. */
  changed: number;
  resultNames: ResultNames;
  files: { id: string; count: number; createdAt: Date }[];
}

export async function vanStatus(
  scope: CampaignScope,
  assignmentId: string,
): Promise<VanStatus> {
  const { db, sql, campaignId } = scope;
  const countOf = async (condition: string): Promise<number> => {
    const [row] = await sql<{ count: number }>(
      `select count(*) from attempt a where campaign_id = $1 and assignment_id = $2 and ${condition}`,
      [campaignId, assignmentId],
    );
    return row!.count;
  };
  const { id, count, createdAt } = vanExport;
  return {
    ready: await countOf(READY),
    withoutVanId: await countOf(WITHOUT_VAN_ID),
    changed: await countOf(WITHDRAWN),
    resultNames: await currentResultNames(scope),
    files: await db
      .select({ id, count, createdAt })
      .from(vanExport)
      .where(
        and(
          eq(vanExport.campaignId, campaignId),
          eq(vanExport.assignmentId, assignmentId),
        ),
      )
      .orderBy(desc(createdAt)),
  };
}
