// One choice among many, made in a sheet that can be searched when the list is long.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { palette, space } from "~/styles";
import { CheckRow } from "./CheckRow";
import type { FieldFrameProps } from "./FieldFrame";
import { controlStyles, FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import type { Option } from "./PillSwitch";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEARCH_FROM = 12;

interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = t("Choose"),
  disabled,
  ...frame
}: SelectProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState("");
  const chosen = options.find((option) => option.value === value);
  const shown = options.filter((option) =>
    option.label.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const close = () => {
    setOpen(false);
    setSearch("");
  };
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${chosen?.label ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[
          controlStyles.box,
          styles.control,
          frame.error ? controlStyles.invalid : null,
        ]}
      >
        <Text
          tone={chosen ? "default" : "muted"}
          numberOfLines={1}
          style={styles.value}
        >
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" color={palette.muted} />
      </Touchable>
      <Sheet open={isOpen} title={frame.label} onClose={close}>
        {options.length >= SEARCH_FROM && (
          <SearchField
            label={t("Search")}
            value={search}
            onChangeText={setSearch}
          />
        )}
        <View role="radiogroup" aria-label={frame.label}>
          {shown.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              label={option.label}
              hint={option.detail}
              checked={option.value === value}
              onChange={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
        </View>
        {shown.length === 0 && (
          <Text tone="muted">{t("Nothing to choose from.")}</Text>
        )}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", alignItems: "center", gap: space.sm },
  value: { flex: 1 },
});
