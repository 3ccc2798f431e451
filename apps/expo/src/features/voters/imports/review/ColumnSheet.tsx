// Picks the column, or the columns in order, for one field.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import type { ImportField } from "@field/validators/voters/import-fields";
import {
  IMPORT_FIELD_LABELS,
  MANY_COLUMN_FIELDS,
} from "@field/validators/voters/import-fields";

import { Button, CheckRow, SearchField, Sheet, Text } from "~/components/ui";
import type { Review } from "./use-review";

interface ColumnSheetProps {
  field: ImportField;
  review: Review;
  onChange: (columns: string[]) => void;
  onClose: () => void;
}

const SEARCH_FROM = 12;

export function ColumnSheet({
  field,
  review,
  onChange,
  onClose,
}: ColumnSheetProps): ReactElement {
  const [search, setSearch] = useState("");
  const label = IMPORT_FIELD_LABELS[field];
  const chosen = review.mapping[field] ?? [];
  const takesMany = MANY_COLUMN_FIELDS.includes(field);
  const settle = (columns: string[]) => {
    onChange(columns);
    onClose();
  };
  const toggle = (column: string) =>
    onChange(
      chosen.includes(column)
        ? chosen.filter((other) => other !== column)
        : [...chosen, column],
    );

  return (
    <Sheet
      open
      title={label}
      onClose={onClose}
      footer={
        takesMany ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button
            variant="secondary"
            label="Use no column"
            onPress={() => settle([])}
          />
        )
      }
    >
      {takesMany && (
        <Text tone="muted">
          {chosen.length > 0
            ? `In this order: ${chosen.join(" + ")}`
            : "Choose one column, or several in order."}
        </Text>
      )}
      {review.columns.length >= SEARCH_FROM && (
        <SearchField
          label="Search columns"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role={takesMany ? "group" : "radiogroup"} aria-label={label}>
        {review.columns.map(
          (column, at) =>
            column.toLowerCase().includes(search.trim().toLowerCase()) && (
              <CheckRow
                key={column}
                role={takesMany ? "checkbox" : "radio"}
                label={column}
                hint={
                  review.examples[at]!.join(" · ") || "Blank in the first rows"
                }
                checked={chosen.includes(column)}
                onChange={() => (takesMany ? toggle(column) : settle([column]))}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
