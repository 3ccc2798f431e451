import axios, { isAxiosError } from "axios";
import { LRUCache } from "lru-cache";
import { z } from "zod";

import { googleMapStyle } from "@field/rules/platform/map-themes";
import type { TileView } from "@field/validators/map/basemap";
import type { MapThemeName } from "@field/validators/platform/enums";

export interface GoogleTiles {
  /** With `{z}`, `{x}` and `{y}` to fill in. Browsers fetch tiles from Google directly. */
  tileUrl: (theme: MapThemeName) => Promise<string>;
  /** The text that Google requires on a map of this view. */
  copyright: (view: TileView) => Promise<string>;
}

// Google's sessions last about two weeks. A day leaves a wide margin for a page that stays open.
const SESSION_REUSE_MS = 24 * 3_600_000;
const sessionReply = z.object({ session: z.string() });
const viewportReply = z.object({ copyright: z.string() });

/** A client of the Map Tiles API. Every browser shares one session for each theme. */
export function googleTiles(
  baseUrl: string,
  key: string,
  referer: string,
): GoogleTiles {
  const http = axios.create({
    baseURL: baseUrl,
    params: { key },
    // Browsers see the key, so it should be restricted to this site; the server calls as the site too.
    headers: { referer },
    timeout: 5_000,
    maxRedirects: 0,
    maxContentLength: 1_000_000,
  });
  const sessions = new LRUCache<MapThemeName, string>({
    max: 2,
    ttl: SESSION_REUSE_MS,
    fetchMethod: async (theme) => {
      const { data } = await http.post<unknown>("/v1/createSession", {
        mapType: "roadmap",
        language: "en-US",
        region: "US",
        scale: "scaleFactor2x",
        highDpi: true,
        styles: googleMapStyle(theme),
      });
      return sessionReply.parse(data).session;
    },
  });

  async function askCopyright(
    { theme, zoom, bounds }: TileView,
    forceRefresh: boolean,
  ) {
    const session = await sessions.forceFetch(theme, { forceRefresh });
    const [west, south, east, north] = bounds;
    const params = { session, zoom, west, south, east, north };
    const { data } = await http.get<unknown>("/tile/v1/viewport", { params });
    return viewportReply.parse(data).copyright;
  }

  return {
    tileUrl: async (theme) => {
      const query = new URLSearchParams({
        session: await sessions.forceFetch(theme),
        key,
      });
      return `${baseUrl}/v1/2dtiles/{z}/{x}/{y}?${query.toString()}`;
    },
    copyright: (view) =>
      askCopyright(view, false).catch((error: unknown) => {
        const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
        const sessionMayHaveEnded =
          status >= 400 && status < 500 && status !== 429;
        if (!sessionMayHaveEnded) throw error;
        return askCopyright(view, true);
      }),
  };
}
