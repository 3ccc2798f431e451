import { useEffect } from "react";

import { startCrashReports } from "~/lib/crash-reports";
import { useSession } from "~/lib/session";
import { useServerOptions } from "~/lib/use-server-options";

// A crash reporter must not compete with a new volunteer's first screens for the connection.
const DELAY_MS = 5000;

export function useCrashReports(): void {
  const dsn = useServerOptions().data?.sentryDsn;
  const userId = useSession((session) => session.account?.userId);
  useEffect(() => {
    if (!dsn) return;
    const timer = setTimeout(
      () => void startCrashReports(dsn, userId),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dsn, userId]);
}
