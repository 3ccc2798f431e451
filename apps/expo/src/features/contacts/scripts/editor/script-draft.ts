import { pickBy } from "es-toolkit/object/pickBy";

import { linesToKeep } from "@field/rules/contacts/script-translation";
import type { QuestionKind } from "@field/validators/contacts/script-content";
import type {
  AnswerEffect,
  Question,
  ScriptContent,
} from "@field/validators/contacts/scripts";

import { newId } from "~/lib/new-id";

export interface QuestionDraft {
  id: string;
  text: string;
  kind: QuestionKind;
  options: string[];
  /** By position, so that they survive the rewording of an answer. */
  effects?: AnswerEffect[];
  /** The answers that lead to this branch, by position too. */
  followUp?: { id: string; positions: number[] };
  /** The key that earlier answers are filed under, and the words that they answered. */
  saved?: Pick<Question, "key" | "text">;
}

export interface ScriptDraft extends Omit<ScriptContent, "questions"> {
  questions: QuestionDraft[];
}

const shortId = () => newId().slice(0, 6);

const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

export function newQuestion(): QuestionDraft {
  return { id: shortId(), text: "", kind: "single", options: ["Yes", "No"] };
}

export function toDraft({
  title,
  body,
  closing,
  voicemail,
  paidForBy,
  talkingPoints,
  textMessage,
  translations,
  questions,
}: ScriptContent): ScriptDraft {
  const drafts = new Map<string, QuestionDraft>();
  for (const { key, text, kind, options, showIf, effects } of questions) {
    const parent = showIf && drafts.get(showIf.key);
    const followUp = parent && {
      id: parent.id,
      positions: showIf.options.map((option) => parent.options.indexOf(option)),
    };
    drafts.set(key, {
      id: shortId(),
      text,
      kind,
      options,
      effects: options.map((option) => ({ ...effects?.[option] })),
      followUp,
      saved: { key, text },
    });
  }
  return {
    title,
    body,
    closing,
    voicemail,
    paidForBy,
    talkingPoints,
    textMessage,
    translations,
    questions: [...drafts.values()],
  };
}

/** A reworded question gets a new key, so that no count or filter mixes its answers with the old one's. */
function keyOf({ id, text, saved }: QuestionDraft): string {
  const words = wordsOf(text);
  if (saved && wordsOf(saved.text).join() === words.join()) return saved.key;
  return `${words.join("_").slice(0, 32)}_${id}`;
}

const optionsOf = ({ kind, options }: QuestionDraft): string[] =>
  kind === "text" ? [] : options.map((option) => option.trim());

/** Without what was left blank. */
function effectsOf(question: QuestionDraft): Question["effects"] {
  const acting = optionsOf(question).flatMap((option, position) => {
    const { tag, followUp, ...others } = question.effects?.[position] ?? {};
    const effect = pickBy(
      { ...others, tag: tag?.trim(), followUp: followUp?.trim() },
      Boolean,
    );
    return Object.keys(effect).length ? [[option, effect] as const] : [];
  });
  return acting.length ? Object.fromEntries(acting) : undefined;
}

function toQuestion(question: QuestionDraft, all: QuestionDraft[]): Question {
  const { followUp, kind } = question;
  const parent = all.find(({ id }) => id === followUp?.id);
  return {
    key: keyOf(question),
    text: question.text.trim(),
    kind,
    options: optionsOf(question),
    effects: effectsOf(question),
    showIf: parent && {
      key: keyOf(parent),
      options: optionsOf(parent).filter((_, position) =>
        followUp?.positions.includes(position),
      ),
    },
  };
}

export function toContent(draft: ScriptDraft): ScriptContent {
  const content = {
    ...draft,
    title: draft.title.trim(),
    talkingPoints: draft.talkingPoints?.map(({ title, text }) => ({
      title: title.trim(),
      text: text.trim(),
    })),
    questions: draft.questions.map((question) =>
      toQuestion(question, draft.questions),
    ),
  };
  return {
    ...content,
    translations: draft.translations?.map(({ language, lines }) => ({
      language,
      lines: linesToKeep(content, lines),
    })),
  };
}
