// A script's other languages: choosing one, and its passages beside the original's.
import type { ReactElement } from "react";

import { unknownFields } from "@field/rules/contacts/merge-fields";
import type { LineToTranslate } from "@field/rules/contacts/script-translation";
import {
  languagesOf,
  linesToTranslate,
  ORIGINAL_LANGUAGE,
} from "@field/rules/contacts/script-translation";
import {
  languageName,
  SPOKEN_LANGUAGES,
} from "@field/rules/platform/spoken-languages";
import { counted } from "@field/rules/platform/wording";
import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";
import type {
  ScriptContent,
  ScriptTranslation,
} from "@field/validators/contacts/scripts";

import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Column,
  confirm,
  Field,
  Select,
  Text,
} from "~/components/ui";

interface TranslationProps {
  script: ScriptContent;
  language: string;
  onLanguage: (language: string) => void;
  onChange: (translations: ScriptTranslation[]) => void;
}

const CHARACTERS_PER_LINE = 32;

const isOutOfDate = ({ passage, line }: LineToTranslate) =>
  line.original !== passage;

export function LanguageTabs({
  script,
  language,
  onLanguage,
}: TranslationProps): ReactElement | null {
  if (!script.translations?.length) return null;
  const gaps = script.translations.flatMap((translation) => {
    const { length } = linesToTranslate(script, translation.lines).filter(
      (row) => isOutOfDate(row) || !row.line.text.trim(),
    );
    return length
      ? `${languageName(translation.language)}: ${counted(length, "passage")} to translate, read in English until then.`
      : [];
  });
  return (
    <Column gap="xs">
      <ChipRow label="Language">
        {languagesOf(script).map((each) => (
          <Chip
            key={each}
            role="radio"
            label={languageName(each)}
            selected={each === language}
            onPress={() => onLanguage(each)}
          />
        ))}
      </ChipRow>
      <Text variant="small" tone={gaps.length ? "caution" : "muted"}>
        {gaps.join("\n") ||
          "Callers get the voter's language. Answers are counted together."}
      </Text>
    </Column>
  );
}

export function AddLanguage({
  script,
  onLanguage,
  onChange,
}: TranslationProps): ReactElement | null {
  const { translations = [] } = script;
  if (translations.length >= SCRIPT_LIMITS.translations) return null;
  return (
    <Select<string>
      label="Add a language"
      value={undefined}
      options={SPOKEN_LANGUAGES.filter(
        (tag) => !languagesOf(script).includes(tag),
      ).map((value) => ({ value, label: languageName(value) }))}
      onChange={(language) => {
        onChange([...translations, { language, lines: [] }]);
        onLanguage(language);
      }}
    />
  );
}

function LineField({
  row,
  onChange,
}: {
  row: LineToTranslate;
  onChange: (text: string) => void;
}): ReactElement {
  const { place, passage, line } = row;
  const lines = Math.ceil(passage.length / CHARACTERS_PER_LINE);
  const strange = unknownFields(line.text).find(
    (name) => !passage.includes(`{${name}}`),
  );
  return (
    <Column gap="xs">
      <Text variant="smallStrong">{place}</Text>
      <Text variant="small" tone="muted" selectable>
        {passage}
      </Text>
      <Field
        label={place}
        labelVariant="hidden"
        multiline={lines > 1}
        numberOfLines={Math.min(lines, 8)}
        error={
          strange &&
          `The English has no {${strange}}. Keep words in braces as they are.`
        }
        value={line.text}
        onChangeText={onChange}
      />
      {isOutOfDate(row) && (
        <Banner
          tone="caution"
          message="The English has changed since this was written."
          action={{ label: "Still right", onPress: () => onChange(line.text) }}
        />
      )}
    </Column>
  );
}

export function TranslationFields({
  script,
  language,
  onLanguage,
  onChange,
}: TranslationProps): ReactElement {
  const { translations = [] } = script;
  const shown = translations.find((each) => each.language === language)!;
  const rows = linesToTranslate(script, shown.lines);
  const write = (edited: LineToTranslate, text: string) => {
    const lines = rows.map((row) =>
      row === edited ? { ...row.line, original: row.passage, text } : row.line,
    );
    onChange(
      translations.map((each) => (each === shown ? { language, lines } : each)),
    );
  };
  const remove = async () => {
    const isSure = await confirm({
      title: `Remove the ${languageName(language)}?`,
      message: "Callers will read the English to those voters.",
      confirmLabel: "Remove",
      danger: true,
    });
    if (!isSure) return;
    onLanguage(ORIGINAL_LANGUAGE);
    onChange(translations.filter((each) => each !== shown));
  };
  return (
    <>
      {rows.map((row) => (
        <LineField
          key={row.place}
          row={row}
          onChange={(text) => write(row, text)}
        />
      ))}
      {rows.length === 0 && (
        <Text tone="muted">
          Write the English first. Its passages appear here.
        </Text>
      )}
      <Button
        variant="danger"
        compact
        label={`Remove the ${languageName(language)}`}
        onPress={remove}
      />
    </>
  );
}
