// A message is its own English text, so English needs neither a catalog nor a library.
import type { AppLanguage } from "./app-languages";
import { APP_LANGUAGE_TABLE } from "./app-languages";
import type { MessageValues, Translator } from "./translator";
import { formatCount } from "./wording";

let active: Translator | undefined;

async function loadTranslator(
  language: AppLanguage,
): Promise<Translator | undefined> {
  const { catalog } = APP_LANGUAGE_TABLE[language];
  if (!catalog) return undefined;
  const [{ createTranslator }, messages] = await Promise.all([
    import("./translator"),
    catalog(),
  ]);
  return createTranslator(language, messages.default);
}

const loaded: Partial<Record<AppLanguage, Translator>> = {};

/** For the app, which has one reader. */
export async function activateLanguage(language: AppLanguage): Promise<void> {
  active = loaded[language] ??= await loadTranslator(language);
}

/** For the server, which has many: the language holds only until `write` returns, so it must not await. */
export async function inLanguage<Written>(
  language: AppLanguage,
  write: () => Written,
): Promise<Written> {
  const translator = (loaded[language] ??= await loadTranslator(language));
  const before = active;
  active = translator;
  try {
    return write();
  } finally {
    active = before;
  }
}

export function activeLanguage(): AppLanguage {
  return active?.language ?? "en";
}

/** For dates and times. */
export function activeLocale(): string {
  return `${activeLanguage()}-US`;
}

function fill(message: string, values?: MessageValues): string {
  if (!values) return message;
  return message.replace(/\{(\w+)\}/g, (_, name: string) =>
    String(values[name] ?? ""),
  );
}

/** `t("Hello, {name}", { name })`. Call it while rendering, never as a module loads. */
export function t(message: string, values?: MessageValues): string {
  return active?.format(message, values) ?? fill(message, values);
}

/** `plural(2, "# call left", "# calls left")`. A catalog gives as many forms as its language has. */
export function plural(
  count: number,
  one: string,
  other: string,
  values?: MessageValues,
): string {
  const message = `{count, plural, one {${one}} other {${other}}}`;
  return (
    active?.format(message, { ...values, count }) ??
    fill((count === 1 ? one : other).replace("#", formatCount(count)), values)
  );
}

/** A refusal or a notice, which the server words and stores in English. */
export function fromServer(text: string): string {
  return active?.recognize(text) ?? text;
}
