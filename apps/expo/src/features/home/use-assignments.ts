import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useOnSynced } from "~/features/outbox";
import type { RouterOutputs } from "~/lib/api";
import { queryClient, rest, trpc } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";

type Assignments = RouterOutputs["assignments"]["list"];
export type Assignment = Assignments["assignments"][number];

const KEPT = "assignments";
const WHILE_WAITING_MS = 10_000;
const WHILE_WORKING_MS = 60_000;

const turfsOf = (work: Assignments | null) =>
  work?.assignments.filter(({ kind }) => kind === "canvass") ?? [];

/** Stores the member's turfs for use offline. Someone who only makes calls never loads this code. */
function keepTurfs(work: Assignments, before: Assignments | null): void {
  if (turfsOf(work).length + turfsOf(before).length === 0) return;
  import("~/features/canvass/offline/keep-assigned-turfs")
    .then(({ keepAssignedTurfs }) => keepAssignedTurfs(turfsOf(work)))
    // Home's next refresh tries again.
    .catch(() => undefined);
}

/** An assignment as Home last saw it, for a screen that is first opened offline. */
export function keptAssignment(id: string): Assignment | undefined {
  return deviceStore
    .get<Assignments>(KEPT)
    ?.assignments.find((each) => each.id === id);
}

/** The member's work, shown from the device at once and refreshed whenever Home is in view. */
export function useAssignments(): UseQueryResult<Assignments> {
  const queryKey = trpc.assignments.list.queryKey() as readonly unknown[];
  useOnSynced(() => queryClient.invalidateQueries({ queryKey }));
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const { data } = await rest.get<Assignments>("/assignments", { signal });
      if (!Array.isArray(data.assignments))
        throw new Error(
          "Your assignments could not be read. Check your connection.",
        );
      keepTurfs(data, deviceStore.get<Assignments>(KEPT));
      deviceStore.set(KEPT, data);
      return data;
    },
    initialData: () => deviceStore.get<Assignments>(KEPT) ?? undefined,
    initialDataUpdatedAt: 0,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.assignments.length ? WHILE_WORKING_MS : WHILE_WAITING_MS,
  });
}
