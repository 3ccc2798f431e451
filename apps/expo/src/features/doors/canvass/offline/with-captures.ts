import { pick } from "es-toolkit/object/pick";

import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { DoorResult } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

/** The results that stand once this device's captures, corrections and undos are laid over the server's. */
export function withCaptures(
  results: DoorResult[],
  captures: AttemptCapture[],
  memberId: string,
): DoorResult[] {
  const standing = new Map(results.map((result) => [result.id, result]));
  for (const { id, voterId, outcome, capturedAt, ...details } of captures) {
    if (!outcome || standing.has(id)) continue;
    const corrected = standing.get(details.supersedes ?? "");
    standing.set(id, {
      id,
      voterId,
      memberId,
      capturedAt: corrected?.capturedAt ?? capturedAt,
      firstLogged:
        corrected &&
        (corrected.firstLogged ??
          pick(corrected, [
            "voterId",
            "outcome",
            "answers",
            "support",
            "notes",
          ])),
      outcome: outcome as DoorOutcome,
      answers: details.answers ?? {},
      support: details.support ?? null,
      notes: details.notes ?? "",
    });
  }
  for (const { supersedes } of captures)
    if (supersedes) standing.delete(supersedes);
  return [...standing.values()];
}
