// Someone may sign in or join on a device where another person is signed in.
import { t } from "@field/rules/platform/translate";

import { confirm } from "~/components/ui";
import { fetchAccount, refreshAccount } from "~/lib/account";
import { errorStatus, rest } from "~/lib/api";
import { setSession, useSession } from "~/lib/session";
import { closeSession, confirmSignOut, switchSession } from "./sign-out";

/** Request options that leave out the token of whoever is signed in. */
export const AS_NOBODY = { headers: { Authorization: false } };

/** Who is signed in, if they are on a team. */
export function signedInName(): string | undefined {
  const { member, account } = useSession.getState();
  return (member ?? account?.memberships[0])?.displayName;
}

/** A device can hold a token whose account it has not read yet. */
export async function learnWhoIsSignedIn(): Promise<void> {
  if (useSession.getState().account) return;
  await refreshAccount().catch((error: unknown) => {
    if (errorStatus(error) !== 401) throw error;
  });
}

export function askIfSamePerson(
  name: string,
  other: string,
  outcome: string,
): Promise<boolean> {
  return confirm({
    title: t("Are {name} and {other} one person?", { name, other }),
    message: t("{name} is signed in on this device. {outcome}", {
      name,
      outcome,
    }),
    confirmLabel: t("Yes, both are me"),
    cancelLabel: t("No, two people"),
    danger: true,
  });
}

export function askToMerge(name: string, other: string): Promise<boolean> {
  return askIfSamePerson(
    name,
    other,
    t(
      "If both are you, their work and roles become one. That cannot be undone.",
    ),
  );
}

/** Follows this device's memberships to the account that they have just moved to. */
export async function followMerge(token: string): Promise<void> {
  // At once, because the old token has stopped working.
  const { account, campaignId } = useSession.getState();
  setSession(token, account, campaignId);
  await refreshAccount().catch(() => undefined);
}

/** Takes up a new token, having asked what becomes of anyone else who is signed in. Says whether it did. */
export async function enterAccount(token: string): Promise<boolean> {
  await learnWhoIsSignedIn();
  const { account } = useSession.getState();
  const name = signedInName();
  const next = name ? await fetchAccount(token) : undefined;
  if (name && next && next.userId !== account?.userId) {
    const other =
      next.memberships[0]?.displayName ?? next.email ?? t("this account");
    if (account?.codeOnly && (await askToMerge(name, other))) {
      await rest.post("/auth/merge", { token });
      await followMerge(token);
      return true;
    }
    if (!(await confirmSignOut(name))) {
      await closeSession(token);
      return false;
    }
  }
  await switchSession(token);
  return true;
}
