// Finds messages without Lingui's macros, which would need a compile step in every tool that loads the source.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";

const SOURCES = [
  "apps/expo/public",
  "apps/expo/src",
  "apps/nextjs/src/app",
  "packages/api/src",
  "packages/rules/src",
  "packages/validators/src",
];
const MARK = "/* i18n */";

export const CATALOGS = "../../packages/rules/src/platform/catalogs";
export const languages = readdirSync(CATALOGS)
  .filter((file) => file.endsWith(".json"))
  .map((file) => path.parse(file).name);

/** The source files that translate or mark something. */
export const translatedFiles = SOURCES.flatMap((folder) =>
  readdirSync(`../../${folder}`, { recursive: true })
    .filter((file) => /(?<!\.test)\.(js|tsx?)$/.test(file))
    .map((file) => path.resolve("../..", folder, file)),
).filter((file) => /\/translate"|\/\* i18n/.test(readFileSync(file, "utf8")));

export function eachNode(file, code, visit) {
  const walk = (node) => {
    visit(node);
    ts.forEachChild(node, walk);
  };
  walk(ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true));
}

function messageAt(node, code) {
  if (ts.isCallExpression(node)) {
    const [first, one, other] = node.arguments.map((argument) =>
      ts.isStringLiteralLike(argument) ? argument.text : undefined,
    );
    if (node.expression.text === "t") return first;
    if (node.expression.text === "plural" && one && other)
      return `{count, plural, one {${one}} other {${other}}}`;
  }
  const isText = ts.isStringLiteralLike(node) || ts.isTemplateExpression(node);
  if (!isText || !code.slice(node.pos, node.getStart()).includes(MARK)) return;
  return (
    node.text ??
    node.head.text +
      node.templateSpans
        .map((span, place) => `{${place}}${span.literal.text}`)
        .join("")
  );
}

/** What is given to `t` or `plural`, and each string or template that follows the mark. */
export function findMessages(file, code) {
  const messages = [];
  eachNode(file, code, (node) => messages.push(messageAt(node, code)));
  return messages.filter(Boolean);
}
