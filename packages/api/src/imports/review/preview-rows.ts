import type { LeftOut } from "../rows/person";
import { personReader } from "../rows/person-reader";
import type { RowPlan } from "../rows/row-plan";
import { keepOnlyTest } from "../rows/row-screen";

const PREVIEW_ROWS = 5;

export interface PreviewRow {
  externalId: string | null;
  firstName: string;
  lastName: string;
  address: string;
  unit: string | null;
  city: string | null;
  zip: string | null;
  /** A date, or only a year. */
  born: string | null;
  gender: string | null;
  party: string | null;
  phones: string[];
  precinct: string | null;
  district: string | null;
  supportScore: number | null;
  voteHistoryCount: number | null;
  /** For a history file: the counted election that this row is a vote in. */
  vote: string | null;
  alreadyVoted: boolean;
  leftOut: LeftOut | null;
}

/** The first five rows as the import will read them. */
export function previewRows(plan: RowPlan, sample: string[][]): PreviewRow[] {
  const kept = sample.filter(keepOnlyTest(plan));
  return (kept.length > 0 ? kept : sample)
    .slice(0, PREVIEW_ROWS)
    .map(personReader(plan))
    .map(
      ({
        plain: { idKind: _kind, matchKey: _key, ...plain },
        home: { state: _state, ...home },
        ...person
      }) => ({
        ...plain,
        ...home,
        firstName: person.firstName,
        lastName: person.lastName,
        born: person.birth && (person.birth.dob ?? `${person.birth.birthYear}`),
        phones: person.phones,
        vote: person.votes?.[0] ?? null,
        alreadyVoted: person.alreadyVoted ?? false,
        leftOut: person.leftOut,
      }),
    );
}
