import type { ReactNode } from "react";

import { inLanguage, t } from "@field/rules/platform/translate";

import { Article } from "./Article";
import { readersLanguage } from "./readers-language";

export default async function NotFound(): Promise<ReactNode> {
  const language = await readersLanguage();
  return inLanguage(language, () => (
    <Article language={language} title={t("Nothing is here")}>
      <p>
        {t("Check the link, or")} <a href="/app/">{t("open Campaign Field")}</a>
        .
      </p>
    </Article>
  ));
}
