import type { ReactElement } from "react";
import { View } from "react-native";

import { counted } from "@field/rules/platform/wording";
import type { LayerField } from "@field/validators/map/layers";
import type { LayerKind } from "@field/validators/platform/enums";

import { CheckRow, FieldFrame, Select, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";

export interface LayerChoice {
  labelField: string | null;
  linkedTo: LayerKind | null;
}

interface LayerChoicesProps {
  fields: LayerField[];
  choice: LayerChoice;
  onChange: (choice: LayerChoice) => void;
}

const LINKS = [null, "precinct", "district"] as const;

/** A label field, with the link that its values suggest. */
export function proposedChoice(
  fields: LayerField[],
  labelField: string | null,
): LayerChoice {
  return {
    labelField,
    linkedTo:
      fields.find(({ name }) => name === labelField)?.link?.column ?? null,
  };
}

/** Which field names the areas, and whether a voter's area comes from the voter file or from their position. */
export function LayerChoices({
  fields,
  choice,
  onChange,
}: LayerChoicesProps): ReactElement {
  const field = fields.find(({ name }) => name === choice.labelField);
  if (fields.length === 0)
    return (
      <Text tone="muted">
        These shapes carry no names, so they are numbered, and voters are placed
        by position.
      </Text>
    );

  const hintFor = (column: LayerKind | null) => {
    if (!column) return "Each voter is in the shape around their pin";
    if (field?.link?.column !== column)
      return "Few or none of its values match these labels";
    return `Recommended: ${formatCount(field.link.matched)} of its ${counted(field.link.values, "value")} match these labels`;
  };
  return (
    <>
      <Select
        label="Label areas with"
        hint={field && `Such as: ${field.samples.join(", ")}`}
        options={fields.map(({ name, samples, distinct }) => ({
          value: name,
          label: name,
          detail: `${samples.join(", ")} (${formatCount(distinct)} different)`,
        }))}
        value={choice.labelField}
        onChange={(name) => onChange(proposedChoice(fields, name))}
      />
      <FieldFrame label="Place voters by">
        <View role="radiogroup" aria-label="Place voters by">
          {LINKS.map((linkedTo) => (
            <CheckRow
              key={linkedTo}
              role="radio"
              label={
                linkedTo
                  ? `The voter file's ${linkedTo} column`
                  : "Position on the map"
              }
              hint={hintFor(linkedTo)}
              checked={linkedTo === choice.linkedTo}
              onChange={() => onChange({ ...choice, linkedTo })}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}
