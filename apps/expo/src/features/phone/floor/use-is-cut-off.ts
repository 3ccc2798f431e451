import { useEffect, useState } from "react";

import { useLiveState } from "~/lib/use-live";

const PATIENCE_MS = 5_000;

/** Whether the live connection has been down for longer than connecting takes. A still floor would otherwise look like a quiet one. */
export function useIsCutOff(): boolean {
  const isDown = useLiveState(({ trustedUntil }) => trustedUntil === 0);
  const [isCutOff, setCutOff] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCutOff(isDown), isDown ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [isDown]);
  return isCutOff;
}
