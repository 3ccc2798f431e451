// A passage to read aloud, with its merge fields filled in and set in bold.
import type { ReactElement } from "react";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import { mergeParts } from "@field/rules/contacts/merge-fields";

import { Column, Text } from "~/components/ui";
import type { TextProps } from "~/components/ui/Text";
import { typeface } from "~/styles";

interface ScriptTextProps extends Pick<TextProps, "variant" | "tone"> {
  text: string;
  values: MergeValues;
}

export function ScriptText({
  text,
  values,
  variant = "large",
  tone,
}: ScriptTextProps): ReactElement | null {
  if (!text.trim()) return null;
  return (
    <Column gap="sm">
      {text.split(/\n\s*\n/).map((paragraph, line) => (
        <Text key={line} variant={variant} tone={tone}>
          {mergeParts(paragraph, values).map((part, run) =>
            part.merged ? (
              <Text
                key={run}
                variant={variant}
                tone={tone}
                style={typeface.strong}
              >
                {part.text}
              </Text>
            ) : (
              part.text
            ),
          )}
        </Text>
      ))}
    </Column>
  );
}
