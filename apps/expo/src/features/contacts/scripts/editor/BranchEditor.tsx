// When a question is asked: always, or after certain answers to an earlier one.
import type { ReactElement } from "react";

import { Chip, ChipRow, Column, FieldFrame, Select } from "~/components/ui";
import type { QuestionDraft } from "./script-draft";

const ALWAYS = { value: "always", label: "Always" };

interface BranchEditorProps {
  earlier: QuestionDraft[];
  followUp: QuestionDraft["followUp"];
  error?: string;
  onChange: (followUp: QuestionDraft["followUp"]) => void;
}

export function BranchEditor({
  earlier,
  followUp,
  error,
  onChange,
}: BranchEditorProps): ReactElement | null {
  const choices = earlier.flatMap(({ id, kind, text }, position) =>
    kind === "text"
      ? []
      : { value: id, label: `After question ${position + 1}`, detail: text },
  );
  if (choices.length === 0 && !followUp) return null;
  const parent = earlier.find(
    ({ id, kind }) => id === followUp?.id && kind !== "text",
  );
  return (
    <Column gap="sm">
      <Select
        label="When to ask"
        error={error}
        options={[ALWAYS, ...choices]}
        value={followUp?.id ?? ALWAYS.value}
        onChange={(id) =>
          onChange(id === ALWAYS.value ? undefined : { id, positions: [0] })
        }
      />
      {parent && followUp && (
        <FieldFrame label="Only if the answer is">
          <ChipRow label="Only if the answer is">
            {parent.options.map((option, position) => {
              const others = followUp.positions.filter(
                (each) => each !== position,
              );
              const isChosen = others.length < followUp.positions.length;
              return (
                <Chip
                  key={position}
                  label={option || `Answer ${position + 1}`}
                  selected={isChosen}
                  onPress={() =>
                    onChange({
                      ...followUp,
                      positions: isChosen ? others : [...others, position],
                    })
                  }
                />
              );
            })}
          </ChipRow>
        </FieldFrame>
      )}
    </Column>
  );
}
