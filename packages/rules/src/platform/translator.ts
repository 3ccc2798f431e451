// Lingui, which only a language other than English downloads.
import { setupI18n } from "@lingui/core";
import { compileMessage } from "@lingui/message-utils/compileMessage";

import type { AppLanguage, Catalog } from "./app-languages";

export type MessageValues = Record<string, string | number | null | undefined>;

/** Each gives `undefined` for what the catalog lacks. */
export interface Translator {
  language: AppLanguage;
  format: (message: string, values?: MessageValues) => string | undefined;
  /** For English whose values are already filled in. */
  recognize: (text: string) => string | undefined;
}

const NUMBERED_VALUE = /\{\d\}/;

function patternOf(message: string): RegExp {
  const parts = message
    .split(NUMBERED_VALUE)
    .map((part) => part.replace(/[^\w\s]/g, "\\$&"));
  return new RegExp(`^${parts.join("(.+?)")}$`);
}

export function createTranslator(
  language: AppLanguage,
  catalog: Catalog,
): Translator {
  const i18n = setupI18n({
    locale: language,
    locales: `${language}-US`,
    messages: { [language]: catalog },
  }).setMessagesCompiler(compileMessage);
  const known = new Set(Object.keys(catalog).filter((key) => catalog[key]));
  const patterns = [...known]
    .filter((message) => NUMBERED_VALUE.test(message))
    .sort((a, b) => b.length - a.length)
    .map((message) => ({ message, pattern: patternOf(message) }));

  const format: Translator["format"] = (message, values) =>
    known.has(message) ? i18n._(message, values) : undefined;

  function recognize(text: string): string | undefined {
    if (known.has(text)) return format(text);
    const match = patterns.find(({ pattern }) => pattern.test(text));
    if (!match) return undefined;
    const [, ...values] = match.pattern.exec(text)!;
    return format(match.message, Object.fromEntries(values.entries()));
  }

  return { language, format, recognize };
}
