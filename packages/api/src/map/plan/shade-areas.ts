import { round } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { chipId } from "@field/rules/map/filter-chips";
import type { ShadingMetric } from "@field/validators/map/map-options";
import type { AreaShading, ShadingRequest } from "@field/validators/map/search";

import { found, refuse } from "../../platform/errors";
import { transactIn } from "../../platform/services";
import type { ContestRow, PastVotes } from "../results/stored-contests";
import { findContest, readPastVotes } from "../results/stored-contests";
import { both } from "../voter-index/columns/bitset";
import type { ValueColumn } from "../voter-index/columns/value-column";
import type { IndexReader } from "../voter-index/evaluate-filters";
import type { Cell } from "../voter-index/read-cells";
import type { LayerFigures } from "./area-figures";
import { withFigures } from "./area-figures";
import { amountsOf, sumByArea } from "./sum-by-area";

type Values = (number | null)[];

interface Results {
  contest?: ContestRow;
  earlier?: PastVotes;
}

const NEEDS: Partial<Record<ShadingMetric, (keyof ShadingRequest)[]>> = {
  field: ["field"],
  pastShare: ["result"],
  turnout: ["result"],
  swing: ["result", "earlier"],
};

function ratios(parts: number[] = [], wholes: number[] = []): Values {
  return parts.map((part, at) => (wholes[at] ? part / wholes[at] : null));
}

function means<Value extends Cell>(
  { layer, matching, fromCodes }: LayerFigures,
  column: ValueColumn<Value>,
): Values {
  const isNumber = (value: Cell) => Number.isFinite(Number(value));
  const voters = both(matching, column.view("numbers", isNumber));
  return ratios(
    fromCodes(sumByArea(layer.column, amountsOf(column, Number), voters)),
    fromCodes(layer.column.tallyCodes(voters)),
  );
}

function valuesOf(
  given: LayerFigures,
  { metric, field }: ShadingRequest,
  { contest, earlier }: Results,
): Values | undefined {
  const { evaluation, areas, figures } = given;
  const pastShare = () => ratios(figures.pastVotes(), figures.pastTotal());
  const metrics: Record<ShadingMetric, () => Values | undefined> = {
    ...figures,
    pastShare,
    share: () => ratios(figures.matching(), figures.voters()),
    progress: () => ratios(figures.supporters(), figures.goal()),
    coverage: () => ratios(figures.contacted(), figures.matching()),
    voted: () => ratios(figures.ballots(), figures.matching()),
    support: () => means(given, evaluation.index.voters.supportScore),
    field: () => means(given, evaluation.columns.get(chipId("fields", field))!),
    // Where the file gives no registration, today's voters stand in for it.
    turnout: () =>
      figures.voters()!.map((voters, at) => {
        const result = contest!.byArea[areas[at]!.id];
        const registered = result?.registered ?? voters;
        return result?.ballots && registered
          ? Math.min(1, result.ballots / registered)
          : null;
      }),
    swing: () =>
      pastShare().map((share, at) => {
        const before = earlier![areas[at]!.id];
        return share !== null && before?.total
          ? share - before.votes / before.total
          : null;
      }),
  };
  return metrics[metric]();
}

async function readResults(
  scope: CampaignScope,
  { metric, result, earlier }: ShadingRequest,
): Promise<Results> {
  return metric === "swing"
    ? { earlier: await readPastVotes(scope, earlier!) }
    : {
        contest: found(await findContest(scope, result!.contestId), "contest"),
      };
}

export async function shadeAreas(
  reader: IndexReader,
  request: ShadingRequest,
): Promise<AreaShading> {
  const { metric, field } = request;
  const missing = NEEDS[metric]?.find((name) => request[name] === undefined);
  if (missing)
    throw refuse("BAD_REQUEST", `${missing}: Needed to shade by ${metric}.`);
  const results =
    metric === "swing" || metric === "turnout"
      ? await transactIn(
          reader.services,
          reader.member.campaignId,
        )((scope) => readResults(scope, request))
      : {};

  const shade = (given: LayerFigures): AreaShading => {
    const byId = <Value>(values: Value[]): Record<string, Value> => {
      const record: Record<string, Value> = {};
      given.areas.forEach(({ id }, at) => (record[id] = values[at]!));
      return record;
    };
    const values = valuesOf(given, request, results) ?? [];
    return {
      matching: byId(given.figures.matching()!),
      total: byId(given.figures.voters()!),
      values: byId(
        given.areas.map((_, at) => {
          const value = values[at] ?? null;
          return value && round(value, 4);
        }),
      ),
    };
  };
  return withFigures(reader, request, shade, {
    alsoOpen: metric === "field" ? [chipId("fields", field)] : [],
    withGoal: ["goal", "gap", "progress"].includes(metric),
  });
}
