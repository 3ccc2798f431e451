import { isDeepStrictEqual } from "node:util";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import { ID_SOURCES } from "@field/validators/voters/import-fields";

import { votersChanged } from "../../events";
import { splitCells, writeKeptRows } from "../../kept/kept-rows";
import { shownId } from "../rows/person";
import type { Voter } from "../rows/person";
import type { Change } from "../undoing/undo-record";
import { PARTS } from "../undoing/voter-parts";

/** Edits to voters, made in memory and then written at once. It notes each real change as an undo needs it. */
export class VoterEdits {
  readonly added = new Set<Voter>();
  private readonly changed = new Set<Voter>();
  private readonly keptValues = new Map<number, string[]>();
  private readonly changesByOrdinal = new Map<number, Change>();
  private readonly keptRows: Map<number, string>;

  /** `keptRows` are those of the voters whose kept values will be set. */
  constructor(keptRows = new Map<number, string>()) {
    this.keptRows = keptRows;
  }

  get changes(): Change[] {
    return [...this.changesByOrdinal.values()];
  }

  /** Returns the columns that this changed. */
  set(known: Voter, values: Partial<Voter>): (keyof Voter)[] {
    const columns = (Object.keys(values) as (keyof Voter)[]).filter(
      (column) =>
        values[column] !== known[column] &&
        !isDeepStrictEqual(values[column], known[column]),
    );
    if (columns.length === 0) return columns;
    const before = { ...known };
    Object.assign(known, values);
    if (
      !known.externalId ||
      !ID_SOURCES.some((source) => known[source] === known.externalId)
    )
      known.externalId = shownId(known);
    if (this.added.has(known)) return columns;

    this.changed.add(known);
    // Streets that are added later move the pin, so an old address needs the whole of its own.
    for (const column of columns.includes("address")
      ? [...columns, ...PARTS.pin]
      : columns)
      this.note(known, column, before[column], known[column]);
    return columns;
  }

  /** Sets the kept value in each slot that has one; `erase` lets a blank count. Returns whether any changed. */
  setKept(
    known: Voter,
    slots: number[],
    given: string[],
    { erase = false } = {},
  ): boolean {
    if (slots.length === 0) return false;
    const values =
      this.keptValues.get(known.ordinal) ??
      splitCells(this.keptRows.get(known.ordinal));
    const isNew = this.added.has(known);
    let isChanged = false;
    for (const [at, slot] of slots.entries()) {
      const [old, value] = [values[slot - 1] ?? "", given[at]!];
      if (value === old || !(value || erase)) continue;
      if (!isNew) this.note(known, `${slot}`, old, value);
      values[slot - 1] = value;
      isChanged = true;
    }
    if (isChanged) this.keptValues.set(known.ordinal, values);
    return isChanged;
  }

  /** `onWriting` tells when the database has long work in hand. */
  async write(scope: CampaignScope, onWriting?: () => void): Promise<void> {
    const voters = [...this.added, ...this.changed];
    const writing = insertRows(
      scope,
      voter,
      voters,
      this.changed.size > 0
        ? { key: ["campaignId", "id"], replace: true }
        : "fail",
    );
    onWriting?.();
    await writing;
    await writeKeptRows(scope, [...this.keptValues], {
      areNew: this.keptRows.size === 0,
    });
    scope.touchVoters(voters.map(({ ordinal }) => ordinal));
    scope.touchVoters(this.keptValues.keys());
    if (this.changesByOrdinal.size > 0)
      await votersChanged.announce(scope, [...this.changesByOrdinal.keys()]);
  }

  private note(
    { ordinal }: Voter,
    key: string,
    before: unknown,
    after: unknown,
  ): void {
    const change = this.changesByOrdinal.get(ordinal) ?? {
      ordinal,
      before: {},
      after: {},
    };
    if (!(key in change.before)) change.before[key] = before;
    change.after[key] = after;
    this.changesByOrdinal.set(ordinal, change);
  }
}
