import { randomUUID } from "node:crypto";

import type { Claim } from "@field/validators/phone/calling";

import type { Caller } from "./caller";

/** Claims the caller's next voter and records a conversation with them. */
export async function logACall(
  caller: Caller,
  assignmentId: string,
): Promise<void> {
  const { calls } = await caller.ok<Claim>(
    "POST",
    `/phone-assignments/${assignmentId}/claim`,
  );
  const attempt = {
    id: randomUUID(),
    voterId: calls[0]?.voters[0]?.id,
    assignmentId,
    channel: "phone",
    outcome: "talked",
    capturedAt: new Date(),
  };
  await caller.ok("POST", "/attempts/batch", { attempts: [attempt] });
}
