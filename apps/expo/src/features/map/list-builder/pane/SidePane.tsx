import type { ReactElement } from "react";
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Column } from "~/components/ui";
import { palette, space } from "~/styles";
import type { PullUpSheetProps } from "./PullUpSheet";

/** Takes the sheet's place on a phone held sideways, where a sheet would leave no map. Raising it scrolls to the details. */
export function SidePane({
  behind,
  header,
  children,
  raised,
  onRaise,
}: PullUpSheetProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (raised) scroll.current?.scrollToEnd({ animated: false });
    else scroll.current?.scrollTo({ y: 0, animated: false });
  }, [raised]);
  return (
    <View
      style={styles.panes}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scroll}
        style={styles.pane}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          nativeEvent.contentOffset.y <= 0 && onRaise(false)
        }
      >
        <View style={styles.header}>{header}</View>
        <Column style={[styles.details, { height }]}>{children}</Column>
      </ScrollView>
      {behind}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: {
    flexGrow: 0,
    width: "44%",
    borderRightWidth: 1,
    borderColor: palette.line,
  },
  header: { padding: space.md, paddingBottom: space.xs },
  details: { paddingHorizontal: space.md, paddingTop: space.sm },
});
