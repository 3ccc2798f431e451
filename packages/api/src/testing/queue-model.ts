// The queue's rules as plainly as they can be put, with no index and nothing cached. The property test's oracle.
import { uniqBy } from "es-toolkit";

import type { PhoneOutcome } from "@field/validators/platform/outcomes";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export interface ModelVoter {
  phone: string | null;
  score: number | null;
  /** Hours from UTC. */
  offset: number;
  ballotAccepted?: boolean;
}

export interface ModelBank {
  restHours: number;
  maxTries: number;
}

export interface ModelCaller {
  bank: ModelBank;
  activeUntil: number;
  /** Until when each voter is skipped. */
  skips: Map<ModelVoter, number>;
}

export interface ModelResult {
  caller: ModelCaller;
  voter: ModelVoter;
  outcome: PhoneOutcome;
  time: number;
  callBackAt: number;
  /** What its answer does. */
  effect: { support?: number; saysVoted?: boolean };
}

/** A result, or the undo of one. */
export interface ModelCapture {
  result: ModelResult;
  isUndo: boolean;
  /** How many voids reach it. */
  voids: number;
}

interface ModelHold {
  caller: ModelCaller;
  until: number;
  dialled: boolean;
}

export class QueueModel {
  readonly captures: ModelCapture[] = [];
  readonly holds = new Map<string, ModelHold>();

  constructor(
    readonly voters: ModelVoter[],
    public now: number,
  ) {}

  /** Those that stand. */
  get results(): ModelResult[] {
    const counted = this.captures.filter(({ voids }) => !voids);
    const isUndone = (result: ModelResult): boolean =>
      counted.some((other) => other.isUndo && other.result === result);
    return counted
      .map(({ result }) => result)
      .filter((result) => !isUndone(result));
  }

  /** One of the six groups that the organizer sees. */
  standing(bank: ModelBank, voter: ModelVoter): string {
    const left = this.#left(bank, voter);
    if (left) return left;
    if (this.holder(voter.phone!)) return "held";
    if (!this.isDue(bank, voter)) return "resting";
    return this.inHours(voter) ? "ready" : "outsideHours";
  }

  holder(phone: string): ModelCaller | undefined {
    const hold = this.holds.get(phone);
    return hold && hold.until > this.now ? hold.caller : undefined;
  }

  inHours({ offset }: ModelVoter): boolean {
    const hour = new Date(this.now + offset * HOUR).getUTCHours();
    return hour >= 9 && hour < 21;
  }

  isDue(bank: ModelBank, voter: ModelVoter): boolean {
    const callBack = this.#callBack(bank, voter);
    if (callBack) return callBack.callBackAt <= this.now;
    return this.#dials(voter).every(
      ({ time }) => time + bank.restHours * HOUR <= this.now,
    );
  }

  /** Those still in the queue for whom it is calling time, in calling order. */
  callable(bank: ModelBank): ModelVoter[] {
    return this.#queued(bank).filter((voter) => this.inHours(voter));
  }

  #queued(bank: ModelBank): ModelVoter[] {
    const keys = (voter: ModelVoter): number[] => {
      const callBack = this.#callBack(bank, voter);
      if (callBack) return [0, callBack.callBackAt, 0, 0, 0];
      const said = this.results.findLast(
        (result) => result.voter === voter && result.effect.support,
      );
      return [
        1,
        -(voter.score ?? -1),
        Number(this.#own(voter, "talked", "refused", "call_back").length > 0),
        -(said?.effect.support ?? 0),
        this.#own(voter, "no_answer", "busy", "left_message").filter(isIn(bank))
          .length,
      ];
    };
    return this.voters
      .filter((voter) => !this.#left(bank, voter))
      .sort(
        (a, b) =>
          keys(a)
            .map((key, n) => key - keys(b)[n]!)
            .find(Boolean) ?? 0,
      );
  }

  /** The numbers that the caller holds afterwards, in calling order. */
  claim(caller: ModelCaller): string[] {
    const due = this.callable(caller.bank).filter((voter) =>
      this.isDue(caller.bank, voter),
    );
    const numbers = [...new Set(due.map(({ phone }) => phone!))];
    const isMine = (phone: string): boolean =>
      this.holds.get(phone)?.caller === caller;
    const kept = numbers.filter(isMine).slice(0, 3);
    const until = this.now + 15 * MINUTE;
    for (const [phone, hold] of this.holds) {
      if (hold.caller !== caller) continue;
      if (!kept.includes(phone)) this.holds.delete(phone);
      hold.dialled &&= hold.until > this.now;
      hold.until = Math.max(hold.until, until);
    }
    for (const voter of due) {
      if (
        kept.length === 3 ||
        this.holder(voter.phone!) ||
        !this.#offers(caller, voter)
      )
        continue;
      this.holds.set(voter.phone!, { caller, until, dialled: false });
      kept.push(voter.phone!);
    }
    const spare = kept.length ? undefined : this.#spareFor(caller);
    if (spare) this.holds.set(spare, { caller, until, dialled: false });
    return numbers.filter(isMine);
  }

  /** The best of the calls that are furthest back in another caller's hand. */
  #spareFor(caller: ModelCaller): string | undefined {
    const { bank } = caller;
    const leads = uniqBy(
      this.#queued(bank).filter(
        (voter) =>
          this.isDue(bank, voter) && this.holder(voter.phone!)?.bank === bank,
      ),
      ({ phone }) => phone,
    ).map((voter) => ({ voter, ...this.holds.get(voter.phone!)! }));
    const placeOf = (lead: (typeof leads)[number]): number =>
      leads
        .filter((other) => other.caller === lead.caller)
        .sort((a, b) => +b.dialled - +a.dialled || b.until - a.until)
        .indexOf(lead);
    const [spare] = leads
      .filter((lead) => placeOf(lead) > 0 && !lead.dialled)
      .filter(({ voter }) => this.inHours(voter) && this.#offers(caller, voter))
      .sort((a, b) => placeOf(b) - placeOf(a));
    return spare?.voter.phone ?? undefined;
  }

  #offers(caller: ModelCaller, voter: ModelVoter): boolean {
    const skips = (who: ModelCaller): boolean =>
      (who.skips.get(voter) ?? 0) > this.now;
    const promiser = this.#callBack(caller.bank, voter)?.caller ?? caller;
    const reserved =
      promiser !== caller &&
      promiser.activeUntil > this.now &&
      !skips(promiser);
    return !skips(caller) && !reserved;
  }

  #left(bank: ModelBank, voter: ModelVoter): "done" | "excluded" | undefined {
    const onNumber = (...outcomes: PhoneOutcome[]): ModelResult[] =>
      this.#dials(voter).filter(({ outcome }) => outcomes.includes(outcome));
    const lastWord = this.#own(
      voter,
      "talked",
      "refused",
      "wrong_number",
      "other_language",
      "call_back",
    ).findLast(isIn(bank));
    if (lastWord && lastWord.outcome !== "call_back") return "done";
    if (
      !voter.phone ||
      voter.ballotAccepted ||
      this.results.some(
        (result) => result.voter === voter && result.effect.saysVoted,
      ) ||
      this.#own(voter, "moved", "deceased", "wrong_number").length ||
      onNumber("disconnected", "do_not_call").length
    )
      return "excluded";
    const tries = onNumber("no_answer", "busy", "left_message").filter(
      isIn(bank),
    ).length;
    return tries >= bank.maxTries && !this.#callBack(bank, voter)
      ? "done"
      : undefined;
  }

  #callBack(bank: ModelBank, voter: ModelVoter): ModelResult | undefined {
    const promise = this.#own(voter, "call_back").findLast(isIn(bank));
    const kept =
      promise &&
      this.#dials(voter).some(({ time }) => time >= promise.callBackAt);
    return kept ? undefined : promise;
  }

  #own(voter: ModelVoter, ...outcomes: PhoneOutcome[]): ModelResult[] {
    return this.results.filter(
      (result) => result.voter === voter && outcomes.includes(result.outcome),
    );
  }

  #dials({ phone }: ModelVoter): ModelResult[] {
    return this.results.filter(({ voter }) => voter.phone === phone);
  }
}

function isIn(bank: ModelBank): (result: ModelResult) => boolean {
  return ({ caller }) => caller.bank === bank;
}
