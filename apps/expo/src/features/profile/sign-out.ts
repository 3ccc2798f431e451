import { counted } from "@field/rules/wording";

import { confirm } from "~/components/ui";
import { countUnsynced, syncNow } from "~/features/outbox";
import { rest } from "~/lib/api";
import { endSession, useSession } from "~/lib/session";

const WAIT_MS = 3000;

function warning(isCodeOnly: boolean, unsynced: number): string {
  return [
    isCodeOnly &&
      "You joined without an email. To get back to your work you will need a return code from an admin.",
    unsynced > 0 &&
      `${counted(unsynced, "result has", "results have")} not reached the server. They stay on this device, and upload when you sign in here again.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}

/** Uploads what it can, warns if anything would be stranded, then signs out, even offline. */
export async function signOut(): Promise<void> {
  await Promise.race([
    syncNow(),
    new Promise((resolve) => setTimeout(resolve, WAIT_MS)),
  ]);
  const message = warning(
    useSession.getState().account?.codeOnly ?? false,
    await countUnsynced(),
  );
  if (
    message &&
    !(await confirm({
      title: "Sign out?",
      message,
      confirmLabel: "Sign out anyway",
      cancelLabel: "Stay signed in",
      danger: true,
    }))
  )
    return;
  await rest
    .post("/auth/sign-out", {}, { timeout: WAIT_MS })
    .catch(() => undefined);
  endSession();
}
