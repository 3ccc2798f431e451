// What choosing an answer does: the sheet that sets it, and the line that sums it up.
import type { ReactElement } from "react";

import { SUPPORT_WORDS } from "@field/rules/platform/wording";
import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";
import type { AnswerEffect } from "@field/validators/contacts/scripts";

import { Button, CheckRow, Field, Sheet, Text } from "~/components/ui";
import { SupportPicker } from "../../attempts";

export function EffectSummary({
  effect: { support, tag, followUp, saysVoted },
}: {
  effect: AnswerEffect;
}): ReactElement | null {
  const parts = [
    support && `Sets ${SUPPORT_WORDS[support]}`,
    tag && `Tags “${tag}”`,
    followUp && `Opens the follow-up “${followUp}”`,
    saysVoted && "Says they have voted",
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return (
    <Text variant="small" tone="muted">
      {parts.join(" · ")}
    </Text>
  );
}

interface EffectSheetProps {
  option: string;
  effect: AnswerEffect;
  onChange: (effect: AnswerEffect) => void;
  onClose: () => void;
}

export function EffectSheet({
  option,
  effect,
  onChange,
  onClose,
}: EffectSheetProps): ReactElement {
  const name = (kind: "tag" | "followUp") => ({
    maxLength: SCRIPT_LIMITS.effectName,
    value: effect[kind] ?? "",
    onChangeText: (text: string) => onChange({ ...effect, [kind]: text }),
  });
  return (
    <Sheet
      title="What this answer does"
      subtitle={option}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SupportPicker
        label="Set support"
        value={effect.support}
        onChange={(level) =>
          onChange({ ...effect, support: level ?? undefined })
        }
      />
      <Field label="Add a tag" {...name("tag")} />
      <Field
        label="Open a follow-up"
        hint="Such as “Yard sign”. “Wants to volunteer” ends in an invite, and “Wants to give” in a prospect for finance."
        {...name("followUp")}
      />
      <CheckRow
        label="They say they have voted"
        hint="No more calls or knocks in this election."
        checked={effect.saysVoted ?? false}
        onChange={() => onChange({ ...effect, saysVoted: !effect.saysVoted })}
      />
    </Sheet>
  );
}
