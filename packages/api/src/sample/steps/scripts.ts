import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";

import { createScript } from "../../contacts";
import type { SampleStep } from "../sample-step";

/** Saves the starter scripts. The sample's calls use the first, Voter ID. */
export const sampleScripts: SampleStep = ({ transact, made }) =>
  transact(async (scope) => {
    for (const { content } of STARTER_SCRIPTS) {
      const { id } = await createScript(scope, content);
      made.scriptId ??= id;
    }
  });
