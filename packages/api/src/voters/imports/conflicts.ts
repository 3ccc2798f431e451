import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { importRejection } from "@field/db/schema/voters/imports";
import { formerVoter } from "@field/db/schema/voters/voters";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type {
  Conflict,
  ConflictAnswer,
} from "@field/validators/voters/import-results";

import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import { sharedIdKey } from "../records/former-voters";
import { readVotersByOrdinal } from "../records/read-voters";
import {
  getImport,
  isRejectionOf,
  stands,
  updateImport,
} from "./import-record";
import { identityLookups, lockingLookups } from "./matching/voter-lookups";
import type { Person } from "./rows/person";
import { personReader } from "./rows/person-reader";
import { planRows } from "./rows/row-plan";
import { openRun } from "./saving/import-run";
import { saveBatch } from "./saving/save-batch";

const CONFLICTS_SHOWN = 20;

const isConflictOf = (scope: CampaignScope, id: string) =>
  and(isRejectionOf(scope, id), eq(importRejection.kind, "conflict"));

/** The first rows that an import set aside, each beside the voter who has its id. */
export async function listConflicts(
  scope: CampaignScope,
  id: string,
): Promise<Conflict[]> {
  const record = await getImport(scope, id);
  const rows = await scope.db
    .select()
    .from(importRejection)
    .where(isConflictOf(scope, id))
    .orderBy(importRejection.position)
    .limit(CONFLICTS_SHOWN);
  const voters = await readVotersByOrdinal(
    scope,
    rows.map(({ ordinal }) => ordinal!),
  );
  const readPerson = personReader(planRows(record, record.createdAt));
  return rows.map(({ position, row, reason, cells, ordinal }) => {
    const { firstName, lastName, plain, home, birth } = readPerson(cells);
    return {
      position,
      row,
      reason,
      inFile: {
        firstName,
        lastName,
        suffix: plain.suffix,
        ...home,
        born: birth && (birth.dob ?? `${birth.birthYear}`),
      },
      voter: voters.get(ordinal!) ?? null,
    };
  });
}

/** Saves a row that was set aside, as the admin says. It becomes part of its import, and of that import's undo. */
export async function answerConflict(
  transact: Transact,
  memberId: string,
  { id, position, answer }: ConflictAnswer,
): Promise<void> {
  const isRow = (scope: CampaignScope) =>
    and(isConflictOf(scope, id), eq(importRejection.position, position));
  const record = await transact((scope) => getImport(scope, id));
  const [stored] = await transact((scope) =>
    scope.db.select().from(importRejection).where(isRow(scope)),
  );
  const { row, cells, ordinal } = found(stored, "row");
  const run = await openRun(transact, record);
  const batch = await run.prepare([{ position, number: row, cells }]);
  const { person } = batch.people[0]!;

  await transact(async (scope) => {
    const current = await getImport(scope, id, { lock: true });
    if (!stands(current))
      throw refuse(
        "CONFLICT",
        "Rows can be reviewed once their import has ended.",
      );
    const [taken] = await scope.db
      .delete(importRejection)
      .where(isRow(scope))
      .returning();
    found(taken, "row");
    const { rejected, conflicts } = current.tally;
    const left = {
      ...current.tally,
      rejected: rejected - 1,
      conflicts: conflicts - 1,
    };

    const key = sharedIdKey(person);
    const isSame = answer === "same_person";
    if (!isSame) await dropTakenIds(scope, person);
    const [holder] = await lockingLookups(scope).by(
      "ordinal",
      isSame ? [ordinal!] : [],
    );
    const { tally, saved } = await saveBatch(scope, run, left, batch, {
      match: isSame
        ? { is: "known", voter: found(holder, "voter") }
        : undefined,
    });
    // So that the same row in a later file is not asked about again.
    if (saved[0])
      await scope.db
        .insert(formerVoter)
        .values({
          campaignId: scope.campaignId,
          key,
          ordinal: saved[0].ordinal,
          mergedInto: saved[0].ordinal,
        })
        .onConflictDoNothing();
    await updateImport(scope, id, { tally });
    await recordAction(
      scope,
      memberId,
      "import",
      `Reviewed row ${row} of ${record.name}`,
    );
  });
}

async function dropTakenIds(
  scope: CampaignScope,
  person: Person,
): Promise<void> {
  for (const source of ID_SOURCES) {
    const id = person.ids[source];
    if (id && (await identityLookups(scope).by(source, [id])).length > 0)
      person.ids[source] = null;
  }
  if (!person.ids.vanId) person.idKind = null;
}
