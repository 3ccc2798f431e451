import { z } from "zod";

import {
  streetsInViewSchema,
  tileCreditSchema,
  tileSourceSchema,
  tilesSchema,
  townSchema,
} from "@field/validators/map/basemap";
import { drawnStreetSchema } from "@field/validators/voters/streets";

import { refuse } from "../../platform/errors";
import type { Services } from "../../platform/services";
import { perServer } from "../../platform/services";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { googleLogo } from "./google-logo";
import type { GoogleTiles } from "./google-tiles";
import { googleTiles } from "./google-tiles";
import { streetsInView } from "./streets-in-view";
import { findTowns } from "./towns";

const tilesOf = perServer(({ settings }) => {
  const { GOOGLE_TILES_URL, GOOGLE_TILES_KEY, PUBLIC_URL } = settings;
  return GOOGLE_TILES_KEY
    ? googleTiles(GOOGLE_TILES_URL, GOOGLE_TILES_KEY, PUBLIC_URL)
    : null;
});

/** Null where no key is set. */
async function askGoogle(
  services: Services,
  ask: (tiles: GoogleTiles) => Promise<string>,
) {
  const tiles = tilesOf(services);
  try {
    return tiles && (await ask(tiles));
  } catch (error) {
    services.log.warn(`Google's map tiles are unavailable: ${String(error)}`);
    throw refuse("BAD_GATEWAY", "Google's map is unavailable just now.");
  }
}

export const basemapRouter = router({
  streets: memberProcedure()
    .meta(rest("POST", "/basemap/streets"))
    .input(streetsInViewSchema)
    .output(z.object({ streets: z.array(drawnStreetSchema) }))
    .query(async ({ ctx, input }) => ({
      streets: await ctx.transact((scope) => streetsInView(scope, input), {
        readOnly: true,
      }),
    })),

  towns: memberProcedure("admin")
    .meta(rest("GET", "/basemap/towns"))
    .output(z.object({ towns: z.array(townSchema) }))
    .query(async ({ ctx }) => ({
      towns: await ctx.transact(findTowns, { readOnly: true }),
    })),

  tiles: memberProcedure()
    .meta(rest("GET", "/basemap/tiles"))
    .input(tilesSchema)
    .output(tileSourceSchema)
    .query(async ({ ctx, input }) => ({
      tileUrl: await askGoogle(ctx.services, (tiles) =>
        tiles.tileUrl(input.theme),
      ),
      logoUrl: await googleLogo(ctx.services),
    })),

  credit: memberProcedure()
    .meta(rest("POST", "/basemap/credit"))
    .input(tileCreditSchema)
    .output(z.object({ copyright: z.string().nullable() }))
    .query(async ({ ctx, input }) => ({
      copyright: await askGoogle(ctx.services, (tiles) =>
        tiles.copyright(input),
      ),
    })),
});
