// Keeps the device's held calls and the server's in step.
import pLimit from "p-limit";

import type { ScriptVersion } from "@field/validators/contacts/scripts";

import {
  syncedCaptureIds,
  syncNow,
  uploadResultsWith,
} from "~/features/platform/outbox";
import { api, errorMessage, errorStatus } from "~/lib/api";
import { useSession } from "~/lib/session";
import {
  currentCall,
  isHeld,
  receiveClaim,
  releaseHolds,
  withdrawCall,
} from "../sitting/holds";
import type { Sitting } from "../sitting/sitting";
import { changeCall, serverNow } from "../sitting/sitting";
import type { SittingStore } from "./sitting-store";
import { changeSitting } from "./sitting-store";

type Change = (sitting: Sitting) => Sitting;

const PATIENCE_MS = 15_000;

/** Claims and leaves go in single file, so that no reply is overtaken by an older one. */
const inTurn = pLimit(1);
const awaitingTurn = new WeakSet<SittingStore>();
/** Live changes since the last claim was sent, which its reply may not know of. */
const heardSinceClaim = new WeakMap<SittingStore, Change[]>();

export function withDeadline(ms = PATIENCE_MS): { signal: AbortSignal } {
  const deadline = new AbortController();
  setTimeout(() => deadline.abort(), ms);
  return { signal: deadline.signal };
}

/** Makes sure that this version of the script is on the device. */
export async function keepScript(
  store: SittingStore,
  id: string,
  atHand?: ScriptVersion,
): Promise<void> {
  if (store.getState().sitting.scripts[id]) return;
  const script =
    atHand ?? (await api.scripts.version.query({ id }, withDeadline()));
  changeSitting(store, (sitting) => ({
    ...sitting,
    scripts: { ...sitting.scripts, [id]: script },
  }));
}

async function sendSkips(store: SittingStore): Promise<void> {
  const { assignmentId: id, sitting } = store.getState();
  for (const phone of sitting.unsentSkips) {
    await api.phone.skip.mutate({ id, phone }, withDeadline());
    changeSitting(store, (now) => ({
      ...now,
      unsentSkips: now.unsentSkips.filter((other) => other !== phone),
    }));
  }
}

export function applyLiveChange(store: SittingStore, change: Change): void {
  heardSinceClaim.get(store)?.push(change);
  changeSitting(store, change);
}

/** Asks whether the number may be dialled now. Yes renews its hold, and no withdraws it with the reason. */
export async function askToDial(
  store: SittingStore,
  phone: string,
  patienceMs?: number,
): Promise<void> {
  const answer = await api.phone.dial.mutate(
    { id: store.getState().assignmentId, phone },
    withDeadline(patienceMs),
  );
  changeSitting(store, (sitting) =>
    answer.allowed
      ? changeCall(sitting, phone, {
          heldUntil: answer.heldUntil,
          refusal: undefined,
        })
      : withdrawCall(sitting, phone, answer.reason),
  );
}

/** Someone on a landline never taps Call, so they are told unasked that the voter on screen is no longer theirs. */
async function explainLostHold(store: SittingStore): Promise<void> {
  const { sitting, isOpen } = store.getState();
  const [call, now] = [currentCall(sitting), serverNow(sitting)];
  if (isOpen && call && sitting.status === "open" && !isHeld(call, now))
    await askToDial(store, call.phone);
}

/** One request saves the waiting results, claims and tallies. */
async function claim(store: SittingStore): Promise<void> {
  await sendSkips(store);
  const heard: Change[] = [];
  heardSinceClaim.set(store, heard);
  const syncedIds = syncedCaptureIds();
  const { assignmentId: id } = store.getState();
  const reply = await uploadResultsWith(id, (attempts) => {
    const { sitting } = store.getState();
    return api.phone.next.mutate(
      {
        id,
        attempts,
        onScreen: currentCall(sitting)?.phone,
        finished: sitting.finishedIds,
        withScript: !sitting.scriptVersionId,
      },
      withDeadline(),
    );
  });
  const receivedAt = Date.now();
  await keepScript(store, reply.assignment.scriptVersionId, reply.script);
  store.setState(({ sitting }) => ({
    sitting: heard.reduce(
      (soFar, change) => change(soFar),
      receiveClaim(sitting, reply, receivedAt),
    ),
    tally: {
      ...reply.tally,
      countedIds: [...syncedIds, ...reply.receipt.accepted],
    },
    wait: reply.wait,
    failure: null,
  }));
  if (!awaitingTurn.has(store)) await explainLostHold(store);
}

/** Resolves when the claims under way have been answered; undefined if there are none. */
export function claimsUnderWay(): Promise<void> | undefined {
  return inTurn.activeCount + inTurn.pendingCount > 0
    ? inTurn(() => undefined)
    : undefined;
}

/** Uploads results, renews the holds and tops them up. It never rejects: a failure goes on screen. */
export async function refreshCalls(store: SittingStore): Promise<void> {
  if (awaitingTurn.has(store)) return;
  awaitingTurn.add(store);
  await inTurn(async () => {
    awaitingTurn.delete(store);
    if (!store.getState().isOpen) return;
    try {
      await claim(store);
    } catch (error) {
      const isFinal = [400, 403, 404].includes(errorStatus(error) ?? 0);
      store.setState({
        wait: null,
        failure: { message: errorMessage(error), isFinal },
      });
      // Voters leave the device with the access, except a call under way, whose result is still wanted.
      if (isFinal)
        changeSitting(store, (sitting) => ({
          ...releaseHolds(sitting),
          log: [],
        }));
    }
  });
}

/** Gives the calls back to the team. Offline they stay here, to be finished before their holds lapse. */
export function leave(store: SittingStore): void {
  const { assignmentId: id, failure, sitting } = store.getState();
  const keep = sitting.calls
    .filter(({ draft, reopened }) => draft && !reopened)
    .map(({ phone }) => phone);
  if (!failure) changeSitting(store, releaseHolds);
  store.setState({ isOpen: false, wait: null });
  if (failure || !useSession.getState().token) return void syncNow();
  inTurn(async () => {
    // Results go first, or a number just dialled would be free for someone else to ring.
    await syncNow();
    await sendSkips(store);
    await api.phone.leave.mutate({ id, keep }, withDeadline());
  }).catch(() => {
    // The holds lapse by themselves.
  });
}
