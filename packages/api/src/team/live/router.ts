import type { CampaignScope } from "@field/db";
import { liveRequestSchema } from "@field/validators/platform/live";
import type { PublishedEvent } from "@field/validators/platform/live";

import { identify } from "../../platform/identify";
import type { Membership } from "../../platform/identify";
import { openWindow, rooms } from "../../platform/live";
import { memberProcedure, router } from "../../platform/trpc";
import { isAssigned } from "../assignments/assignees";
import { windowArrived } from "../events";
import type { Arrival } from "../events";

export const liveRouter = router({
  events: memberProcedure()
    .input(liveRequestSchema)
    .subscription(async ({ ctx, input: place, signal }) => {
      const { services, user, member } = ctx;
      const window = await openWindow(
        services,
        { owner: user.id, rooms: [rooms.user(user.id), ...roomsOf(member)] },
        signal,
      );
      // Access that ended while the window was opening was announced before it could hear.
      const isUnchanged = (await identify(ctx))?.memberships.some(
        ({ id, role }) => id === member.id && role === member.role,
      );
      if (!isUnchanged) {
        window.end(0);
        return window.events();
      }
      const greeting = place
        ? await ctx.transact(
            (scope) =>
              admit(scope, { ...place, services, member, window, signal }),
            { keyed: true },
          )
        : [];
      return window.events([
        ...(greeting ?? []),
        { type: "ready", admitted: !!greeting },
      ]);
    }),
});

function roomsOf({ id, campaignId, role }: Membership): string[] {
  return [
    rooms.member(id),
    rooms.everyone(campaignId),
    ...(role === "volunteer" ? [] : [rooms.staff(campaignId)]),
    ...(role === "admin" ? [rooms.admins(campaignId)] : []),
  ];
}

/** Puts the window in its assignment's room and gives its first events, if the member belongs there. */
async function admit(
  scope: CampaignScope,
  arrival: Arrival,
): Promise<PublishedEvent[] | undefined> {
  const { as, assignmentId, member, window } = arrival;
  if (as !== "worker")
    return (await windowArrived.announce(scope, arrival)).find(Boolean);
  if (member.role === "admin") return [];
  if (!(await isAssigned(scope, assignmentId, member.id))) return undefined;
  window.join(rooms.assignment(assignmentId));
  return [];
}
