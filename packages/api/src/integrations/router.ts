import {
  listDepositsSchema,
  nameDepositSchema,
  setAsideSchema,
} from "@field/validators/integrations";

import { memberProcedure, rest, router } from "../trpc";
import { listDeposits, nameDeposit, setDepositAside } from "./deposits";
import { readConnections } from "./read-connections";

const finance = memberProcedure("admin", "finance");

export const integrationsRouter = router({
  status: finance
    .meta(rest("GET", "/integrations"))
    .query(({ ctx }) =>
      ctx.transact((scope) => readConnections(scope, ctx.services.settings)),
    ),

  deposits: finance
    .meta(rest("GET", "/deposits"))
    .input(listDepositsSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) =>
        listDeposits(scope, input.setAside, input.cursor ?? 0),
      ),
    ),

  nameDeposit: finance
    .meta(rest("POST", "/deposits/{id}/donor"))
    .input(nameDepositSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => nameDeposit(scope, input.id, input.donorId)),
    ),

  setAside: finance
    .meta(rest("PATCH", "/deposits/{id}"))
    .input(setAsideSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => setDepositAside(scope, input.id, input.setAside)),
    ),
});
