// Shows its children once the account is known, from the device or the server, and keeps it fresh.
import type { ReactElement, ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import { QueryView, Screen } from "~/components/ui";
import { ACCOUNT_QUERY } from "~/lib/account";
import { useSession } from "~/lib/session";

// Staff screens show donors and voters, which must go when the role does, touched or not.
const STAFF_CHECK_MS = 3000;

export function AccountGate({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const isSignedIn = useSession((session) => session.token !== null);
  const isKnown = useSession((session) => session.account !== null);
  const isStaff = useSession(
    ({ member }) => member !== null && member.role !== "volunteer",
  );
  const { error, refetch } = useQuery({
    ...ACCOUNT_QUERY,
    enabled: isSignedIn,
    refetchInterval: isStaff && STAFF_CHECK_MS,
  });
  if (!isSignedIn) return null;
  if (isKnown) return <>{children}</>;
  return (
    <Screen width="narrow">
      <QueryView query={{ data: undefined, error, refetch }}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
