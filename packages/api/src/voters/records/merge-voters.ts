import type { SQL } from "drizzle-orm";
import { eq, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { compact, pick, union, zip } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voterTag } from "@field/db/schema/voters/kept";
import { formerVoter, voter } from "@field/db/schema/voters/voters";
import { normalizeUnit } from "@field/geo/address/units";
import { PLAIN_FIELDS } from "@field/rules/voters/voter-fields";
import { ID_SOURCES } from "@field/validators/voters/import-fields";

import { recordAction } from "../../team";
import { mergeBallots } from "../elections/merge-ballots";
import type { VoterMerge } from "../events";
import { voterCorrected, votersChanged, votersMerged } from "../events";
import { readKeptRows, splitCells, writeKeptRows } from "../kept/kept-rows";
import { retireVoter } from "./delete-voters";
import { isVoter, lockVoter } from "./read-voters";
import type { VoterRow } from "./to-voter";

/** Makes two records of one person into one. Where both have a value, the kept voter's stands. Safe to repeat. */
export async function mergeVoters(
  scope: CampaignScope,
  memberId: string,
  keptId: string,
  goneId: string,
): Promise<void> {
  const kept = await lockVoter(scope, keptId);
  if ((await survivorOf(scope, goneId))?.id === kept.id) return;
  const gone = await lockVoter(scope, goneId);
  await scope.db
    .update(voter)
    .set(combined(kept, gone))
    .where(isVoter(scope, keptId));
  await mergeKeptRows(scope, kept.ordinal, gone.ordinal);
  await mergeTags(scope, kept.ordinal, gone.ordinal);
  await mergeBallots(scope, kept.ordinal, gone.ordinal);
  const isSameHome =
    kept.buildingKey === gone.buildingKey &&
    normalizeUnit(kept.unit) === normalizeUnit(gone.unit);
  await votersMerged.announce(scope, { kept, gone, isSameHome, memberId });
  await retireVoter(scope, gone, kept.ordinal);
  await scope.db.insert(formerVoter).values({
    campaignId: scope.campaignId,
    key: gone.id,
    ordinal: gone.ordinal,
    mergedInto: kept.ordinal,
  });
  scope.touchVoters([kept.ordinal]);
  await votersChanged.announce(scope, [kept.ordinal]);
  await voterCorrected.announce(scope, kept.id);
  await recordAction(scope, memberId, "change", "Merged two voters");
}

/** The voter that this id was merged into. A device that was offline may still send results for it. */
export async function survivorOf(
  scope: CampaignScope,
  id: string,
): Promise<Pick<VoterRow, "id" | "ordinal"> | undefined> {
  const [survivor] = await scope.db
    .select({ id: voter.id, ordinal: voter.ordinal })
    .from(formerVoter)
    .innerJoin(
      voter,
      ofCampaign(scope, voter, eq(voter.ordinal, formerVoter.mergedInto)),
    )
    .where(ofCampaign(scope, formerVoter, eq(formerVoter.key, id)));
  return survivor;
}

/** A column of ordinals after a merge, in ascending order. */
export function mergedOrdinals(
  column: AnyPgColumn,
  { kept, gone }: VoterMerge,
): SQL {
  return sql`array(select distinct unnest(array_replace(${column}, ${gone.ordinal}::int, ${kept.ordinal}::int)) order by 1)`;
}

function combined(kept: VoterRow, gone: VoterRow): Partial<VoterRow> {
  const blanks: (keyof VoterRow)[] = [
    ...PLAIN_FIELDS,
    ...ID_SOURCES,
    "externalId" as const,
  ].filter(
    (name) => kept[name] === null && !kept.correctedFields.includes(name),
  );
  if (blanks.includes("vanId")) blanks.push("idKind");
  if (blanks.includes("precinct")) blanks.push("isPrecinctFromMap");
  if (!kept.dob && (gone.dob ?? !kept.birthYear))
    blanks.push("dob", "birthYear", "isYearFromAge");
  const [phone = null, ...sparePhones] = compact(
    union([kept.phone, ...kept.sparePhones], [gone.phone, ...gone.sparePhones]),
  );
  const votedIn = union(kept.votedIn ?? [], gone.votedIn ?? []);
  return {
    ...pick(gone, blanks),
    phone,
    sparePhones,
    ...(votedIn.length > 0 && { votedIn }),
    ...(gone.active && { active: true, missingFrom: null }),
    correctedFields: union(
      kept.correctedFields,
      gone.correctedFields.filter(
        (name) => kept[name as keyof VoterRow] === null,
      ),
    ),
  };
}

async function mergeKeptRows(
  scope: CampaignScope,
  kept: number,
  gone: number,
): Promise<void> {
  const rows = await readKeptRows(scope, [kept, gone]);
  if (!rows.has(gone)) return;
  const cells = zip(splitCells(rows.get(kept)), splitCells(rows.get(gone))).map(
    (both) => both.find(Boolean) ?? "",
  );
  await writeKeptRows(scope, [[kept, cells]]);
}

async function mergeTags(
  scope: CampaignScope,
  kept: number,
  gone: number,
): Promise<void> {
  const tags = await scope.db
    .select()
    .from(voterTag)
    .where(ofCampaign(scope, voterTag, eq(voterTag.ordinal, gone)));
  if (tags.length === 0) return;
  await scope.db
    .insert(voterTag)
    .values(tags.map((tag) => ({ ...tag, ordinal: kept })))
    .onConflictDoUpdate({
      target: [voterTag.campaignId, voterTag.tag, voterTag.ordinal],
      set: { fromAnswer: sql`${voterTag.fromAnswer} and excluded.from_answer` },
    });
}
