// Still in a browser, where pulling down belongs to the page.
import type { ReactElement } from "react";
import { View } from "react-native";

import type { SwipeDownPanelProps } from "./sheet-motion";

export function SwipeDownPanel({
  grip,
  children,
  style,
}: SwipeDownPanelProps): ReactElement {
  return (
    <View role="none" style={style}>
      {grip}
      {children}
    </View>
  );
}
