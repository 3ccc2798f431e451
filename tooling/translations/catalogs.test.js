import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { compileMessageOrThrow } from "@lingui/message-utils/compileMessage";
import ts from "typescript";

import {
  CATALOGS,
  eachNode,
  findMessages,
  languages,
  translatedFiles,
} from "./find-messages.js";

const sources = translatedFiles.map((file) => [
  file,
  readFileSync(file, "utf8"),
]);
const messages = new Set(sources.flatMap((source) => findMessages(...source)));

const valuesIn = (message) => new Set(message.match(/(?<=\{)\w+(?=\})/g));

test("calls, plurals and marked text are found, and nothing else", () => {
  const code = `t("Hi, {name}", { name }); plural(n, "# door", "# doors"); t(label);
    const words = { a: /* i18n */ "Busy", b: "busy", c: /* i18n */ \`Ask \${who}.\` };`;
  assert.deepEqual(findMessages("words.ts", code), [
    "Hi, {name}",
    "{count, plural, one {# door} other {# doors}}",
    "Busy",
    "Ask {0}.",
  ]);
});

const WORDED = /^(aria-label|hint|label|message|placeholder|subtitle|title)$/;

test("a screen that is translated has no bare text", () => {
  const bare = [];
  for (const [file, code] of sources.filter(([, code]) => /\bt\(/.test(code)))
    eachNode(file, code, (node) => {
      const isShown =
        ts.isJsxText(node) ||
        (ts.isStringLiteral(node) &&
          ts.isJsxAttribute(node.parent) &&
          WORDED.test(node.parent.name.text));
      if (isShown && /[a-z]{2}/i.test(node.text.replace("Campaign Field", "")))
        bare.push(`${file}: ${node.text.trim()}`);
    });
  assert.deepEqual(bare, []);
});

for (const language of languages) {
  const catalog = JSON.parse(
    readFileSync(`${CATALOGS}/${language}.json`, "utf8"),
  );

  test(`${language} has every message (pnpm translations adds the blanks)`, () => {
    assert.deepEqual(
      [...messages].filter((message) => !catalog[message]),
      [],
    );
  });

  test(`${language} is well formed, and asks for no value that it is not given`, () => {
    for (const [message, translation] of Object.entries(catalog)) {
      compileMessageOrThrow(translation);
      const given = valuesIn(message);
      const used = valuesIn(translation);
      for (const name of used) assert.ok(given.has(name), translation);
      // A numbered value may be an English word, which a translation does without.
      for (const name of given)
        assert.ok(used.has(name) || /^\d$/.test(name), translation);
    }
  });
}
