import { useMemo } from "react";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import type { LngLat } from "@field/rules/platform/bounds";
import { snapOutward } from "@field/rules/platform/bounds";
import { MAP_THEMES } from "@field/rules/platform/map-themes";
import { counted } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";
import type { HouseholdDot } from "@field/validators/map/search";

import { trpc } from "~/lib/api";
import type { AreaLook, MapPin, MapView } from "~/platform/map";
import { useMapThemeName } from "~/platform/map";
import { useBuilder, useFilters } from "../builder-store";
import type { BuilderAreas } from "../use-areas";

const DOTS_FROM_ZOOM = 14.5;
const BUILDING_DOORS = 3;

/** A household's dot, or a ZIP area's point, whose id is then its area's. */
interface BuilderPin extends MapPin {
  household?: HouseholdDot;
}

interface BuilderPins {
  pins: BuilderPin[];
  tooManyHouseholds: boolean;
}

export function usePins(
  { layer, zipPoints }: BuilderAreas,
  looks: Map<string, AreaLook>,
  view: MapView | undefined,
): BuilderPins {
  const theme = MAP_THEMES[useMapThemeName()];
  const filters = useFilters();
  const { areaIds } = useBuilder((state) => state.history.present);
  // With no outlines to shade, dots are all that shows where the voters are.
  const sample = !layer || !!zipPoints;
  const bounds =
    view && (sample || view.zoom >= DOTS_FROM_ZOOM) && snapOutward(view.bounds);
  const { data } = useQuery(
    trpc.voters.households.queryOptions(
      bounds
        ? { filters, bounds, sample, limit: MAP_LIMITS.households }
        : skipToken,
      {
        placeholderData: keepPreviousData,
      },
    ),
  );
  const dots = bounds ? data : undefined;
  const selectedZips = zipPoints && areaIds;

  const pins = useMemo(() => {
    const households = (dots?.households ?? []).map(
      (household): BuilderPin => ({
        id: `${household.lng} ${household.lat} ${household.ordinals[0]}`,
        at: [household.lng, household.lat],
        color: theme.text,
        symbol:
          household.doors >= BUILDING_DOORS
            ? String(household.doors)
            : undefined,
        label: `Household of ${counted(household.ordinals.length, "voter")}`,
        household,
      }),
    );
    const zips = (zipPoints ?? []).flatMap(
      ({ id, label, name, geometry }): BuilderPin[] => {
        if (geometry?.type !== "Point") return [];
        const active = selectedZips?.includes(id);
        const color = active
          ? theme.selected
          : (looks.get(id)?.fill ?? theme.shades[3]!);
        return [
          {
            id,
            at: geometry.coordinates as LngLat,
            symbol: label,
            label: name,
            color,
            active,
          },
        ];
      },
    );
    return [...households, ...zips];
  }, [dots, zipPoints, selectedZips, looks, theme]);
  return { pins, tooManyHouseholds: dots?.tooMany ?? false };
}
