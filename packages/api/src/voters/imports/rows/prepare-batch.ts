import { setImmediate as letOthersRun } from "node:timers/promises";

import type { GeocodeFailure } from "@field/geo/geocode";
import { zipPoint } from "@field/geo/zip-point";

import type { TableRow } from "../../../platform/tables/find-header";
import { locate, locationAt } from "../../streets/locate";
import type { Location } from "../../streets/locate";
import type { StreetBook } from "../../streets/street-book";
import type { KeptReader } from "../saving/kept-cells";
import type { Person } from "./person";
import { personReader } from "./person-reader";
import { readLeftOut } from "./read-left-out";
import type { RowPlan } from "./row-plan";
import { keepOnlyTest, rowFaultFinder } from "./row-screen";

export interface FileRow extends TableRow {
  /** Counts data rows from 1, through all the parts of a zip. */
  position: number;
  /** By which a later import knows the row again. */
  hash?: string;
}

export interface PersonRow {
  source: FileRow;
  person: Person;
  /** Its value for each kept column. */
  kept: string[];
  location: Location | GeocodeFailure | "no_address";
  /** False for a row outside "keep only", which matters only if it removes a voter that we have. */
  isKept: boolean;
}

/** A batch with all its slow work done, ready for one short transaction. */
export interface PreparedBatch {
  people: PersonRow[];
  broken: { source: FileRow; reason: string }[];
  filteredOut: number;
}

/** The transaction of the batch before waits for us between its statements, so reading pauses this often. */
const ROWS_AT_A_STRETCH = 50;

export function batchPreparer(
  plan: RowPlan,
  kept: KeptReader,
  streetsFor: StreetBook,
  { keepByZip = false } = {},
): (rows: FileRow[]) => Promise<PreparedBatch> {
  const [readPerson, faultOf, passes] = [
    personReader(plan),
    rowFaultFinder(plan),
    keepOnlyTest(plan),
  ];

  return async (rows) => {
    const batch: PreparedBatch = { people: [], broken: [], filteredOut: 0 };
    for (const source of rows) {
      if (source.position % ROWS_AT_A_STRETCH === 0) await letOthersRun();
      const isKept = passes(source.cells);
      if (!isKept) batch.filteredOut++;
      if (!isKept && !readLeftOut(plan, source.cells)) continue;
      const reason = isKept && faultOf(source.cells);
      if (reason) batch.broken.push({ source, reason });
      else
        batch.people.push({
          source,
          person: readPerson(source.cells),
          kept: kept.read(source.cells),
          location: "no_address",
          isKept,
        });
    }

    const toGeocode = batch.people.filter(
      ({ person }) => !person.point && !person.leftOut && person.home.address,
    );
    const streets = await streetsFor(
      toGeocode.map(({ person }) => person.address),
    );
    for (const row of toGeocode) {
      const { address, home } = row.person;
      const found = locate(address, home.zip, streets, home.city);
      row.location =
        keepByZip && found === "unknown_street"
          ? locationAt(zipPoint(home.zip!)!, "zip", address, home.zip)
          : found;
    }
    for (const row of batch.people) {
      const { point, address, home } = row.person;
      if (point)
        row.location = locationAt(point, "file", address, home.zip, home.city);
    }
    return batch;
  };
}
