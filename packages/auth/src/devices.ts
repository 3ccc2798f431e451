// A device is a session, as its owner sees it.
import Bowser from "bowser";
import { and, desc, eq, gt, ne } from "drizzle-orm";

import type { Queries } from "@field/db";
import { session } from "@field/db/schema/team/accounts";
import type { Device } from "@field/validators/team/devices";

interface DeviceOwner {
  id: string;
  /** The session that is asking. */
  sessionId: string;
}

/** The asking device first, then the latest used. */
export async function listDevices(
  { db }: Queries,
  now: Date,
  owner: DeviceOwner,
): Promise<Device[]> {
  const rows = await db
    .select()
    .from(session)
    .where(and(eq(session.userId, owner.id), gt(session.expiresAt, now)))
    .orderBy(ne(session.id, owner.sessionId), desc(session.updatedAt));
  return rows.map(({ id, userAgent, createdAt, updatedAt }) => ({
    id,
    ...describeDevice(userAgent),
    isCurrent: id === owner.sessionId,
    signedInAt: createdAt.toISOString(),
    lastSeenAt: updatedAt.toISOString(),
  }));
}

export async function signOutDevice(
  { db }: Queries,
  owner: DeviceOwner,
  id: string,
): Promise<void> {
  await db
    .delete(session)
    .where(and(eq(session.userId, owner.id), eq(session.id, id)));
}

export async function signOutOtherDevices(
  { db }: Queries,
  owner: DeviceOwner,
): Promise<void> {
  await db
    .delete(session)
    .where(and(eq(session.userId, owner.id), ne(session.id, owner.sessionId)));
}

const UNKNOWN = { name: "Unknown device", isMobile: false };

function describeDevice(
  userAgent: string | null,
): Pick<Device, "name" | "isMobile"> {
  if (!userAgent) return UNKNOWN;
  // React Native sends only what the system's HTTP client calls itself.
  if (userAgent.startsWith("okhttp/"))
    return { name: "The app on Android", isMobile: true };
  if (userAgent.includes(" CFNetwork/"))
    return { name: "The app on iOS", isMobile: true };
  const { browser, os, platform } = Bowser.parse(userAgent);
  if (!browser.name || !os.name) return UNKNOWN;
  return {
    name: `${browser.name} on ${platform.model ?? os.name}`,
    isMobile: platform.type !== "desktop",
  };
}
