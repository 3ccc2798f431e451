import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { UseQueryResult } from "@tanstack/react-query";
import { replaceEqualDeep, useQuery } from "@tanstack/react-query";

import type { DoorResult, TurfPacket } from "@field/validators/doors/turfs";

import type { Capture } from "~/features/platform/outbox";
import { syncedCaptureIds, useCaptures } from "~/features/platform/outbox";
import { api, queryClient } from "~/lib/api";
import { useMember } from "~/lib/session";
import { useLive, useLiveAssignment } from "~/lib/use-live";
import { downloadTurf, keepTurf, keptTurf } from "./kept-turfs";
import { withCaptures } from "./with-captures";

const keyOf = (id: string) => ["canvass", id];

/** By turf, the captures that the server had before its last download. It has the last word on those: an admin may have voided them. */
const downloadedAfter = new Map<string, Set<string>>();

async function refreshTurf(id: string): Promise<TurfPacket> {
  const synced = new Set(syncedCaptureIds());
  const turf = await downloadTurf(id);
  downloadedAfter.set(id, synced);
  return turf;
}

/** The turf from the device at once, then from the server, which also brings a partner's doors. */
export function useTurf(id: string): UseQueryResult<TurfPacket> {
  useLiveAssignment(id, "worker");
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => refreshTurf(id),
    initialData: () => keptTurf(id) ?? undefined,
    initialDataUpdatedAt: 0,
    ...useLive("assignments", "attempts"),
  });
  const isReached = query.isSuccess && query.isFetchedAfterMount;
  useEffect(() => {
    // If this is lost, the first door to arrive says the same.
    if (isReached) api.turfs.opened.mutate({ id }).catch(() => undefined);
  }, [id, isReached]);
  return query;
}

interface TurfResults {
  results: DoorResult[];
  refused: Capture<"attempt">[];
}

export function useResults(turf: TurfPacket): TurfResults {
  const { memberId } = useMember();
  const captures = useCaptures("attempt");
  const { synced, ...shown } = useMemo(() => {
    const own = captures.filter(
      ({ id, payload }) =>
        payload.assignmentId === turf.id &&
        !downloadedAfter.get(turf.id)?.has(id),
    );
    const payloads = (...states: Capture["state"][]) =>
      own
        .filter(({ state }) => states.includes(state))
        .map(({ payload }) => payload);
    return {
      results: withCaptures(
        turf.results,
        payloads("pending", "synced"),
        memberId,
      ),
      refused: own.filter(({ state }) => state === "refused"),
      synced: payloads("synced"),
    };
  }, [captures, turf, memberId]);

  // The outbox lets go of what was acknowledged, so the device's copy takes it over.
  const syncedIds = synced.map(({ id }) => id).join();
  const absorb = useEffectEvent(() => {
    const newer = {
      ...turf,
      results: withCaptures(turf.results, synced, memberId),
    };
    keepTurf(newer);
    queryClient.setQueryData(keyOf(turf.id), newer);
  });
  useEffect(() => {
    if (syncedIds) absorb();
  }, [syncedIds, turf]);

  // Each step of an upload makes new objects, which would redraw the map for nothing.
  const [results, setResults] = useState(shown.results);
  const latest = replaceEqualDeep(results, shown.results);
  if (latest !== results) setResults(latest);
  return { results: latest, refused: shown.refused };
}
