import { statSync } from "node:fs";
import { sumBy } from "es-toolkit";

import { builtFile } from "./draw-join.mjs";

const MOST_BYTES = 310_000;

/** Fails the build if Join's scripts, with Brotli, are past their budget in any language. */
export function checkJoinWeight(dist, joinScripts) {
  for (const [language, scripts] of Object.entries(joinScripts)) {
    const bytes = sumBy(
      scripts,
      (script) => statSync(`${builtFile(dist, script)}.br`).size,
    );
    if (bytes > MOST_BYTES)
      throw new Error(
        `Join takes ${bytes} bytes of JavaScript in "${language}", and may take ${MOST_BYTES}. Move what src/entry.ts has gained behind an import().`,
      );
  }
}
