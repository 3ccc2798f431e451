// The label above a control, and its hint or error below.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette } from "~/styles";
import { Text } from "./Text";

export interface FieldFrameProps {
  label: string;
  /** `strong` for a question that is read aloud; `hidden` where a heading already names the input. */
  labelVariant?: "smallStrong" | "strong" | "hidden";
  hint?: string;
  error?: string | null;
}

export function FieldFrame({
  label,
  labelVariant = "smallStrong",
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {labelVariant !== "hidden" && <Text variant={labelVariant}>{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.lineFaint,
  },
  invalid: { borderColor: palette.errorText },
});

const styles = StyleSheet.create({ frame: { gap: 6 } });
