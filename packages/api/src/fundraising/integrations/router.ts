import { z } from "zod";

import {
  connectionsSchema,
  depositPageSchema,
  listDepositsSchema,
  nameDepositSchema,
  setAsideSchema,
} from "@field/validators/fundraising/integrations";

import { creating } from "../../platform/repeats/creating";
import { financeProcedure, rest, router } from "../../platform/trpc";
import { listDeposits } from "./deposits/list-deposits";
import { nameDeposit, setDepositAside } from "./deposits/review-deposit";
import { readConnections } from "./read-connections";

export const integrationsRouter = router({
  status: financeProcedure
    .meta(rest("GET", "/integrations"))
    .output(connectionsSchema)
    .query(({ ctx }) =>
      ctx.transact((scope) => readConnections(scope, ctx.services.settings)),
    ),

  deposits: financeProcedure
    .meta(rest("GET", "/deposits"))
    .input(listDepositsSchema)
    .output(depositPageSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) =>
        listDeposits(scope, input.setAside, input.cursor ?? 0),
      ),
    ),

  nameDeposit: financeProcedure
    .meta(rest("POST", "/deposits/{id}/donor"))
    .concat(creating(nameDepositSchema))
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once((scope) => nameDeposit(scope, input.id, input.donorId)),
      ),
    ),

  setAside: financeProcedure
    .meta(rest("PATCH", "/deposits/{id}"))
    .input(setAsideSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => setDepositAside(scope, input.id, input.setAside)),
    ),
});
