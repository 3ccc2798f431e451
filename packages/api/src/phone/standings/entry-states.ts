import { isDeepStrictEqual } from "node:util";
import { partition } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { StandingReason } from "@field/validators/phone/phone-options";

import { changesSince } from "../../map";
import { inSlices } from "../../platform/in-slices";
import type { CampaignIndex } from "../../platform/memory/in-memory";
import type { Transact } from "../../platform/services";

/** What decides an entry's standing, apart from holds and the time. A queue has few that differ. */
export interface EntryState {
  finished: StandingReason | null;
  timeZone: string;
  language: string;
  needsSpeaker: boolean;
  isCallBack: boolean;
  tried: boolean;
  scored: boolean;
}

interface StateGroup extends EntryState {
  ordinals: number[];
  dueAt: (number | null)[];
}

interface TailBatch {
  position: number;
  ordinals: number[];
}

const IN_TAIL: EntryState = {
  finished: "being_added",
  timeZone: "UTC",
  language: "en",
  needsSpeaker: false,
  isCallBack: false,
  tried: false,
  scored: false,
};

const ORDINALS_PER_READ = 20_000;

const HEAD = `
  select revision, (select value from counter where campaign_id = $1 and name = 'voter_ordinal') as ordinals,
    (select min(position) from queue_tail where campaign_id = $1 and assignment_id = $2) as "tailFrom"
  from phone_assignment where campaign_id = $1 and id = $2`;

const TAIL =
  "select position, to_json(voter_ordinals) as ordinals from queue_tail where campaign_id = $1 and assignment_id = $2";

const groupsWhere = (condition: string): string => `
  select finished, time_zone as "timeZone", call_back_by is not null as "isCallBack", tries > 0 or attempted as tried, scored,
    language, needs_speaker as "needsSpeaker",
    json_agg(voter_ordinal) as ordinals, json_agg(date_part('epoch', due_at) * 1000) as "dueAt"
  from queue_entry where campaign_id = $1 and assignment_id = $2 and ${condition} group by 1, 2, 3, 4, 5, 6, 7`;

/** One assignment's queue in memory, by ordinal, so that counting its standings reads only what changed. */
export class EntryStates implements CampaignIndex {
  /** The first stands for a voter who is not in the queue. */
  readonly states: (EntryState | null)[] = [null];
  stateOf = new Uint16Array(0);
  /** In epoch milliseconds. */
  dueAt = new Float64Array(0);
  #revision: number | null = null;
  #version: number | null = null;
  /** The batches still to be written at the last read. */
  #tail: TailBatch[] = [];

  constructor(
    private readonly transact: Transact,
    private readonly assignmentId: string,
  ) {}

  get bytes(): number {
    return this.stateOf.byteLength + this.dueAt.byteLength;
  }

  async catchUp(): Promise<void> {
    const { head, version, changed } = await this.transact(async (scope) => {
      const [head] = await scope.sql<{
        revision: number;
        ordinals: number;
        tailFrom: number | null;
      }>(HEAD, [scope.campaignId, this.assignmentId]);
      return { head: head!, ...(await changesSince(scope, this.#version)) };
    });
    if (changed && head.revision === this.#revision) {
      const [entered, waiting] = partition(
        this.#tail,
        ({ position }) => position < (head.tailFrom ?? Infinity),
      );
      const stale = changed.concat(...entered.map(({ ordinals }) => ordinals));
      await inSlices(this.transact, stale, async (scope, ordinals) => {
        const groups = await this.#read(
          scope,
          "voter_ordinal = any ($3)",
          ordinals,
        );
        // A merge takes an entry away.
        for (const ordinal of ordinals)
          if (
            this.states[this.stateOf[ordinal]!]?.finished !== IN_TAIL.finished
          )
            this.stateOf[ordinal] = 0;
        this.#store(groups);
      });
      this.#tail = waiting;
    } else await this.#load(head.ordinals);
    this.#revision = head.revision;
    this.#version = version;
  }

  /** Readers keep the old arrays until the new ones are whole. */
  async #load(size: number): Promise<void> {
    const tail = await this.transact(({ sql, campaignId }) =>
      sql<TailBatch>(TAIL, [campaignId, this.assignmentId]),
    );
    // First, so that a batch that is entered meanwhile takes its entries' states.
    const groups: StateGroup[] = tail.map(({ ordinals }) => ({
      ...IN_TAIL,
      ordinals,
      dueAt: [],
    }));
    for (let from = 0; from < size; from += ORDINALS_PER_READ)
      groups.push(
        ...(await this.transact((scope) =>
          this.#read(
            scope,
            `voter_ordinal >= $3 and voter_ordinal < $3 + ${ORDINALS_PER_READ}`,
            from,
          ),
        )),
      );
    this.stateOf = new Uint16Array(size);
    this.dueAt = new Float64Array(size);
    this.#store(groups);
    this.#tail = tail;
  }

  #read(
    { sql, campaignId }: CampaignScope,
    condition: string,
    value: unknown,
  ): Promise<StateGroup[]> {
    return sql(groupsWhere(condition), [campaignId, this.assignmentId, value]);
  }

  #store(groups: StateGroup[]): void {
    for (const { ordinals, dueAt, ...state } of groups) {
      const known = this.states.findIndex((other) =>
        isDeepStrictEqual(other, state),
      );
      const code = known < 0 ? this.states.push(state) - 1 : known;
      ordinals.forEach((ordinal, at) => {
        this.stateOf[ordinal] = code;
        this.dueAt[ordinal] = Math.round(dueAt[at] ?? 0);
      });
    }
  }
}
