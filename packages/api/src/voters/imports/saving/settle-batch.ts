import { fullName } from "@field/rules/platform/name-case";
import {
  EMPTY_TALLY,
  ID_SOURCES,
} from "@field/validators/voters/import-fields";
import type {
  IdSource,
  ImportTally,
} from "@field/validators/voters/import-fields";

import { withoutZeros } from "../../records/former-voters";
import type { VoterMatcher } from "../matching/voter-matcher";
import { shownId } from "../rows/person";
import type { Person, Voter } from "../rows/person";
import type { PersonRow, PreparedBatch } from "../rows/prepare-batch";
import { placingReason } from "../rows/rejection-reason";
import type { PlacingFailure } from "../rows/rejection-reason";
import type { Listing } from "../undoing/listings";
import { partsOf, statedParts } from "../undoing/voter-parts";
import type { ImportRun } from "./import-run";
import { mergeVoter } from "./merge-voter";
import { newVoter } from "./new-voter";
import type { VoterKeys } from "./new-voter";
import type { Rejection } from "./save-rejections";
import type { VoterEdits } from "./voter-edits";

export interface SavedRow extends Listing {
  cells: string[];
  as: "created" | "updated" | "unchanged";
}

export interface Settled {
  saved: SavedRow[];
  /** Voters whom a row names as removed, deceased or protected. */
  removed: number[];
  rejections: Rejection[];
  /** All but the counts of `saved`. */
  tally: ImportTally;
}

interface Settling {
  matcher: VoterMatcher<Voter>;
  edits: VoterEdits;
  nextKeys: () => VoterKeys;
}

/** Decides what becomes of each row of a batch, and makes its edits. Writes nothing. */
export function settleBatch(
  run: ImportRun,
  batch: PreparedBatch,
  { matcher, edits, nextKeys }: Settling,
): Settled {
  const { plan, kept, listed } = run;
  const elections = new Set(plan.choices.elections);
  const tally = { ...EMPTY_TALLY, filteredOut: batch.filteredOut };
  const settled: Settled = {
    saved: [],
    removed: [],
    rejections: [...batch.broken],
    tally,
  };

  function list(
    row: PersonRow,
    voter: Voter,
    as: SavedRow["as"],
    changed: string[] = [],
  ): void {
    const { person, source } = row;
    if (as !== "unchanged") matcher.candidates.add(voter);
    listed.add(voter.ordinal);
    for (const fault of person.faults) tally[fault]++;
    if (
      as !== "unchanged" &&
      plan.kind === "voters" &&
      voter.placement === "zip"
    )
      tally.placedByZip++;
    settled.saved.push({
      ordinal: voter.ordinal,
      // A row with a fault is read every time, so that every report counts it.
      hash: person.faults.length > 0 ? "" : (source.hash ?? ""),
      phone: person.phones[0],
      parts: statedParts(person, voter) | partsOf(changed),
      kept: row.kept,
      cells: source.cells,
      as,
    });
  }

  function update(row: PersonRow, known: Voter): Rejection | undefined {
    const values = mergeVoter(known, row, elections);
    if (typeof values === "string") return unplaced(row, values);
    for (const source of ID_SOURCES)
      if (isNewId(row.person, source, known, matcher))
        values[source] = row.person.ids[source];
    if (values.vanId) values.idKind = row.person.idKind;
    if (
      known.missingFrom &&
      (values.active ?? known.missingFrom === run.source) &&
      !known.correctedFields.includes("active")
    )
      Object.assign(values, { active: true, missingFrom: null });
    const changed = edits.set(known, values);
    const isChanged =
      edits.setKept(known, kept.slots, row.kept) ||
      changed.some((column) => column !== "matchKey") ||
      (row.person.alreadyVoted ?? known.alreadyVoted) !== known.alreadyVoted;
    list(row, known, isChanged ? "updated" : "unchanged", changed);
  }

  function add(row: PersonRow): Rejection | undefined {
    const { source, person, location } = row;
    if (plan.kind === "update") {
      const id = shownId(person.ids);
      return {
        source,
        reason: id ? `No voter has the id ${id}.` : "This row has no voter id.",
      };
    }
    if (!person.firstName && !person.lastName)
      return { source, reason: "This row has no name." };
    if (typeof location === "string") return unplaced(row, location);
    const voter = newVoter(person, location, nextKeys());
    edits.added.add(voter);
    edits.setKept(voter, kept.slots, row.kept);
    list(row, voter, "created");
  }

  function leaveOut({ person }: PersonRow, known: Voter): void {
    settled.removed.push(known.ordinal);
    // A mover's old row may be marked as removed while another row has their new address, so that waits for the end.
    if (person.leftOut === "removed") return;
    if (known.active) tally.madeInactive++;
    edits.set(known, { active: false, missingFrom: null });
  }

  function settle(row: PersonRow): Rejection | undefined {
    const { person, source } = row;
    const match = matcher.find(person);
    if (person.leftOut) {
      if (row.isKept) tally[person.leftOut]++;
      if (match.is === "known") leaveOut(row, match.voter);
    } else if (match.is === "known") return update(row, match.voter);
    else if (match.is === "conflict")
      return {
        source,
        kind: "conflict",
        ordinal: match.voter.ordinal,
        reason: `The id ${person.ids[match.source]} belongs to ${person.lastName || person.firstName ? `a different person, ${fullName(match.voter)}` : "more than one voter"}.`,
      };
    else if (match.is === "deleted" && !plan.choices.addDeleted)
      tally.deleted++;
    else if (plan.kind === "history") tally.otherVoters++;
    else return add(row);
  }

  for (const row of batch.people) {
    const rejection = settle(row);
    if (rejection) settled.rejections.push(rejection);
    if (rejection?.kind === "conflict") tally.conflicts++;
    if (rejection?.kind === "unknown_street") tally.unknownStreet++;
  }
  tally.rejected = settled.rejections.length;
  return settled;
}

function unplaced(
  { source, person }: PersonRow,
  failure: PlacingFailure,
): Rejection {
  return {
    source,
    reason: placingReason(failure, person),
    kind: failure === "unknown_street" ? failure : "other",
  };
}

/** Not if the voter has it in another spelling, or a likely duplicate of theirs has it. */
function isNewId(
  { ids }: Person,
  source: IdSource,
  known: Voter,
  { candidates }: VoterMatcher<Voter>,
): boolean {
  const id = ids[source];
  if (
    !id ||
    (source !== "countyId" && candidates.holding(source, id).length > 0)
  )
    return false;
  return !(source === "otherId" ? ID_SOURCES : [source]).some(
    (own) => withoutZeros(known[own] ?? "") === withoutZeros(id),
  );
}
