import { and, desc, eq } from "drizzle-orm";

import { vanExport } from "@field/db/schema/van-exports";

import type { Transact } from "../../services";
import { everySpan } from "../spans";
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

const CALLS_PER_SPAN = 20_000;

const countOf = (condition: string) => `(
  select count(*) from attempt a
  where campaign_id = $1 and assignment_id = $2 and captured_at >= $3 and captured_at < $4 and ${condition})`;

const COUNTS = `
  select ${countOf(READY)} as ready, ${countOf(WITHOUT_VAN_ID)} as "withoutVanId", ${countOf(WITHDRAWN)} as changed`;

export async function vanStatus(
  transact: Transact,
  assignmentId: string,
): Promise<VanStatus> {
  const sums = { ready: 0, withoutVanId: 0, changed: 0 };
  for await (const { start, end } of everySpan(
    transact,
    assignmentId,
    CALLS_PER_SPAN,
  )) {
    const [counts] = await transact(({ sql, campaignId }) =>
      sql<typeof sums>(COUNTS, [campaignId, assignmentId, start, end]),
    );
    sums.ready += counts!.ready;
    sums.withoutVanId += counts!.withoutVanId;
    sums.changed += counts!.changed;
  }
  const { id, count, createdAt } = vanExport;
  return transact(async (scope) => ({
    ...sums,
    resultNames: await currentResultNames(scope),
    files: await scope.db
      .select({ id, count, createdAt })
      .from(vanExport)
      .where(
        and(
          eq(vanExport.campaignId, scope.campaignId),
          eq(vanExport.assignmentId, assignmentId),
        ),
      )
      .orderBy(desc(createdAt)),
  }));
}
