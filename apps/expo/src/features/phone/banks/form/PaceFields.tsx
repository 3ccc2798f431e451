// A phone bank's calling hours, rest, tries and hourly cap.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Field } from "~/components/ui";
import { space } from "~/styles";
import type { DraftProps } from "./BankFields";
import { HoursFields } from "./HoursFields";

const NUMBERS = [
  {
    field: "restHours",
    label: "Rest (hours)",
    hint: "Between dials",
    inputMode: "decimal",
  },
  {
    field: "maxTries",
    label: "Tries",
    hint: "For each voter",
    inputMode: "numeric",
  },
  {
    field: "hourlyCap",
    label: "Hourly cap",
    hint: "Calls per caller",
    inputMode: "numeric",
  },
] as const;

export function PaceFields({
  draft,
  errors,
  onChange,
}: DraftProps): ReactElement {
  return (
    <Column>
      <HoursFields
        hours={draft.callingHours}
        error={errors.callingHours}
        onChange={(callingHours) => onChange({ callingHours })}
      />
      <View style={styles.numbers}>
        {NUMBERS.map(({ field, ...props }) => (
          <View key={field} style={styles.number}>
            <Field
              {...props}
              error={errors[field]}
              value={draft[field]}
              onChangeText={(text) => onChange({ [field]: text })}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  number: { flexGrow: 1, flexBasis: 90 },
});
