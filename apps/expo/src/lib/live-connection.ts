// The window's one live connection, and the queries that it keeps current.
import { AppState } from "react-native";
import type { Query } from "@tanstack/react-query";

import type { LiveEvent, LivePlace } from "@field/validators/platform/live";
import { LIVE_LIMITS } from "@field/validators/platform/live-options";

import { ACCOUNT_QUERY } from "./account";
import { keepStream } from "./live-stream";
import { queryClient } from "./query-client";
import { useSession } from "./session";
import { useLiveState } from "./use-live";

export { keepStream };

/** A query that keeps changing rests for a second between reads, and a slow one for longer. */
const REST = { atLeastMs: 1_000, timesItsCost: 5 };

/** The queries that are being read or are resting, and whether each has changed again since. */
const changedAgain = new WeakMap<Query, boolean>();

async function readAgain(query: Query): Promise<void> {
  const isBusy = changedAgain.has(query);
  changedAgain.set(query, true);
  if (isBusy) return;
  // A read that is under way may have begun before the change.
  await query.promise?.catch(() => undefined);
  while (changedAgain.get(query)) {
    changedAgain.set(query, false);
    const startedAt = Date.now();
    await queryClient.refetchQueries({
      queryKey: query.queryKey,
      exact: true,
      type: "active",
    });
    const restMs = Math.max(
      REST.atLeastMs,
      (Date.now() - startedAt) * REST.timesItsCost,
    );
    await new Promise((resolve) =>
      setTimeout(resolve, Math.min(restMs, LIVE_LIMITS.silentMs)),
    );
  }
  changedAgain.delete(query);
}

function refresh(hasChanged: (topic: string) => boolean): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const topics = query.observers.flatMap(
      ({ options }) => (options.meta?.topics ?? []) as string[],
    );
    if (topics.some(hasChanged)) void readAgain(query);
  }
}

function connect(place: LivePlace | undefined): () => void {
  const { token, campaignId } = useSession.getState();
  let isTrusted = false;
  const distrust = (): void => {
    isTrusted = false;
    useLiveState.setState({ trustedUntil: 0 });
  };
  const stop = keepStream({
    path: "live.events",
    input: place,
    headers: {
      Authorization: `Bearer ${token}`,
      "X-Campaign-Id": campaignId ?? "",
    },
    onEvent(event: LiveEvent) {
      if (event.type === "changed")
        refresh((topic) => event.topics.includes(topic));
      if (event.type === "ready") {
        isTrusted = event.admitted;
        refresh(() => true);
      }
      useLiveState.setState({
        last: event,
        trustedUntil: isTrusted ? Date.now() + LIVE_LIMITS.silentMs : 0,
      });
    },
    onLost(status) {
      distrust();
      // Reading the account is what signs a window out, or takes its campaign away.
      if (status === 401 || status === 403)
        void queryClient.invalidateQueries({
          queryKey: ACCOUNT_QUERY.queryKey,
        });
    },
  });
  return () => {
    stop();
    distrust();
  };
}

/** Connects as the present member, until the returned function is called. */
export function stayLive(): () => void {
  let open: { place?: LivePlace; stop: () => void } | undefined;
  const follow = (): void => {
    const { place } = useLiveState.getState();
    // Over plain HTTP a browser has six connections for all its tabs, so a hidden one with no work on screen gives its up.
    const isWanted = !!place || AppState.currentState !== "background";
    if (open && isWanted && open.place === place) return;
    open?.stop();
    open = isWanted ? { place, stop: connect(place) } : undefined;
  };
  const stopFollowing = useLiveState.subscribe(({ place }, before) => {
    if (place !== before.place) follow();
  });
  const visibility = AppState.addEventListener("change", follow);
  follow();
  return () => {
    stopFollowing();
    visibility.remove();
    open?.stop();
  };
}
