import { create } from "zustand";

import { t } from "@field/rules/platform/translate";

interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface NameRequest extends Question {
  label?: string;
  initial?: string;
  maxLength?: number;
  /** Runs before the dialog closes. If it throws, the error is shown and the typed name stays. */
  save?: (name: string) => Promise<unknown>;
}

export interface Dialog extends NameRequest {
  asksName: boolean;
  /** `null` is a cancel. */
  answer: (text: string | null) => void;
}

export const useDialog = create<{ dialog: Dialog | null }>(() => ({
  dialog: null,
}));

/** Closes the open question, if there is one, as Cancel does. */
export function cancelDialog(): void {
  useDialog.getState().dialog?.answer(null);
}

function ask(request: NameRequest, asksName: boolean): Promise<string | null> {
  cancelDialog();
  return new Promise((resolve) => {
    const answer = (text: string | null) => {
      useDialog.setState({ dialog: null });
      resolve(text);
    };
    useDialog.setState({ dialog: { ...request, asksName, answer } });
  });
}

/** Asks a yes-or-no question. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question, false)) !== null;
}

/** Asks for a name; gives it trimmed, or `null` if the user cancels. */
export function promptName(request: NameRequest): Promise<string | null> {
  return ask({ confirmLabel: t("Save"), ...request }, true);
}
