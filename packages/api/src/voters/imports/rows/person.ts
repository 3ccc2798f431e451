import type { voter } from "@field/db/schema/voters/voters";
import type { ParsedAddress } from "@field/geo/address/parse-address";
import type { Point } from "@field/geo/point";
import type { PlainField } from "@field/rules/voters/voter-fields";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type {
  IdSource,
  ImportTally,
  LeftOut,
} from "@field/validators/voters/import-fields";

import type { Birth } from "../cells/read-birth";
import type { Home } from "../cells/read-home";

export type Voter = typeof voter.$inferSelect;

/** What one row says about someone. Null always means that it says nothing. */
export interface Person {
  ids: Pick<Voter, IdSource>;
  idKind: Voter["idKind"];
  matchKey: string | null;
  /** Theirs if 0.2.0 stored them, which left a suffix inside the last name. */
  formerMatchKey: string | null;
  plain: Pick<Voter, PlainField>;
  firstName: string;
  lastName: string;
  birth: Birth | null;
  home: Home;
  address: ParsedAddress;
  point: Point | null;
  phones: string[];
  alreadyVoted: boolean | null;
  /** The file has election columns, and all are blank here: no votes, unless we know better. */
  hasBlankHistory: boolean;
  /** From a history file's row: the chosen election that they voted in, if any. */
  votes: string[] | null;
  leftOut: LeftOut | null;
  /** A status column says that they are registered. */
  isRegistered: boolean;
  /** Cells that could not be used, which never reject a row. */
  faults: (keyof ImportTally)[];
}

/** The id that a voter with these is shown under. */
export function shownId(ids: Person["ids"]): string | null {
  for (const source of ID_SOURCES) if (ids[source]) return ids[source];
  return null;
}
