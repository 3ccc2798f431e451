import { SCRIPT_LIMITS } from "./script-content";
import type { Question, ScriptContent, TalkingPoint } from "./scripts";

export interface ScriptProblem {
  path: (string | number)[];
  message: string;
}

type Check = [field: string, message: string | false];

const tooLong = (text: string, limit: number): string | false =>
  text.length > limit &&
  `Keep this to ${limit.toLocaleString("en-US")} characters.`;

const failed = (checks: Check[], ...parent: (string | number)[]) =>
  checks.flatMap(([field, message]): ScriptProblem[] =>
    message ? [{ path: [...parent, field], message }] : [],
  );

/** Everything that stops a script from being saved. The editor and the server both ask this. */
export function scriptProblems(script: ScriptContent): ScriptProblem[] {
  const { title, body, closing, voicemail, paidForBy, questions } = script;
  const { talkingPoints = [], textMessage = "", translations = [] } = script;
  if (questions.length > SCRIPT_LIMITS.questions)
    return failed([
      ["questions", `Ask at most ${SCRIPT_LIMITS.questions} questions.`],
    ]);
  return [
    ...failed([
      ["title", !title && "Enter a title."],
      ["title", tooLong(title, SCRIPT_LIMITS.title)],
      ["body", tooLong(body, SCRIPT_LIMITS.passage)],
      ["closing", tooLong(closing, SCRIPT_LIMITS.passage)],
      ["voicemail", tooLong(voicemail, SCRIPT_LIMITS.passage)],
      ["paidForBy", tooLong(paidForBy, SCRIPT_LIMITS.paidForBy)],
      ["textMessage", tooLong(textMessage, SCRIPT_LIMITS.textMessage)],
      [
        "translations",
        new Set(translations.map(({ language }) => language)).size <
          translations.length && "Two translations have the same language.",
      ],
      [
        "translations",
        translations.some(({ lines }) =>
          lines.some(({ text }) => text.length > SCRIPT_LIMITS.passage),
        ) &&
          `Keep each translated passage to ${SCRIPT_LIMITS.passage.toLocaleString("en-US")} characters.`,
      ],
      [
        "talkingPoints",
        talkingPoints.length > SCRIPT_LIMITS.talkingPoints &&
          `Keep to ${SCRIPT_LIMITS.talkingPoints} talking points.`,
      ],
    ]),
    ...questions.flatMap((question, position) =>
      failed(
        questionChecks(question, questions.slice(0, position)),
        "questions",
        position,
      ),
    ),
    ...talkingPoints
      .slice(0, SCRIPT_LIMITS.talkingPoints)
      .flatMap((point, position) =>
        failed(talkingPointChecks(point), "talkingPoints", position),
      ),
  ];
}

function talkingPointChecks({ title, text }: TalkingPoint): Check[] {
  return [
    ["title", !title && "Enter the topic."],
    ["title", tooLong(title, SCRIPT_LIMITS.title)],
    ["text", !text && "Enter what to say."],
    ["text", tooLong(text, SCRIPT_LIMITS.talkingPoint)],
  ];
}

function questionChecks(question: Question, earlier: Question[]): Check[] {
  const { key, text } = question;
  return [
    ["key", !key && "Give the question a key."],
    ["key", tooLong(key, SCRIPT_LIMITS.key)],
    // Answers are stored in an object under these keys.
    ["key", key in {} && "That key is reserved. Choose another."],
    [
      "key",
      earlier.some((other) => other.key === key) &&
        "Two questions have this key.",
    ],
    ["text", !text && "Enter the question."],
    ["text", tooLong(text, SCRIPT_LIMITS.question)],
    ["options", optionsProblem(question)],
    ["effects", effectsProblem(question)],
    ["showIf", branchProblem(question, earlier)],
  ];
}

function optionsProblem({ kind, options }: Question): string | false {
  if (kind === "text")
    return options.length > 0 && "A free-text question has no options.";
  if (options.length === 0) return "Add the answers to choose from.";
  if (options.length > SCRIPT_LIMITS.options)
    return `Offer at most ${SCRIPT_LIMITS.options} answers.`;
  if (options.includes("")) return "Fill in or remove the empty answer.";
  if (new Set(options).size < options.length)
    return "Two answers are the same.";
  return (
    options.some((option) => option.length > SCRIPT_LIMITS.option) &&
    `Keep each answer to ${SCRIPT_LIMITS.option} characters.`
  );
}

function effectsProblem({ options, effects = {} }: Question): string | false {
  if (Object.keys(effects).some((option) => !options.includes(option)))
    return "Give effects only to this question's own answers.";
  return (
    Object.values(effects).some(
      ({ tag = "", followUp = "" }) =>
        Math.max(tag.length, followUp.length) > SCRIPT_LIMITS.effectName,
    ) &&
    `Keep each tag and follow-up to ${SCRIPT_LIMITS.effectName} characters.`
  );
}

function branchProblem(
  { showIf }: Question,
  earlier: Question[],
): string | false {
  if (!showIf) return false;
  const parent = earlier.find(({ key }) => key === showIf.key);
  if (!parent) return "A branch must come after the question it follows.";
  const isOffered = (option: string) => parent.options.includes(option);
  return (
    !(showIf.options.length > 0 && showIf.options.every(isOffered)) &&
    "Choose which of that question's answers lead here."
  );
}
