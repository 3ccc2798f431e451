import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useOnSynced } from "~/features/platform/outbox";
import { queryClient, trpc } from "~/lib/api";
import type { Assignments } from "~/lib/kept-assignments";
import { fetchAssignments, keptAssignments } from "~/lib/kept-assignments";
import { following } from "~/lib/use-live";

export type Assignment = Assignments["assignments"][number];

const turfsOf = (work: Assignments | null) =>
  work?.assignments.filter(({ kind }) => kind === "canvass") ?? [];

/** Stores the member's turfs for use offline. Someone who only makes calls never loads this code. */
function keepTurfs(work: Assignments, before: Assignments | null): void {
  if (turfsOf(work).length + turfsOf(before).length === 0) return;
  import("~/features/doors/canvass/offline/keep-assigned-turfs")
    .then(({ keepAssignedTurfs }) => keepAssignedTurfs(turfsOf(work)))
    // Home's next refresh tries again.
    .catch(() => undefined);
}

/** The member's work, shown from the device at once and refreshed whenever Home is in view. */
export function useAssignments(): UseQueryResult<Assignments> {
  const queryKey = trpc.assignments.list.queryKey() as readonly unknown[];
  useOnSynced(() => queryClient.invalidateQueries({ queryKey }));
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const before = keptAssignments();
      const work = await fetchAssignments(signal);
      keepTurfs(work, before);
      return work;
    },
    initialData: () => keptAssignments() ?? undefined,
    initialDataUpdatedAt: 0,
    enabled: useIsFocused(),
    ...following("assignments", "progress"),
  });
}
