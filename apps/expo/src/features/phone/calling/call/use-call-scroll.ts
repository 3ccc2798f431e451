import type { RefObject } from "react";
import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";

import { hasTrait } from "@field/validators/platform/outcomes";

import type { CallView } from "../call-view";

/** Starts each call, and each further person on it, at the top. The pane that holds the call-back time and the language, near its end, goes there when one is needed. */
export function useCallScroll(
  { call, draft, result, state }: CallView,
  holdsResult: boolean,
): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const needsDetail =
    holdsResult &&
    ((hasTrait(result.outcome, "callsBack") && !result.callBackAt) ||
      (hasTrait(result.outcome, "namesLanguage") &&
        result.language === undefined));
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [call.phone, call.reopened, draft.results.length]);
  useEffect(() => {
    if (!needsDetail) return;
    const frame = requestAnimationFrame(() =>
      scroller.current?.scrollToEnd({ animated: false }),
    );
    return () => cancelAnimationFrame(frame);
  }, [needsDetail, state.problem]);
  return scroller;
}
