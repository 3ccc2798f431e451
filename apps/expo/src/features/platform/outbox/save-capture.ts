import { t } from "@field/rules/platform/translate";

import { deviceStore } from "~/lib/device-store";
import { ownerOf, useSession } from "~/lib/session";
import type { CaptureKind, Payloads } from "./captures";
import {
  ENTRY_FORMAT,
  HAS_CAPTURED,
  outboxStore,
  reloadCaptures,
} from "./outbox-state";
import { syncNow } from "./sync";

/** Resolves once the captures are on disk. It rejects if the device could not keep one, and the screen must then keep the form. */
export async function keepCaptures<Kind extends CaptureKind>(
  kind: Kind,
  payloads: Payloads[Kind][],
): Promise<void> {
  const { member } = useSession.getState();
  if (!member) throw new Error(t("Sign in again to save this."));
  const owner = ownerOf(member);
  try {
    const store = await outboxStore();
    for (const payload of payloads)
      await store.add({
        id: payload.id,
        owner,
        kind,
        format: ENTRY_FORMAT,
        payload,
        refusal: null,
      });
  } catch (cause) {
    throw new Error(
      t("This device could not save that. Free some space and try again."),
      { cause },
    );
  }
  deviceStore.set(HAS_CAPTURED, true);
  await reloadCaptures();
}

/** Keeps the captures, and uploads them in the background. */
export async function saveCapture<Kind extends CaptureKind>(
  kind: Kind,
  ...payloads: Payloads[Kind][]
): Promise<void> {
  await keepCaptures(kind, payloads);
  void syncNow();
}

/** Sends a refused capture again, after an organizer has fixed the cause. */
export async function retryCapture(id: string): Promise<void> {
  await (await outboxStore()).setRefusal(id, null);
  await syncNow();
}
