// A message in the flow of a screen, with at most one action.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { corner, space, tint, TONE_COLORS } from "~/styles";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const LOOKS = {
  info: { icon: "info", color: TONE_COLORS.link },
  good: { icon: "check-circle", color: TONE_COLORS.good },
  caution: { icon: "alert-triangle", color: TONE_COLORS.caution },
  error: { icon: "alert-circle", color: TONE_COLORS.error },
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  action?: Action;
  onDismiss?: () => unknown;
}

export function Banner({
  message,
  title,
  tone = "info",
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { icon, color } = LOOKS[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor: tint(color) }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.content}>
        <View style={styles.words}>
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </View>
        {action && <Button {...action} variant="secondary" compact />}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          label={t("Dismiss")}
          variant="plain"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderRadius: corner.input,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
});
