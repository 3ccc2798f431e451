import { useEffect } from "react";
import { router } from "expo-router";

import { deviceStore } from "~/lib/device-store";

const KEY = "call-under-way";

/** A note made since the app started belongs to a screen that is still alive. */
let isNotedThisRun = false;

/** Notes the assignment whose call is under way on an open screen, or that there is none. */
export function noteCallUnderWay(assignmentId: string | null): void {
  isNotedThisRun = true;
  deviceStore.set(KEY, assignmentId);
}

/** For Home: if the system killed the app during a call, goes straight back to it. */
export function useResumeInterruptedCall(): void {
  useEffect(() => {
    const assignmentId = !isNotedThisRun && deviceStore.get<string>(KEY);
    if (assignmentId) router.push(`/call/${assignmentId}`);
  }, []);
}
