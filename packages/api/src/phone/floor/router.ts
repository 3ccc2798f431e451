import { z } from "zod";

import type { CampaignScope } from "@field/db";
import { phoneAssignmentIdSchema } from "@field/validators/phone/banks";
import {
  captainsFloorSchema,
  floorProgressSchema,
  floorSchema,
  lowerHandSchema,
  ownFloorSchema,
  raiseHandSchema,
  reportActivitySchema,
  sendMessageSchema,
  setCaptainSchema,
  setGoalSchema,
} from "@field/validators/phone/floor";
import { createdSchema } from "@field/validators/platform/replies";

import type { Membership } from "../../platform/identify";
import { creating } from "../../platform/repeats/creating";
import type { Transact } from "../../platform/services";
import {
  memberProcedure,
  outputByRole,
  rest,
  router,
} from "../../platform/trpc";
import { setCaptain } from "./captain";
import { describeFloor, floorProgress } from "./describe-floor";
import { messagesFor, sendMessage } from "./messages";
import { openFloor, saveFloor } from "./open-floor";
import type { OpenFloor } from "./open-floor";
import {
  isHandRaised,
  lowerHand,
  requireCaller,
  savePresence,
} from "./presence";
import type { Caller } from "./presence";

interface Asked {
  ctx: { member: Membership; transact: Transact };
  input: { id: string };
}

/** For an admin, or this phone bank's captain. */
function asOrganizer<Result>(
  { ctx, input }: Asked,
  work: (scope: CampaignScope, floor: OpenFloor) => Promise<Result>,
): Promise<Result> {
  return ctx.transact(async (scope) =>
    work(scope, await openFloor(scope, ctx.member, input.id)),
  );
}

function asCaller<Result>(
  { ctx, input }: Asked,
  work: (scope: CampaignScope, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const caller = { assignmentId: input.id, memberId: ctx.member.id };
  return ctx.transact(
    async (scope) => {
      await requireCaller(scope, caller);
      return work(scope, caller);
    },
    { keyed: true },
  );
}

const FLOOR = "/phone-assignments/{id}/floor";
const anyMember = memberProcedure();

export const floorRouter = router({
  get: anyMember
    .meta(rest("GET", FLOOR))
    .input(phoneAssignmentIdSchema)
    .concat(outputByRole({ admin: floorSchema, others: captainsFloorSchema }))
    .query((asked) => asOrganizer(asked, describeFloor)),

  progress: anyMember
    .meta(rest("GET", `${FLOOR}/progress`))
    .input(phoneAssignmentIdSchema)
    .output(floorProgressSchema)
    .query((asked) => asOrganizer(asked, floorProgress)),

  setGoal: anyMember
    .meta(rest("PUT", `${FLOOR}/goal`))
    .input(setGoalSchema)
    .output(z.void())
    .mutation((asked) =>
      asOrganizer(asked, (scope, { id }) =>
        saveFloor(scope, id, {
          goalTarget: asked.input.goal?.target ?? null,
          goalMeasure: asked.input.goal?.measure ?? null,
          goalSetAt: scope.now,
        }),
      ),
    ),

  setCaptain: memberProcedure("admin")
    .meta(rest("PUT", `${FLOOR}/captain`))
    .input(setCaptainSchema)
    .output(z.void())
    .mutation((asked) =>
      asOrganizer(asked, (scope, floor) =>
        setCaptain(scope, asked.ctx.member.id, floor, asked.input.memberId),
      ),
    ),

  sendMessage: anyMember
    .meta(rest("POST", `${FLOOR}/messages`))
    .concat(creating(sendMessageSchema))
    .output(createdSchema)
    .mutation(({ ctx, input }) =>
      asOrganizer(
        { ctx, input },
        ctx.once((scope) => sendMessage(scope, ctx.member.id, input)),
      ),
    ),

  lowerHand: anyMember
    .meta(rest("DELETE", `${FLOOR}/hands/{memberId}`))
    .input(lowerHandSchema)
    .output(z.void())
    .mutation((asked) =>
      asOrganizer(asked, (scope, { id }) =>
        lowerHand(scope, { assignmentId: id, memberId: asked.input.memberId }),
      ),
    ),

  mine: anyMember
    .meta(rest("GET", `${FLOOR}/mine`))
    .input(phoneAssignmentIdSchema)
    .output(ownFloorSchema)
    .query((asked) =>
      asCaller(asked, async (scope, caller) => ({
        isHandRaised: await isHandRaised(scope, caller),
        messages: await messagesFor(scope, caller),
      })),
    ),

  report: anyMember
    .meta(rest("PUT", `${FLOOR}/mine/activity`))
    .input(reportActivitySchema)
    .output(z.void())
    .mutation((asked) => {
      const { activity, callId = null } = asked.input;
      return asCaller(asked, (scope, caller) =>
        savePresence(scope, caller, { activity, callId }),
      );
    }),

  raiseHand: anyMember
    .meta(rest("PUT", `${FLOOR}/mine/hand`))
    .input(raiseHandSchema)
    .output(z.void())
    .mutation((asked) =>
      asCaller(asked, (scope, caller) =>
        savePresence(scope, caller, {
          handRaisedAt: asked.input.isRaised ? scope.now : null,
        }),
      ),
    ),
});
