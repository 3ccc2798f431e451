import { listSyncWords } from "@field/rules/phone/queue-wording";
import { counted } from "@field/rules/platform/wording";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { confirm, toast, toastError } from "~/components/ui";
import { api } from "~/lib/api";
import { refreshBanks } from "../refresh-banks";

const STATUS_NEWS = {
  open: "Calling has resumed",
  paused: "Calling is paused",
  closed: "Phone bank closed",
};

/** Runs a change, and says how it went. */
async function announce(change: () => Promise<string>): Promise<void> {
  try {
    toast(await change());
    await refreshBanks();
  } catch (error) {
    toastError(error);
  }
}

export function setStatus(id: string, status: PhoneStatus): Promise<void> {
  return announce(async () => {
    await api.phone.setStatus.mutate({ id, status });
    return STATUS_NEWS[status];
  });
}

export async function closeBank(id: string): Promise<void> {
  const isSure = await confirm({
    title: "Close this phone bank?",
    message:
      "Calling stops for good. Its results and exports stay. To stop for a while, pause it instead.",
    confirmLabel: "Close phone bank",
    danger: true,
  });
  if (isSure) await setStatus(id, "closed");
}

export async function startPass(id: string): Promise<void> {
  const isSure = await confirm({
    title: "Start another pass?",
    message:
      "Voters resting after this phone bank's calls can be called again now. For those who are out of tries, raise Tries in Settings.",
    confirmLabel: "Start pass",
  });
  if (!isSure) return;
  await announce(async () => {
    const { woken } = await api.phone.startPass.mutate({ id });
    return woken > 0
      ? `${counted(woken, "voter")} back in the queue`
      : "Nobody was resting";
  });
}

export function matchList(id: string): Promise<void> {
  return announce(async () => {
    const change = await api.phone.syncList.mutate({ id });
    return Object.values(change).some(Boolean)
      ? listSyncWords(change)
      : "It already matches its list";
  });
}
