import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { difference, union } from "es-toolkit";
import { buildSync } from "esbuild";

import { drawJoin } from "./draw-join.mjs";
import { appRoot } from "./run-expo.mjs";

const SAMPLE_CODE = "XXXXXX";
const SHARED_CHUNK = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;

function bundle(entry, options) {
  return buildSync({
    absWorkingDir: appRoot,
    entryPoints: [entry],
    resolveExtensions: [".web.ts", ".ts"],
    external: ["./catalogs/*"],
    bundle: true,
    minify: true,
    charset: "utf8",
    write: false,
    ...options,
  }).outputFiles[0].text;
}

async function appLanguages() {
  const source = bundle("@field/rules/platform/app-languages", {
    format: "esm",
  });
  return (await import(`data:text/javascript,${encodeURIComponent(source)}`))
    .APP_LANGUAGES;
}

/** Puts the early form in `index.html`, and takes the shared chunk out. Gives Join's scripts by language. */
export async function writePage(dist) {
  const file = path.join(dist, "index.html");
  const page = readFileSync(file, "utf8").replace(
    SHARED_CHUNK,
    '<meta name="shared-chunk" content="$1" />',
  );
  const inPage = [...page.matchAll(/<script src="(.+?)"/g)].map(
    ([, script]) => script,
  );

  let rules = [];
  const languages = {};
  const joinScripts = {};
  for (const language of await appLanguages()) {
    const code = await drawJoin(dist, page, language, "");
    const name = await drawJoin(dist, page, language, `?code=${SAMPLE_CODE}`);
    rules = union(rules, [...code.rules, ...name.rules]);
    joinScripts[language] = name.scripts;
    languages[language] = {
      codeStep: code.markup,
      nameStep: name.markup,
      scripts: difference(name.scripts, inPage),
    };
  }

  const classes = new Set(JSON.stringify(languages).match(/[\w-]+/g));
  const styles = rules
    .filter((rule) => classes.has(/[\w-]+/.exec(rule)[0]))
    .join("");
  const script = bundle("./src/platform/early-form/show.ts", {
    target: "safari16",
    define: {
      DRAWN: JSON.stringify({ sampleCode: SAMPLE_CODE, styles, languages }),
    },
  });
  writeFileSync(
    file,
    page.replace("</body>", () => `<script>${script}</script></body>`),
  );
  return joinScripts;
}
