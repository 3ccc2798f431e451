import { z } from "zod";

import { countyByFips } from "@field/geo/counties";
import {
  countyIdSchema,
  countyStreetsSchema,
  loadedStreetsSchema,
} from "@field/validators/voters/streets";

import { found } from "../../platform/errors";
import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { creating, creatingFromUpload } from "../../platform/repeats/creating";
import type { Transact } from "../../platform/services";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { recordAction } from "../../team";
import { fetchStreetFile, MAX_STREET_FILE_BYTES } from "./census";
import { listCounties } from "./list-counties";
import { loadStreets } from "./load-streets";

const admin = memberProcedure("admin");

async function addStreets(
  { transact, member }: { transact: Transact; member: { id: string } },
  zip: Uint8Array,
) {
  const loaded = await loadStreets(transact, zip);
  const { name, state } = loaded.county;
  await whileCampaignLasts(transact)((scope) =>
    recordAction(
      scope,
      member.id,
      "import",
      `Added the streets of ${name}, ${state}`,
    ),
  );
  return loaded;
}

export const streetsRouter = router({
  list: admin
    .meta(rest("GET", "/streets"))
    .output(z.object({ counties: z.array(countyStreetsSchema) }))
    .query(async ({ ctx }) => ({ counties: await ctx.transact(listCounties) })),

  upload: admin
    .meta(rest("POST", "/streets"))
    .concat(creatingFromUpload)
    .output(loadedStreetsSchema)
    .mutation(async ({ ctx }) => {
      const { file } = await ctx.unlessRepeated(
        receiveWholeUpload(ctx.request, MAX_STREET_FILE_BYTES),
      );
      return addStreets(ctx, file);
    }),

  fetch: admin
    .meta(rest("POST", "/streets/census"))
    .concat(creating(countyIdSchema))
    .output(loadedStreetsSchema)
    .mutation(async ({ ctx, input }) => {
      const { fips } = found(countyByFips(input.fips), "county");
      return addStreets(
        ctx,
        await fetchStreetFile(ctx.services.settings, fips),
      );
    }),
});
