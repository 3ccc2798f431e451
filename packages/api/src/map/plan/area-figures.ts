import { once } from "es-toolkit";

import { chipId } from "@field/rules/map/filter-chips";
import type { ChipId } from "@field/validators/map/filters";
import type { Area } from "@field/validators/map/layers";
import type { AreaFigure } from "@field/validators/map/map-options";
import type { AreaTableRequest } from "@field/validators/map/plan";

import { transactIn } from "../../platform/services";
import type { PastVotes } from "../results/stored-contests";
import { readPastVotes } from "../results/stored-contests";
import type { Bitset } from "../voter-index/columns/bitset";
import { both } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { withFilters } from "../voter-index/evaluate-filters";
import type { AreaLayer } from "../voter-index/reading/area-layers";
import { findLayer } from "../voter-index/reading/area-layers";
import type { Evaluation } from "../voter-index/reading/evaluate";
import { contactedSince } from "../voter-index/reading/indexed-filters";
import { supportersOf } from "./read-goal";
import { shareGoal } from "./share-goal";
import type { StoredGoal } from "./stored-goal";
import { readStoredGoal } from "./stored-goal";

/** Valid until the next await. Every list of numbers is in the order of `areas`. */
export interface LayerFigures {
  evaluation: Evaluation;
  layer: AreaLayer;
  areas: Area[];
  /** Who passes the filters other than the selection. */
  matching: Bitset;
  fromCodes: (byCode: ArrayLike<number>) => number[];
  /** Each is worked out when asked for. Undefined where there is no goal, or no past result. */
  figures: Record<AreaFigure, () => number[] | undefined>;
}

interface Stored {
  goal?: StoredGoal;
  past?: PastVotes;
}

interface Needs {
  alsoOpen?: ChipId[];
  withGoal?: boolean;
}

function figuresOf(
  evaluation: Evaluation,
  layer: AreaLayer,
  stored: Stored,
): LayerFigures {
  const { index } = evaluation;
  const { voters, contacts } = index;
  const { column, idStart } = layer;
  const areas = layer.areas();
  const codes = areas.map(({ id }) => column.codeOf(id.slice(idStart.length)));
  const fromCodes = (byCode: ArrayLike<number>): number[] =>
    codes.map((code) => (code ? byCode[code]! : 0));
  const count = (set: Bitset) => fromCodes(column.tallyCodes(set));
  const matching = evaluation.lifting("selection");
  const countMatching = (set: Bitset) => count(both(matching, set));

  const supporters = once(() => count(supportersOf(index)));
  const goal = once(
    () => stored.goal && shareGoal(evaluation, layer, codes, stored.goal),
  );
  const past = (part: "votes" | "total") =>
    stored.past && areas.map(({ id }) => stored.past![id]?.[part] ?? 0);
  return {
    ...{ evaluation, layer, areas, matching, fromCodes },
    figures: {
      voters: () => count(voters.active.bits),
      matching: () => count(matching),
      goal,
      supporters,
      gap: () => goal()?.map((votes, at) => votes - supporters()[at]!),
      attempted: () => countMatching(contacts.lastOutcome.known()),
      contacted: () => countMatching(contactedSince(index)),
      quality: () => countMatching(contacts.quality.bits),
      ballots: () => countMatching(voters.alreadyVoted.bits),
      pastVotes: () => past("votes"),
      pastTotal: () => past("total"),
    },
  };
}

/** The one source of the table and the shading. Never call it inside a transaction. */
export async function withFigures<Result>(
  reader: IndexReader,
  { layerId, filters, result }: AreaTableRequest,
  read: (figures: LayerFigures) => Result,
  { alsoOpen = [], withGoal = true }: Needs = {},
): Promise<Result> {
  const stored: Stored =
    !withGoal && !result
      ? {}
      : await transactIn(reader.services, reader.member.campaignId)(
          async (scope) => ({
            goal: withGoal ? await readStoredGoal(scope) : undefined,
            past: result && (await readPastVotes(scope, result)),
          }),
          { readOnly: true },
        );
  const race = stored.goal?.past;
  return withFilters(
    reader,
    filters,
    (evaluation) =>
      read(figuresOf(evaluation, findLayer(evaluation.index, layerId), stored)),
    {
      alsoOpen:
        race && !race.contest
          ? [...alsoOpen, chipId("ballots", race.id)]
          : alsoOpen,
    },
  );
}
