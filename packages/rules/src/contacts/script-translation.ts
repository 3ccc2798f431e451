// A translation changes only what is read aloud. Answers are saved in the original's words, so reports add up.
import type {
  Question,
  ScriptContent,
  TranslatedLine,
} from "@field/validators/contacts/scripts";

export const ORIGINAL_LANGUAGE = "en";

export interface SpokenQuestion extends Question {
  /** How each of `options` is shown. */
  labels?: string[];
}

export interface SpokenScript extends ScriptContent {
  questions: SpokenQuestion[];
}

export function languagesOf({ translations = [] }: ScriptContent): string[] {
  return [ORIGINAL_LANGUAGE, ...translations.map(({ language }) => language)];
}

/** The translation that suits a voter's language tag, if the script has one. */
export function translationFor(
  script: ScriptContent | null,
  tag: string | null | undefined,
): string | undefined {
  return script?.translations?.find(
    ({ language }) => language === tag?.split("-")[0],
  )?.language;
}

/** Passes each passage through `say`, in speaking order, with the editor's name for its place. */
function reword(
  { translations: _, ...script }: ScriptContent,
  say: (original: string, place: string) => string,
): SpokenScript {
  return {
    ...script,
    body: say(script.body, "Opening"),
    questions: script.questions.map((question, at) => ({
      ...question,
      text: say(question.text, `Question ${at + 1}`),
      labels: question.options.map((option, position) =>
        say(option, `Question ${at + 1}, answer ${position + 1}`),
      ),
    })),
    closing: say(script.closing, "Closing"),
    voicemail: say(script.voicemail, "Voicemail"),
    paidForBy: say(script.paidForBy, "“Paid for by” line"),
    textMessage: say(script.textMessage ?? "", "Text message"),
    talkingPoints: script.talkingPoints?.map(({ title, text }, at) => ({
      title: say(title, `Talking point ${at + 1}, topic`),
      text: say(text, `Talking point ${at + 1}`),
    })),
  };
}

/** What has no translation, or was reworded since it got one, stays as the original has it. */
export function scriptIn(
  script: ScriptContent,
  language: string,
): SpokenScript {
  const translation = script.translations?.find(
    (each) => each.language === language,
  );
  const texts = new Map(
    translation?.lines
      .filter(({ text }) => text.trim())
      .map(({ original, text }) => [original, text]),
  );
  return reword(script, (original) => texts.get(original.trim()) ?? original);
}

export interface LineToTranslate {
  place: string;
  /** As the script has it now. */
  passage: string;
  /** Its `original` differs from `passage` while it is out of date. */
  line: TranslatedLine;
}

/** Each distinct passage with its translation, or else with that of the words that it replaced. */
export function linesToTranslate(
  script: ScriptContent,
  lines: TranslatedLine[],
): LineToTranslate[] {
  const places = new Map<string, string>();
  reword(script, (original, place) => {
    const passage = original.trim();
    if (passage && !places.has(passage)) places.set(passage, place);
    return original;
  });
  const byOriginal = new Map(lines.map((line) => [line.original, line]));
  const outOfDate = new Map(
    lines
      .filter(({ original }) => !places.has(original))
      .map((line) => [line.place, line]),
  );
  return Array.from(places, ([passage, place]) => {
    const line = byOriginal.get(passage) ?? outOfDate.get(place);
    return {
      place,
      passage,
      line: { original: passage, text: "", ...line, place },
    };
  });
}

/** The lines worth storing: not blanks, nor those of passages that were removed. */
export function linesToKeep(
  script: ScriptContent,
  lines: TranslatedLine[],
): TranslatedLine[] {
  return linesToTranslate(script, lines)
    .map(({ line }) => line)
    .filter(({ text }) => text);
}
