import { expect, test } from "vitest";

import { mergeText } from "./merge-fields";
import {
  linesToKeep,
  linesToTranslate,
  scriptIn,
  translationFor,
} from "./script-translation";
import { STARTER_SCRIPTS } from "./starter-scripts";

const script = STARTER_SCRIPTS[0].content;
const [{ lines }] = script.translations;
const [vote, ...others] = script.questions;

test.each(STARTER_SCRIPTS)(
  "every passage of $id is in Spanish, with its merge fields",
  ({ content }) => {
    for (const { passage, line } of linesToTranslate(
      content,
      content.translations[0].lines,
    )) {
      expect(line.text, passage).not.toBe("");
      expect(line.text.match(/{\w+}/g)).toEqual(passage.match(/{\w+}/g));
    }
  },
);

test("a translation keeps each question's key, options and effects", () => {
  expect(scriptIn(script, "es").questions[0]).toEqual({
    ...vote,
    text: "¿Podemos contar con su voto?",
    labels: ["Sí", "No sabe", "No"],
  });
});

test("a reworded question is not asked in its old translation, which is kept for the editor", () => {
  const text = "Will you vote against us?";
  const reworded = { ...script, questions: [{ ...vote, text }, ...others] };
  expect(scriptIn(reworded, "es").questions[0].text).toBe(text);
  expect(
    linesToTranslate(reworded, linesToKeep(reworded, lines))[1],
  ).toMatchObject({
    passage: text,
    line: { original: vote.text, text: "¿Podemos contar con su voto?" },
  });
});

test("translations follow a moved question, and leave with a removed one", () => {
  const edited = { ...script, questions: [others.at(-1)] };
  expect(scriptIn(edited, "es").questions[0].text).toBe(
    "¿Qué temas le importan más?",
  );
  expect(
    linesToKeep(edited, lines).map(({ original }) => original),
  ).not.toContain(vote.text);
});

test("a voter gets their language whatever its region, if the script has it", () => {
  expect(
    ["es-MX", "vi", null].map((tag) => translationFor(script, tag)),
  ).toEqual(["es", undefined, undefined]);
});

test("a missing city is not said in English in the middle of a translation", () => {
  expect(mergeText("en {city}", { translation: "es" })).toBe("en su zona");
  expect(mergeText("à {city}", { translation: "fr" })).toBe("à [your area]");
});
