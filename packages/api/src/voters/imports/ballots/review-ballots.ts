import { desc, eq } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voterImport } from "@field/db/schema/voters/imports";
import { DAY_MS } from "@field/rules/platform/durations";
import {
  BALLOT_LABELS,
  BALLOT_STATUSES,
} from "@field/validators/voters/ballot-options";
import type { ImportChoices, Review } from "@field/validators/voters/imports";

import type { Transact } from "../../../platform/services";
import { readTable } from "../../../platform/tables/read-table";
import { currentElection } from "../../elections/read-elections";
import { isSameElection } from "../../elections/save-elections";
import type { NamedElection } from "../../elections/save-elections";
import type { ImportRecord } from "../import-record";
import { unreadParts } from "../review/check-mapping";
import { planRows } from "../rows/row-plan";
import type { RowPlan } from "../rows/row-plan";
import { readUpload } from "../stored-upload";
import { ballotReader } from "./ballot-reader";
import { electionNamedBy, fileElection } from "./file-election";

/** More unknown statuses than this mean that the column holds something else. */
const MOST_QUESTIONS = 30;
const ROWS_SEARCHED = 1_000_000;
const CURING_MS = 30 * DAY_MS;

const writtenStatus = (plan: RowPlan, row: string[]): string =>
  plan.cellOf(row, "ballotStatus").toUpperCase();

/** A row for each unknown status in an upload, since a rare one is seldom among the first rows. */
export async function rowsToAskAbout(
  transact: Transact,
  fileId: string,
  plan: RowPlan,
): Promise<string[][]> {
  if (!plan.mapping.ballotStatus || plan.outline.sampleIsWhole) return [];
  const ballotOf = ballotReader(plan);
  const examples = new Map<string, string[]>();
  const at = plan.outline.columns.indexOf(plan.mapping.ballotStatus[0]!);
  await readTable(readUpload(transact, fileId), async ({ batches }) => {
    let searched = 0;
    for await (const rows of batches) {
      for (const { cells } of rows)
        if (ballotOf(cells) === "unknown")
          examples.set(
            writtenStatus(plan, cells),
            cells.map((cell, place) => (place === at ? cell : "")),
          );
      searched += rows.length;
      if (searched > ROWS_SEARCHED || examples.size > MOST_QUESTIONS) return;
    }
  });
  return [...examples.values()];
}

/** What the review of a ballot file asks and warns of, in place of a voter file's questions. */
export async function reviewBallots(
  scope: CampaignScope,
  { sample, fingerprint }: ImportRecord,
  given: RowPlan,
): Promise<Pick<Review, "choices" | "questions" | "warnings" | "election">> {
  const { electionId, keepOnly, dateOrder } = given.choices;
  const ballotOf = ballotReader(planRows({ ...given, choices: {} }, scope.now));
  const unknown = uniq(
    sample
      .filter((row) => ballotOf(row) === "unknown")
      .map((row) => writtenStatus(given, row)),
  );
  const answers = {
    ...(await earlierAnswers(scope, fingerprint)),
    ...given.choices.ballotStatuses,
  };
  const named = electionNamedBy(given, sample);
  const election = await fileElection(scope, given, named);
  return {
    choices: {
      electionId,
      keepOnly,
      dateOrder,
      ballotStatuses: Object.fromEntries(
        Object.entries(answers).map(([status, meaning]) => [
          status.toUpperCase(),
          meaning,
        ]),
      ),
    },
    questions: unknown.slice(0, MOST_QUESTIONS).map((status) => ({
      key: "ballotStatuses",
      status,
      text: `In "${given.mapping.ballotStatus![0]}", what does "${status}" mean?`,
      options: BALLOT_STATUSES.map((value) => ({
        value,
        label: BALLOT_LABELS[value],
      })),
    })),
    election,
    warnings: [
      ...(await electionWarnings(scope, election, named)),
      ...unreadParts(given),
    ],
  };
}

async function electionWarnings(
  scope: CampaignScope,
  election: NamedElection,
  named: NamedElection | undefined,
): Promise<string[]> {
  const current = await currentElection(scope);
  return [
    named?.isDateExact &&
      !isSameElection(named, election) &&
      `This file says that it is for ${named.name}, but its ballots will go to ${election.name}.`,
    current &&
      !isSameElection(current, election) &&
      `Calls and doors now follow ${current.name}, and these ballots are for ${election.name}.`,
    !named &&
      scope.now.getTime() - Date.parse(election.date) > CURING_MS &&
      `${election.name} is over. If these ballots are for a later election, add it first.`,
  ].filter((warning) => typeof warning === "string");
}

/** The same file comes every morning, and should not ask again. */
async function earlierAnswers(
  scope: CampaignScope,
  fingerprint: string,
): Promise<ImportChoices["ballotStatuses"]> {
  const [last] = await scope.db
    .select({ choices: voterImport.choices })
    .from(voterImport)
    .where(
      ofCampaign(
        scope,
        voterImport,
        eq(voterImport.fingerprint, fingerprint),
        eq(voterImport.status, "done"),
      ),
    )
    .orderBy(desc(voterImport.startedAt))
    .limit(1);
  return last?.choices.ballotStatuses;
}
