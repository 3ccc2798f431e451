// Shows its children once the account is known, from the device or the server, and keeps it fresh.
import type { ReactElement, ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import { QueryView, Screen } from "~/components/ui";
import { ACCOUNT_QUERY } from "~/lib/account";
import { useSession } from "~/lib/session";
import { following } from "~/lib/use-live";

export function AccountGate({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const isSignedIn = useSession((session) => session.token !== null);
  const isKnown = useSession((session) => session.account !== null);
  const { error, refetch } = useQuery({
    ...ACCOUNT_QUERY,
    enabled: isSignedIn,
    ...following("me", "campaigns"),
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
