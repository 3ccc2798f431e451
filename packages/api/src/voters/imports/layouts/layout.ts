import type { OfficeLevel } from "@field/validators/platform/enums";
import type { BallotStatus } from "@field/validators/voters/ballot-options";
import type {
  DateOrder,
  ImportField,
  SupportScale,
} from "@field/validators/voters/import-fields";

/**
 * Where each field may be, as header names. "A | B" is A, or B where the file has no A.
 * "A + B + C" is whichever of those columns the file has, in that order.
 */
export type FieldSources = Partial<Record<ImportField, string>>;

/** A file that is published without a header row. */
interface Headerless {
  /** The name to give each column; the file must have as many. */
  names: string[];
  /** A column, counting from 1, and what it looks like in this file and no other as wide. */
  tell: [column: number, pattern: RegExp];
}

export interface Layout {
  id: string;
  name: string;
  /** Headers that together mark this layout, written like a field's source. */
  signature: string;
  headerless?: Headerless[];
  /** Only what the general reading would miss or mistake. */
  fields: FieldSources;
  districts?: Partial<Record<OfficeLevel, string>>;
  /** Status codes of people who are no longer registered. */
  removedStatuses?: string[];
  /** Party codes that mean something else here than elsewhere. "" is a blank cell. */
  parties?: Record<string, string>;
  /** Vote history codes that are not a counted vote. */
  notVoted?: string[];
  /** What this office's ballot status codes mean. */
  ballotCodes?: Record<string, BallotStatus>;
  /** Leading zeros that one of this source's files drops from ids. */
  idDigits?: number;
  /** A zip member that says which election each numbered vote column is. */
  electionMap?: RegExp;
  dateOrder?: DateOrder;
  supportScale?: SupportScale;
}

export const names = (list: string): string[] =>
  list.split(",").map((name) => name.trim());
