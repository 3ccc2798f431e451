// The computer's half of Scan once: it tells the paired phone who is on screen, and hears when that phone dials.
import { useEffect, useState } from "react";
import pLimit from "p-limit";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { PairedCall, PairingLink } from "@field/validators/phone/pairing";

import { toastError } from "~/components/ui";
import { api } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";
import { useLiveEvent } from "~/lib/use-live";
import type { CallView } from "../call-view";
import { refreshCalls, withDeadline } from "./server-link";
import type { SittingStore } from "./sitting-store";
import { editDraft } from "./sitting-store";

const KEY = "pairing";

/** The link itself is left out, since its key is a secret. */
type Kept = Pick<PairingLink, "id" | "expiresAt"> & { isScanned: boolean };

export interface Pairing {
  isPaired: boolean;
  /** Set while it waits to be scanned. */
  link: PairingLink | null;
  start: () => Promise<void>;
  end: () => Promise<void>;
}

const inTurn = pLimit(1);

function showOnPhone(call: PairedCall | null): void {
  inTurn(() => api.pairing.show.mutate({ call }, withDeadline())).catch(() => {
    // It is sent again when either device reconnects.
  });
}

export function usePairing(
  store: SittingStore,
  view: CallView | null,
  now: number,
): Pairing {
  const [kept, setKept] = useState(() => deviceStore.get<Kept>(KEY));
  const [link, setLink] = useState<PairingLink | null>(null);
  const [connections, setConnections] = useState(0);
  const keep = (pairing: Kept | null) => {
    deviceStore.set(KEY, pairing);
    setKept(pairing);
  };
  const isPaired = !!kept?.isScanned && now < Date.parse(kept.expiresAt);

  const shown =
    view?.state.isOpen && !view.refusal && !view.call.reopened
      ? view
      : undefined;
  const [phone, name] = [shown?.call.phone, shown && fullName(shown.voter)];
  useEffect(() => {
    const { assignmentId } = store.getState();
    if (isPaired)
      showOnPhone(phone ? { assignmentId, phone, name: name ?? "" } : null);
  }, [store, isPaired, phone, name, connections]);
  useEffect(() => (isPaired ? () => showOnPhone(null) : undefined), [isPaired]);

  useLiveEvent("ready", () => setConnections((count) => count + 1));
  useLiveEvent("phone_paired", ({ pairingId }) => {
    if (pairingId !== kept?.id) return;
    keep({ ...kept, isScanned: true });
    setLink(null);
    setConnections((count) => count + 1);
  });
  useLiveEvent("paired_dial", (dial) => {
    if (dial.pairingId !== kept?.id) return;
    if (!dial.allowed) void refreshCalls(store);
    else if (dial.phone === phone) editDraft(store);
    else
      store.setState({
        notice: {
          tone: "caution",
          title: t("Your phone dialed an earlier voter"),
          message: t(
            "It had fallen behind this screen. Don't log that call here.",
          ),
        },
      });
  });

  return {
    isPaired,
    link,
    start: () =>
      api.pairing.start.mutate().then((made) => {
        keep({ id: made.id, expiresAt: made.expiresAt, isScanned: false });
        setLink(made);
      }, toastError),
    end() {
      setLink(null);
      return api.pairing.end.mutate().then(() => keep(null), toastError);
    },
  };
}
