// A turf on paper: its script, then a line to circle for each voter who is still to be knocked.
import { escape } from "es-toolkit/string/escape";

import { asksSupport } from "@field/rules/contacts/answer-effects";
import { mergeText } from "@field/rules/contacts/merge-fields";
import { fullName } from "@field/rules/platform/name-case";
import { SUPPORT_LEVELS, SUPPORT_WORDS } from "@field/rules/platform/wording";
import type {
  Question,
  ScriptVersion,
} from "@field/validators/contacts/scripts";
import type { TurfPacket } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import {
  DOOR_OUTCOMES,
  OUTCOME_WORDS,
} from "@field/validators/platform/outcomes";

import { voterFacts } from "../canvass";
import type { SheetLine } from "./sheet-lines";
import { answerLetter } from "./sheet-lines";

const BLANK = "______";

const STYLE = `
  @page { margin: 0.5in }
  body { font: 10pt sans-serif; color: #000; background: #fff; margin: 0 }
  h1 { font-size: 16pt; margin: 0 }
  p { margin: 5pt 0; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; margin-top: 8pt }
  tr { break-inside: avoid }
  th, td { border: 0.5pt solid #777; padding: 4pt; text-align: left; vertical-align: top; overflow-wrap: anywhere }
  .side { break-after: avoid; background: #eee }
  .key { font-size: 8pt; font-weight: normal }
  .circle { word-spacing: 5pt; line-height: 1.7 }
  .circle span { display: inline-block; margin-right: 8pt }`;

const paragraph = (text: string) => text && `<p>${escape(text)}</p>`;

/** "NH" for Not home. */
const initials = (outcome: DoorOutcome) =>
  OUTCOME_WORDS[outcome]
    .split(" ")
    .map((word) => word[0]!.toUpperCase())
    .join("");

function questionWords(
  { text, kind, options, showIf }: Question,
  position: number,
  all: Question[],
): string {
  const asked = showIf
    ? `(If Q${all.findIndex(({ key }) => key === showIf.key) + 1} is ${showIf.options.join(" or ")}) `
    : "";
  const answers =
    kind === "text"
      ? "Write it in the notes."
      : options
          .map((option, place) => `(${answerLetter(place)}) ${option}`)
          .join(" ");
  return `Q${position + 1}. ${asked}${text} ${answers}`;
}

function scriptHtml(
  { body, questions, closing, paidForBy }: ScriptVersion,
  campaignName: string,
): string {
  const values = {
    campaignName,
    firstName: BLANK,
    lastName: BLANK,
    callerName: BLANK,
  };
  return [body, ...questions.map(questionWords), closing, paidForBy]
    .map((text) => paragraph(mergeText(text, values)))
    .join("");
}

function answersHtml(questions: Question[]): string {
  const groups = questions.flatMap(({ kind, options }, position) =>
    kind === "text"
      ? []
      : `<b>Q${position + 1}</b> ${options.map((_, place) => answerLetter(place)).join(" ")}`,
  );
  if (asksSupport(questions, {}))
    groups.push(`<b>Support</b> ${SUPPORT_LEVELS.join(" ")}`);
  return groups.map((group) => `<span>${group}</span>`).join("");
}

export function walkSheetPage(
  { name, script }: Pick<TurfPacket, "name" | "script">,
  lines: SheetLine[],
  campaignName: string,
): string {
  const questions = script?.questions ?? [];
  const toCircle = `<td class="circle">${DOOR_OUTCOMES.map(initials).join(" ")}</td><td class="circle">${answersHtml(questions)}</td>`;
  const key = [
    ...DOOR_OUTCOMES.map(
      (outcome) => `${initials(outcome)} ${OUTCOME_WORDS[outcome]}`,
    ),
    ...(asksSupport(questions, {}) ? SUPPORT_LEVELS : []).map(
      (level) => `${level} ${SUPPORT_WORDS[level]}`,
    ),
  ];
  const rows = lines.map(({ side, address, voter }, position) => {
    const heading =
      side === lines[position - 1]?.side
        ? ""
        : `<tr class="side"><th colspan="4">${escape(side)}</th></tr>`;
    return `${heading}<tr><td><b>${escape(address)}</b><br>${escape(fullName(voter))} <span class="key">${escape(voterFacts(voter))}</span></td>${toCircle}<td></td></tr>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escape(name)}</title><style>${STYLE}</style>
    <h1>${escape(name)}</h1>
    ${paragraph(`Walked by ${BLANK.repeat(4)} on ${BLANK.repeat(2)}. Return every page to ${campaignName}.`)}
    ${script ? scriptHtml(script, campaignName) : ""}
    <table><col width="28%"><col width="18%"><col width="32%"><col>
    <thead><tr><th colspan="4" class="key"><b>${escape(name)}</b> · Circle: ${key.join(" · ")}</th></tr>
    <tr><th>Voter</th><th>Outcome</th><th>Answers</th><th>Notes</th></tr></thead>
    <tbody>${rows.join("")}</tbody></table></html>`;
}
