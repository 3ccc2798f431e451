import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useIsWide } from "~/components/ui";
import type { MapInsets } from "~/platform/map";
import { space } from "~/styles";

/** Large text makes the controls taller than this, which would leave a phone little of its map. */
const TALLEST_CONTROLS = 220;

export interface ControlRoom {
  insets: MapInsets & { bottom: number };
  /** The controls are behind a button. */
  isFolded: boolean;
  measureTop: (event: LayoutChangeEvent) => void;
  measureToolbar: (event: LayoutChangeEvent) => void;
}

/** How much of the map its controls take, at the reader's text size. */
export function useControlRoom(): ControlRoom {
  const isWide = useIsWide();
  const [top, setTop] = useState(0);
  const [toolbar, setToolbar] = useState(0);
  const isFolded = !isWide && top + toolbar > TALLEST_CONTROLS;
  const bottom = isWide ? 0 : space.md;
  return {
    insets: isFolded
      ? { top: space.lg, bottom }
      : { top, bottom, toolbar: toolbar + space.sm },
    isFolded,
    measureTop: ({ nativeEvent }) => setTop(nativeEvent.layout.height),
    measureToolbar: ({ nativeEvent }) => setToolbar(nativeEvent.layout.height),
  };
}
