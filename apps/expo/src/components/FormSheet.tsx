// A short form in a sheet. The server checks the values, and its refusal is shown beside the field that it names.
import type { ReactElement } from "react";
import { useState } from "react";
import type { TextInputProps } from "react-native";
import { useMutation } from "@tanstack/react-query";

import type { Option } from "~/components/ui";
import { Banner, Button, Field, Select, Sheet } from "~/components/ui";
import { fieldFault } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";

interface FormField extends TextInputProps {
  label: string;
  hint?: string;
  initial?: string | null;
  /** Makes the field a choice. */
  options?: Option<string>[];
  /** Tidies the text as it is typed. */
  format?: (typed: string) => string;
}

interface FormSheetProps<Name extends string> {
  title: string;
  subtitle?: string;
  fields: Record<Name, FormField>;
  saveLabel: string;
  save: (values: Record<Name, string>) => Promise<unknown>;
  onSaved: () => Promise<unknown>;
  onClose: () => void;
}

export function FormSheet<Name extends string>({
  fields,
  saveLabel,
  save,
  onSaved,
  onClose,
  ...heading
}: FormSheetProps<Name>): ReactElement {
  const names = Object.keys(fields) as Name[];
  const [start] = useState(
    () =>
      Object.fromEntries(
        names.map((name) => [name, fields[name].initial ?? ""]),
      ) as Record<Name, string>,
  );
  const [values, setValues] = useState(start);
  const saving = useMutation({
    mutationFn: save,
    onSuccess: async () => {
      await onSaved();
      onClose();
    },
  });
  const fault = saving.error && fieldFault(saving.error);
  const submit = () => !saving.isPending && saving.mutate(values);
  const close = async () =>
    (await mayDiscard(names.some((name) => values[name] !== start[name]))) &&
    onClose();

  return (
    <Sheet
      {...heading}
      onClose={close}
      footer={
        <>
          {fault && !names.includes(fault.field as Name) && (
            <Banner tone="error" message={fault.message} />
          )}
          <Button label={saveLabel} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      {names.map((name) => {
        const { initial: _, options, format, ...input } = fields[name];
        const shown = {
          value: values[name],
          error: fault?.field === name ? fault.message : undefined,
        };
        const change = (text: string) =>
          setValues({ ...values, [name]: format?.(text) ?? text });
        return options ? (
          <Select
            key={name}
            {...shown}
            label={input.label}
            hint={input.hint}
            options={options}
            onChange={change}
          />
        ) : (
          <Field
            key={name}
            {...input}
            {...shown}
            autoComplete="off"
            autoCorrect={false}
            onChangeText={change}
            onSubmitEditing={submit}
          />
        );
      })}
    </Sheet>
  );
}
