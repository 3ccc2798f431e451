// Scan once. The server only relays between a caller's computer and their phone, and stores no voter for it.
import { z } from "zod";

import { endPairing, findPairing, startPairing } from "@field/auth";
import type { Pairing } from "@field/auth";
import { dialAnswerSchema } from "@field/validators/phone/calling";
import {
  pairedDialSchema,
  pairingLinkSchema,
} from "@field/validators/phone/pairing";
import { pairedCallSchema } from "@field/validators/platform/live";
import type { LiveEvent } from "@field/validators/platform/live";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { limitRequests } from "../../platform/limits/limit-requests";
import { endWindows, openWindow, publish, rooms } from "../../platform/live";
import { transactIn } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import {
  memberProcedure,
  publicProcedure,
  rest,
  router,
} from "../../platform/trpc";
import { linkReach } from "../../team";
import { dialNumber } from "../calling/dial-number";

const phoneOf = (sessionId: string): string => `paired ${sessionId}`;

/** Not a 401, which would sign out whoever uses the app on that phone. */
async function pairingFor(ctx: RequestContext, key: string): Promise<Pairing> {
  const pairing = await findPairing(
    ctx.services.database,
    ctx.services.now(),
    key,
  );
  if (!pairing)
    throw refuse("NOT_FOUND", /* i18n */ "This phone is no longer paired.");
  await limitRequests(ctx, pairing.userId);
  return pairing;
}

/** The phone is in its member's rooms only so that it ends with their access. */
async function* forPhone(
  events: AsyncIterable<LiveEvent>,
): AsyncGenerator<LiveEvent> {
  for await (const event of events)
    if (["paired_call", "beat", "ended"].includes(event.type)) yield event;
}

export const pairingRouter = router({
  start: memberProcedure()
    .meta(rest("PUT", "/pairing"))
    .output(pairingLinkSchema)
    .mutation(async ({ ctx: { services, user, member } }) => {
      const { database, settings, now } = services;
      const { id, key, expiresAt } = await startPairing(database, now(), {
        sessionId: user.sessionId,
        memberId: member.id,
      });
      endWindows(database, phoneOf(user.sessionId));
      return {
        id,
        url: `${settings.PUBLIC_URL}/app/paired?key=${key}`,
        expiresAt: expiresAt.toISOString(),
        isReachable: linkReach(settings) !== "this_machine",
      };
    }),

  end: memberProcedure()
    .meta(rest("DELETE", "/pairing"))
    .output(z.void())
    .mutation(async ({ ctx: { services, user } }) => {
      await endPairing(services.database, user.sessionId);
      endWindows(services.database, phoneOf(user.sessionId));
    }),

  show: memberProcedure()
    .meta(rest("PUT", "/pairing/call"))
    .input(z.object({ call: pairedCallSchema.nullish() }))
    .output(z.void())
    .mutation(({ ctx, input: { call = null } }) =>
      publish(ctx.services.database, phoneOf(ctx.user.sessionId), {
        type: "paired_call",
        call,
      }),
    ),

  events: publicProcedure.subscription(async ({ ctx, signal }) => {
    const { id, sessionId, userId, memberId } = await pairingFor(
      ctx,
      String(ctx.request.headers["x-pairing-key"]),
    );
    const window = await openWindow(
      ctx.services,
      {
        owner: id,
        rooms: [phoneOf(sessionId), rooms.user(userId), rooms.member(memberId)],
      },
      signal,
    );
    // The computer answers with the call on its screen.
    publish(ctx.services.database, rooms.member(memberId), {
      type: "phone_paired",
      pairingId: id,
    });
    return forPhone(window.events([{ type: "paired_call", call: null }]));
  }),

  dial: publicProcedure
    .meta(rest("POST", "/pairing/dial"))
    .input(pairedDialSchema)
    .output(dialAnswerSchema)
    .mutation(async ({ ctx, input }) => {
      const { id, memberId, campaignId, role } = await pairingFor(
        ctx,
        input.key,
      );
      const answer = await transactRacing(
        transactIn(ctx.services, campaignId),
        (scope) => dialNumber(scope, { id: memberId, campaignId, role }, input),
      );
      publish(ctx.services.database, rooms.member(memberId), {
        type: "paired_dial",
        pairingId: id,
        phone: input.phone,
        allowed: answer.allowed,
      });
      return answer;
    }),
});
