import { addCounts } from "./call-counts";
import type { AnswerRow, Tally, TallyRow } from "./tally-hours";

/** The sum of many hours' tallies, kept as they come and go, so that a report need not add them up. */
export class RunningTally {
  readonly #rows = new Map<string, TallyRow>();
  readonly #answers = new Map<string, AnswerRow>();

  /** A `sign` of -1 takes away a tally that was added before. */
  add({ rows, answers }: Tally, sign: 1 | -1): void {
    for (const row of rows) {
      const { by, key } = row;
      const id = key === null ? by : `${by} ${key}`;
      const sum = addCounts(this.#rows.get(id), row, sign);
      if (sum.dials) this.#rows.set(id, { by, key, ...sum });
      else this.#rows.delete(id);
    }
    for (const row of answers) {
      const id = JSON.stringify([row.versionId, row.key, row.choice]);
      const count = (this.#answers.get(id)?.count ?? 0) + sign * row.count;
      if (count) this.#answers.set(id, { ...row, count });
      else this.#answers.delete(id);
    }
  }

  /** Later changes do not show in it. */
  snapshot(): Tally {
    return {
      rows: [...this.#rows.values()],
      answers: [...this.#answers.values()],
    };
  }
}
