// The answers that a question offers, one input each, with what each does.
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
import { EffectSheet, EffectSummary } from "./EffectSheet";
import type { QuestionDraft } from "./script-draft";

interface OptionsEditorProps {
  question: QuestionDraft;
  error?: string;
  onChange: (changes: Partial<QuestionDraft>) => void;
  onRemove: (position: number) => void;
}

export function OptionsEditor({
  question: { options, effects = [] },
  error,
  onChange,
  onRemove,
}: OptionsEditorProps): ReactElement {
  const [added, setAdded] = useState<number>();
  const [acting, setActing] = useState<number>();
  const add = () => {
    setAdded(options.length);
    onChange({ options: [...options, ""] });
  };
  return (
    <FieldFrame label="Answers" error={error}>
      {options.map((option, position) => (
        <Column key={position} gap="xs">
          <Row gap="xs">
            <Column fill>
              <Field
                label={`Answer ${position + 1}`}
                labelVariant="hidden"
                autoFocus={position === added}
                value={option}
                onChangeText={(text) =>
                  onChange({
                    options: options.map((each, at) =>
                      at === position ? text : each,
                    ),
                  })
                }
              />
            </Column>
            <IconButton
              icon="zap"
              variant="plain"
              label={`What answer ${position + 1} does`}
              onPress={() => setActing(position)}
            />
            <IconButton
              icon="x"
              variant="plain"
              label={`Remove answer ${position + 1}`}
              onPress={() => onRemove(position)}
            />
          </Row>
          <EffectSummary effect={effects[position] ?? {}} />
        </Column>
      ))}
      {acting !== undefined && (
        <EffectSheet
          option={options[acting]!}
          effect={effects[acting] ?? {}}
          onChange={(effect) =>
            onChange({
              effects: options.map((_, at) =>
                at === acting ? effect : (effects[at] ?? {}),
              ),
            })
          }
          onClose={() => setActing(undefined)}
        />
      )}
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
