import type { ReactElement } from "react";

import {
  languageName,
  SPOKEN_LANGUAGES,
} from "@field/rules/platform/spoken-languages";
import { t } from "@field/rules/platform/translate";

import { Select } from "~/components/ui";

/** Asks which language the voter speaks. Null is a caller who cannot say. */
export function LanguagePicker({
  value,
  isMissing,
  onChange,
}: {
  value: string | null | undefined;
  isMissing: boolean;
  onChange: (language: string | null) => void;
}): ReactElement {
  const languages = SPOKEN_LANGUAGES.filter((tag) => tag !== "en");
  return (
    <Select
      label={t("Which language?")}
      hint={
        value
          ? t("They wait for a caller who speaks it.")
          : t("Without one, they leave the queue and an organizer follows up.")
      }
      error={isMissing ? t("Choose one, or that you are not sure.") : undefined}
      options={[
        ...languages.map((tag) => ({ value: tag, label: languageName(tag) })),
        { value: "", label: t("Another, or not sure") },
      ]}
      value={value === null ? "" : value}
      onChange={(tag) => onChange(tag || null)}
    />
  );
}
