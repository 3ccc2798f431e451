import { z } from "zod";

import { listDevices, signOutDevice, signOutOtherDevices } from "@field/auth";
import {
  deviceIdSchema,
  deviceLinkSchema,
  deviceSchema,
} from "@field/validators/team/devices";

import { endWindows, rooms } from "../../platform/live";
import { rest, router, userProcedure } from "../../platform/trpc";
import { deviceLink } from "../auth/sign-in-links";
import { linkReach } from "../invites/invite-link";

export const devicesRouter = router({
  list: userProcedure
    .meta(rest("GET", "/me/devices"))
    .output(z.object({ devices: z.array(deviceSchema) }))
    .query(async ({ ctx: { services, user } }) => ({
      devices: await listDevices(services.database, services.now(), user),
    })),

  signOut: userProcedure
    .meta(rest("DELETE", "/me/devices/{id}"))
    .input(deviceIdSchema)
    .output(z.void())
    .mutation(async ({ ctx: { services, user }, input }) => {
      await signOutDevice(services.database, user, input.id);
      endWindows(services.database, rooms.user(user.id));
    }),

  signOutOthers: userProcedure
    .meta(rest("DELETE", "/me/devices"))
    .output(z.void())
    .mutation(async ({ ctx: { services, user } }) => {
      await signOutOtherDevices(services.database, user);
      endWindows(services.database, rooms.user(user.id));
    }),

  link: userProcedure
    .meta(rest("POST", "/me/devices/link"))
    .output(deviceLinkSchema)
    .mutation(async ({ ctx: { services, user } }) => ({
      ...(await deviceLink(services, user.sessionId)),
      isReachable: linkReach(services.settings) !== "this_machine",
    })),
});
