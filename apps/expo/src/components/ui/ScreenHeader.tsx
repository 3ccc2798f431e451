// The back button, title and actions at the top of a screen.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Href } from "expo-router";

import { BackButton } from "./BackButton";
import { Column } from "./Column";
import { Row } from "./Row";
import { ScreenTitle } from "./ScreenTitle";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  /** The word of the title to set in italics. */
  emphasis?: string;
  subtitle?: string;
  /** A small title beside the back button, for working screens that need the height. */
  compact?: boolean;
  /** Shows the back button: `true`, the path to fall back to, or a handler of your own. */
  back?: boolean | Href | (() => unknown);
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  emphasis,
  subtitle,
  compact,
  back,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  if (!title && !back && !actions) return null;
  return (
    <Column gap={back ? "sm" : "xs"}>
      <Row gap="md" wrap>
        {typeof back === "function" ? (
          <BackButton onPress={back} />
        ) : (
          back && <BackButton fallback={back === true ? "/" : back} />
        )}
        <Column style={compact ? styles.compactTitle : styles.title}>
          {title && compact && (
            <Text variant="heading" level={1} numberOfLines={2}>
              {title}
            </Text>
          )}
          {title && !compact && (
            <ScreenTitle title={title} emphasis={emphasis} />
          )}
        </Column>
        {actions && (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  compactTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  actions: { maxWidth: "100%" },
});
