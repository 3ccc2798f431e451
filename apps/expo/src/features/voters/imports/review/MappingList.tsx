// Each voter field with the columns that feed it. Tapping one changes them.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import type { ImportField } from "@field/validators/voters/import-fields";
import {
  BALLOT_FIELDS,
  hasIdColumn,
  ID_SOURCES,
  idField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
} from "@field/validators/voters/import-fields";

import { Button, Card, ListRow, Section } from "~/components/ui";
import { ColumnSheet } from "./ColumnSheet";
import type { Review } from "./use-review";

interface MappingListProps {
  review: Review;
  onMap: (field: ImportField, columns: string[]) => void;
}

const ALWAYS_SHOWN: ImportField[] = [
  "firstName",
  "lastName",
  "address",
  "zip",
  "phone",
];

const READ_FOR_BALLOTS: ImportField[] = [
  ...ID_SOURCES.map(idField),
  "firstName",
  "lastName",
  "fullName",
  "electionDate",
  ...BALLOT_FIELDS,
];

export function MappingList({ review, onMap }: MappingListProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const [open, setOpen] = useState<ImportField | null>(null);
  const isBallots = review.kind === "ballots";
  const shown = IMPORT_FIELDS.filter(
    (field) =>
      showsAll ||
      (field === "externalId" && !hasIdColumn(review.mapping)) ||
      (isBallots
        ? review.mapping[field] !== undefined &&
          READ_FOR_BALLOTS.includes(field)
        : review.mapping[field] !== undefined ||
          (review.kind !== "history" && ALWAYS_SHOWN.includes(field))),
  );

  return (
    <Section label="Columns">
      <Card>
        <View>
          {shown.map((field) => {
            const columns = review.mapping[field] ?? [];
            return (
              <ListRow
                key={field}
                divider
                icon={columns.length > 0 ? "check" : "minus"}
                title={IMPORT_FIELD_LABELS[field]}
                subtitle={columns.join(" + ") || "No column"}
                onPress={() => setOpen(field)}
              />
            );
          })}
        </View>
        <Button
          variant="link"
          label={showsAll ? "Show fewer fields" : "Show all fields"}
          onPress={() => setShowsAll(!showsAll)}
        />
      </Card>
      {open && (
        <ColumnSheet
          field={open}
          review={review}
          onChange={(columns) => onMap(open, columns)}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
