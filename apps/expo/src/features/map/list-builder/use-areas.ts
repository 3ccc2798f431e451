import { useMemo } from "react";
import type { UseQueryOptions, UseQueryResult } from "@tanstack/react-query";
import { skipToken, useQueries, useQuery } from "@tanstack/react-query";

import type { DrawableArea } from "@field/rules/map/layer-areas";
import { areaName, layerAreas } from "@field/rules/map/layer-areas";
import type { Layer } from "@field/validators/map/layers";

import { api } from "~/lib/api";
import { useBuilder } from "./builder-store";
import { isOutlined } from "./is-outlined";

export interface NamedArea extends DrawableArea {
  name: string;
}

async function fetchAreas(
  { id, kind }: Layer,
  areaIds?: string[],
): Promise<NamedArea[]> {
  return layerAreas(await api.layers.shapes.query({ id, areaIds })).map(
    (area) => ({
      ...area,
      name: areaName(kind, area.label),
    }),
  );
}

/** A layer's shapes never change within a revision, so they are fetched and unpacked once. */
export function shapesQuery(
  layer: Layer | undefined,
  areaIds?: string[],
): UseQueryOptions<NamedArea[]> {
  return {
    queryKey: ["layer shapes", layer?.id, layer?.revision, areaIds],
    queryFn: layer ? () => fetchAreas(layer, areaIds) : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  };
}

export interface BuilderAreas {
  layers: Layer[];
  /** Undefined where the campaign has no layer at all. */
  layer: Layer | undefined;
  shapes: UseQueryResult<NamedArea[]>;
  /** The shown layer's areas, and those of any other layer with something selected. */
  byId: ReadonlyMap<string, NamedArea>;
  /** Tappable ZIP points, where they are the layer or the layer has no outlines. */
  zipPoints: NamedArea[] | undefined;
}

function dataOf(results: UseQueryResult<NamedArea[]>[]) {
  return results.map(({ data }) => data);
}

export function useAreas(layers: Layer[]): BuilderAreas {
  const layerId = useBuilder((state) => state.layerId);
  const { areaIds } = useBuilder((state) => state.history.present);
  const layer = layers.find(({ id }) => id === layerId) ?? layers[0];
  const shapes = useQuery(shapesQuery(layer));
  const hasNoOutlines = shapes.data?.every((area) => !isOutlined(area));

  const loaded = useQueries({
    queries: layers.map((each) => ({
      ...shapesQuery(each),
      enabled:
        areaIds.some((id) => id.startsWith(each.areaPrefix)) ||
        (each.kind === "zip" && !!hasNoOutlines),
    })),
    combine: dataOf,
  });
  const byId = useMemo(
    () =>
      new Map(
        loaded.flatMap((areas = []) => areas.map((area) => [area.id, area])),
      ),
    [loaded],
  );
  const zipPoints = hasNoOutlines
    ? loaded[layers.findIndex(({ kind }) => kind === "zip")]
    : undefined;
  return { layers, layer, shapes, byId, zipPoints };
}
