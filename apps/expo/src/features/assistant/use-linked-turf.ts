import { useEffect, useEffectEvent } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { trpc } from "~/lib/api";

/** Calls back once with the name of the turf in `/assistant?turfId=`. */
export function useLinkedTurf(onTurf: (name: string) => void): void {
  const { turfId } = useLocalSearchParams<{ turfId?: string }>();
  const { data } = useQuery(
    trpc.assistant.turfs.queryOptions(undefined, {
      enabled: Boolean(turfId),
      staleTime: 0,
    }),
  );
  const name = data?.turfs.find(({ id }) => id === turfId)?.name;
  const follow = useEffectEvent((found: string) => {
    router.setParams({ turfId: undefined });
    onTurf(found);
  });
  useEffect(() => {
    if (name) follow(name);
  }, [name]);
}
