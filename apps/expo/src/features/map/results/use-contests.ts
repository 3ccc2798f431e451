import { useQuery } from "@tanstack/react-query";

import type { Contest } from "@field/validators/map/contests";

import { trpc } from "~/lib/api";
import { following } from "~/lib/use-live";

/** A layer's past contests, the latest election first. Undefined while they load. */
export function useContests(layerId?: string): Contest[] | undefined {
  const { data, isError } = useQuery(
    trpc.contests.list.queryOptions(undefined, following("contests")),
  );
  const all = data?.contests ?? (isError ? [] : undefined);
  return all?.filter((contest) => contest.layerId === layerId);
}
