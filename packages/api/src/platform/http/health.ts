import { z } from "zod";

import { publicProcedure, rest } from "../trpc";

export const healthProcedure = publicProcedure
  .meta(rest("GET", "/health"))
  .output(z.object({ ready: z.boolean() }))
  .query(async ({ ctx }) => {
    await ctx.services.database.sql("select 1");
    return { ready: true };
  });
