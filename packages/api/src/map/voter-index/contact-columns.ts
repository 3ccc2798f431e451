import { isContact } from "@field/rules/contacts/is-contact";
import type { Outcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { Bitset } from "./columns/bitset";
import { FlagColumn } from "./columns/flag-column";
import type { SavedValues } from "./columns/value-column";
import { ValueColumn } from "./columns/value-column";
import type { SurveyQuestion } from "./read-questions";
import type { AttemptFacts } from "./read-voter-facts";

interface SavedContacts {
  lastOutcome: SavedValues<Outcome>;
  lastContactDay: SavedValues<string>;
  statedSupport: SavedValues<number>;
  quality: Bitset;
  answers: [key: string, saved: SavedValues<string>][];
  disconnected: Map<number, number[]>;
}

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
  disconnected = new Map<number, number[]>();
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

  /** All at one instant, since `set` trusts `lastOutcome` to tell who has anything in the others. */
  save(): SavedContacts {
    return {
      lastOutcome: this.lastOutcome.save(),
      lastContactDay: this.lastContactDay.save(),
      statedSupport: this.statedSupport.save(),
      quality: this.quality.save(),
      answers: [...this.answers].map(([key, column]) => [key, column.save()]),
      disconnected: this.disconnected,
    };
  }

  restore(saved: SavedContacts): void {
    this.lastOutcome.restore(saved.lastOutcome);
    this.lastContactDay.restore(saved.lastContactDay);
    this.statedSupport.restore(saved.statedSupport);
    this.quality.restore(saved.quality);
    for (const [key, values] of saved.answers) {
      const column = new ValueColumn<string>(this.#capacity);
      column.restore(values);
      this.answers.set(key, column);
    }
    this.disconnected = saved.disconnected;
  }

  /** Replaces what is known of these voters. Their attempts run from newest to oldest. */
  set(changed: number[], attemptsOf: Map<number, AttemptFacts[]>): void {
    const ordinals = changed.filter(
      (ordinal) =>
        attemptsOf.has(ordinal) || this.lastOutcome.get(ordinal) !== null,
    );
    const histories = ordinals.map((ordinal) => attemptsOf.get(ordinal) ?? []);
    const latest = <Value>(valueOf: (attempt: AttemptFacts) => Value | null) =>
      histories.map(
        (attempts) =>
          attempts.map(valueOf).find((value) => value !== null) ?? null,
      );
    this.lastOutcome.setEach(
      ordinals,
      latest(({ outcome }) => outcome),
    );
    this.lastContactDay.setEach(
      ordinals,
      latest(({ outcome, day }) => (isContact({ outcome }) ? day : null)),
    );
    this.statedSupport.setEach(
      ordinals,
      latest(({ support }) => support),
    );

    histories.forEach((attempts, at) => {
      const ordinal = ordinals[at]!;
      this.quality.set(
        ordinal,
        attempts.some(({ quality }) => quality),
      );
      const dead = attempts
        .filter(({ outcome }) => hasTrait(outcome, "dropsNumberForAll"))
        .map(({ phone }) => Number(phone));
      if (dead.length === 0) this.disconnected.delete(ordinal);
      else this.disconnected.set(ordinal, dead);
    });

    for (const { key } of this.questions) {
      const chosen = latest(({ choices }) =>
        Object.hasOwn(choices, key) ? JSON.stringify(choices[key]) : null,
      );
      // A question takes no memory until someone answers it.
      if (!this.answers.has(key) && chosen.some(Boolean)) {
        this.answers.set(key, new ValueColumn(this.#capacity));
      }
      this.answers.get(key)?.setEach(ordinals, chosen);
    }
  }
}
