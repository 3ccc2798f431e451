import { t } from "@field/rules/platform/translate";

import { errorStatus, rest } from "./api";
import { queryClient } from "./query-client";
import type { Account } from "./session";
import { setSession, useSession } from "./session";

export async function fetchAccount(token: string): Promise<Account> {
  const { data } = await rest.get<Account>("/me", {
    headers: { Authorization: `Bearer ${token}` },
  });
  // A Wi-Fi sign-in page also answers 200.
  if (!Array.isArray(data.memberships))
    throw new Error(
      t(
        "Something other than your campaign's server answered. Check your connection.",
      ),
    );
  return data;
}

/** Starts a session from a new token. If `/me` is lost, the token is kept and `AccountGate` asks again. */
export async function signIn(
  token: string,
  campaignId: string | null = null,
): Promise<void> {
  setSession(token, await fetchAccount(token).catch(() => null), campaignId);
}

/** Reads `/me` again, after anything that changes a name, role, appearance or membership. */
export async function refreshAccount(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  const account = await fetchAccount(token);
  const now = useSession.getState();
  if (now.token === token) setSession(token, account, now.campaignId);
}

export const ACCOUNT_QUERY = {
  queryKey: ["account"],
  queryFn: () => refreshAccount().then(() => null),
};

// A 403 may mean that the member was removed or their role changed.
rest.interceptors.response.use(undefined, (error: unknown) => {
  if (errorStatus(error) === 403)
    void queryClient.invalidateQueries(
      { queryKey: ACCOUNT_QUERY.queryKey },
      { cancelRefetch: false },
    );
  throw error;
});
