// Draws the current toast at the top, clear of the main action.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { corner, palette, space, TONE_COLORS } from "~/styles";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useToast } from "./toast";

const BRIEF_MS = 3500;
const LONG_MS = 8000;

const dismiss = () => useToast.setState({ current: null });

export function ToastView(): ReactElement | null {
  const current = useToast((state) => state.current);
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(
      dismiss,
      current.action || current.tone === "error" ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [current]);
  if (!current) return null;
  const { message, tone = "good", action } = current;
  return (
    <View style={styles.layer}>
      <View role="alert" style={[styles.toast, !action && styles.passive]}>
        <Icon
          name={tone === "good" ? "check-circle" : "alert-circle"}
          size={18}
          color={TONE_COLORS[tone]}
        />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            compact
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    zIndex: 2,
    top: (initialWindowMetrics?.insets.top ?? 0) + space.sm,
    left: space.md,
    right: space.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.raised,
  },
  passive: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: 12 },
});
