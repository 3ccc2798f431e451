import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { callerFor, newCampaign } from "@field/api/testing";
import type { Caller, TestServer } from "@field/api/testing";

export interface Shift {
  adminToken: string;
  assignmentId: string;
  code: string;
}

/** What the server has said that it stored. */
export interface Acknowledged {
  attemptIds: string[];
  memberIds: string[];
}

interface Claim {
  calls: { phone: string; voters: { id: string }[] }[];
}

const MAX_TRIES = 2_000;

/** A campaign with a phone bank that is open at any hour, and an invite to it. */
export async function seedShift(
  server: TestServer,
  voterCount: number,
): Promise<Shift> {
  const { admin, addVoters, addList } = await newCampaign(server);
  const listId = await addList(await addVoters(voterCount));
  const script = await admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Hello",
    body: "Hello.",
    questions: [],
  });
  const { id } = await admin.ok<{ id: string }>("POST", "/phone-assignments", {
    name: "Shift",
    listId,
    scriptId: script.id,
    callingHours: null,
  });
  const { code } = await admin.ok<{ code: string }>("POST", "/invites", {
    role: "volunteer",
    maxUses: 5_000,
  });
  return { adminToken: admin.token, assignmentId: id, code };
}

/** Sends the same request until it is answered, as the app's outbox does. A refusal is a fault, and throws. */
export async function persist<Body>(
  caller: Caller,
  method: string,
  path: string,
  body?: unknown,
): Promise<Body> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const reply = await caller
      .request<Body>(method, path, body)
      .catch(() => undefined);
    if (reply?.status === 200) return reply.body;
    if (reply && reply.status < 502)
      throw new Error(
        `${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
      );
    await sleep(50);
  }
  throw new Error(`${path} was never answered.`);
}

/** Volunteers who join, log a few calls and leave, one after another, until told to stop. */
export async function workShift(
  server: { url: string },
  { assignmentId, code }: Shift,
  acknowledged: Acknowledged,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    const { token, memberId } = await persist<{
      token: string;
      memberId: string;
    }>(callerFor(server), "POST", "/join", {
      code,
      name: "Test Caller",
      requestId: randomUUID(),
    });
    acknowledged.memberIds.push(memberId);
    const volunteer = callerFor(server, token);
    const { calls } = await persist<Claim>(
      volunteer,
      "POST",
      `/phone-assignments/${assignmentId}/claim`,
      {},
    );
    for (const { voters } of calls) {
      const attempt = {
        id: randomUUID(),
        voterId: voters[0]?.id,
        assignmentId,
        channel: "phone",
        outcome: "talked",
        capturedAt: new Date().toISOString(),
      };
      const receipt = await persist<{ accepted: string[] }>(
        volunteer,
        "POST",
        "/attempts/batch",
        { attempts: [attempt] },
      );
      if (!receipt.accepted.includes(attempt.id))
        throw new Error(`A result was refused: ${JSON.stringify(receipt)}`);
      acknowledged.attemptIds.push(attempt.id);
      await sleep(20);
    }
  }
}

/** A voter file of invented people, with coordinates. */
export function voterFile(count: number): { name: string; content: string } {
  const rows = Array.from(
    { length: count },
    (_, n) =>
      `FILE-${n},Test${n},Imported,${n + 1} Upload St,32570,30.7,-87.04`,
  );
  return {
    name: "voters.csv",
    content: [
      "externalId,firstName,lastName,address,zip,lat,lng",
      ...rows,
    ].join("\n"),
  };
}
