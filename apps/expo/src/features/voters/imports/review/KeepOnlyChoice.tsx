// Narrows a statewide file to one district or county while it is read.
import type { ReactElement } from "react";
import { useState } from "react";

import type { ImportChoices } from "@field/validators/voters/imports";

import { Card, Field, Section, Select } from "~/components/ui";
import type { Review } from "./use-review";

interface KeepOnlyChoiceProps {
  review: Review;
  onChange: (keepOnly: ImportChoices["keepOnly"]) => void;
}

export function KeepOnlyChoice({
  review,
  onChange,
}: KeepOnlyChoiceProps): ReactElement {
  const [{ column, text }, setDraft] = useState({ column: "", text: "" });
  const examplesOf = (name: string) =>
    review.examples[review.columns.indexOf(name)]!.join(", ");
  const change = (draft: { column: string; text: string }) => {
    setDraft(draft);
    const values = draft.text.split(",").flatMap((value) => value.trim() || []);
    onChange(draft.column ? { column: draft.column, values } : undefined);
  };

  return (
    <Section label="Keep only this district or county">
      <Card>
        <Select
          label="Column"
          value={column}
          options={[
            { value: "", label: "Keep every row" },
            ...review.columns.map((name) => ({
              value: name,
              label: name,
              detail: examplesOf(name),
            })),
          ]}
          onChange={(name) => change({ column: name, text: "" })}
        />
        {column ? (
          <Field
            label="Values to keep"
            hint={`Separate several with commas. The first rows have: ${examplesOf(column) || "only blanks"}.`}
            value={text}
            maxLength={200}
            autoCorrect={false}
            onChangeText={(typed) => change({ column, text: typed })}
          />
        ) : null}
      </Card>
    </Section>
  );
}
