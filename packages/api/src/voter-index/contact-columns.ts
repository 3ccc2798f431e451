import type { Outcome } from "@field/validators/enums";
import { CONTACT_OUTCOMES } from "@field/validators/enums";

import { FlagColumn } from "./columns/flag-column";
import { ValueColumn } from "./columns/value-column";
import type { AttemptFacts } from "./read-voter-facts";

export interface SurveyQuestion {
  key: string;
  text: string;
  options: string[];
}

const contactOutcomes = new Set<Outcome>(CONTACT_OUTCOMES);

/** What the attempts that stand say about each voter, by ordinal. */
export class ContactColumns {
  readonly lastOutcome = new ValueColumn<Outcome>();
  /** YYYY-MM-DD where the voter lives. */
  readonly lastContactDay = new ValueColumn<string>();
  readonly statedSupport = new ValueColumn<number>();
  readonly quality = new FlagColumn();
  /** By question key: the options of the latest answer, as a JSON list. */
  readonly answers = new Map<string, ValueColumn<string>>();
  /** By the voter who was called: numbers found disconnected, which are dead for everyone who shares them. */
  readonly disconnected = new Map<number, number[]>();
  questions: SurveyQuestion[] = [];
  #capacity = 0;

  grow(capacity: number): void {
    this.#capacity = capacity;
    const { lastOutcome, lastContactDay, statedSupport, quality } = this;
    for (const column of [
      ...[lastOutcome, lastContactDay, statedSupport, quality],
      ...this.answers.values(),
    ]) {
      column.grow(capacity);
    }
  }

  /** `attempts` run from newest to oldest. */
  set(ordinal: number, attempts: readonly AttemptFacts[]): void {
    const contact = attempts.find(({ outcome }) =>
      contactOutcomes.has(outcome),
    );
    const stated = attempts.find(({ support }) => support !== null);
    this.lastOutcome.set(ordinal, attempts[0]?.outcome ?? null);
    this.lastContactDay.set(ordinal, contact?.day ?? null);
    this.statedSupport.set(ordinal, stated?.support ?? null);
    this.quality.set(
      ordinal,
      attempts.some(({ quality }) => quality),
    );

    const dead = attempts.filter(({ outcome }) => outcome === "disconnected");
    if (dead.length === 0) this.disconnected.delete(ordinal);
    else
      this.disconnected.set(
        ordinal,
        dead.map(({ phone }) => Number(phone)),
      );

    for (const { key } of this.questions) {
      const chosen = attempts
        .map(({ answers }) =>
          Object.hasOwn(answers, key) ? [answers[key]].flat() : [],
        )
        .find((options) => options.length > 0);
      // A question takes no memory until someone answers it.
      if (chosen && !this.answers.has(key)) {
        this.answers.set(key, new ValueColumn(this.#capacity));
      }
      this.answers
        .get(key)
        ?.set(ordinal, chosen ? JSON.stringify(chosen) : null);
    }
  }
}
