// One destination, as a tab or a line of the side rail.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { router, useSegments } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Icon, Text, Touchable, useIsSideways } from "~/components/ui";
import { corner, palette, space, TOUCH_SIZE } from "~/styles";
import type { Destination } from "./destinations";

interface NavLinkProps {
  destination: Destination;
  isCurrent: boolean;
  shape: "tab" | "rail";
}

export function NavLink({
  destination,
  isCurrent,
  shape,
}: NavLinkProps): ReactElement {
  const isOnATab = (useSegments() as string[]).includes("(tabs)");
  const isSideways = useIsSideways();
  // Between tabs, Back retraces the steps. A screen stacked above them is closed, which frees its map.
  const open = () =>
    isOnATab
      ? router.navigate(destination.path)
      : router.dismissTo(destination.path);
  return (
    <Touchable
      role="link"
      aria-current={isCurrent ? "page" : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={open}
      style={[
        styles[shape],
        isSideways && styles.lowTab,
        isCurrent &&
          (shape === "rail" ? styles.currentLine : styles.currentTab),
      ]}
    >
      <Icon
        name={destination.icon}
        size={shape === "tab" ? 22 : 18}
        color={isCurrent ? palette.text : palette.muted}
      />
      <Text
        variant={shape === "tab" ? "caption" : "smallStrong"}
        tone={isCurrent ? "default" : "muted"}
        numberOfLines={1}
      >
        {t(destination.label)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: 2,
    borderColor: "transparent",
  },
  lowTab: { minHeight: TOUCH_SIZE, flexDirection: "row", gap: space.sm },
  currentTab: { borderColor: palette.text },
  rail: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: corner.input,
  },
  currentLine: { backgroundColor: palette.card },
});
