// A search box with a clear button. Its label doubles as the placeholder.
import type { ReactElement } from "react";
import type { TextInputProps } from "react-native";
import { StyleSheet, TextInput, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { palette, textSize, TOUCH_SIZE, typeface } from "~/styles";
import { controlStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...input
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={[controlStyles.box, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color={palette.muted} />
      </View>
      {input.value !== "" && (
        <View style={styles.clear}>
          <IconButton
            icon="x"
            label={t("Clear search")}
            variant="plain"
            onPress={() => input.onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: {
    ...typeface.body,
    ...textSize(16, 22),
    color: palette.text,
    width: "100%",
    paddingHorizontal: TOUCH_SIZE,
  },
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
});
