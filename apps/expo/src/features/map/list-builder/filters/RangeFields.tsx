import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { OwnRange } from "@field/rules/map/filter-kinds";

import { Column, Field, Row } from "~/components/ui";
import { space } from "~/styles";
import { changeFilters } from "../builder-store";
import { isDate } from "./SinceField";

const ENDS = [
  ["min", "From"],
  ["max", "To"],
] as const;
type End = (typeof ENDS)[number][0];

const KINDS = {
  number: {
    placeholder: "Any",
    accepts: (text: string) => Number.isFinite(Number(text)),
    problem: "Enter a number.",
    more: "more",
  },
  date: {
    placeholder: "YYYY-MM-DD",
    accepts: isDate,
    problem: "Enter it as YYYY-MM-DD.",
    more: "later",
  },
};

/** A range of the admin's own, where no ready-made one fits. Either end may be left open. */
export function RangeFields({
  range: { kind, band, change },
}: {
  range: OwnRange;
}): ReactElement {
  // "0." and half a date are not yet values, but must stay in the field.
  const [typing, setTyping] = useState<{ end: End; text: string }>();
  const { placeholder, accepts, problem, more } = KINDS[kind];
  const { min, max } = band;
  const texts = { min: min?.toString(), max: max?.toString() };
  const isUsable = (text: string) => text === "" || accepts(text);

  const setEnd = (end: End, text: string) => {
    setTyping({ end, text });
    if (isUsable(text))
      changeFilters(change({ ...texts, [end]: text || undefined }));
  };
  const errorAt = (end: End) => {
    if (typing?.end === end && !isUsable(typing.text)) return problem;
    if (end === "max" && min !== undefined && max !== undefined && min > max)
      return `Enter ${min} or ${more}.`;
  };
  return (
    <Row gap="md" style={styles.row}>
      {ENDS.map(([end, label]) => (
        <Column key={end} fill>
          <Field
            label={label}
            placeholder={placeholder}
            keyboardType="numbers-and-punctuation"
            maxLength={15}
            value={typing?.end === end ? typing.text : (texts[end] ?? "")}
            error={errorAt(end)}
            onChangeText={(text) => setEnd(end, text.trim())}
            onBlur={() =>
              typing && isUsable(typing.text) && setTyping(undefined)
            }
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: space.sm },
});
