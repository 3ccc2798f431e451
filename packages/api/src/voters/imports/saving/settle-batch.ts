import { isDeepStrictEqual } from "node:util";

import { EMPTY_TALLY } from "@field/validators/voters/import-fields";
import type { ImportTally } from "@field/validators/voters/import-fields";

import { shownId } from "../rows/person";
import type { Voter } from "../rows/person";
import type { FileRow, PersonRow, PreparedBatch } from "../rows/prepare-batch";
import { placingReason } from "../rows/rejection-reason";
import type { PlacingFailure } from "../rows/rejection-reason";
import type { RowPlan } from "../rows/row-plan";
import { mergeVoter } from "./merge-voter";
import { newVoter } from "./new-voter";
import type { VoterKeys } from "./new-voter";
import type { VoterMatcher } from "./voter-matcher";

interface Rejection {
  source: FileRow;
  reason: string;
  kind?: "unknown_street";
}

export interface Settled {
  added: Voter[];
  changed: Voter[];
  rejections: Rejection[];
  tally: ImportTally;
}

/** Decides what becomes of each row of a batch. Writes nothing. */
export function settleBatch(
  plan: RowPlan,
  batch: PreparedBatch,
  matcher: VoterMatcher,
  nextKeys: () => VoterKeys,
): Settled {
  const elections = new Set(plan.choices.elections);
  const tally = { ...EMPTY_TALLY, filteredOut: batch.filteredOut };
  const added = new Set<Voter>();
  const changed = new Set<Voter>();
  const rejections: Rejection[] = [...batch.broken];

  const change = (known: Voter, changes: Partial<Voter>): void => {
    const differs = Object.entries(changes).some(
      ([field, value]) =>
        !isDeepStrictEqual(value, known[field as keyof Voter]),
    );
    Object.assign(known, changes);
    if (differs && !added.has(known)) changed.add(known);
  };
  const reject = (
    { source }: PersonRow,
    reason: string,
    kind?: Rejection["kind"],
  ): void => void rejections.push({ source, reason, kind });
  const unplaced = (row: PersonRow, failure: PlacingFailure): void =>
    reject(
      row,
      placingReason(failure, row.person),
      failure === "unknown_street" ? failure : undefined,
    );
  const count = (
    { person }: PersonRow,
    as: "created" | "updated",
    saved: Voter,
  ): void => {
    tally[as]++;
    for (const fault of person.faults) tally[fault]++;
    if (plan.kind === "voters" && saved.placement === "zip")
      tally.placedByZip++;
  };

  for (const row of batch.people) {
    const { person, location } = row;
    const known = matcher.find(person);
    if (person.leftOut) {
      if (row.isKept) tally[person.leftOut]++;
      if (known?.active) tally.madeInactive++;
      if (known) change(known, { active: false });
    } else if (known) {
      const changes = mergeVoter(known, row, elections);
      if (typeof changes === "string") {
        unplaced(row, changes);
        continue;
      }
      const hadId = known.externalId !== null;
      change(known, changes);
      if (!hadId && known.externalId) matcher.add(known);
      count(row, "updated", known);
    } else if (plan.kind === "history") {
      tally.otherVoters++;
    } else if (plan.kind === "update") {
      const id = shownId(person.ids);
      reject(
        row,
        id ? `No voter has the id ${id}.` : "This row has no voter id.",
      );
    } else if (!person.firstName && !person.lastName) {
      reject(row, "This row has no name.");
    } else if (typeof location === "string") {
      unplaced(row, location);
    } else {
      const one = newVoter(person, location, nextKeys());
      added.add(one);
      matcher.add(one);
      count(row, "created", one);
    }
  }

  tally.rejected = rejections.length;
  tally.unknownStreet = rejections.filter(({ kind }) => kind).length;
  return { added: [...added], changed: [...changed], rejections, tally };
}
