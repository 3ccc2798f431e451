// The editor beside its live preview; on a phone, one or the other.
import type { ReactElement } from "react";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import {
  ORIGINAL_LANGUAGE,
  translationFor,
} from "@field/rules/contacts/script-translation";
import type { ScriptProblem } from "@field/validators/contacts/script-problems";
import type {
  ScriptTranslation,
  ScriptVersion,
} from "@field/validators/contacts/scripts";

import {
  Banner,
  IconButton,
  PillSwitch,
  Screen,
  Text,
  TwoPane,
  useIsWide,
} from "~/components/ui";
import { space } from "~/styles";
import { toContent, toDraft } from "./script-draft";
import { ScriptFields } from "./ScriptFields";
import { ScriptPreview } from "./ScriptPreview";
import { StarterPicker } from "./StarterPicker";
import { AddLanguage, LanguageTabs, TranslationFields } from "./Translations";
import { useScriptEditor } from "./use-script-editor";

const PANES = [
  { value: "fields", label: "Edit" },
  { value: "preview", label: "Preview" },
] as const;

const describe = ({ path: [part, position], message }: ScriptProblem) =>
  typeof position === "number"
    ? `${part === "questions" ? "Question" : "Talking point"} ${position + 1}: ${message}`
    : message;

export function ScriptEditor({
  saved,
}: {
  saved?: ScriptVersion;
}): ReactElement {
  const editor = useScriptEditor(saved);
  const isWide = useIsWide();
  const [pane, setPane] = useState<"fields" | "preview">("fields");
  const [chosenLanguage, setLanguage] = useState(ORIGINAL_LANGUAGE);
  const { draft, problems } = editor;
  if (!draft)
    return (
      <StarterPicker onPick={(content) => editor.change(toDraft(content))} />
    );

  const error = problems[0] ? describe(problems[0]) : editor.failure;
  const script = toContent(draft);
  const translation = translationFor(script, chosenLanguage);
  const translating = {
    script,
    language: translation ?? ORIGINAL_LANGUAGE,
    onLanguage: setLanguage,
    onChange: (translations: ScriptTranslation[]) =>
      editor.change({ ...draft, translations }),
  };
  const fields = (
    <ScrollView
      key={translating.language}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pane}
    >
      {editor.isRestored && (
        <Banner
          message="These are your unsaved changes from earlier."
          action={{ label: "Discard them", onPress: editor.discard }}
        />
      )}
      <LanguageTabs {...translating} />
      {translation ? (
        <TranslationFields {...translating} />
      ) : (
        <>
          <ScriptFields
            draft={draft}
            problems={problems}
            onChange={(changes) => editor.change({ ...draft, ...changes })}
          />
          <AddLanguage {...translating} />
        </>
      )}
      {saved && (
        <Text variant="small" tone="muted">
          Saving makes version {saved.version + 1}. Calls under way, and past
          answers, keep the version that they used.
        </Text>
      )}
    </ScrollView>
  );
  const preview = (
    <ScrollView
      key="preview"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pane}
    >
      <ScriptPreview script={script} translation={translation} />
    </ScrollView>
  );
  return (
    <Screen
      back="/scripts"
      compactOnPhone
      title={saved ? "Edit script" : "New script"}
      emphasis="script"
      width="wide"
      scroll={false}
      actions={
        saved && (
          <IconButton
            icon="trash-2"
            label="Delete script"
            onPress={editor.remove}
          />
        )
      }
      mainAction={{
        label: "Save script",
        busy: editor.isSaving,
        onPress: editor.save,
      }}
    >
      {error && <Banner tone="error" message={error} />}
      {isWide ? (
        <TwoPane fill left={fields} right={preview} rightWidth={420} />
      ) : (
        <>
          <PillSwitch
            label="View"
            options={PANES}
            value={pane}
            onChange={setPane}
          />
          {pane === "fields" ? fields : preview}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { gap: space.md, padding: 2 } });
