import { create } from "zustand";

import type { AppLanguage } from "@field/rules/platform/app-languages";
import {
  activateLanguage,
  activeLanguage,
} from "@field/rules/platform/translate";

import { announceLanguage } from "~/platform/device-language";
import { keepLanguage, preferredLanguage } from "./preferred-language";

const atStart = preferredLanguage();

/** Renders again when the language changes. It is `null` until the first catalog has come. */
export const useLanguage = create<AppLanguage | null>(() =>
  atStart === "en" ? atStart : null,
);

async function show(language: AppLanguage): Promise<void> {
  try {
    await activateLanguage(language);
  } finally {
    announceLanguage(activeLanguage());
    useLanguage.setState(activeLanguage(), true);
  }
}

/** Fails, and changes nothing, if the catalog cannot be downloaded. */
export async function chooseLanguage(language: AppLanguage): Promise<void> {
  await show(language);
  keepLanguage(language);
}

// Without its catalog, the app still opens in English.
if (atStart !== "en") show(atStart).catch(() => undefined);
