import { create } from "zustand";

import { fromServer } from "@field/rules/platform/translate";

import type { Owner } from "~/lib/session";
import { ownerOf, useSession } from "~/lib/session";
import type { OutboxEntry, OutboxStore } from "~/platform/outbox-entry";
import { openOutboxStore } from "~/platform/outbox-store";
import type { Capture } from "./captures";

export const ENTRY_FORMAT = 1;
export const HAS_CAPTURED = "has-captured";
const SYNCED_KEPT = 300;

interface OutboxState {
  /** The current member's captures, oldest first: those on disk, and those synced since the app opened. */
  captures: Capture[];
  /** Uploads that have failed in a row. */
  failures: number;
  isSyncing: boolean;
  /** When the server last acknowledged a capture. */
  syncedAt: number | null;
}

export const useOutboxState = create<OutboxState>(() => ({
  captures: [],
  failures: 0,
  isSyncing: false,
  syncedAt: null,
}));

let opening: Promise<OutboxStore> | undefined;

export function outboxStore(): Promise<OutboxStore> {
  return (opening ??= openOutboxStore().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));
}

/** A member's entries and those of anyone merged into them, leaving alone any that a newer version of the app wrote. */
export async function storedEntries(member: Owner): Promise<OutboxEntry[]> {
  const owners = [...(member.formerMemberIds ?? []), member.memberId].map(
    (memberId) => ownerOf({ ...member, memberId }),
  );
  const store = await outboxStore();
  const entries = await Promise.all(owners.map((owner) => store.list(owner)));
  return entries.flat().filter((entry) => entry.format <= ENTRY_FORMAT);
}

/** How many captures this account has on the device, across its campaigns. */
export async function countUnsynced(): Promise<number> {
  const { account } = useSession.getState();
  const entriesOf = async (owners: Owner[] = []) =>
    (await Promise.all(owners.map(storedEntries))).flat();
  const toHandIn = (await entriesOf(account?.removals)).filter(
    ({ refusal }) => refusal === null,
  );
  return (await entriesOf(account?.memberships)).length + toHandIn.length;
}

export function syncedCaptureIds(): string[] {
  return useOutboxState
    .getState()
    .captures.flatMap(({ id, state }) => (state === "synced" ? id : []));
}

function toCapture({ id, kind, payload, refusal }: OutboxEntry): Capture {
  const state = refusal === null ? "pending" : "refused";
  const reason = refusal === null ? undefined : fromServer(refusal);
  return { id, kind, payload, state, reason } as Capture;
}

/** Brings the screens' view in line with the disk. What has left the disk was acknowledged. */
export async function reloadCaptures(
  replies = new Map<string, Capture["reply"]>(),
): Promise<void> {
  const { member } = useSession.getState();
  const entries = member ? await storedEntries(member) : [];
  if (member?.memberId !== useSession.getState().member?.memberId) return;
  useOutboxState.setState(({ captures }) => {
    const merged = new Map<string, Capture>();
    for (const capture of captures.slice(-SYNCED_KEPT - entries.length)) {
      merged.set(capture.id, {
        ...capture,
        state: "synced",
        reply: replies.get(capture.id) ?? capture.reply,
      });
    }
    for (const entry of entries) merged.set(entry.id, toCapture(entry));
    return { captures: [...merged.values()] };
  });
}

useSession.subscribe((session, before) => {
  if (session.member?.memberId !== before.member?.memberId)
    useOutboxState.setState({ captures: [], failures: 0 });
});
