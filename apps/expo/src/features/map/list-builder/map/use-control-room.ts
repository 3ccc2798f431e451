import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useWindowDimensions } from "react-native";

import { useIsSideways, useIsWide } from "~/components/ui";
import type { MapInsets } from "~/platform/map";
import { space } from "~/styles";

/** Large text makes the controls taller than this, which would leave a phone little of its map. */
const TALLEST_CONTROLS = 220;
/** Below this height, the map has room for one row of controls at its head. */
const SHORT_WINDOW = 700;
/** Below this width, the toolbar needs the whole line. */
const NARROW_WINDOW = 360;

export interface ControlRoom {
  insets: MapInsets & { bottom: number };
  /** The controls are behind a button. */
  isFolded: boolean;
  /** The layers and the notice are behind that button, even if the rest is not. */
  isTight: boolean;
  measureTop: (event: LayoutChangeEvent) => void;
  measureToolbar: (event: LayoutChangeEvent) => void;
}

/** How much of the map its controls take, at the reader's text size. */
export function useControlRoom(): ControlRoom {
  const isWide = useIsWide();
  const isSideways = useIsSideways();
  const { width, height } = useWindowDimensions();
  const [top, setTop] = useState(0);
  const [toolbar, setToolbar] = useState(0);
  const isFolded = !isWide && top + toolbar > TALLEST_CONTROLS;
  const bottom = isWide || isSideways ? 0 : space.md;
  const toolbarRoom = toolbar + space.sm;
  const isToolbarFull = isSideways || width < NARROW_WINDOW;
  return {
    insets: isFolded
      ? { top: space.lg, bottom }
      : {
          top,
          bottom,
          toolbar: toolbarRoom,
          buttons: isToolbarFull ? toolbarRoom : 0,
        },
    isFolded,
    isTight: isFolded || (!isWide && height < SHORT_WINDOW),
    measureTop: ({ nativeEvent }) => setTop(nativeEvent.layout.height),
    measureToolbar: ({ nativeEvent }) => setToolbar(nativeEvent.layout.height),
  };
}
