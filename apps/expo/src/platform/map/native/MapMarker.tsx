import type { ReactNode } from "react";
import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";

import type { LngLat } from "@field/rules/platform/bounds";

import { toLatLng } from "./regions";

interface Props {
  at: LngLat;
  label?: string;
  zIndex: number;
  onPress: (at: LngLat) => void;
  children: ReactNode;
}

const CENTRE = { x: 0.5, y: 0.5 };
const SETTLE_MS = 600;

/** A marker is drawn from a snapshot of its children, so give it a new `key` when they change. */
export function MapMarker({ at, label, zIndex, onPress, children }: Props) {
  // Tracking re-snapshots 25 times a second on Android; it is needed only until text and photos have drawn.
  const [settling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(at)}
      anchor={CENTRE}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={settling}
      stopPropagation
      onPress={() => onPress(at)}
    >
      {children}
    </Marker>
  );
}
