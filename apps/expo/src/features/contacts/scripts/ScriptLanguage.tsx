// A script opens in the voter's language, and its reader can switch while they talk.
import type { ReactElement } from "react";
import { useState } from "react";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import {
  languagesOf,
  ORIGINAL_LANGUAGE,
  translationFor,
} from "@field/rules/contacts/script-translation";
import { languageName } from "@field/rules/platform/spoken-languages";
import { t } from "@field/rules/platform/translate";
import type { ScriptContent } from "@field/validators/contacts/scripts";

import { Button } from "~/components/ui";
import { useMergeValues } from "./use-merge-values";

interface Reading {
  language: string;
  others: string[];
  values: MergeValues;
  switchTo: (language: string) => void;
}

/** A switch lasts as long as `conversation`, which names the call or the door. */
export function useReading(
  script: ScriptContent | null,
  voter: MergeValues,
  conversation: { id: string; language?: string },
): Reading {
  const [choice, setChoice] = useState<typeof conversation>();
  const wanted = choice?.id === conversation.id ? choice : conversation;
  const translation = translationFor(script, wanted.language);
  const language = translation ?? ORIGINAL_LANGUAGE;
  return {
    language,
    others: script
      ? languagesOf(script).filter((other) => other !== language)
      : [],
    values: useMergeValues({ ...voter, translation }),
    switchTo: (other) => setChoice({ id: conversation.id, language: other }),
  };
}

export function ScriptLanguages({ others, switchTo }: Reading): ReactElement[] {
  return others.map((other) => (
    <Button
      key={other}
      variant="link"
      compact
      icon="globe"
      label={languageName(other)}
      aria-label={t("Read the script in {language}", {
        language: languageName(other),
      })}
      onPress={() => switchTo(other)}
    />
  ));
}
