import { plural, t } from "@field/rules/platform/translate";

import { confirm } from "~/components/ui";
import { countUnsynced, syncNow } from "~/features/platform/outbox";
import { signIn } from "~/lib/account";
import { rest } from "~/lib/api";
import { endSession, useSession } from "~/lib/session";
import { clearDownloads } from "~/platform/downloads-folder";
import { clearReminders } from "~/platform/notifications";

const WAIT_MS = 3000;

function codeOnlyWarning(name?: string): string {
  return name
    ? t(
        "{name} joined without an email. Getting back in takes another signed-in device, a return code from an admin, or for staff, a link from whoever runs the server.",
        { name },
      )
    : t(
        "You joined without an email. Getting back in takes another signed-in device, a return code from an admin, or for staff, a link from whoever runs the server.",
      );
}

function unsyncedWarning(count: number, name?: string): string {
  return name
    ? plural(
        count,
        "# result has not reached the server. They stay on this device, and upload when {name} signs in here again.",
        "# results have not reached the server. They stay on this device, and upload when {name} signs in here again.",
        { name },
      )
    : plural(
        count,
        "# result has not reached the server. They stay on this device, and upload when you sign in here again.",
        "# results have not reached the server. They stay on this device, and upload when you sign in here again.",
      );
}

function warning(isCodeOnly: boolean, unsynced: number, name?: string): string {
  return [
    isCodeOnly
      ? codeOnlyWarning(name)
      : name && t("{name} can sign in again at any time.", { name }),
    unsynced > 0 && unsyncedWarning(unsynced, name),
  ]
    .filter(Boolean)
    .join("\n\n");
}

/** Uploads what it can, and asks if anything would be stranded. With `name`, someone else is holding the device, and is always asked. */
export async function confirmSignOut(name?: string): Promise<boolean> {
  await Promise.race([
    syncNow(),
    new Promise((resolve) => setTimeout(resolve, WAIT_MS)),
  ]);
  const message = warning(
    useSession.getState().account?.codeOnly ?? false,
    await countUnsynced(),
    name,
  );
  return (
    !message ||
    confirm({
      title: name ? t("Sign {name} out?", { name }) : t("Sign out?"),
      message,
      confirmLabel: t("Sign out anyway"),
      cancelLabel: name ? t("Cancel") : t("Stay signed in"),
      danger: true,
    })
  );
}

/** Ends a token on the server, if that can be reached. */
export async function closeSession(token: string | null): Promise<void> {
  if (!token) return;
  await rest
    .post(
      "/auth/sign-out",
      {},
      { timeout: WAIT_MS, headers: { Authorization: `Bearer ${token}` } },
    )
    .catch(() => undefined);
}

/** Works offline too. */
export async function signOut(): Promise<void> {
  if (!(await confirmSignOut())) return;
  await closeSession(useSession.getState().token);
  endSession();
}

/** Puts this token in place of the device's last one. That ends only now, so that a refused sign-in locks nobody out. */
export async function switchSession(
  token: string,
  campaignId?: string,
): Promise<void> {
  const earlier = useSession.getState().token;
  await signIn(token, campaignId);
  if (!earlier || earlier === token) return;
  clearDownloads();
  await clearReminders();
  void closeSession(earlier);
}
