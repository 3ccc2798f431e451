import type { TurfPacket } from "@field/validators/doors/turfs";

import { api, errorStatus } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";

const KEPT_IDS = "turfs";
const keyOf = (id: string) => `turf/${id}`;

export function keptTurfIds(): string[] {
  return deviceStore.get<string[]>(KEPT_IDS) ?? [];
}

export function keptTurf(id: string): TurfPacket | null {
  return deviceStore.get<TurfPacket>(keyOf(id));
}

/** With no room on the device, an older copy stays, and `keptTurfIds` leaves this turf out only if there is none. */
export function keepTurf(turf: TurfPacket): void {
  if (deviceStore.set(keyOf(turf.id), turf))
    deviceStore.set(KEPT_IDS, [...new Set([...keptTurfIds(), turf.id])]);
}

export function forgetTurf(id: string): void {
  deviceStore.remove(keyOf(id));
  deviceStore.set(
    KEPT_IDS,
    keptTurfIds().filter((each) => each !== id),
  );
}

/** Fetches a turf and stores it. One that is no longer this member's leaves the device. */
export async function downloadTurf(id: string): Promise<TurfPacket> {
  try {
    const turf = await api.turfs.packet.query({ id });
    keepTurf(turf);
    return turf;
  } catch (error) {
    if (isTakenAway(error)) forgetTurf(id);
    throw error;
  }
}

export function isTakenAway(error: unknown): boolean {
  return [403, 404].includes(errorStatus(error) ?? 0);
}
