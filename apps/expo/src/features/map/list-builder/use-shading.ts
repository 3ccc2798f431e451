import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { candidacyOf, resultName } from "@field/rules/map/past-results";
import { METRICS } from "@field/rules/map/shading-metrics";
import type { Layer } from "@field/validators/map/layers";
import type { ShadingMetric } from "@field/validators/map/map-options";
import type { AreaShading, ShadingRequest } from "@field/validators/map/search";

import { api, trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { PLAN_TOPICS, useGoal } from "../goal";
import { useBuilder } from "./builder-store";
import { usePastResults } from "./plan/use-past-results";

export type Shading = AreaShading & { metric: ShadingMetric; title: string };

export const PAST_METRICS: readonly ShadingMetric[] = [
  "pastShare",
  "turnout",
  "swing",
];

interface ShadingChoice extends Omit<ShadingRequest, "filters" | "layerId"> {
  title: string;
  isOffered: (metric: ShadingMetric) => boolean;
}

/** What the admin chose to shade by, or matching voters where this layer lacks what that needs. */
export function useShadingChoice(layer: Layer | undefined): ShadingChoice {
  const chosen = useBuilder((state) => state.metric);
  const key = useBuilder((state) => state.field);
  const { result, earlier } = usePastResults(layer);
  const goal = useGoal().data?.votes;
  const field = useQuery(
    trpc.fields.list.queryOptions(undefined, { enabled: chosen === "field" }),
  ).data?.fields.find((each) => each.key === key);

  const titles: Partial<Record<ShadingMetric, string>> = {
    ...(!goal && { goal: undefined, gap: undefined, progress: undefined }),
    field: field && `Mean ${field.label}`,
    pastShare: result && resultName(result),
    turnout: result && `Turnout, ${result.contest.name}`,
    swing:
      result &&
      earlier &&
      `Swing from ${earlier.candidate.name}, ${earlier.contest.source}, to ${result.candidate.name}, ${result.contest.source}`,
  };
  const isOffered = (each: ShadingMetric) =>
    !(each in titles) || titles[each] !== undefined;
  const metric = chosen && isOffered(chosen) ? chosen : "matching";
  return {
    metric,
    isOffered,
    title: titles[metric] ?? METRICS[metric].title,
    field: metric === "field" ? key : undefined,
    result: PAST_METRICS.includes(metric) ? candidacyOf(result!) : undefined,
    earlier: metric === "swing" ? candidacyOf(earlier!) : undefined,
  };
}

/** Every area's shade. It depends on the chips alone, so a tap never asks for it again. */
export function useShading(layer: Layer | undefined): Shading | undefined {
  const filters = useBuilder((state) => state.chips);
  const { title, isOffered: _, ...choice } = useShadingChoice(layer);
  const input = layer && { ...choice, filters, layerId: layer.id };
  return useQuery({
    ...useLive(...PLAN_TOPICS),
    queryKey: [...trpc.voters.shading.queryKey(input), layer?.revision],
    // The reply keeps its metric, so that old figures are never shown in a new metric's units.
    queryFn: input
      ? async () => ({
          ...(await api.voters.shading.query(input)),
          ...{ metric: input.metric, title },
        })
      : skipToken,
    placeholderData: keepPreviousData,
  }).data;
}
