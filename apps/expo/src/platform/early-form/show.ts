// Runs inside the page, before the app: shows Join as scripts/draw-join.mjs drew it.
import type { AppLanguage } from "@field/rules/platform/app-languages";
import {
  APP_LANGUAGE_TABLE,
  APP_LANGUAGES,
} from "@field/rules/platform/app-languages";
import { normalizeCode } from "@field/rules/team/invite-code";

import { keepLanguage, preferredLanguage } from "~/lib/preferred-language";
import { readToken } from "../token-store";
import { buttonsOf, EARLY_FORM_ID, fieldOf, submitOf } from "./form-parts";

declare const DRAWN: {
  sampleCode: string;
  styles: string;
  languages: Record<
    AppLanguage,
    { codeStep: string; nameStep: string; scripts: string[] }
  >;
};

const params = new URLSearchParams(location.search);
const code = normalizeCode(params.get("code") ?? "");
const form = Object.assign(document.createElement("div"), {
  id: EARLY_FORM_ID,
});

/** The app presses the button on arriving. */
function setWaiting(isWaiting: boolean): void {
  submitOf(form).setAttribute("aria-busy", String(isWaiting));
}

function offer(language: AppLanguage): void {
  const { name } = APP_LANGUAGE_TABLE[language];
  buttonsOf(form)
    .find((button) => button.textContent.endsWith(name))
    ?.addEventListener("click", () => {
      keepLanguage(language);
      show(language);
    });
}

function show(language: AppLanguage): void {
  const { codeStep, nameStep, scripts } = DRAWN.languages[language];
  const typed = form.querySelector("input")?.value ?? "";
  const step = code ? nameStep.replace(DRAWN.sampleCode, code) : codeStep;
  form.innerHTML = `<style>${DRAWN.styles}</style>${step}`;
  form.lang = language;

  APP_LANGUAGES.forEach(offer);
  submitOf(form).onclick = () => setWaiting(true);
  const field = fieldOf(form);
  field.onkeydown = ({ key, isComposing }) => {
    if (key === "Enter" && !isComposing) setWaiting(true);
  };
  // A name that is being corrected must not be sent half done.
  field.oninput = () => setWaiting(false);
  field.value = typed;
  field.focus();

  for (const href of scripts)
    document.head.append(
      Object.assign(document.createElement("link"), {
        rel: "preload",
        as: "script",
        href,
      }),
    );
}

// Whoever is signed in, or past the first step, is shown something else.
if (location.pathname === "/app/join" && !params.has("step") && !readToken()) {
  form.dataset.shownAt = String(Date.now());
  document.body.append(form);
  show(preferredLanguage());
}
