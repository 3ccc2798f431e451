import { useEffect, useState } from "react";

import { onWake } from "~/platform/wake";

const TICK_MS = 15_000;

/** The server's time, fresh enough for a clock that shows minutes. */
export function useNow(clockOffsetMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWaking = onWake(tick);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, []);
  return now + clockOffsetMs;
}
