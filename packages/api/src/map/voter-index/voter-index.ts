import { setImmediate as yieldToOthers } from "node:timers/promises";
import { range } from "es-toolkit";
import { pMapIterable } from "p-map";

import type { CampaignScope, Database } from "@field/db";
import { giveWay } from "@field/db";
import type { Loading } from "@field/validators/map/search";

import type { CampaignIndex } from "../../platform/memory/in-memory";
import type { Services, Transact } from "../../platform/services";
import { transactIn } from "../../platform/services";
import { ColumnLayers } from "./column-layers";
import { bitsetOf, hasBit } from "./columns/bitset";
import { FlagColumn } from "./columns/flag-column";
import { ContactColumns } from "./contact-columns";
import { layerGeometry } from "./layer-geometry";
import { layerFacts, PlacedLayer } from "./placed-layer";
import { readChanges } from "./read-changes";
import { readDoNotCall } from "./read-do-not-call";
import type {
  ElectionHead,
  FieldHead,
  Head,
  LayerHead,
  ListHead,
} from "./read-head";
import { readHead } from "./read-head";
import { readListOrdinals } from "./read-list-ordinals";
import type { SurveyQuestion } from "./read-questions";
import { readEarlyAnswerers, readQuestions } from "./read-questions";
import type { VoterFacts } from "./read-voter-facts";
import { readVoterFacts } from "./read-voter-facts";
import type { IndexState } from "./snapshot/parts";
import { restoreSnapshot } from "./snapshot/restore-snapshot";
import { VoterColumns } from "./voter-columns";

/** Small enough that neither the one embedded connection nor the event loop is held for long. */
const VOTERS_PER_READ = 2_500;
const VOTERS_PER_TURN = 5_000;
const READS_AT_ONCE = 3;
const BYTES_PER_VOTER = 100;

/** The share of voters who may move before approximate outlines are drawn again. Counts always follow at once. */
const UNSEEN_MOVES = 0.001;

/** Some ordinals, or all those below a number. A list of a whole state's would take over 100 MB. */
type Voters = number[] | number;

/** `share` is how much of the whole is done with that page. */
function* pagesOf(
  voters: Voters,
  size: number,
): Generator<{ ordinals: number[]; share: number }> {
  const isListed = Array.isArray(voters);
  const total = isListed ? voters.length : voters;
  for (let from = 0; from < total; from += size) {
    const to = Math.min(from + size, total);
    const ordinals = isListed ? voters.slice(from, to) : range(from, to);
    yield { ordinals, share: to / total };
  }
}

export interface IndexedList extends ListHead {
  members: FlagColumn;
}

/**
 * One campaign's voters as columns in memory. It changes only inside `catchUp`, and only by whole
 * voters between awaits, so a reader that does not await sees a consistent state.
 */
export class VoterIndex implements CampaignIndex {
  readonly transact: Transact;
  voters = new VoterColumns();
  contacts = new ContactColumns();
  readonly columnLayers = new ColumnLayers();
  layers: PlacedLayer[] = [];
  lists: IndexedList[] = [];
  fields: FieldHead[] = [];
  elections: ElectionHead[] = [];
  doNotCall: number[] = [];
  capacity = 0;
  /** The change-log version at which enough voters had come, gone or moved to show in an outline. */
  movedAt = 0;
  /** How many times a voter has come, gone or moved. */
  moves = 0;
  /** How far the catch-up in progress has got. */
  loading: Loading | null = null;
  #movedSince = 0;
  #version: number | null = null;
  #scriptVersions = 0;
  #questionsFollowed: SurveyQuestion[] = [];
  #doNotCallVersion: number | null = null;
  readonly #database: Database;

  constructor(
    readonly services: Services,
    readonly campaignId: string,
  ) {
    this.transact = transactIn(services, campaignId);
    this.#database = services.database;
  }

  get bytes(): number {
    return this.capacity * BYTES_PER_VOTER;
  }

  /** It holds every change up to this one. */
  get version(): number {
    return this.#version ?? 0;
  }

  get state(): IndexState {
    const { capacity, version, movedAt, voters, contacts, layers } = this;
    return {
      marks: {
        ...{ capacity, version, movedAt },
        movedSince: this.#movedSince,
        scriptVersions: this.#scriptVersions,
        questions: this.#questionsFollowed,
      },
      ...{ voters, contacts, layers },
      columnLayers: this.columnLayers.all,
    };
  }

  async catchUp(): Promise<void> {
    try {
      if (this.#version === null && this.capacity === 0) await this.#restore();
      await this.#follow(await this.#read(readHead));
    } finally {
      this.loading = null;
    }
  }

  async #restore(): Promise<void> {
    const state = await restoreSnapshot(this, (share) =>
      this.#report("voters", share),
    );
    if (!state) return;
    const { marks } = state;
    this.voters = state.voters;
    this.contacts = state.contacts;
    this.layers = state.layers;
    this.columnLayers.all = state.columnLayers;
    this.columnLayers.grow(marks.capacity);
    this.capacity = marks.capacity;
    this.movedAt = marks.movedAt;
    this.#movedSince = marks.movedSince;
    this.#version = marks.version;
    this.#scriptVersions = marks.scriptVersions;
    this.#questionsFollowed = this.contacts.questions = marks.questions;
  }

  #report(step: Loading["step"], share: number): void {
    this.loading = { step, percent: Math.floor(share * 100) };
  }

  async #follow(head: Head): Promise<void> {
    this.#reserve(head.ordinals);
    this.fields = head.fields;
    this.elections = head.elections;
    if (head.doNotCallVersion !== this.#doNotCallVersion) {
      this.doNotCall = await this.#read(readDoNotCall);
      this.#doNotCallVersion = head.doNotCallVersion;
    }
    this.#keepLayers(head.layers);
    const newLayers = head.layers.filter(({ id }) =>
      this.layers.every((layer) => layer.head.id !== id),
    );
    // Their files are parsed in another thread while the voters load. A failure is met again in placing.
    void Promise.allSettled(
      newLayers.map(({ fileId }) => layerGeometry(this.transact, fileId)),
    );

    if (head.scriptVersions !== this.#scriptVersions)
      await this.#followQuestions(head);
    const after = this.#version;
    if (head.version !== after) {
      const logged =
        after === null
          ? null
          : await this.#read((scope) =>
              readChanges(scope, after, head.version),
            );
      await this.#reload(logged ?? head.ordinals, head.version);
      this.#version = head.version;
    }

    for (const layer of newLayers) await this.#addLayer(layer);
    await this.columnLayers.follow(this, head);
    await this.#followLists(head.lists);
  }

  #read<Result>(
    work: (scope: CampaignScope) => Promise<Result>,
  ): Promise<Result> {
    return this.transact(work, { readOnly: true });
  }

  #reserve(ordinals: number): void {
    if (ordinals <= this.capacity) return;
    this.capacity =
      Math.ceil(Math.max(ordinals, this.capacity * 1.1) / 32) * 32;
    const members = this.lists.map((list) => list.members);
    for (const part of [
      this.voters,
      this.contacts,
      this.columnLayers,
      ...this.layers,
      ...members,
    ]) {
      part.grow(this.capacity);
    }
  }

  /** A text question can become a choice, and the answers that it already has then count. */
  async #followQuestions(head: Head): Promise<void> {
    const questions = await this.#read(readQuestions);
    this.contacts.questions = questions;
    if (this.#version !== null) {
      const answerers = await this.#read((scope) =>
        readEarlyAnswerers(scope, this.#questionsFollowed, questions),
      );
      await this.#reload(
        answerers.filter((ordinal) => ordinal < head.ordinals),
        head.version,
      );
    }
    this.#questionsFollowed = questions;
    this.#scriptVersions = head.scriptVersions;
  }

  /** The database reads the next pages while this thread stores the last. */
  async #reload(voters: Voters, version: number): Promise<void> {
    const pages = pMapIterable(
      pagesOf(voters, VOTERS_PER_READ),
      async ({ ordinals: asked, share }, turn) => {
        if (turn > 0) await giveWay(this.#database);
        const facts = await this.#read((scope) =>
          readVoterFacts(scope, asked, this.contacts.questions),
        );
        return { asked, facts, share };
      },
      {
        concurrency: this.#database.engine === "embedded" ? 1 : READS_AT_ONCE,
        backpressure: READS_AT_ONCE,
      },
    );
    for await (const { asked, facts, share } of pages) {
      await this.#store(asked, facts, version);
      this.#report(Array.isArray(voters) ? "changes" : "voters", share);
      await yieldToOthers();
    }
  }

  async #store(
    asked: number[],
    facts: VoterFacts,
    version: number,
  ): Promise<void> {
    const found = new Set(facts.ordinal);
    const gone = asked.filter(
      (ordinal) =>
        hasBit(this.voters.active.bits, ordinal) && !found.has(ordinal),
    );
    const moved = [...gone, ...this.voters.wouldMove(facts)];
    const geometries = await Promise.all(
      (moved.length > 0 ? this.layers : []).map(({ head }) =>
        layerGeometry(this.transact, head.fileId),
      ),
    );

    this.voters.remove(gone);
    this.voters.set(facts);
    this.contacts.set(asked, facts.attempts);
    geometries.forEach((geometry, at) =>
      this.layers[at]!.place(moved, geometry),
    );
    this.moves += moved.length;
    this.#movedSince += moved.length;
    if (this.#movedSince <= this.capacity * UNSEEN_MOVES) return;
    this.movedAt = version;
    this.#movedSince = 0;
  }

  /** Drops the layers that were deleted, relabelled or relinked. */
  #keepLayers(heads: LayerHead[]): void {
    this.layers = this.layers.filter((layer) => {
      const { id, labelField, linkedTo } = layer.head;
      const head = heads.find((other) => other.id === id);
      if (head?.labelField !== labelField || head.linkedTo !== linkedTo)
        return false;
      layer.head = head;
      return true;
    });
  }

  async #addLayer(head: LayerHead): Promise<void> {
    const geometry = await layerGeometry(this.transact, head.fileId);
    const layer = new PlacedLayer(
      head,
      layerFacts(head, geometry),
      this.voters,
    );
    layer.grow(this.capacity);
    for (const { ordinals, share } of pagesOf(this.capacity, VOTERS_PER_TURN)) {
      this.#report("areas", share);
      await yieldToOthers();
      layer.place(ordinals, geometry);
    }
    this.layers = [...this.layers, layer].sort(
      (a, b) => a.head.number - b.head.number,
    );
  }

  async #followLists(heads: ListHead[]): Promise<void> {
    const held = new Map(this.lists.map((list) => [list.id, list]));
    const lists: IndexedList[] = [];
    for (const head of heads) {
      const old = held.get(head.id);
      if (old?.revision === head.revision) {
        lists.push({ ...head, members: old.members });
        continue;
      }
      const ordinals = await this.#read((scope) =>
        readListOrdinals(scope, head.id),
      );
      const members = new FlagColumn(bitsetOf(ordinals ?? [], this.capacity));
      lists.push({ ...head, members });
    }
    this.lists = lists;
  }
}
