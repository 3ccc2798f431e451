import { z } from "zod";

import {
  chooseElectionSchema,
  electionFormSchema,
  electionIdSchema,
  electionSchema,
  updateElectionSchema,
} from "@field/validators/voters/elections";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { followCurrentElection } from "./already-voted";
import { listElections } from "./read-elections";
import {
  addElection,
  chooseElection,
  deleteElection,
  updateElection,
} from "./save-elections";

/** By the time of the reply, queues and counts agree with whichever election is current. */
const admin = memberProcedure("admin").use(async ({ ctx, next }) => {
  const result = await next();
  if (result.ok) await followCurrentElection(ctx.transact);
  return result;
});

export const electionsRouter = router({
  list: admin
    .meta(rest("GET", "/elections"))
    .output(z.object({ elections: z.array(electionSchema) }))
    .query(async ({ ctx }) => ({
      elections: await ctx.transact(listElections),
    })),

  create: admin
    .meta(rest("POST", "/elections"))
    .concat(creating(electionFormSchema))
    .output(z.object({ id: z.string() }))
    .mutation(({ ctx, input }) =>
      ctx.transact(ctx.once((scope) => addElection(scope, input))),
    ),

  update: admin
    .meta(rest("PUT", "/elections/{id}"))
    .input(updateElectionSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => updateElection(scope, input.id, input)),
    ),

  choose: admin
    .meta(rest("PUT", "/current-election"))
    .input(chooseElectionSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => chooseElection(scope, input.id)),
    ),

  remove: admin
    .meta(rest("DELETE", "/elections/{id}"))
    .input(electionIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => deleteElection(scope, ctx.member.id, input.id)),
    ),
});
