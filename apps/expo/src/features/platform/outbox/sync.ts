import pLimit from "p-limit";

import type {
  AttemptCapture,
  BatchReceipt,
} from "@field/validators/contacts/attempts";

import { useSession } from "~/lib/session";
import type { OutboxEntry } from "~/platform/outbox-entry";
import type { CaptureKind } from "./captures";
import {
  outboxStore,
  reloadCaptures,
  storedEntries,
  useOutboxState,
} from "./outbox-state";
import { retryDelay } from "./retry-delay";
import type { Sender, Verdict } from "./send-captures";
import { BATCH_SIZES, sendCaptures, verdictsOf } from "./send-captures";

const uploads = pLimit(3);
const passes = pLimit(1);
let nextPass: Promise<void> | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

async function settle(verdicts: Verdict[]): Promise<void> {
  const store = await outboxStore();
  const accepted = verdicts.filter((verdict) => verdict.refusal === undefined);
  await store.remove(accepted.map(({ id }) => id));
  for (const { id, refusal } of verdicts) {
    if (refusal !== undefined) await store.setRefusal(id, refusal);
  }
  await reloadCaptures(new Map(accepted.map(({ id, reply }) => [id, reply])));
  if (accepted.length > 0) useOutboxState.setState({ syncedAt: Date.now() });
}

/** Says whether the server settled every capture of the batch. */
async function upload(
  kind: CaptureKind,
  batch: OutboxEntry[],
  sender: Sender,
): Promise<boolean> {
  // The session may have ended, or moved to another server, while this waited its turn.
  if (useSession.getState().token !== sender.token) return true;
  const verdicts = await sendCaptures(kind, batch, sender);
  await settle(verdicts);
  return verdicts.length >= batch.length;
}

/** Uploads what this account captured in any of its campaigns, each as the member who captured it. */
async function uploadPending(): Promise<boolean> {
  const { token, account } = useSession.getState();
  if (!token || !account) return true;
  const sending: Promise<boolean>[] = [];
  for (const member of [...account.memberships, ...account.removals]) {
    const pending = (await storedEntries(member)).filter(
      (entry) => entry.refusal === null,
    );
    for (const [kind, size] of Object.entries(BATCH_SIZES) as [
      CaptureKind,
      number,
    ][]) {
      const entries = pending.filter((entry) => entry.kind === kind);
      while (entries.length > 0) {
        const sender = {
          token,
          campaignId: member.campaignId,
          removedMemberId: account.removals.includes(member)
            ? member.memberId
            : undefined,
        };
        sending.push(
          uploads(upload, kind, entries.splice(0, size), sender).catch(
            () => false,
          ),
        );
      }
    }
  }
  return (await Promise.all(sending)).every(Boolean);
}

async function runPass(): Promise<void> {
  nextPass = undefined;
  clearTimeout(retryTimer);
  useOutboxState.setState({ isSyncing: true });
  const isSettled = await reloadCaptures()
    .then(uploadPending)
    .catch(() => false);
  const failures = isSettled ? 0 : useOutboxState.getState().failures + 1;
  useOutboxState.setState({ isSyncing: false, failures });
  if (!isSettled)
    retryTimer = setTimeout(() => void syncNow(), retryDelay(failures));
}

/** Tries now to upload everything saved so far. It never rejects: a failure schedules a retry. */
export function syncNow(): Promise<void> {
  return (nextPass ??= passes(runPass));
}

/** Lets another request carry an assignment's waiting results. Whatever it leaves, or fails to deliver, goes the usual way. */
export async function uploadResultsWith<
  Reply extends { receipt: BatchReceipt },
>(
  assignmentId: string,
  send: (attempts: AttemptCapture[]) => Promise<Reply>,
): Promise<Reply> {
  const { captures, failures } = useOutboxState.getState();
  const pending = captures.filter(({ state }) => state === "pending");
  const attempts = pending
    .flatMap(({ payload }) =>
      "assignmentId" in payload && payload.assignmentId === assignmentId
        ? payload
        : [],
    )
    .slice(0, BATCH_SIZES.attempt);
  let verdicts: Verdict[] = [];
  try {
    const reply = await send(attempts);
    verdicts = verdictsOf(reply.receipt);
    if (verdicts.length > 0) await settle(verdicts);
    return reply;
  } finally {
    if (verdicts.length < pending.length || failures > 0) void syncNow();
  }
}
