import { and, desc, eq } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import { vanExport } from "@field/db/schema/phone/van-exports";
import type { VanStatus } from "@field/validators/phone/reports";

import { openReport } from "../open-report";
import type { Reader } from "../open-report";
import { countsBy } from "../running-tally";
import { currentResultNames } from "./result-names";
import { CORRECTED, HAS_VAN_ID, WITHDRAWN } from "./van-conditions";

// Only a capture that corrects another, or that was corrected or voided, can have changed since it went into a file.
const CORRECTIONS = `
  select count(*) filter (where ${WITHDRAWN}) as changed,
    count(*) filter (where ${CORRECTED} and ${HAS_VAN_ID}) as "correctedWith",
    count(*) filter (where ${CORRECTED} and not ${HAS_VAN_ID}) as "correctedWithout"
  from (
    select unnest(array[id, supersedes]) as id from attempt where campaign_id = $1 and supersedes is not null
    union
    select id from attempt where campaign_id = $1 and assignment_id = $2 and void_ids <> '{}') involved,
  lateral (select * from attempt where campaign_id = $1 and id = involved.id and assignment_id = $2 offset 0) a`;

type Corrections = Record<
  "changed" | "correctedWith" | "correctedWithout",
  number
>;

/** The report's count of calls, less those that files have held, so that no call is read. */
export async function vanStatus(
  reader: Reader,
  assignmentId: string,
): Promise<VanStatus> {
  const { id, count, createdAt } = vanExport;
  const { corrections, files, resultNames } = await reader.transact(
    async (scope) => ({
      corrections: await scope.sql<Corrections>(CORRECTIONS, [
        scope.campaignId,
        assignmentId,
      ]),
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
    }),
  );
  const { changed, correctedWith, correctedWithout } = corrections[0]!;
  const { tally } = await openReport(reader, assignmentId);
  const calls = countsBy(tally, "hasVanId");
  const filed = sumBy(files, (file) => file.count) - changed;
  // A call may be undone between the two readings.
  const left = (key: string, taken: number): number =>
    Math.max(0, (calls.get(key)?.dials ?? 0) - taken);
  return {
    ready: left("true", filed + correctedWith),
    withoutVanId: left("false", correctedWithout),
    changed,
    resultNames,
    files,
  };
}
