import { useMemo } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import {
  boundsOf,
  boundsOverlap,
  snapOutward,
} from "@field/rules/platform/bounds";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import type { MapArea, MapView } from "~/platform/map";
import { useBuilder } from "../builder-store";
import { isOutlined } from "../is-outlined";
import type { BuilderAreas } from "../use-areas";
import { shapesQuery } from "../use-areas";

const DETAIL_FROM_ZOOM = 14;

interface Outlines {
  outlines: MapArea[];
  /** From every layer, with the drawn shapes. */
  selected: MapArea[];
}

/** The shapes to draw: simplified from afar, and in finer detail for the part in view once zoomed in. */
export function useOutlines(
  { layer, shapes, byId }: BuilderAreas,
  view: MapView | undefined,
): Outlines {
  const selection = useBuilder((state) => state.history.present);
  const coarse = useMemo(
    () => shapes.data?.filter(isOutlined) ?? [],
    [shapes.data],
  );

  const nearIds = useMemo(() => {
    if (!view || view.zoom < DETAIL_FROM_ZOOM) return [];
    const near = snapOutward(view.bounds);
    return coarse
      .filter(({ geometry }) => boundsOverlap(boundsOf(geometry), near))
      .map(({ id }) => id);
  }, [coarse, view]);
  const wantsDetail =
    nearIds.length > 0 && nearIds.length <= MAP_LIMITS.detailAreas;
  const detail = useQuery({
    ...shapesQuery(layer, nearIds),
    enabled: wantsDetail,
    placeholderData: keepPreviousData,
  });
  const detailed = wantsDetail ? detail.data : undefined;
  const fine = useMemo(
    () => new Map(detailed?.filter(isOutlined).map((area) => [area.id, area])),
    [detailed],
  );

  const outlines = useMemo(
    () => coarse.map((area) => fine.get(area.id) ?? area),
    [coarse, fine],
  );
  const selected = useMemo(
    () => [
      ...selection.areaIds
        .map((id) => fine.get(id) ?? byId.get(id))
        .filter(isOutlined),
      ...selection.shapes.map((geometry, index) => ({
        id: `drawn ${index}`,
        geometry,
      })),
    ],
    [selection, byId, fine],
  );
  return { outlines, selected };
}
