import { counted } from "@field/rules/wording";

import { accountEntries } from "./outbox-state";
import { syncNow } from "./sync";

/** A merge ends this member, after which nobody could send their captures. Rejects while any still waits. */
export async function uploadBeforeMerge(): Promise<void> {
  await syncNow();
  const waiting = (await accountEntries()).filter(
    ({ refusal }) => refusal === null,
  );
  if (waiting.length > 0)
    throw new Error(
      `${counted(waiting.length, "result", "results")} on this device must upload first. Check your connection and try again.`,
    );
}
