// A labelled text input, with its hint or error beside it.
import type { ReactElement, Ref } from "react";
import type { TextInputProps } from "react-native";
import { StyleSheet, TextInput } from "react-native";

import { palette, textSize, typeface } from "~/styles";
import type { FieldFrameProps } from "./FieldFrame";
import { controlStyles, FieldFrame } from "./FieldFrame";

export interface FieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelVariant,
  hint,
  error,
  style,
  ...input
}: FieldProps): ReactElement {
  return (
    <FieldFrame
      label={label}
      labelVariant={labelVariant}
      hint={hint}
      error={error}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        keyboardAppearance="dark"
        {...input}
        style={[
          controlStyles.box,
          styles.input,
          input.multiline && styles.multiline,
          error ? controlStyles.invalid : null,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeface.body,
    ...textSize(16, 22),
    color: palette.text,
    width: "100%",
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
