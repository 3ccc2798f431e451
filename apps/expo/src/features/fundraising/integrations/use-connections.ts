import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";

import type { Connections } from "@field/validators/fundraising/integrations";

import { queryClient, trpc } from "~/lib/api";
import { following } from "~/lib/use-live";

function isSyncing(connections?: Connections): boolean {
  return [connections?.actBlue, ...(connections?.banks ?? [])].some(
    (each) => each?.syncing,
  );
}

/** How the connections are doing. It follows a running sync, and the donors are read again when that ends. */
export function useConnections(): {
  data: Connections | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const query = useQuery(
    trpc.integrations.status.queryOptions(undefined, following("jobs")),
  );
  const syncing = isSyncing(query.data);
  useEffect(() => {
    if (syncing)
      return () => void queryClient.invalidateQueries(trpc.donors.pathFilter());
  }, [syncing]);
  return query;
}
