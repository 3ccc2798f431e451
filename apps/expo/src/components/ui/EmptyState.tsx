// Says why there is nothing here, and what to do next.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette, space } from "~/styles";
import type { Action } from "./Banner";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = "inbox",
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.circle}>
        <Icon name={icon} size={24} color={palette.muted} />
      </View>
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xl,
  },
  circle: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: corner.pill,
    backgroundColor: palette.lineFaint,
  },
  action: { marginTop: space.sm },
});
