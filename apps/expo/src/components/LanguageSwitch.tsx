// Offers each other language by its own name, which its readers know whatever the screen is in.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import {
  APP_LANGUAGE_TABLE,
  APP_LANGUAGES,
} from "@field/rules/platform/app-languages";
import { t } from "@field/rules/platform/translate";

import { chooseLanguage, useLanguage } from "~/lib/language";
import { Button, Row, toast } from "./ui";

export function LanguageSwitch(): ReactElement {
  const current = useLanguage();
  const choice = useMutation({
    mutationFn: chooseLanguage,
    onError: () =>
      toast(t("Can't reach the server. Check your connection and try again."), {
        tone: "error",
      }),
  });
  return (
    <Row wrap>
      {APP_LANGUAGES.filter((language) => language !== current).map(
        (language) => (
          <Button
            key={language}
            label={APP_LANGUAGE_TABLE[language].name}
            icon="globe"
            variant="link"
            compact
            busy={choice.isPending}
            onPress={() => choice.mutate(language)}
          />
        ),
      )}
    </Row>
  );
}
