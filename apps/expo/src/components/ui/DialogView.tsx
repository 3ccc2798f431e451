// Draws the question that `confirm` or `promptName` asked.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { fieldFault } from "~/lib/errors";
import { Button } from "./Button";
import type { Dialog } from "./dialogs";
import { Field } from "./Field";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";

export function DialogView({ dialog }: { dialog: Dialog }): ReactElement {
  const [text, setText] = useState(dialog.initial ?? "");
  const [error, setError] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  const cancel = () => dialog.answer(null);

  async function submit() {
    const name = text.trim();
    if (isSaving) return;
    if (dialog.asksName && !name) return setError(t("Enter a name."));
    setSaving(true);
    try {
      await dialog.save?.(name);
      dialog.answer(name);
    } catch (failure) {
      setError(fieldFault(failure).message);
      setSaving(false);
    }
  }

  return (
    <SheetFrame
      title={dialog.title}
      onClose={cancel}
      width={440}
      footer={
        <>
          <Button
            label={dialog.confirmLabel ?? t("Continue")}
            variant={dialog.danger ? "danger" : "primary"}
            busy={isSaving}
            onPress={submit}
          />
          <Button
            label={dialog.cancelLabel ?? t("Cancel")}
            variant="secondary"
            onPress={cancel}
          />
        </>
      }
    >
      {dialog.message ? <Text tone="muted">{dialog.message}</Text> : null}
      {dialog.asksName && (
        <Field
          label={dialog.label ?? t("Name")}
          value={text}
          error={error}
          maxLength={dialog.maxLength ?? 120}
          autoFocus
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </SheetFrame>
  );
}
