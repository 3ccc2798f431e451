// The answers that a question offers, one input each.
import type { ReactElement } from "react";
import { useState } from "react";

import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";

import {
  Button,
  Column,
  Field,
  FieldFrame,
  IconButton,
  Row,
} from "~/components/ui";

interface OptionsEditorProps {
  options: string[];
  error?: string;
  onChange: (options: string[]) => void;
  onRemove: (position: number) => void;
}

export function OptionsEditor({
  options,
  error,
  onChange,
  onRemove,
}: OptionsEditorProps): ReactElement {
  const [added, setAdded] = useState<number>();
  const add = () => {
    setAdded(options.length);
    onChange([...options, ""]);
  };
  return (
    <FieldFrame label="Answers" error={error}>
      {options.map((option, position) => (
        <Row key={position} gap="xs">
          <Column fill>
            <Field
              label={`Answer ${position + 1}`}
              labelVariant="hidden"
              autoFocus={position === added}
              value={option}
              onChangeText={(text) =>
                onChange(
                  options.map((each, at) => (at === position ? text : each)),
                )
              }
            />
          </Column>
          <IconButton
            icon="x"
            variant="plain"
            label={`Remove answer ${position + 1}`}
            onPress={() => onRemove(position)}
          />
        </Row>
      ))}
      {options.length < SCRIPT_LIMITS.options && (
        <Row>
          <Button
            variant="link"
            compact
            icon="plus"
            label="Add an answer"
            onPress={add}
          />
        </Row>
      )}
    </FieldFrame>
  );
}
