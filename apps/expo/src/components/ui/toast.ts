import { create } from "zustand";

import { errorMessage } from "~/lib/errors";
import type { Action } from "./Banner";

interface Toast {
  message: string;
  tone?: "good" | "error";
  action?: Action;
}

export const useToast = create<{ current: Toast | null }>(() => ({
  current: null,
}));

/** Shows a short message at the top of the screen for a few seconds. */
export function toast(message: string, options?: Omit<Toast, "message">): void {
  useToast.setState({ current: { message, ...options } });
}

export function toastError(error: unknown): void {
  toast(errorMessage(error), { tone: "error" });
}
