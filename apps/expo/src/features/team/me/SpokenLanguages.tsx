import type { ReactElement } from "react";

import {
  languageName,
  SPOKEN_LANGUAGES,
} from "@field/rules/platform/spoken-languages";
import { t } from "@field/rules/platform/translate";

import { Chip, ChipRow, Section, Select } from "~/components/ui";
import { api } from "~/lib/api";
import { useMember } from "~/lib/session";
import { useProfileChange } from "./use-profile-change";

export function SpokenLanguages(): ReactElement {
  const saved = useMember().languages ?? ["en"];
  const change = useProfileChange((languages: string[]) =>
    api.me.update.mutate({ languages }),
  );
  const spoken = change.isPending ? change.variables : saved;
  return (
    <Section label={t("Languages you speak")}>
      <ChipRow label={t("Languages you speak")}>
        {spoken.map((tag) => (
          <Chip
            key={tag}
            label={languageName(tag)}
            aria-label={t("Remove {language}", { language: languageName(tag) })}
            icon="x"
            onPress={() =>
              change.mutate(spoken.filter((other) => other !== tag))
            }
          />
        ))}
      </ChipRow>
      <Select
        label={t("Add a language")}
        hint={t("Phone banks give you the voters who speak it.")}
        options={SPOKEN_LANGUAGES.filter((tag) => !spoken.includes(tag)).map(
          (value) => ({ value, label: languageName(value) }),
        )}
        value={null}
        onChange={(tag) => change.mutate([...spoken, tag])}
      />
    </Section>
  );
}
