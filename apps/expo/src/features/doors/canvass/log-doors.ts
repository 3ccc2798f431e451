import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { TurfPacket } from "@field/validators/doors/turfs";

import { saveCapture } from "~/features/platform/outbox";
import { newId } from "~/lib/new-id";

export type DoorEntry = Pick<
  AttemptCapture,
  "voterId" | "outcome" | "supersedes" | "answers" | "support" | "notes"
> & { capturedAt?: string };

/** Saves results on the device, and gives their ids. It rejects if the device could not keep them. */
export async function logDoors(
  turf: TurfPacket,
  entries: DoorEntry[],
): Promise<string[]> {
  const captures = entries.map((entry): AttemptCapture => ({
    ...entry,
    id: newId(),
    assignmentId: turf.id,
    channel: "door",
    scriptVersionId: turf.script?.versionId,
    capturedAt: entry.capturedAt ?? new Date().toISOString(),
  }));
  await saveCapture("attempt", ...captures);
  return captures.map(({ id }) => id);
}
