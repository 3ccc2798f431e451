// One line of a list: something before, a title and detail, something after.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space } from "~/styles";
import { Column } from "./Column";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits outside the pressable part, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** A hairline below the row. */
  divider?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  divider,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={palette.muted} />}
      {leading}
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {onPress && !trailing && (
        <Icon name="chevron-right" color={palette.muted} />
      )}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, divider && styles.divider]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  divider: { borderBottomWidth: 1, borderColor: palette.line },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: space.sm,
  },
});
