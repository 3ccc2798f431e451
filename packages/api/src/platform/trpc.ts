import { initTRPC } from "@trpc/server";
import { z } from "zod";

import { usingDiskReserve } from "@field/db";
import { ROLES } from "@field/validators/platform/enums";
import type { Role } from "@field/validators/platform/enums";
import { unchecked } from "@field/validators/platform/replies";

import type { RequestContext } from "./context";
import { explainError, refuse } from "./errors";
import { chooseMembership, identify } from "./identify";
import type { Membership } from "./identify";
import { limitRequests } from "./limits/limit-requests";
import { announceMutation } from "./live/publish";
import { transactIn } from "./services";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export interface ProcedureMeta {
  route?: { method: Method; path: `/${string}` };
  /** Who may call it. Set by the builders below; the access test and the OpenAPI document read it. */
  access?: "public" | "user" | readonly Role[];
  /** Set by `creating`: it takes a `requestId`. */
  creates?: boolean;
}

const t = initTRPC
  .context<RequestContext>()
  .meta<ProcedureMeta>()
  .create({ isDev: false });

export const router = t.router;

/** Where a procedure is served as REST. `{id}` in the path becomes the input's `id`. */
export function rest(method: Method, path: `/${string}`): ProcedureMeta {
  return { route: { method, path } };
}

/** Reading, getting in and deleting: these may still write while the disk is nearly full. */
function mayUseDiskReserve({ route }: ProcedureMeta = {}): boolean {
  return (
    !!route &&
    (["GET", "DELETE"].includes(route.method) ||
      /^\/(auth|join)\b/.test(route.path))
  );
}

export const publicProcedure = t.procedure
  .meta({ access: "public" })
  .use(async ({ ctx, next, path, meta }) => {
    // The REST adapter passes the raw body as earlier input, and tRPC would merge its undeclared fields into the checked ones.
    const run = () => next({ input: undefined });
    const result = await (mayUseDiskReserve(meta)
      ? usingDiskReserve(ctx.services.database.pool, run)
      : run());
    if (!result.ok) throw explainError(result.error, ctx.services.log, path);
    return result;
  });

/** For anyone signed in, with or without a campaign. */
export const userProcedure = publicProcedure
  .meta({ access: "user" })
  .use(async ({ ctx, next }) => {
    const user = await identify(ctx);
    if (!user) throw refuse("UNAUTHORIZED", /* i18n */ "Sign in to continue.");
    await limitRequests(ctx, user.id);
    return next({ ctx: { user } });
  });

/** For members of the request's campaign with one of these roles; with none given, for every member. */
export function memberProcedure(...roles: Role[]) {
  const allowed = roles.length ? roles : ROLES;
  return userProcedure
    .meta({ access: allowed })
    .use(async ({ ctx, next, type, path }) => {
      const member = chooseMembership(
        ctx.user,
        ctx.request.headers["x-campaign-id"],
      );
      if (!allowed.includes(member.role))
        throw refuse(
          "FORBIDDEN",
          /* i18n */ "Your role in this campaign does not allow that.",
        );
      const result = await next({
        ctx: { member, transact: transactIn(ctx.services, member.campaignId) },
      });
      if (result.ok && type === "mutation")
        announceMutation(
          ctx.services.database,
          member.campaignId,
          path,
          allowed.every((role) => role === "admin"),
        );
      return result;
    });
}

/** For those who may see donors and money. */
export const financeProcedure = memberProcedure("admin", "finance");

/** Takes the place of `.output()`, through `.concat()`, where an admin is told more than other members. */
export function outputByRole<
  Admin extends z.ZodType,
  Others extends z.ZodType,
>({ admin, others }: { admin: Admin; others: Others }) {
  return initTRPC
    .context<{ member: Membership }>()
    .create()
    .procedure.output(unchecked(z.union([admin, others])))
    .use(async ({ ctx, next }) => {
      const result = await next();
      const schema = ctx.member.role === "admin" ? admin : others;
      return result.ok
        ? { ...result, data: schema.parse(result.data) }
        : result;
    });
}
