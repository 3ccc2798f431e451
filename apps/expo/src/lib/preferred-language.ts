// The app follows the device's language until someone chooses one here.
import type { AppLanguage } from "@field/rules/platform/app-languages";
import { closestLanguage } from "@field/rules/platform/app-languages";

import { deviceLanguages } from "~/platform/device-language";
import { readJson, writeJson } from "./stored-json";

const KEY = "language";

export function preferredLanguage(): AppLanguage {
  return closestLanguage(readJson<string>(KEY) ?? deviceLanguages().join());
}

export function keepLanguage(language: AppLanguage): void {
  writeJson(KEY, language);
}
