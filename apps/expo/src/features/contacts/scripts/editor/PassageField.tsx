// A passage of a script, with merge fields that drop in at the cursor.
import type { ReactElement } from "react";
import { useRef, useState } from "react";
import { useQuery } from "@tanstack/react-query";

import {
  columnField,
  MERGE_FIELDS,
  unknownFields,
} from "@field/rules/contacts/merge-fields";

import {
  Button,
  Chip,
  ChipRow,
  Column,
  Field,
  Row,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";

interface PassageFieldProps {
  label: string;
  hint: string;
  error?: string;
  value: string;
  onChange: (text: string) => void;
  lines: number;
}

export function PassageField({
  value,
  onChange,
  lines,
  ...frame
}: PassageFieldProps): ReactElement {
  const [isInserting, setInserting] = useState(false);
  const columns = useQuery(trpc.fields.list.queryOptions()).data?.fields;
  const cursor = useRef<{ start: number; end: number } | null>(null);
  const insert = (field: string) => {
    const { start, end } = cursor.current ?? {
      start: value.length,
      end: value.length,
    };
    const before = `${value.slice(0, start)}{${field}}`;
    cursor.current = { start: before.length, end: before.length };
    onChange(before + value.slice(end));
  };
  return (
    <Column gap="xs">
      <Field
        {...frame}
        multiline
        numberOfLines={lines}
        value={value}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) =>
          (cursor.current = nativeEvent.selection)
        }
      />
      {unknownFields(value, columns).map((name) => (
        <Text key={name} variant="small" tone="caution">
          {`{${name}} is not a merge field, so it will not be filled in.`}
        </Text>
      ))}
      {isInserting ? (
        <ChipRow label="Merge fields">
          {Object.entries(MERGE_FIELDS).map(([field, { label }]) => (
            <Chip
              key={field}
              icon="plus"
              label={label}
              onPress={() => insert(field)}
            />
          ))}
          {columns?.map(({ key, label }) => (
            <Chip
              key={key}
              icon="plus"
              label={label}
              onPress={() => insert(columnField(key))}
            />
          ))}
        </ChipRow>
      ) : (
        <Row>
          <Button
            variant="link"
            compact
            icon="plus"
            label="Insert a name or place"
            aria-label={`Insert a name or place in ${frame.label}`}
            onPress={() => setInserting(true)}
          />
        </Row>
      )}
    </Column>
  );
}
