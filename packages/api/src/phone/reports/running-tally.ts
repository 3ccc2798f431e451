import { isContact } from "@field/rules/contacts/is-contact";
import type { CallCounts } from "@field/validators/phone/reports";
import { hasTrait } from "@field/validators/platform/outcomes";

import { addCounts, NO_CALLS } from "./call-counts";
import type { ReportedCall } from "./read-calls";

const DIMENSIONS = [
  "time",
  "caller",
  "precinct",
  "outcome",
  "support",
  "hasVanId",
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

interface Heading {
  by: Dimension;
  key: string | null;
}

interface Answer {
  versionId: string;
  key: string;
  /** Null counts everyone who answered the question. */
  choice: string | null;
}

export interface Tally {
  rows: (Heading & CallCounts)[];
  answers: (Answer & { count: number })[];
}

interface Line {
  id: string;
  subject: Heading | Answer;
  counts: CallCounts;
}

/** All that must be kept of a call to take it out of the tally again. */
export interface CountedCall {
  lines: Line[];
  counts: CallCounts;
}

function subjectsOf(call: ReportedCall): Line["subject"][] {
  const { versionId, choices } = call;
  const headings = DIMENSIONS.map((by) => ({
    by,
    key: call[by]?.toString() ?? null,
  }));
  if (!versionId) return headings;
  const answers = Object.entries(choices).flatMap(([key, chosen]) =>
    [null, ...chosen].map((choice) => ({ versionId, key, choice })),
  );
  return [...headings, ...answers];
}

/** The sums of many calls, kept as they come and go, so that a report need not add them up. */
export class RunningTally {
  readonly #lines = new Map<string, Line>();

  add(call: ReportedCall): CountedCall {
    const counts = {
      dials: 1,
      contacts: Number(isContact(call)),
      conversations: Number(hasTrait(call.outcome, "conversation")),
      quality: Number(call.quality),
    };
    const lines = subjectsOf(call).map((subject) => this.#lineFor(subject));
    for (const line of lines) line.counts = addCounts(line.counts, counts);
    return { lines, counts };
  }

  remove({ lines, counts }: CountedCall): void {
    for (const line of lines) {
      line.counts = addCounts(line.counts, counts, -1);
      if (line.counts.dials === 0) this.#lines.delete(line.id);
    }
  }

  /** Later changes do not show in it. */
  snapshot(): Tally {
    const tally: Tally = { rows: [], answers: [] };
    for (const { subject, counts } of this.#lines.values()) {
      if ("by" in subject) tally.rows.push({ ...subject, ...counts });
      else tally.answers.push({ ...subject, count: counts.dials });
    }
    return tally;
  }

  #lineFor(subject: Line["subject"]): Line {
    const id = JSON.stringify(Object.values(subject));
    let line = this.#lines.get(id);
    if (!line) this.#lines.set(id, (line = { id, subject, counts: NO_CALLS }));
    return line;
  }
}

export function countsBy(
  tally: Tally,
  dimension: Dimension,
): Map<string | null, CallCounts> {
  return new Map(
    tally.rows.flatMap(({ by, key, ...counts }) =>
      by === dimension ? [[key, counts]] : [],
    ),
  );
}

export function totalCounts(tally: Tally): CallCounts {
  return [...countsBy(tally, "outcome").values()].reduce(
    (sum, more) => addCounts(sum, more),
    NO_CALLS,
  );
}
