// Hands a script that may not be saved yet from the editor to the practice call.
import { router } from "expo-router";

import type { ScriptContent } from "@field/validators/contacts/scripts";

import { deviceStore } from "~/lib/device-store";

const KEY = "script-to-practice";

export const EXAMPLE_VOTER = {
  firstName: "Alex",
  lastName: "Example",
  city: "Springfield",
  precinct: "12",
};

export function practiceScript(script: ScriptContent): void {
  deviceStore.set(KEY, script);
  router.push("/call/practice");
}

export function scriptToPractice(): ScriptContent | null {
  return deviceStore.get(KEY);
}
