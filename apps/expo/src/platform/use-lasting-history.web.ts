import { useEffect } from "react";
import { router } from "expo-router";

let isNoted = false;

/**
 * The router notes a page's first history entry before its screens have keys, so the browser's Back
 * to that entry would mount them afresh. An empty change has the entry noted again, with the keys.
 * Only the innermost layout may ask: the router leaves out navigators that are still loading.
 */
export function useLastingHistory(isInnermost: boolean): void {
  useEffect(() => {
    if (isNoted || !isInnermost) return;
    // The root navigator is ready only after its children's effects.
    const timer = setTimeout(() => {
      isNoted = true;
      router.setParams({});
    });
    return () => clearTimeout(timer);
  }, [isInnermost]);
}
