import { z } from "zod";

import { memberIdSchema } from "@field/validators/team/accounts";
import {
  arrivalsSchema,
  createInviteSchema,
  inviteIdSchema,
  inviteListSchema,
  sharedInviteSchema,
} from "@field/validators/team/invites";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { readArrivals } from "./arrivals";
import { createInvite } from "./create-invite";
import { linkReach } from "./invite-link";
import { listInvites, shareInvite } from "./list-invites";
import { issueReturnCode } from "./return-code";
import { revokeInvite } from "./revoke-invites";

const admin = memberProcedure("admin");

export const invitesRouter = router({
  list: admin
    .meta(rest("GET", "/invites"))
    .output(inviteListSchema)
    .query(async ({ ctx }) => ({
      invites: await ctx.transact((scope) => listInvites(ctx.services, scope)),
      reach: linkReach(ctx.services.settings),
    })),

  create: admin
    .meta(rest("POST", "/invites"))
    .concat(creating(createInviteSchema))
    .output(sharedInviteSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once(async (scope) =>
          shareInvite(
            ctx.services,
            await createInvite(
              scope,
              ctx.services.secretKey,
              ctx.member.id,
              input,
            ),
          ),
        ),
      ),
    ),

  revoke: admin
    .meta(rest("DELETE", "/invites/{id}"))
    .input(inviteIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => revokeInvite(scope, ctx.member.id, input.id)),
    ),

  arrivals: admin
    .meta(rest("GET", "/invites/{id}/arrivals"))
    .input(inviteIdSchema)
    .output(arrivalsSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readArrivals(scope, input.id)),
    ),

  returnCode: admin
    .meta(rest("POST", "/members/{id}/return-code"))
    .concat(creating(memberIdSchema))
    .output(sharedInviteSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once(async (scope) =>
          shareInvite(
            ctx.services,
            await issueReturnCode(
              scope,
              ctx.services.secretKey,
              ctx.member.id,
              input.id,
            ),
          ),
        ),
      ),
    ),
});
