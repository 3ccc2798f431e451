import type { voter } from "@field/db/schema/voters/voters";
import type { ParsedAddress } from "@field/geo/address/parse-address";
import type { Point } from "@field/geo/point";
import type {
  ImportTally,
  LeftOut,
} from "@field/validators/voters/import-fields";

import type { Birth } from "../cells/read-birth";
import type { Home } from "../cells/read-home";

export type Voter = typeof voter.$inferSelect;

/** What one row says about someone. Null always means that it says nothing. */
export interface Person {
  plain: Pick<
    Voter,
    | "externalId"
    | "idKind"
    | "matchKey"
    | "gender"
    | "party"
    | "precinct"
    | "district"
    | "supportScore"
    | "voteHistoryCount"
  >;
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
