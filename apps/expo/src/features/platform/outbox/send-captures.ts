import type { BatchReceipt } from "@field/validators/contacts/attempts";
import type { SignatureReply } from "@field/validators/petitions/petitions";

import { errorMessage, errorStatus, rest } from "~/lib/api";
import type { OutboxEntry } from "~/platform/outbox-entry";
import type { CaptureKind } from "./captures";

export interface Sender {
  token: string;
  campaignId: string;
  /** Names a removed member, since their account may have joined again as another. */
  removedMemberId?: string;
}

/** What the server said of one capture. One that it did not mention is sent again. */
export interface Verdict {
  id: string;
  refusal?: string;
  reply?: SignatureReply;
}

export const BATCH_SIZES: Record<CaptureKind, number> = {
  attempt: 50,
  signature: 1,
};

// Sending the same thing again would get the same answer.
const REFUSALS = new Set([400, 403, 404, 409, 410, 413, 422]);

async function post<Reply>(
  path: string,
  body: unknown,
  { token, campaignId, removedMemberId }: Sender,
): Promise<Reply> {
  const headers = {
    Authorization: `Bearer ${token}`,
    "X-Campaign-Id": campaignId,
    "X-Member-Id": removedMemberId,
  };
  return (await rest.post<Reply>(path, body, { headers })).data;
}

export function verdictsOf({ accepted, rejected }: BatchReceipt): Verdict[] {
  return [
    ...accepted.map((id) => ({ id })),
    ...rejected.map(({ id, reason }) => ({ id, refusal: reason })),
  ];
}

// Each reads the reply's own fields, so that a 200 from a Wi-Fi sign-in page acknowledges nothing.
const SENDERS: Record<
  CaptureKind,
  (batch: OutboxEntry[], sender: Sender) => Promise<Verdict[]>
> = {
  async attempt(batch, sender) {
    const attempts = batch.map((entry) => entry.payload);
    return verdictsOf(
      await post<BatchReceipt>("/attempts/batch", { attempts }, sender),
    );
  },
  async signature(batch, sender) {
    const reply = await post<SignatureReply>(
      "/signatures",
      batch[0]?.payload,
      sender,
    );
    return reply.status ? batch.map(({ id }) => ({ id, reply })) : [];
  },
};

/** Uploads one batch. If it is refused whole, it is halved until the capture at fault stands alone. */
export async function sendCaptures(
  kind: CaptureKind,
  batch: OutboxEntry[],
  sender: Sender,
): Promise<Verdict[]> {
  try {
    return await SENDERS[kind](batch, sender);
  } catch (error) {
    if (!REFUSALS.has(errorStatus(error) ?? 0)) throw error;
    if (batch.length === 1)
      return batch.map(({ id }) => ({ id, refusal: errorMessage(error) }));
    const half = Math.ceil(batch.length / 2);
    return [
      ...(await sendCaptures(kind, batch.slice(0, half), sender)),
      ...(await sendCaptures(kind, batch.slice(half), sender)),
    ];
  }
}
