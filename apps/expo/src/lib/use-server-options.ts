import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";

import type { RouterOutputs } from "./api";
import { trpc } from "./api";
import { useSession } from "./session";

/** What this server has set up: mail, sign-in providers, crash reports. */
export function useServerOptions(): UseQueryResult<
  RouterOutputs["auth"]["options"],
  unknown
> {
  const hasServer = useSession((session) => session.server !== "");
  return useQuery(
    trpc.auth.options.queryOptions(undefined, {
      enabled: hasServer,
      staleTime: 10 * 60_000,
    }),
  );
}
