import { and, desc, eq, ne, sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { voterImport } from "@field/db/schema/voters/imports";
import type { Mapping } from "@field/validators/voters/import-fields";
import type { ImportChoices, Review } from "@field/validators/voters/imports";

import { refuse } from "../../../platform/errors";
import type { Transact } from "../../../platform/services";
import { listKeptFields } from "../../kept/kept-fields";
import { reviewBallots } from "../ballots/review-ballots";
import { getImport, lastImportLike } from "../import-record";
import { fileColumns } from "../layouts/file-columns";
import { planRows, withoutEmptyFields } from "../rows/row-plan";
import {
  columnWarnings,
  mappingProblem,
  mappingWarnings,
} from "./check-mapping";
import { offerElections } from "./offer-elections";
import { previewRows } from "./preview-rows";
import { keepableColumns, settleKept } from "./propose-kept";
import {
  askHouseNumbers,
  settleDateOrder,
  settleSupportScale,
} from "./questions";

export interface ImportSettings {
  id: string;
  mapping?: Mapping;
  choices?: ImportChoices;
  electionId?: string;
}

const EXAMPLES = 3;

/** How an upload would be read with these settings. Changes nothing. */
export async function reviewImport(
  transact: Transact,
  { id, ...given }: ImportSettings,
): Promise<Review> {
  const { record, earlier, last, fields } = await transact(async (scope) => {
    const record = await getImport(scope, id);
    return {
      record,
      earlier: await electionsCountedBefore(scope),
      last: await lastImportLike(scope, record.fingerprint),
      fields: await listKeptFields(scope),
    };
  });
  if (record.status !== "mapping")
    throw refuse("CONFLICT", "This import has already started.");
  const { outline, sample, createdAt } = record;
  const mapping = withoutEmptyFields(given.mapping ?? record.mapping);
  const choices = { electionId: given.electionId, ...given.choices };
  const plan = planRows({ outline, mapping, choices }, createdAt);

  const [dateOrder, supportScale] = [
    settleDateOrder(plan, sample),
    settleSupportScale(plan, sample),
  ];
  choices.dateOrder ??= typeof dateOrder === "string" ? dateOrder : undefined;
  choices.supportScale ??=
    typeof supportScale === "object" ? plan.layout?.supportScale : supportScale;
  const { offered, byDefault } = offerElections(plan, sample, earlier);
  choices.elections ??= byDefault;
  const columns = fileColumns(outline.columns, sample);
  const keepable = keepableColumns(plan, columns, fields);
  choices.kept = settleKept(keepable, choices.kept, last);

  return {
    id,
    name: record.name,
    layout: plan.layout?.name ?? null,
    kind: plan.kind,
    columns: outline.columns,
    examples: outline.columns.map((_, at) =>
      [...new Set(sample.map((row) => row[at]?.slice(0, 60) ?? ""))]
        .filter(Boolean)
        .slice(0, EXAMPLES),
    ),
    mapping,
    choices,
    questions: [dateOrder, supportScale, askHouseNumbers(plan, sample)].filter(
      (settled) => typeof settled === "object",
    ),
    elections: offered,
    keepable,
    withheld: outline.withheld ?? [],
    preview: previewRows(plan, sample),
    warnings: [...mappingWarnings(plan), ...columnWarnings(plan, columns)],
    problem: mappingProblem(plan),
    ...(plan.kind === "ballots" &&
      (await transact((scope) => reviewBallots(scope, record, plan)))),
  };
}

async function electionsCountedBefore({
  db,
  campaignId,
}: CampaignScope): Promise<string[]> {
  const [last] = await db
    .select({ choices: voterImport.choices })
    .from(voterImport)
    .where(
      and(
        eq(voterImport.campaignId, campaignId),
        ne(voterImport.status, "mapping"),
        sql`${voterImport.mapping} ? 'electionDate'`,
      ),
    )
    .orderBy(desc(voterImport.startedAt))
    .limit(1);
  return last?.choices.elections ?? [];
}
