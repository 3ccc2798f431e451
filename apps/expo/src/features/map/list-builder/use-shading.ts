import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import type { Layer } from "@field/validators/map/layers";
import type { ShadingMetric } from "@field/validators/map/map-options";
import type { AreaShading } from "@field/validators/map/search";

import { api, trpc } from "~/lib/api";
import { useBuilder } from "./builder-store";

export type Shading = AreaShading & { metric: ShadingMetric };

/** Every area's figures. They depend on the chips alone, so a tap never asks for them again. */
export function useShading(layer: Layer | undefined): Shading | undefined {
  const filters = useBuilder((state) => state.chips);
  const metric = useBuilder((state) => state.metric) ?? "matching";
  const input = layer && { filters, metric, layerId: layer.id };
  return useQuery({
    queryKey: [...trpc.voters.shading.queryKey(input), layer?.revision],
    // The reply keeps its metric, so that old figures are never shown in a new metric's units.
    queryFn: input
      ? async () => ({ ...(await api.voters.shading.query(input)), metric })
      : skipToken,
    placeholderData: keepPreviousData,
  }).data;
}
