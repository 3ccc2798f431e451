import { useEffect, useState } from "react";

import type { LngLat } from "@field/rules/platform/bounds";

import {
  askForLocation,
  canAskForLocation,
  locationPermission,
  watchLocation,
} from "~/platform/location";
import type { Fix } from "~/platform/twin-types";
import { onWake } from "~/platform/wake";

export interface DeviceLocation {
  isAllowed: boolean;
  fix: Fix | undefined;
  /** Where the member was when this screen first found them. */
  firstAt: LngLat | undefined;
  /** Location is allowed, but the device cannot find a position. */
  isLost: boolean;
  /** Shows the system's prompt where it still can, and says whether location is allowed. */
  ask: () => Promise<boolean>;
}

/** Follows the member while that is allowed. It prompts only someone who has allowed it before. */
export function useLocation(): DeviceLocation {
  const [isAllowed, setAllowed] = useState(false);
  const [seen, setSeen] = useState<{
    fix?: Fix;
    firstAt?: LngLat;
    isLost?: boolean;
  }>({});

  // A position is also lost when the permission is taken back.
  useEffect(() => {
    const check = () =>
      void locationPermission().then(
        (state) => setAllowed(state === "granted"),
        () => setAllowed(false),
      );
    check();
    return onWake(check);
  }, [seen.isLost]);

  useEffect(() => {
    if (!isAllowed) return;
    return watchLocation((fix) =>
      setSeen((before) =>
        fix
          ? {
              fix: { at: fix.at, heading: fix.heading ?? before.fix?.heading },
              firstAt: before.firstAt ?? fix.at,
            }
          : { ...before, isLost: true },
      ),
    );
  }, [isAllowed]);

  return {
    isAllowed,
    fix: isAllowed ? seen.fix : undefined,
    firstAt: seen.firstAt,
    isLost: !!seen.isLost,
    ask: async () => {
      const granted = canAskForLocation && (await askForLocation());
      setAllowed(granted);
      return granted;
    },
  };
}
