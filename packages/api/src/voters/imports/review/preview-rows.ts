import type { PreviewRow } from "@field/validators/voters/imports";

import { ballotReader } from "../ballots/ballot-reader";
import { shownId } from "../rows/person";
import { personReader } from "../rows/person-reader";
import type { RowPlan } from "../rows/row-plan";
import { keepOnlyTest } from "../rows/row-screen";

const PREVIEW_ROWS = 5;

/** The first five rows as the import will read them. */
export function previewRows(plan: RowPlan, sample: string[][]): PreviewRow[] {
  const [readPerson, ballotOf] = [personReader(plan), ballotReader(plan)];
  const kept = sample.filter(keepOnlyTest(plan));
  return (kept.length > 0 ? kept : sample)
    .slice(0, PREVIEW_ROWS)
    .map((row) => ({ ...readPerson(row), ballot: ballotOf(row) }))
    .map(({ plain, home: { state: _state, ...home }, ...person }) => ({
      ...plain,
      ...home,
      externalId: shownId(person.ids),
      firstName: person.firstName,
      lastName: person.lastName,
      born: person.birth && (person.birth.dob ?? `${person.birth.birthYear}`),
      phones: person.phones,
      vote: person.votes?.[0] ?? null,
      alreadyVoted: person.alreadyVoted ?? false,
      ballot: person.ballot,
      leftOut: person.leftOut,
    }));
}
