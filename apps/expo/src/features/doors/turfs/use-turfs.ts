import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";

import type { TurfSummary } from "@field/validators/doors/turfs";

import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";

/** Every turf, kept current. */
export function useTurfs(): UseQueryResult<{ turfs: TurfSummary[] }, unknown> {
  return useQuery(
    trpc.turfs.list.queryOptions(
      undefined,
      useLive("turfs", "attempts", "voters", "members"),
    ),
  );
}
