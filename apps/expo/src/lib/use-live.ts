// What screens use of the window's live connection. The connection itself loads later, to keep it out of Join.
import { useCallback, useEffect, useEffectEvent } from "react";
import { useFocusEffect, useIsFocused } from "expo-router";
import { create } from "zustand";

import type { RouterOutputs } from "@field/api";
import type { LiveEvent, LivePlace } from "@field/validators/platform/live";

/** A router whose answers may have changed; a background job's work; or the team's progress on Home. */
export type Topic = keyof RouterOutputs | "jobs" | "progress";
type EventOf<Type> = Extract<LiveEvent, { type: Type }>;

export const useLiveState = create<{
  place?: LivePlace;
  last?: LiveEvent;
  trustedUntil: number;
}>(() => ({ trustedUntil: 0 }));

/** Whether a change on the server would have been heard by now. */
export function isLive(): boolean {
  return Date.now() < useLiveState.getState().trustedUntil;
}

/** Query options that read again when the server says that one of these changed. */
export function following(...topics: Topic[]): { meta: { topics: Topic[] } } {
  return { meta: { topics } };
}

/** `following`, at rest while another screen covers this one. */
export function useLive(
  ...topics: Topic[]
): ReturnType<typeof following> & { subscribed: boolean } {
  return { ...following(...topics), subscribed: useIsFocused() };
}

/** Hears an assignment's events while this screen is in front. */
export function useLiveAssignment(
  assignmentId: string,
  as: LivePlace["as"],
): void {
  useFocusEffect(
    useCallback(() => {
      const place = { assignmentId, as };
      useLiveState.setState({ place, trustedUntil: 0 });
      return () => {
        if (useLiveState.getState().place === place)
          useLiveState.setState({ place: undefined });
      };
    }, [assignmentId, as]),
  );
}

/** Gives the unsubscribe. */
export function onLiveEvent<Type extends LiveEvent["type"]>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
): () => void {
  return useLiveState.subscribe(({ last }, before) => {
    if (last !== before.last && last?.type === type)
      listener(last as EventOf<Type>);
  });
}

export function useLiveEvent<Type extends LiveEvent["type"]>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onLiveEvent(type, (event) => hear(event)), [type]);
}
