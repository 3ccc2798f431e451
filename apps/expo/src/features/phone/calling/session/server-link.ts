// Keeps the device's held calls and the server's in step. No tap on the screen waits for any of it.
import pLimit from "p-limit";

import type { ScriptVersion } from "@field/validators/contacts/scripts";

import { syncNow } from "~/features/platform/outbox";
import { api, errorMessage, errorStatus } from "~/lib/api";
import { useSession } from "~/lib/session";
import { receiveClaim, releaseHolds } from "../sitting/holds";
import type { SittingStore } from "./sitting-store";
import { changeSitting } from "./sitting-store";

const PATIENCE_MS = 15_000;

/** Claims and leaves go in single file, so that no reply is overtaken by an older one. */
const inTurn = pLimit(1);
const awaitingTurn = new WeakSet<SittingStore>();

export function withDeadline(): { signal: AbortSignal } {
  const deadline = new AbortController();
  setTimeout(() => deadline.abort(), PATIENCE_MS);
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

async function claim(store: SittingStore): Promise<void> {
  // With nothing left to show, the server needs the last result before it can say why.
  if (
    store.getState().sitting.calls.length === 0 &&
    store.getState().sitting.log.length > 0
  )
    await syncNow();
  await sendSkips(store);
  const { assignmentId: id, sitting } = store.getState();
  const reply = await api.phone.claim.mutate(
    { id, finished: sitting.finishedIds, withScript: !sitting.scriptVersionId },
    withDeadline(),
  );
  const receivedAt = Date.now();
  await keepScript(store, reply.assignment.scriptVersionId, reply.script);
  store.setState((state) => ({
    sitting: receiveClaim(state.sitting, reply, receivedAt),
    wait: reply.wait,
    failure: null,
  }));
}

/** Renews the holds and tops them up to three. It never rejects: a failure goes on screen. */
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
  const { assignmentId: id, failure } = store.getState();
  if (!failure) changeSitting(store, releaseHolds);
  store.setState({ isOpen: false, wait: null });
  if (failure || !useSession.getState().token) return;
  inTurn(async () => {
    // Results go first, or a number just dialled would be free for someone else to ring.
    await syncNow();
    await sendSkips(store);
    await api.phone.leave.mutate({ id }, withDeadline());
  }).catch(() => {
    // The holds lapse by themselves.
  });
}
