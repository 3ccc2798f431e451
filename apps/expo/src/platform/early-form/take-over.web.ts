// Takes over from the copy of Join that the page showed before the scripts arrived.
import { useEffectEvent, useLayoutEffect, useState } from "react";

import { closestLanguage } from "@field/rules/platform/app-languages";
import { activeLanguage } from "@field/rules/platform/translate";

import { chooseLanguage } from "~/lib/language";
import { EARLY_FORM_ID, fieldOf, submitOf } from "./form-parts";

const earlyForm = () => document.getElementById(EARLY_FORM_ID);

/** Gives this screen's field the text and caret of the early one, and presses the button that was waiting. */
export function useEarlyForm(onTyped: (text: string) => void): void {
  const [taken, setTaken] = useState<HTMLElement>();
  const type = useEffectEvent(onTyped);
  // Layout effects leave no moment in which a keystroke could fall between the two forms.
  useLayoutEffect(() => {
    const form = earlyForm();
    if (!form) return;
    const { value } = fieldOf(form);
    if (value) type(value);
    setTaken(form);
  }, []);
  useLayoutEffect(() => {
    if (!taken) return;
    const app = document.getElementById("root")!;
    const { value, selectionStart, selectionEnd } = fieldOf(taken);
    if (value) fieldOf(app).setSelectionRange(selectionStart, selectionEnd);
    taken.remove();
    // It may have been switched while the app was starting.
    if (taken.lang !== activeLanguage())
      chooseLanguage(closestLanguage(taken.lang)).catch(() => undefined);
    if (taken.querySelector("[aria-busy=true]"))
      queueMicrotask(() => submitOf(app).click());
  }, [taken]);
}

export function dropEarlyForm(): void {
  earlyForm()?.remove();
}

export function formShownAt(): number {
  return Number(earlyForm()?.dataset.shownAt ?? Date.now());
}
