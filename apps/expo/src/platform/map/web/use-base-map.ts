import { useEffect } from "react";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import type { Map as LibreMap } from "maplibre-gl";

import { snapOutward } from "@field/rules/platform/bounds";
import { t } from "@field/rules/platform/translate";
import type { MapThemeName } from "@field/validators/platform/enums";

import { trpc } from "~/lib/api";
import { useSession } from "~/lib/session";
import type { MapStreet, MapView } from "../types";
import { streetFeatures, townFeatures } from "./scene-features";
import { fillSource } from "./use-scene";

export interface BaseMapSource {
  notice?: string | null;
  google?: { logoUrl?: string | null };
}

const MAIN_ROADS_FROM_ZOOM = 7;
const STREETS_FROM_ZOOM = 11;
const TEN_MINUTES = 600_000;

/** Google's tiles where the server has a key, else the campaign's own streets and towns; never both. Returns whom to credit. */
export function useBaseMap(
  map: LibreMap | undefined,
  theme: MapThemeName,
  view: MapView | undefined,
  keptStreets: MapStreet[] | undefined,
): BaseMapSource | undefined {
  const lasting = { staleTime: TEN_MINUTES, placeholderData: keepPreviousData };
  const tiles = useQuery(
    trpc.basemap.tiles.queryOptions({ theme }, { ...lasting, retry: false }),
  );
  const tileUrl = tiles.data?.tileUrl;
  const bounds = view && snapOutward(view.bounds);
  const zoom = Math.round(view?.zoom ?? 0);

  const credit = useQuery(
    trpc.basemap.credit.queryOptions(
      tileUrl && bounds ? { theme, bounds, zoom } : skipToken,
      lasting,
    ),
  ).data;
  const isOwnMap = !tiles.isPending && !tileUrl;
  const isAdmin = useSession((session) => session.member?.role === "admin");
  const towns = useQuery(
    trpc.basemap.towns.queryOptions(undefined, {
      enabled: isOwnMap && isAdmin,
    }),
  ).data?.towns;
  const wantsStreets = isOwnMap && zoom >= MAIN_ROADS_FROM_ZOOM;
  const loadedStreets = useQuery(
    trpc.basemap.streets.queryOptions(
      wantsStreets && bounds
        ? { bounds, majorOnly: zoom < STREETS_FROM_ZOOM }
        : skipToken,
      lasting,
    ),
  ).data?.streets;
  const streets = tileUrl
    ? undefined
    : ((wantsStreets ? loadedStreets : undefined) ?? keptStreets);

  useEffect(
    () => fillSource(map, "streets", streetFeatures(streets)),
    [map, streets],
  );
  useEffect(() => fillSource(map, "towns", townFeatures(towns)), [map, towns]);
  useEffect(() => {
    if (!map || !tileUrl) return;
    if (map.getLayer("tiles")) map.removeLayer("tiles").removeSource("tiles");
    map.addSource("tiles", { type: "raster", tiles: [tileUrl], tileSize: 256 });
    map.addLayer(
      { id: "tiles", type: "raster", source: "tiles" },
      "area-fills",
    );
  }, [map, tileUrl]);

  if (tileUrl)
    return {
      notice: credit?.copyright,
      google: { logoUrl: tiles.data?.logoUrl },
    };
  return streets?.length
    ? { notice: t("Streets: US Census Bureau") }
    : undefined;
}
